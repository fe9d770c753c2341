import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { assertAccess } from './access.js';
import { getBearerToken, getLanguage } from './request.js';
import { getSuccessStatus, type Route, type Viewer } from './route.js';
import { receiveUpload } from './upload.js';

type FindViewer = (dependencies: Dependencies, token: string) => Promise<Viewer | null>;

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
      if (route.maxUploadBytes) await receiveUpload(request, response, route.maxUploadBytes);

      // A handler may override either.
      response.status(getSuccessStatus(route)).set('Cache-Control', 'no-store');
      const result = await route.execute(
        { viewer, language: getLanguage(request), request, response },
        dependencies,
      );
      if (route.response) response.json(result);
      else if (!route.contentType) response.end();
    });
  }
  return router;
}
