import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { handleError } from './http/error-handler.js';
import { createNotFoundProblem } from './http/problem.js';
import { createRequestLogger } from './http/request-logger.js';
import { createRouter } from './http/router.js';
import { findViewer } from './modules/auth/sessions.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  // Requests are authorised by token, never by cookie, so another origin gains nothing by embedding a response.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  app.use(compression());
  app.use(express.json({ limit: '256kb' }));
  app.use(createRouter(routes, dependencies, findViewer));
  app.use((_request, _response, next) => next(createNotFoundProblem('operation')));
  app.use(handleError);
  return app;
}
