import { accountRoutes } from './accounts/routes';
import { authRoutes } from './auth/routes';
import { exportRoutes } from './export/routes';
import { healthRoutes } from './health/routes';
import type { RouteDefinition } from './http/route';
import { remoteConfigRoutes } from './remoteConfig/routes';
import { syncRoutes } from './sync/routes';

export const routes: RouteDefinition[] = [
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...exportRoutes,
  ...remoteConfigRoutes,
  ...healthRoutes,
];
