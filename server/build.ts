import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapValues, pick } from 'es-toolkit';
import { buildSync } from 'esbuild';
import manifest from './package.json';

/** Writes a self-contained server: the bundle, its migrations and a manifest of its dependencies. */
export function buildServer(outputDirectory: string): void {
  rmSync(outputDirectory, { recursive: true, force: true });
  buildSync({
    entryPoints: [path.join(__dirname, 'src/main.ts')],
    outdir: outputDirectory,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
  });
  cpSync(path.join(__dirname, 'src/db/migrations'), path.join(outputDirectory, 'migrations'), {
    recursive: true,
  });
  writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(createManifest(), null, 2));
}

/** Pins each dependency to its version in the lock file, which is the one that the tests ran on. */
function createManifest() {
  const { packages } = JSON.parse(readFileSync(path.join(__dirname, '../package-lock.json'), 'utf8'));
  return {
    name: 'benchtag-server',
    ...pick(manifest, ['version', 'private', 'engines']),
    scripts: { start: 'node main.js' },
    dependencies: mapValues(
      manifest.dependencies,
      (_range, name) => (packages[`server/node_modules/${name}`] ?? packages[`node_modules/${name}`]).version,
    ),
  };
}

if (require.main === module) buildServer(path.join(__dirname, 'dist'));
