import { Router } from 'express';
import { MINUTE_MS } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { consumeRateLimit, type RateLimit } from '../modules/rate-limits/service.js';
import { assertAccess } from './access.js';
import { getBearerToken, getLanguage } from './request.js';
import { getSuccessStatus, type Route, type Viewer } from './route.js';
import { withUpload } from './upload.js';

type FindViewer = (dependencies: Dependencies, token: string) => Promise<Viewer | null>;

// Per session, so that a stolen token cannot use up the limit and block its owner's sign-out of all devices.
const WRITE_LIMIT: RateLimit = { name: 'writes_per_session_minute', maxRequests: 600, windowMs: MINUTE_MS };

async function consumeRouteLimits(dependencies: Dependencies, route: Route, viewer: Viewer): Promise<void> {
  if (route.method !== 'get') await consumeRateLimit(dependencies, WRITE_LIMIT, viewer.sessionId);
  if (route.rateLimit) await consumeRateLimit(dependencies, route.rateLimit, viewer.id);
}

export function createRouter(routes: Route[], dependencies: Dependencies, findViewer: FindViewer): Router {
  const router = Router();
  // Express uses the first match, so `/places/nearby` must precede `/places/:id` whichever module declares it.
  const countParameters = (route: Route) => route.path.split(':').length;
  for (const route of routes.toSorted((a, b) => countParameters(a) - countParameters(b))) {
    router[route.method](route.path, async (request, response) => {
      response.locals.operationId = route.operationId;
      const token = getBearerToken(request);
      const viewer = token ? await findViewer(dependencies, token) : null;
      assertAccess(route, viewer);
      if (viewer) await consumeRouteLimits(dependencies, route, viewer);

      // A handler may override either.
      response.status(getSuccessStatus(route)).set('Cache-Control', 'no-store');
      const executeRoute = () =>
        route.execute({ viewer, language: getLanguage(request), request, response }, dependencies);
      const result = await (route.maxUploadBytes
        ? withUpload(request, response, route.maxUploadBytes, executeRoute)
        : executeRoute());
      if (route.response) response.json(result);
      else if (!route.contentType) response.end();
    });
  }
  return router;
}
