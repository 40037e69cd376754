import express from 'express';
import { startWebServer } from '../../../dev/server/startWebServer';
import { startTestServer } from '../../support/testServer';
import { EXPORT_DIRECTORY } from './exportWebApp';

/** Gives access to the origin's storage without starting the app. */
export const BLANK_PAGE_PATH = '/blank';

export type TestSite = Awaited<ReturnType<typeof startTestSite>>;

/** Serves the web export and the real server, on a throw-away database, from one free port. */
export async function startTestSite() {
  const server = await startTestServer();
  const pageHandler = express
    .Router()
    .get(BLANK_PAGE_PATH, (_request, response) => response.send('<!doctype html>'))
    .use(express.static(EXPORT_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: EXPORT_DIRECTORY }));
  const webServer = await startWebServer({ port: 0, apiUrl: server.url, pageHandler });

  return {
    url: webServer.url,
    server,
    async close() {
      await webServer.close();
      await server.stop();
    },
  };
}
