// Runs the built `banquet` command as a real process.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { PASSWORD } from './changes';

const CLI = 'dist/server/cli.js';
const environment = (password) => ({ ...process.env, BANQUET_PASSWORD: password ?? undefined });

/** A null password leaves BANQUET_PASSWORD unset. */
export const banquet = (args, password = PASSWORD) =>
  spawnSync(process.execPath, [CLI, ...args], { env: environment(password), encoding: 'utf8' });

/** `node` is the command that runs the script, with its own arguments. `options` are those of `serve`. */
export async function serve(
  data,
  { port = 0, password = PASSWORD, cli = CLI, node = [process.execPath], options = [] } = {},
) {
  const child = spawn(node[0], [...node.slice(1), cli, 'serve', '--data', data, '--port', String(port), ...options], {
    env: environment(password),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      const address = /running at (\S+)\n/.exec((output += chunk))?.[1];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`The server exited: ${output}`)));
  });
  return {
    url,
    output,
    pid: child.pid,
    port: Number(new URL(url).port),
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
