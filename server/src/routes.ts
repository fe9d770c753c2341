import type { Route } from './http/route.js';
import { categoryRoutes } from './modules/categories/router.js';
import { healthRoutes } from './modules/health/router.js';
import { regionRoutes } from './modules/regions/router.js';
import { tagRoutes } from './modules/tags/router.js';

export const routes: Route[] = [
  // One line per module.
  ...healthRoutes,
  ...regionRoutes,
  ...tagRoutes,
  ...categoryRoutes,
];
