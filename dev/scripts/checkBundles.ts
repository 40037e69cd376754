// Exports the iOS and Android bundles, and fails if either contains development or server code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './expoCli';

const OUTPUT_DIRECTORY = '.cache/bundles';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(bench|dev|scripts|server|test)\//;

/** Returns paths that start with a slash, relative to the repository's root. */
function readBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources);
}

async function checkBundles(): Promise<void> {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeOptions], {
    environment: { EXPO_PUBLIC_API_URL: 'https://benchtag.example' },
  });

  for (const platform of PLATFORMS) {
    const sources = readBundledSources(platform);
    assert(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    assert(forbiddenSources.length === 0, `The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    console.log(`${platform}: none of the ${sources.length} bundled modules is development or server code`);
  }
}

void checkBundles();
