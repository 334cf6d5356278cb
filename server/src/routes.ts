import { accountRoutes } from './accounts/routes';
import { healthRoutes } from './health/routes';
import type { RouteDefinition } from './http/route';

export const routes: RouteDefinition[] = [...accountRoutes, ...healthRoutes];
