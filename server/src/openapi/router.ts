import { Router } from 'express';
import { createOpenApiDocument } from './document';

export function createOpenApiRouter(): Router {
  const document = createOpenApiDocument();
  return Router().get('/openapi.json', (_request, response) => {
    response.json(document);
  });
}
