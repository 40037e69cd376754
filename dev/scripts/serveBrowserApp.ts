import { retry } from 'es-toolkit';
import getPort, { portNumbers } from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import open from 'open';
import { startWebServer } from '../server/startWebServer';
import { spawnExpo } from './expoCli';

const PORT_COUNT = 100;
const METRO_POLLING = { delay: 250, retries: 480 };

interface BrowserAppOptions {
  /** The Expo project whose `main` is the browser entry. */
  projectDirectory: string;
  /** A browser keeps its storage by port, so each run tries the same ports in the same order. */
  firstPort: number;
  /** The server to mount on the page's origin, if the entry uses one. */
  apiUrl?: string;
  /** Printed under the app's address. */
  instructions: string;
}

/** Serves the entry with live reload. Resolves after SIGINT, SIGTERM or SIGHUP, with everything stopped. */
export async function serveBrowserApp({
  projectDirectory,
  firstPort,
  apiUrl,
  instructions,
}: BrowserAppOptions) {
  const stopSignal = Promise.race(['SIGINT', 'SIGTERM', 'SIGHUP'].map((name) => once(process, name)));
  const metroPort = await getPort();
  const metroUrl = `http://localhost:${metroPort}`;
  const webServer = await startWebServer({
    port: await getPort({ port: portNumbers(firstPort, firstPort + PORT_COUNT - 1) }),
    apiUrl,
    pageHandler: createProxyMiddleware({ target: metroUrl, ws: true }),
  });

  // Metro's standard output is dropped because it advertises its own address, which has no API.
  const metro = spawnExpo(['start', '--localhost', '--port', String(metroPort)], {
    projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const metroExit = once(metro, 'exit');
  const polling = new AbortController();

  async function announceUntilStopped() {
    await retry(() => fetch(`${metroUrl}/status`), { ...METRO_POLLING, signal: polling.signal });
    console.log(`\nBenchtag is running at ${webServer.url}\n${instructions}\n`);
    console.log('The first load bundles the app, which can take a minute. Press Ctrl-C to stop.\n');
    if (process.stdout.isTTY) await open(webServer.url);
    await stopSignal;
  }

  try {
    await Promise.race([stopSignal, metroExit, announceUntilStopped()]);
    if (metro.exitCode) throw new Error(`Metro exited with code ${metro.exitCode}`);
  } finally {
    polling.abort();
    metro.kill();
    await Promise.all([metroExit, webServer.close()]);
  }
}
