import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { buildSync } from 'esbuild';
import manifest from './package.json';

const outputDirectory = path.join(__dirname, 'dist');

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

const productionManifest = {
  name: 'benchtag-server',
  ...pick(manifest, ['version', 'private', 'engines', 'dependencies']),
  scripts: { start: 'node main.js' },
};
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(productionManifest, null, 2));
