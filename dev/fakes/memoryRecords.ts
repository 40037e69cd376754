import { getParents } from '../../protocol/records/metadata';
import { applyChanges } from '../../protocol/sync/applyChanges';
import { formatCursor, parseCursor } from '../../protocol/sync/cursor';
import type { PullResponse, PushRequest, PushResponse } from '../../protocol/sync/messages';
import { createPage, type ServerRecord } from '../../protocol/sync/serverRecord';
import type { RecordStore } from '../../protocol/sync/workingSet';
import { createApiError } from './faults';

const MAX_PAGE_RECORDS = 500;

/** One account's synced records. */
export interface RecordLog {
  /** In ascending order of version. */
  recordsById: Map<string, ServerRecord & { version: number }>;
  appliedChangeIds: Set<string>;
  tokensByVersion: Map<number, string>;
  headVersion: number;
}

export function createRecordLog(): RecordLog {
  return {
    recordsById: new Map(),
    appliedChangeIds: new Set(),
    tokensByVersion: new Map([[0, '']]),
    headVersion: 0,
  };
}

function readPosition(log: RecordLog, cursor: string | null): number {
  const { position, commitVersion, commitToken } = parseCursor(cursor);
  if (log.tokensByVersion.get(commitVersion) !== commitToken) throw createApiError('history_changed');
  return position;
}

function createCursor({ headVersion, tokensByVersion }: RecordLog, position: number): string {
  return formatCursor({
    position,
    commitVersion: headVersion,
    commitToken: tokensByVersion.get(headVersion) ?? '',
  });
}

function createRecordStore({ recordsById, appliedChangeIds }: RecordLog): RecordStore {
  return {
    findRecords: async (ids) => ids.flatMap((id) => recordsById.get(id) ?? []),
    findLiveChildren: async (parentIds) =>
      [...recordsById.values()].filter(
        ({ table, fields }) => fields && getParents(table, fields).some(({ id }) => parentIds.includes(id)),
      ),
    findAppliedChangeIds: async (changeIds) => changeIds.filter((id) => appliedChangeIds.has(id)),
  };
}

export function pullRecords(log: RecordLog, cursor: string | null): PullResponse {
  const startPosition = readPosition(log, cursor);
  const page = [...log.recordsById.values()]
    .filter(({ version }) => version > startPosition)
    .slice(0, MAX_PAGE_RECORDS);
  const position = page.at(-1)?.version ?? startPosition;
  return createPage(page, createCursor(log, position), position < log.headVersion);
}

export async function pushRecords(
  log: RecordLog,
  request: PushRequest,
  commit: { time: number; token: string },
): Promise<PushResponse> {
  const position = readPosition(log, request.cursor);
  const { results, writtenRecords, appliedChangeIds } = await applyChanges(
    createRecordStore(log),
    request,
    commit.time,
  );
  for (const record of writtenRecords) {
    log.headVersion += 1;
    log.recordsById.delete(record.id);
    log.recordsById.set(record.id, { ...record, version: log.headVersion });
  }
  if (writtenRecords.length > 0) log.tokensByVersion.set(log.headVersion, commit.token);
  appliedChangeIds.forEach((id) => log.appliedChangeIds.add(id));
  const cursor = createCursor(log, position);
  return { results, cursor, page: request.includePage ? pullRecords(log, cursor) : undefined };
}
