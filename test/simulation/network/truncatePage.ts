import { mapValues, pickBy } from 'es-toolkit';
import { formatCursor, parseCursor } from '../../../protocol/sync/cursor';
import type { PullResponse } from '../../../protocol/sync/messages';
import type { World } from '../world';

/** Returns the page that the server would have sent if its limit were `pageSize` records. */
export async function truncatePage({ server, pageSize }: World, url: URL, body: Buffer): Promise<Buffer> {
  const page: PullResponse = JSON.parse(body.toString());
  const recordCount = Object.values(page.records).flat().length + page.tombstones.length;
  if (!pageSize || recordCount <= pageSize) return body;

  const { position } = parseCursor(url.searchParams.get('cursor'));
  const versions = (await server.listVersionsAfter(position)).slice(0, pageSize);
  const isInPage = (record: { id: string }) => versions.some(({ id }) => id === record.id);
  const recordsByTable = mapValues(page.records, (records) => records.filter(isInPage));
  const truncatedPage = {
    records: pickBy(recordsByTable, (records) => records.length > 0),
    tombstones: page.tombstones.filter(isInPage),
    cursor: formatCursor({ ...parseCursor(page.cursor), position: versions[pageSize - 1].version }),
    hasMore: true,
  };
  return Buffer.from(JSON.stringify(truncatedPage));
}
