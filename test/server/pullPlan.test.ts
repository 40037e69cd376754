import { sql } from 'drizzle-orm';
import { parseCursor } from '../../protocol/sync/cursor';
import { runInTransaction } from '../../server/src/db/connection';
import { pullChanges } from '../../server/src/sync/pull';
import { setUpTestServer } from './setUpTestServer';

const server = setUpTestServer();

async function countRowsRead(tx): Promise<number> {
  const { rows } = await tx.execute(
    sql`select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'sync_records'`,
  );
  return Number(rows[0].count);
}

test('a page reads only its own rows while the planner has no statistics for the account', async () => {
  const { db } = server.context;
  const { user } = await server.registerAccount();
  await db.execute(sql`
    insert into sync_records (user_id, id, table_name, version, is_deleted, json)
    select ${user.id}, version, 'tags', version, false, '{}' from generate_series(1, 20000) as version`);

  await runInTransaction(db, async (tx) => {
    const initialCount = await countRowsRead(tx);
    const page = JSON.parse(await pullChanges(tx as any, user.id, parseCursor(null)));
    expect((await countRowsRead(tx)) - initialCount).toBeLessThan(2 * page.records.tags.length);
  });
});
