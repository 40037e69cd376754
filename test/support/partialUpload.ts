import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { noop } from 'es-toolkit';
import { createJpegBytes } from './serverRequests';
import { listMediaFiles, waitUntil } from './serverState';

/** Sends the first half of an upload and resolves once the server has begun to stage it. */
export async function startPartialUpload(
  server: { url: string; mediaDirectory: string },
  { accessToken }: { accessToken: string },
) {
  const form = new FormData();
  form.set('attachmentId', randomUUID());
  form.set('entryId', randomUUID());
  form.set('file', new Blob([createJpegBytes(100_000)]), 'photo.jpg');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());

  const request = http.request(`${server.url}/attachments`, {
    method: 'POST',
    headers: { ...Object.fromEntries(encodedForm.headers), authorization: `Bearer ${accessToken}` },
  });
  request.on('error', noop);
  request.write(body.subarray(0, 50_000));
  await waitUntil(async () => (await listMediaFiles(server)).some((file) => file.startsWith('staging')));

  return {
    abort: () => request.destroy(),
    /** Sends the second half and returns the response status. */
    async finish(): Promise<number> {
      const [response] = await once(request.end(body.subarray(50_000)), 'response');
      return response.resume().statusCode;
    },
  };
}
