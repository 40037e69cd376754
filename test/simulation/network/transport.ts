import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { noop } from 'es-toolkit';

export interface Reply {
  status: number;
  body: Buffer;
}

async function openRequest(url: URL, { method, headers, body }: RequestInit) {
  const form = body instanceof FormData ? new Response(body) : null;
  const bytes = Buffer.from(
    form ? new Uint8Array(await form.arrayBuffer()) : ((body ?? '') as string | Uint8Array),
  );
  const request = createHttpRequest(url, {
    method,
    headers: {
      ...(headers as object),
      ...Object.fromEntries(form?.headers ?? []),
      'Content-Length': bytes.length,
    },
  });
  return { request, bytes };
}

export async function sendRequest(url: URL, init: RequestInit): Promise<Reply> {
  const { request, bytes } = await openRequest(url, init);
  const [response] = await once(request.end(bytes), 'response');
  return { status: response.statusCode, body: Buffer.concat(await response.toArray()) };
}

/** Closes the connection inside the last part of a multipart body. */
export async function sendTruncatedRequest(url: URL, init: RequestInit): Promise<void> {
  const { request, bytes } = await openRequest(url, init);
  const truncatedBytes = bytes.subarray(0, bytes.lastIndexOf('\r\n--') - 1);
  await new Promise((resolve) => request.on('error', noop).write(truncatedBytes, resolve));
  await new Promise((resolve) => request.on('close', resolve).socket?.end());
}
