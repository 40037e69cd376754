import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { createAccountRouter } from './account/router';
import { createAttachmentsRouter } from './attachments/router';
import { createAuthenticator } from './auth/authentication';
import { createAuthRouter } from './auth/router';
import type { ServerContext } from './context';
import { createHealthRouter } from './health/router';
import { ApiError } from './http/ApiError';
import { handleError } from './http/handleError';
import { limitContentLength, parseJsonBody } from './http/input';
import { createRequestLogger } from './logging';
import { createOpenApiRouter } from './openapi/router';
import { createSyncRouter } from './sync/router';

/** Keeps tokens and account data out of proxies' and phones' HTTP caches. */
const preventCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

export function createApp(context: ServerContext, middleware: RequestHandler[]): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.config.trustedProxyCount);

  app.use(...middleware, createRequestLogger(context.logger));
  // Helmet's other headers protect HTML pages, and would add 600 bytes to every sync poll.
  app.use(strictTransportSecurity({ includeSubDomains: false }), xContentTypeOptions());
  // On a sync page, level 5 is about 20% faster than the default and 2% larger.
  // A body under the threshold fits in a few packets, so compressing it would only add latency.
  app.use(preventCaching, compression({ level: 5, chunkSize: 128 * 1024, threshold: 4096 }));
  app.use(['/account', '/attachments', '/sync'], createAuthenticator(context));
  app.use(limitContentLength, parseJsonBody);

  app.use(createHealthRouter(context));
  app.use(createOpenApiRouter());
  app.use(createAuthRouter(context));
  app.use(createAccountRouter(context));
  app.use(createAttachmentsRouter(context));
  app.use(createSyncRouter(context));

  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(handleError);
  return app;
}
