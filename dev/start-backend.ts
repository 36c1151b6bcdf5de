import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ROOT } from '../scripts/processes';

export interface Backend {
  readonly url: string;
  readonly stop: () => Promise<void>;
}

/** Starts the real server with these settings, by default on a free port, and waits until it listens. */
export async function startBackend(settings: Readonly<Record<string, string>>): Promise<Backend> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: ROOT,
    env: { ...process.env, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = (): boolean => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').then(() => void process.off('exit', kill));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/\S+:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error('The backend did not start.')), reject);
  });

  return {
    url,
    stop() {
      kill();
      return exited;
    },
  };
}
