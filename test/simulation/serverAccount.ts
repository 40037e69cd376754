import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDefaultValues } from '../../protocol/records/metadata';
import { deleteAccount } from '../../server/src/account/deletion';
import { users } from '../../server/src/auth/schema';
import { createSignIn } from '../../server/src/auth/signIns';
import { getStagingDirectory } from '../../server/src/media/staging';
import { runSweep } from '../../server/src/sweep/sweep';
import type { TestServer } from '../support/testServer';
import type { Copy } from './ledger/facts';

const BACKED_UP_TABLES = [
  'sync_heads',
  'sync_commits',
  'sync_records',
  'applied_changes',
  'photos',
  'photo_usage',
];
const PINO_ERROR_LEVEL = 50;

export type ServerAccount = Awaited<ReturnType<typeof createServerAccount>>;

/** One history's part of the shared server. Its user has no password, since Argon2 is slow by design. */
export async function createServerAccount({ context, url, logLines }: TestServer, userId: string) {
  const { db, clock, config } = context;
  const user = { id: userId, email: `${userId}@example.com`, createdAt: new Date(clock.now()) };
  const photoDirectory = join(config.mediaDirectory, userId);
  let backup: { jsonByTable: Map<string, string>; photos: Map<string, Buffer> };
  await db.insert(users).values({ ...user, passwordHash: '' });

  /** `$1` is the user's id. */
  async function runQuery(statement: string, ...values: unknown[]) {
    return (await db.$client.query(statement, [userId, ...values])).rows;
  }

  const listFileNames = () => (existsSync(photoDirectory) ? readdirSync(photoDirectory) : []);

  return {
    url,
    user: { ...user, createdAt: user.createdAt.toISOString() },
    signIn: () => db.transaction((tx) => createSignIn(tx, clock, user)),
    runSweep: () => runSweep(context),
    deleteAccount: () => deleteAccount(context, userId),
    listStagedFileNames: () => readdirSync(getStagingDirectory(config.mediaDirectory)),
    takeLoggedErrors: () => logLines.splice(0).filter((line) => JSON.parse(line).level >= PINO_ERROR_LEVEL),

    listVersionsAfter: (version: number): Promise<{ id: string; version: number }[]> =>
      runQuery(
        'select id, version::int from sync_records where user_id = $1 and version > $2 order by version',
        version,
      ),

    async readCopy(): Promise<Copy> {
      const records = await runQuery('select * from sync_records where user_id = $1');
      return {
        rows: records
          .filter((record) => !record.is_deleted)
          .map(({ json, table_name: table }) => ({ ...getDefaultValues(table), ...JSON.parse(json), table })),
        unsentRows: [],
        drafts: [],
        deletedIds: records.filter((record) => record.is_deleted).map((record) => record.id),
        photoIds: listFileNames().map((fileName) => fileName.replace('.jpg', '')),
      };
    },

    async createBackup(): Promise<void> {
      const photos = new Map(listFileNames().map((name) => [name, readFileSync(join(photoDirectory, name))]));
      backup = { jsonByTable: new Map(), photos };
      for (const table of BACKED_UP_TABLES) {
        const [{ json }] = await runQuery(
          `select json_agg(t)::text as json from ${table} t where user_id = $1`,
        );
        backup.jsonByTable.set(table, json);
      }
    },

    /** Ends all sign-ins, as the restore procedure does. */
    async restoreDatabase(): Promise<void> {
      await runQuery('delete from sign_ins where user_id = $1');
      for (const [table, json] of backup.jsonByTable) {
        await runQuery(`delete from ${table} where user_id = $1`);
        await runQuery(
          `insert into ${table} select * from json_populate_recordset(null::${table}, $2) where user_id = $1`,
          json,
        );
      }
    },

    restoreMedia(): void {
      rmSync(photoDirectory, { recursive: true, force: true });
      mkdirSync(photoDirectory);
      for (const [fileName, bytes] of backup.photos) writeFileSync(join(photoDirectory, fileName), bytes);
    },
  };
}
