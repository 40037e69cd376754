import { eq, getTableColumns, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { z } from 'zod';
import { getRecordSchema } from '../../../protocol/records/metadata';
import type { Db } from '../../db/database';
import { definePreparedQuery } from '../../db/preparedQuery';
import { getRow } from '../../db/readRecords';
import type { Tag } from '../../db/rows';
import { tags } from '../../db/schema/syncedTables';
import { updateRecord } from '../../db/writeRecords';
import { foldCase, foldSearchText } from '../../utils/foldText';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import { mergeTagRows } from './tagLinks';

export const tagFormSchema = getRecordSchema('tags');

export type TagFormValues = z.infer<typeof tagFormSchema>;
export type TagWithUsage = Tag & { entryCount: number };
export type TagUpdateResult = { status: 'saved' } | { status: 'name_taken'; existingTag: Tag };

function sortTagsByName<Item extends Pick<Tag, 'name'>>(items: Item[]): Item[] {
  return sortBy(items, [(tag) => foldSearchText(tag.name)]);
}

export function searchTags<Item extends Pick<Tag, 'name'>>(items: Item[], text: string): Item[] {
  const query = foldSearchText(text.trim());
  return items.filter((tag) => foldSearchText(tag.name).includes(query));
}

export async function findTagByName(db: Db, name: string): Promise<Tag | undefined> {
  const foldedName = foldCase(tagFormSchema.shape.name.parse(name));
  return db.select().from(tags).where(eq(tags.foldedName, foldedName)).get();
}

const getTagUsageQuery = definePreparedQuery((db) => {
  const entryCount = sql<number>`(SELECT count(*) FROM entryTags WHERE tagId = tags.id)`;
  return db.select({ ...getTableColumns(tags), entryCount }).from(tags);
});

export async function listTags({ database }: AccountContext): Promise<TagWithUsage[]> {
  return sortTagsByName(await database.read((db) => getTagUsageQuery(db).all()));
}

/** As `listTags`, without the cost of counting their links. */
export async function listAllTags({ database }: AccountContext): Promise<Tag[]> {
  return sortTagsByName(await database.read((db) => db.select().from(tags)));
}

const getProjectTagsQuery = definePreparedQuery((db) => {
  const usedTagIds = sql`
    SELECT tagId FROM tasks
    CROSS JOIN entries ON taskId = tasks.id
    CROSS JOIN entryTags ON entryId = entries.id
    WHERE projectId = ${sql.placeholder('projectId')}`;
  return db
    .select()
    .from(tags)
    .where(sql`${tags.id} IN (${usedTagIds})`);
});

/** Lists the tags that the project's entries carry. */
export async function listProjectTags({ database }: AccountContext, projectId: string): Promise<Tag[]> {
  return sortTagsByName(await database.read((db) => getProjectTagsQuery(db).all({ projectId })));
}

/** Changes nothing if another tag has the new name. The caller may then offer `mergeTags`. */
export function updateTag(
  { database }: AccountContext,
  baseline: Tag,
  values: TagFormValues,
): Promise<TagUpdateResult> {
  return database.write<TagUpdateResult>(async (tx) => {
    const existingTag = await findTagByName(tx.db, values.name);
    if (existingTag && existingTag.id !== baseline.id) return { status: 'name_taken', existingTag };
    await updateRecord(tx, 'tags', baseline, values);
    return { status: 'saved' };
  });
}

export function mergeTags({ database }: AccountContext, sourceId: string, targetId: string): Promise<void> {
  return database.write(async (tx) => {
    const target = await getRow(tx.db, 'tags', targetId);
    if (sourceId !== target.id) await mergeTagRows(tx, sourceId, target.id);
  });
}

/** Deletes the tag and its links. The entries stay. */
export function deleteTag({ database }: AccountContext, tagId: string): Promise<void> {
  return database.write((tx) => deleteRecords(tx, 'tags', [tagId]));
}
