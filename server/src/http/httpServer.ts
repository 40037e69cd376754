import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** Longer than a proxy's usual 60 s, so that the server never closes a socket that is about to be reused. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_TIMEOUT_MS = 25_000;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and waits up to `DRAIN_TIMEOUT_MS` for requests in flight. */
  close(): Promise<void>;
}

export async function startHttpServer(
  listener: RequestListener,
  host: string,
  port: number,
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  let activeRequestCount = 0;
  server.on('request', (_request, response) => {
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });

  function closeConnectionsIfDrained(): void {
    if (!server.listening && activeRequestCount === 0) server.closeAllConnections();
  }

  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async close() {
      const timer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      server.close();
      closeConnectionsIfDrained();
      await once(server, 'close');
      clearTimeout(timer);
    },
  };
}
