import { Router } from 'express';
import { getUserId } from '../auth/authentication';
import type { ServerContext } from '../context';
import { deleteAccount } from './deletion';

export function createAccountRouter(context: ServerContext): Router {
  return Router().delete('/account', async (_request, response) => {
    await deleteAccount(context, getUserId(response));
    response.status(204).end();
  });
}
