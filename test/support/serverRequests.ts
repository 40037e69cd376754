import { randomBytes, randomUUID } from 'node:crypto';
import { countBy, range } from 'es-toolkit';
import request from 'supertest';

/** Returns one supertest request builder per route. `accessToken` is sent as the bearer token. */
export function createApi({ url }: { url: string }, { accessToken }: { accessToken?: string } = {}) {
  const agent = request.agent(url);
  if (accessToken) agent.set('Authorization', `Bearer ${accessToken}`);
  return {
    agent,
    register: (credentials) => agent.post('/auth/register').send(credentials),
    logIn: ({ email, password }) => agent.post('/auth/login').send({ email, password }),
    refresh: ({ refreshToken }) => agent.post('/auth/refresh').send({ refreshToken }),
    logOut: ({ refreshToken }) => agent.post('/auth/logout').send({ refreshToken }),
    requestReset: ({ email }) => agent.post('/auth/reset-password').send({ email }),
    confirmReset: (confirmation) => agent.post('/auth/reset-password/confirm').send(confirmation),
    deleteAccount: () => agent.delete('/account'),
    uploadPhoto: (attachmentId: string, bytes = createJpegBytes()) =>
      agent
        .post('/attachments')
        .field({ attachmentId, entryId: randomUUID() })
        .attach('file', bytes, 'photo.jpg'),
    downloadPhoto: (attachmentId: string) => agent.get(`/attachments/${attachmentId}`),
    deletePhoto: (attachmentId: string) => agent.delete(`/attachments/${attachmentId}`),
    findMissingPhotos: (attachmentIds: string[] = []) =>
      agent.post('/attachments/missing').send({ attachmentIds }),
    pullChanges: (cursor?: string) => agent.get('/sync/changes').query({ cursor }),
    pushChanges: (changes: unknown[], cursor: string | null = null) =>
      agent.post('/sync/changes').send({ cursor, sentAt: 0, changes }),
    checkHealth: () => agent.get('/health'),
  };
}

/** Returns random bytes that start with the JPEG signature, which is all that the server checks. */
export function createJpegBytes(byteCount = 1000): Buffer {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

/** Sends `requestCount` requests at once and returns the number of responses with each status. */
export async function countStatuses(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{ status: number }>,
) {
  const responses = await Promise.all(range(requestCount).map(sendRequest));
  return countBy(responses, ({ status }) => status);
}
