import { Router } from 'express';
import { parseCursor } from '../../../protocol/sync/cursor';
import { pullQuerySchema, pushRequestSchema } from '../../../protocol/sync/messages';
import { getUserId } from '../auth/authentication';
import type { ServerContext } from '../context';
import { parseInput } from '../http/input';
import { pullChanges } from './pull';
import { pushChanges } from './push';

export function createSyncRouter(context: ServerContext): Router {
  const router = Router();

  router.get('/sync/changes', async (request, response) => {
    const { cursor } = parseInput(pullQuerySchema, request.query);
    response.type('json').send(await pullChanges(context.db, getUserId(response), parseCursor(cursor)));
  });

  router.post('/sync/changes', async (request, response) => {
    const pushRequest = parseInput(pushRequestSchema, request.body);
    const userId = getUserId(response);
    const pushResponse = await pushChanges(context, userId, pushRequest);
    if (!pushRequest.includePage || pushResponse.page) return void response.json(pushResponse);

    // The page is JSON text, which is embedded without being parsed.
    const { results, cursor } = pushResponse;
    const page = await pullChanges(context.db, userId, parseCursor(cursor));
    response.type('json').send(`{"results":${JSON.stringify(results)},"cursor":"${cursor}","page":${page}}`);
  });

  return router;
}
