import { and, between, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { normalizeBase32Code } from '../../../protocol/base32';
import { SHORT_CODE_LENGTH } from '../../../protocol/records/tables';
import { isInList } from '../../db/bulkSql';
import { entries, entryTags, parts, preprintedLabels, tags } from '../../db/schema/syncedTables';
import { getCharacterMask } from '../../utils/characterMask';
import type { AccountContext } from '../accountContext';
import { parseTypedCode } from '../labels/labelCodes';
import { HAS_STORAGE_LOCATION } from '../parts/storageLocations';
import { containsWords, parseSearchWords } from './searchWords';

export const SEARCH_RESULT_LIMIT = 50;

// One of the two groups on a label. A shorter prefix would match codes for ordinary words.
const MIN_CODE_PREFIX_LENGTH = 4;
// Beyond this many matching children, reading entries newest first costs less than sorting the matches.
export const MAX_SORTED_MATCH_COUNT = 1000;

export interface EntryMatch {
  id: string;
  stepNumber: number;
  stepSuffix: number;
  note: string;
  /** The tag name, part name, storage location or short code that matched. `null` if the note did. */
  matchedText: string | null;
  taskTitle: string;
  projectName: string;
  archived: boolean;
}

type EntryMatchRow = [string, number, number, string, string | null, string, string, number];

interface EntryQuery {
  /** A FROM clause that includes `entries`. SQLite keeps the table order of a CROSS JOIN. */
  source?: SQLWrapper;
  matchedText?: SQLWrapper;
  /** Without a condition, nothing matches. */
  condition: SQL | undefined;
}

/** Omits an entry whose task or project has not been pulled yet. */
async function selectNewestMatches(
  { database }: AccountContext,
  { source = entries, matchedText = sql`NULL`, condition }: EntryQuery,
): Promise<EntryMatch[]> {
  if (!condition) return [];
  const rows = await database.read((db) =>
    db.values<EntryMatchRow>(sql`
      SELECT entries.id, stepNumber, stepSuffix, note, ${matchedText}, tasks.title, projects.name, archived
      FROM ${source}
      CROSS JOIN tasks ON tasks.id = entries.taskId
      CROSS JOIN projects ON projects.id = tasks.projectId
      WHERE ${condition}
      ORDER BY entries.createdAt DESC LIMIT ${sql.raw(String(SEARCH_RESULT_LIMIT))}`),
  );
  return rows.map(([id, stepNumber, stepSuffix, note, matchedText, taskTitle, projectName, archived]) => ({
    id,
    stepNumber,
    stepSuffix,
    note,
    matchedText,
    taskTitle,
    projectName,
    archived: Boolean(archived),
  }));
}

/** The unary plus keeps SQLite from choosing the index of `condition` over the newest-first one. */
function disableIndex(condition: SQL): SQL {
  return sql`+(${condition})`;
}

async function hasManyMatches(
  { database }: AccountContext,
  table: SQLWrapper,
  condition: SQL,
): Promise<boolean> {
  const excessRows = await database.read((db) =>
    db.values(sql`SELECT 1 FROM ${table} WHERE ${condition} LIMIT 1 OFFSET ${MAX_SORTED_MATCH_COUNT}`),
  );
  return excessRows.length > 0;
}

/** Joins `entries` and a child table in the order that reads fewer rows. */
function joinChildTable(table: typeof parts | typeof entryTags, condition: SQL, isCommon: boolean) {
  const isChild = eq(table.entryId, entries.id);
  return isCommon
    ? { source: sql`${entries} CROSS JOIN ${table} ON ${isChild}`, condition: disableIndex(condition) }
    : { source: sql`${table} CROSS JOIN ${entries} ON ${isChild}`, condition };
}

/** Returns the newest entries whose note contains every word of `query`. */
export function searchEntryNotes(account: AccountContext, query: string): Promise<EntryMatch[]> {
  const words = parseSearchWords(query);
  const hasWords = containsWords(entries.searchText, words);
  // For a part number, this excludes most notes without scanning their text.
  const hasCharacters = sql`NOT (~${entries.searchMask} & ${getCharacterMask(words.join(''))})`;
  return selectNewestMatches(account, { condition: hasWords && and(hasCharacters, hasWords) });
}

export async function searchStorageLocations(
  account: AccountContext,
  names: string[],
): Promise<EntryMatch[]> {
  if (names.length === 0) return [];
  const { storageLocation } = entries;
  const condition = sql`${HAS_STORAGE_LOCATION} AND ${isInList(storageLocation, names)}`;
  return selectNewestMatches(account, {
    matchedText: storageLocation,
    condition: (await hasManyMatches(account, entries, condition)) ? disableIndex(condition) : condition,
  });
}

/** `rowIds` are those of the parts that contain `words`, up to one more than `MAX_SORTED_MATCH_COUNT`. */
export async function searchParts(
  account: AccountContext,
  words: string[],
  rowIds: number[],
): Promise<EntryMatch[]> {
  const isCommon = rowIds.length > MAX_SORTED_MATCH_COUNT;
  const condition = isCommon ? containsWords(parts.searchText, words) : isInList(sql`parts.rowid`, rowIds);
  if (!condition || rowIds.length === 0) return [];
  return selectNewestMatches(account, {
    ...joinChildTable(parts, condition, isCommon),
    matchedText: parts.name,
  });
}

export async function searchEntryTags(account: AccountContext, tagIds: string[]): Promise<EntryMatch[]> {
  if (tagIds.length === 0) return [];
  const hasTag = isInList(entryTags.tagId, tagIds);
  const { source, condition } = joinChildTable(
    entryTags,
    hasTag,
    await hasManyMatches(account, entryTags, hasTag),
  );
  return selectNewestMatches(account, {
    source: sql`${source} CROSS JOIN tags ON tags.id = entryTags.tagId`,
    matchedText: tags.name,
    condition,
  });
}

function createCodeCondition(
  table: typeof entries | typeof preprintedLabels,
  query: string,
): SQL | undefined {
  const code = parseTypedCode(query);
  if (code?.kind === 'id') return eq(table.id, code.id);
  const prefix = normalizeBase32Code(query);
  if (prefix.length < MIN_CODE_PREFIX_LENGTH || prefix.length > SHORT_CODE_LENGTH) return undefined;
  // A tilde sorts after every base32 character.
  return between(table.shortCode, prefix, `${prefix}~`);
}

/** Accepts what the scanner accepts when typed, and also the start of a short code. */
export async function searchLabelCodes(account: AccountContext, query: string): Promise<EntryMatch[]> {
  const ownMatches = await selectNewestMatches(account, {
    matchedText: entries.shortCode,
    condition: createCodeCondition(entries, query),
  });
  const claimedMatches = await selectNewestMatches(account, {
    source: sql`preprintedLabels
      CROSS JOIN labelClaims ON labelClaims.labelId = preprintedLabels.id
      CROSS JOIN entries ON entries.id = labelClaims.entryId`,
    matchedText: preprintedLabels.shortCode,
    condition: createCodeCondition(preprintedLabels, query),
  });
  return [...ownMatches, ...claimedMatches];
}
