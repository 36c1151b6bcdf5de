import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');

type Environment = Readonly<Record<string, string>>;

/** Runs Node in the repository's root, and rejects unless it ends well. */
async function runNode(
  args: readonly string[],
  env: Environment,
  stdio: SpawnOptions['stdio']
): Promise<void> {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio,
  });
  const stop = (): boolean => child.kill();
  process.once('exit', stop);
  const [code] = await once(child, 'exit');
  process.off('exit', stop);
  if (code !== 0) throw new Error(`This step failed: ${args.join(' ')}`);
}

/** What the script prints goes to stderr, so that the caller's own output stays clean. */
export function runScript(
  file: string,
  args: readonly string[],
  env: Environment = {}
): Promise<void> {
  return runNode(['--import', 'tsx', file, ...args], env, ['ignore', 2, 2]);
}

/** Expo's command line, kept off the network. */
export function runExpo(
  args: readonly string[],
  env: Environment = {},
  stdio: SpawnOptions['stdio'] = 'inherit'
): Promise<void> {
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
  return runNode([require.resolve('expo/bin/cli'), ...args], { ...offline, ...env }, stdio);
}

/** Runs a script's work, and ends on a failure with its message and no stack. */
export function runMain(work: () => Promise<void>): void {
  work().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
