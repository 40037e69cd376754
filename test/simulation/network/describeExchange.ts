import { gunzipSync } from 'node:zlib';
import type { PullResponse, PushRequest, PushResponse } from '../../../protocol/sync/messages';
import type { Reply } from './transport';

function describeChanges({ body }: RequestInit, { results }: PushResponse): string[] {
  const json = typeof body === 'string' ? body : gunzipSync(body as Uint8Array).toString();
  const { changes } = JSON.parse(json) as PushRequest;
  return changes.map(({ operation, table, recordId, generation, fields }: any, index) => {
    const patch = operation === 'patch' ? ` {${Object.keys(fields).join()}}` : '';
    return `${operation} ${table} ${recordId}@${generation}${patch}: ${results[index].status}`;
  });
}

function describePage({ records, tombstones, hasMore }: PullResponse): string[] {
  return [
    ...Object.entries(records).flatMap(([table, rows]) =>
      rows.map(({ id, generation = 0 }) => `${table} ${id}@${generation}`),
    ),
    ...tombstones.map(({ table, id, generation }) => `deleted ${table} ${id}@${generation}`),
    ...(hasMore ? ['more follow'] : []),
  ];
}

/** Returns a request and its reply for the trace, with one line for each pushed or pulled record. */
export function describeExchange(url: URL, init: RequestInit, { status, body }: Reply): string {
  const summary = `${init.method} ${url.pathname} ${status}`;
  if (url.pathname !== '/sync/changes' || status !== 200) return summary;
  const response = JSON.parse(body.toString());
  const details = init.method === 'POST' ? describeChanges(init, response) : describePage(response);
  if (response.page) details.push('with the page:', ...describePage(response.page));
  return [summary, ...details].join('\n         ');
}
