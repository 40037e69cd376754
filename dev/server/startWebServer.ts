import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { API_PATH } from './apiPath';
import { pdfRouter } from './pdfRouter';

interface WebServerOptions {
  port: number;
  apiUrl?: string;
  /** Serves the browser entry. */
  pageHandler: RequestHandler;
}

/** Serves the browser entry and the API from one origin, on the loopback interface only. */
export async function startWebServer({ port, apiUrl, pageHandler }: WebServerOptions) {
  const app = express();
  if (apiUrl) app.use(API_PATH, createProxyMiddleware({ target: apiUrl }));
  const server = app.use(pdfRouter, pageHandler).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://localhost:${(server.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
