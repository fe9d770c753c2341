import type { Route } from './http/route.js';
import { healthRoutes } from './modules/health/router.js';

export const routes: Route[] = [
  // One line per module.
  ...healthRoutes,
];
