import { and, desc, eq, isNotNull, isNull, lt, sql } from 'drizzle-orm';
import { groupBy, orderBy, partition } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import { attachments, entries, projects, tasks } from '../../db/schema/syncedTables';
import type { AccountContext } from '../../services/accountContext';

/** Bounds how long a screen's read waits for the database. */
export const PHOTOS_PER_READ = 200;

const IS_MISSING = and(isNull(attachments.localUri), isNotNull(attachments.remotePath));
const ROW_ID = sql<number>`attachments.rowid`;

const getMissingPhotosQuery = definePreparedQuery((db) =>
  db
    .select({
      id: attachments.id,
      rowId: ROW_ID,
      projectId: projects.id,
      isArchived: projects.archived,
      createdAt: entries.createdAt,
    })
    .from(attachments)
    .innerJoin(entries, eq(entries.id, attachments.entryId))
    .innerJoin(tasks, eq(tasks.id, entries.taskId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(and(IS_MISSING, isNull(attachments.archivedProjectId), lt(ROW_ID, sql.placeholder('beforeRowId'))))
    .orderBy(desc(ROW_ID))
    .limit(PHOTOS_PER_READ),
);

/** Keeps later calls from reading these photos again while their project is archived. */
async function markArchivedPhotos({ database }: AccountContext, photos: { id: string; projectId: string }[]) {
  if (photos.length === 0) return;
  await database.write(async ({ db }) => {
    for (const [archivedProjectId, projectPhotos] of Object.entries(
      groupBy(photos, (photo) => photo.projectId),
    )) {
      const ids = projectPhotos.map((photo) => photo.id);
      await db.update(attachments).set({ archivedProjectId }).where(isInList(attachments.id, ids));
    }
  }, 'sync');
}

async function unmarkActivePhotos({ database }: AccountContext): Promise<void> {
  const hasStaleMark = and(
    IS_MISSING,
    sql`archivedProjectId IN (SELECT id FROM projects WHERE NOT archived)`,
  );
  // Even an empty write makes the focused screen repeat its queries.
  if ((await database.read((db) => db.$count(attachments, hasStaleMark))) === 0) return;
  await database.write(
    ({ db }) => db.update(attachments).set({ archivedProjectId: null }).where(hasStaleMark),
    'sync',
  );
}

/** Lists the ids of the uploaded photos of active projects that this device lacks, newest step first. */
export async function listMissingActivePhotos(account: AccountContext): Promise<string[]> {
  await unmarkActivePhotos(account);
  const missingPhotos: { id: string; createdAt: number }[] = [];
  let beforeRowId = Number.MAX_SAFE_INTEGER;
  for (;;) {
    const photos = await account.database.read((db) => getMissingPhotosQuery(db).all({ beforeRowId }));
    const lastPhoto = photos.at(-1);
    if (!lastPhoto) return orderBy(missingPhotos, ['createdAt'], ['desc']).map((photo) => photo.id);
    const [archivedPhotos, activePhotos] = partition(photos, (photo) => photo.isArchived);
    await markArchivedPhotos(account, archivedPhotos);
    missingPhotos.push(...activePhotos);
    beforeRowId = lastPhoto.rowId;
  }
}
