import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Stops `expo start` from downloading React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ExpoOptions {
  projectDirectory?: string;
  environment?: Record<string, string>;
  stdio?: SpawnOptions['stdio'];
}

/** Starts the Expo CLI with no prompts and no network access. */
export function spawnExpo(args: string[], options: ExpoOptions = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: options.projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.environment },
    stdio: options.stdio ?? ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args: string[], options?: ExpoOptions): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}
