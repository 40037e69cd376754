import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { ServerContext } from '../context';

export function createHealthRouter({ db }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    await db.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });
}
