import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { RESET_CODE_LENGTH, type AuthSession, type Credentials } from '../../protocol/auth';
import { createBase32Pattern } from '../../protocol/base32';
import { loadConfig, type Config } from '../../server/src/config';
import type { Mail } from '../../server/src/mail/mailer';
import { startServer, type ServerOptions } from '../../server/src/startServer';
import { createTestDatabase } from './testDatabase';

export interface TestServerOptions extends Partial<Pick<ServerOptions, 'mailer' | 'middleware' | 'clock'>> {
  config?: Partial<Config>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = AuthSession & Credentials;

/** Starts the real server in this process, on a free port, with its own database and MEDIA_DIR. */
export async function startTestServer(options: TestServerOptions = {}) {
  const storage = await createTestStorage();
  const clock = createTestClock(options.clock);
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const serverOptions: ServerOptions = {
    // A small pool keeps parallel test files within PostgreSQL's default of 100 connections.
    config: { ...loadConfig(storage.env), databasePoolSize: 4, ...options.config },
    mailer: options.mailer ?? { send: async (mail) => void mails.push(mail) },
    logger: pino({}, { write: (line) => logLines.push(line) }),
    middleware: options.middleware,
    clock,
  };
  let server = await startServer(serverOptions).catch(async (error) => {
    await storage.remove();
    throw error;
  });
  const { url } = server;

  return {
    url,
    database: storage.database,
    mediaDirectory: storage.mediaDirectory,
    clock,
    mails,
    logLines,
    get context() {
      return server.context;
    },
    registerAccount: (credentials?: Partial<Credentials>) => registerAccount(url, credentials),
    /** Returns the code in the latest mail to `email`. Call it after the reset request has been answered. */
    async readResetCode(email: string): Promise<string> {
      await server.context.backgroundTasks.drain();
      return extractResetCode(mails.findLast((mail) => mail.to === email)?.text ?? '');
    },
    /** Closes the server, runs `whileStopped`, and listens again on the same port. */
    async restart(whileStopped?: () => Promise<unknown>) {
      await server.close();
      await whileStopped?.();
      const config = { ...serverOptions.config, port: Number(new URL(url).port) };
      server = await startServer({ ...serverOptions, config });
    },
    async stop() {
      await server.close();
      await storage.remove();
    },
  };
}

/** Creates a database and a media directory, and the environment for a server that uses them. */
export async function createTestStorage() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'benchtag-media-'));
  return {
    database,
    mediaDirectory,
    env: {
      DATABASE_URL: database.url,
      MEDIA_DIR: mediaDirectory,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'benchtag@example.com',
      PORT: '0',
    },
    async remove() {
      await Promise.all([database.drop(), rm(mediaDirectory, { recursive: true, force: true })]);
    },
  };
}

export async function registerAccount(
  serverUrl: string,
  { email = `${randomUUID()}@example.com`, password = 'torque wrench 42' }: Partial<Credentials> = {},
): Promise<TestAccount> {
  const response = await fetch(`${serverUrl}/auth/register`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password }),
  });
  if (!response.ok) throw new Error(`POST /auth/register returned ${response.status}`);
  return { ...((await response.json()) as AuthSession), email, password };
}

export function extractResetCode(mailText: string): string {
  const code = mailText.split(/\r?\n/).find((line) => createBase32Pattern(RESET_CODE_LENGTH).test(line));
  if (!code) throw new Error('No mail with a reset code was sent');
  return code;
}

/** Follows `baseClock` at an adjustable offset. */
function createTestClock(baseClock: { now(): number } = Date) {
  let offsetMs = 0;
  return {
    now: () => baseClock.now() + offsetMs,
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
