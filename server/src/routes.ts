import { accountRoutes } from './accounts/routes';
import { aiRoutes } from './ai/routes';
import { authRoutes } from './auth/routes';
import { exportRoutes } from './export/routes';
import { healthRoutes } from './health/routes';
import type { RouteDefinition } from './http/route';
import { purchaseRoutes } from './purchases/routes';
import { referralRoutes } from './referrals/routes';
import { remoteConfigRoutes } from './remoteConfig/routes';
import { syncRoutes } from './sync/routes';

export const routes: RouteDefinition[] = [
  ...authRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...exportRoutes,
  ...aiRoutes,
  ...purchaseRoutes,
  ...referralRoutes,
  ...remoteConfigRoutes,
  ...healthRoutes,
];
