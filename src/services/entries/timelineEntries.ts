import { getTableColumns, sql } from 'drizzle-orm';
import { groupBy, keyBy, pick } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import type { Db } from '../../db/database';
import { selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import type { Attachment, Entry, Part, Tag } from '../../db/rows';
import {
  arrows,
  attachments,
  entries,
  entryTags,
  labelClaims,
  parts,
  pins,
  tags,
} from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import type { MarkedPhoto } from '../../types/marks';
import { addBags, selectAttachedBags, type Bag } from '../labels/bags';
import { numberPins } from '../marks/markShapes';

type EntryTag = Pick<Tag, 'id' | 'name' | 'color'>;
export type EntryPhoto = Attachment & MarkedPhoto;
/** A part's number is its position in `parts`, from 1. */
export type TimelineEntry = Entry & { photos: EntryPhoto[]; tags: EntryTag[]; parts: Part[]; bags: Bag[] };

const ENTRY_IDS = sql.placeholder('entryIds');

function selectChildren<Table extends typeof attachments | typeof parts>(table: Table) {
  const source = sql`${table} WHERE ${isInList(table.entryId, ENTRY_IDS)}`;
  return selectJsonList(getTableColumns(table), source, [table.order, table.id]);
}

function selectMarks<Table extends typeof pins | typeof arrows>(table: Table) {
  const source = sql`attachments CROSS JOIN ${table} ON ${table.attachmentId} = attachments.id
    WHERE ${isInList(attachments.entryId, ENTRY_IDS)}`;
  return selectJsonList(getTableColumns(table), source, [table.id]);
}

const getEntryContentQuery = definePreparedQuery((db) =>
  selectSingleRow(db, {
    entries: selectJsonList(getTableColumns(entries), sql`entries WHERE ${isInList(entries.id, ENTRY_IDS)}`),
    photos: selectChildren(attachments),
    parts: selectChildren(parts),
    pins: selectMarks(pins),
    arrows: selectMarks(arrows),
    links: selectJsonList(
      { entryId: entryTags.entryId, tag: pick(getTableColumns(tags), ['id', 'name', 'color']) },
      sql`entryTags CROSS JOIN tags ON tags.id = +tagId WHERE ${isInList(entryTags.entryId, ENTRY_IDS)}`,
      [tags.foldedName],
    ),
    bags: selectAttachedBags(isInList(labelClaims.entryId, ENTRY_IDS)),
  }),
);

/** Returns the entries that exist, in the order of `entryIds`, with all that belongs to them. */
export async function findTimelineEntries(db: Db, entryIds: string[]): Promise<TimelineEntry[]> {
  const rows = await getEntryContentQuery(db).get({ entryIds: JSON.stringify(entryIds) });
  const entryById = keyBy(addBags(rows.entries, rows.bags), (entry) => entry.id);
  const partsByEntry = groupBy(rows.parts, (part) => part.entryId);
  const photosByEntry = groupBy(rows.photos, (photo) => photo.entryId);
  const linksByEntry = groupBy(rows.links, (link) => link.entryId);
  const pinsByPhoto = groupBy(rows.pins, (pin) => pin.attachmentId);
  const arrowsByPhoto = groupBy(rows.arrows, (arrow) => arrow.attachmentId);

  function addMarks(photo: Attachment): EntryPhoto {
    const marks = { pins: pinsByPhoto[photo.id] ?? [], arrows: arrowsByPhoto[photo.id] ?? [] };
    return numberPins({ ...photo, ...marks }, partsByEntry[photo.entryId] ?? []);
  }

  return entryIds
    .flatMap((id) => entryById[id] ?? [])
    .map((entry) => ({
      ...entry,
      parts: partsByEntry[entry.id] ?? [],
      photos: photosByEntry[entry.id]?.map(addMarks) ?? [],
      tags: linksByEntry[entry.id]?.map((link) => link.tag) ?? [],
    }));
}
