import { mapValues, pickBy } from 'es-toolkit';
import { formatCursor, parseCursor } from '../../../protocol/sync/cursor';
import type { PullResponse } from '../../../protocol/sync/messages';
import type { World } from '../world';

/** Returns the page that the server would have sent if its limit were `pageSize` records. */
async function truncatePage({ server, pageSize }: World, cursor: string | null, page: PullResponse) {
  const recordCount = Object.values(page.records).flat().length + page.tombstones.length;
  if (!pageSize || recordCount <= pageSize) return page;

  const { position } = parseCursor(cursor);
  const versions = (await server.listVersionsAfter(position)).slice(0, pageSize);
  const isInPage = (record: { id: string }) => versions.some(({ id }) => id === record.id);
  const recordsByTable = mapValues(page.records, (records) => records.filter(isInPage));
  return {
    records: pickBy(recordsByTable, (records) => records.length > 0),
    tombstones: page.tombstones.filter(isInPage),
    cursor: formatCursor({ ...parseCursor(page.cursor), position: versions[pageSize - 1].version }),
    hasMore: true,
  };
}

/** Truncates the page in the reply to a pull or a push. */
export async function truncateReply(world: World, url: URL, method: string, body: Buffer): Promise<Buffer> {
  let reply = JSON.parse(body.toString());
  if (method === 'GET') reply = await truncatePage(world, url.searchParams.get('cursor'), reply);
  else if (reply.page) reply.page = await truncatePage(world, reply.cursor, reply.page);
  return Buffer.from(JSON.stringify(reply));
}
