import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';

import { eventually } from './surroundings';

export function spawnServer(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...process.env, ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  return { child, output: () => output, exit: once(child, 'close').then(([code]) => code) };
}

/** The production entry in a process of its own. */
export async function startServerProcess(settings, port?) {
  port ??= await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const { child, output, exit } = spawnServer({ ...settings, PORT: String(port), PUBLIC_URL: url });
  const isHealthy = () =>
    fetch(`${url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await eventually(() => {
    if (child.exitCode !== null) throw new Error(output());
    return isHealthy();
  });
  return {
    url,
    port,
    pid: child.pid,
    output,
    /** Settles once its shutdown has begun. */
    turnsCallsAway: () => eventually(async () => !(await isHealthy())),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exit;
    },
  };
}
