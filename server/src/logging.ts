import type { RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

interface SerializedError {
  type?: string;
  code?: string;
  stack?: string[];
  cause?: SerializedError;
}

/** Omits the message: database, JSON and SMTP errors quote query parameters, bodies and recipients there. */
export function serializeError(error: Partial<NodeJS.ErrnoException>): SerializedError {
  const { name, code, message = '', stack, cause } = error;
  return {
    type: name,
    code,
    stack: stack?.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: cause ? serializeError(cause) : undefined,
  };
}

/** Logs the route pattern only. URLs, headers and IP addresses can hold secrets or identify a user. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      err: serializeError,
      req: () => undefined,
      res: ({ req, statusCode }: Response) => ({ method: req.method, route: req.route?.path, statusCode }),
    },
  });
}
