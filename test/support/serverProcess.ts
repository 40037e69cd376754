import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { buildServer } from '../../server/build';

const PACKAGE_DIRECTORIES = ['server/node_modules', 'node_modules'].map((directory) =>
  path.join(__dirname, '../..', directory),
);

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Builds the server outside the checkout, where it can resolve only the packages in its manifest. */
export function createServerBuild() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'benchtag-build-'));
  buildServer(directory);
  const { dependencies } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const linkPath = path.join(directory, 'node_modules', name);
    const [target] = PACKAGE_DIRECTORIES.map((parent) => path.join(parent, name)).filter(existsSync);
    mkdirSync(path.dirname(linkPath), { recursive: true });
    symlinkSync(target, linkPath, 'junction');
  }
  return { directory, remove: () => rmSync(directory, { recursive: true }) };
}

/** Resolves once the process listens. Rejects with its exit code and stderr if it ends before that. */
export async function startServerProcess(build: { directory: string }, env: Record<string, string>) {
  const child = spawn(process.execPath, ['main.js'], { cwd: build.directory, env });
  const stderr = text(child.stderr);
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logMessages: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      logMessages.push(entry.msg);
      if (entry.msg === 'listening') resolve(entry.url);
    });
    exitCode.then(async (code) => reject(new Error(`Exit code ${code}: ${await stderr}`)));
  });

  return {
    url,
    pid: child.pid,
    logMessages,
    /** Returns the exit code, which is null if `signal` killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
