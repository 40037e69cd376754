import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../../../dev/scripts/expoCli';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const SOURCE_PATHS = ['App.tsx', 'assets', 'babel.config.js', 'dev', 'package-lock.json', 'protocol', 'src'];
const GENERATED_NAME_PATTERN = /^(\..*|dist|node_modules|.*\.tsbuildinfo)$/;

export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const HASH_FILE = path.join(EXPORT_DIRECTORY, 'sources.sha256');

function listSourceFiles(sourcePath: string): string[] {
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  return readdirSync(sourcePath)
    .filter((name) => !GENERATED_NAME_PATTERN.test(name))
    .flatMap((name) => listSourceFiles(path.join(sourcePath, name)));
}

function hashSources(): string {
  const hash = createHash('sha256');
  for (const file of SOURCE_PATHS.flatMap((name) => listSourceFiles(path.join(ROOT_DIRECTORY, name)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Playwright's global setup. Exports the browser entry, unless the last export has the same sources. */
export default async function exportWebApp(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(HASH_FILE) && readFileSync(HASH_FILE, 'utf8') === sourceHash) return;

  rmSync(HASH_FILE, { force: true });
  await runExpo(['export', '--platform', 'web', '--no-minify'], {
    projectDirectory: path.join(ROOT_DIRECTORY, 'dev'),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(HASH_FILE, sourceHash);
}
