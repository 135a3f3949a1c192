import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

const CLI = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

/**
 * The command in a process of its own, on a free port, for the length of one test. `listening()`
 * resolves to its address, and `ended` to its exit code.
 */
export function spawnServer(variables, command = ['--import', 'tsx', CLI]) {
  const { PATH, SystemRoot } = process.env;
  const child = spawn(process.execPath, command, {
    env: { PATH, SystemRoot, PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  const ended = once(child, 'close').then(([code]) => code);
  const address = new Promise(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => {
        output += text;
        const found = /running at (http:\S+)\s/.exec(output);
        if (found) resolve(found[1]);
      });
    }
  });
  const failure = () => ended.then(() => Promise.reject(new Error(`It ended early:\n${output}`)));
  const kill = signal => (child.kill(signal), ended);
  onTestFinished(() => kill('SIGKILL'));

  return { ended, kill, output: () => output, listening: () => Promise.race([address, failure()]) };
}
