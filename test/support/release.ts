// Other builds than the one in dist, against the packages that are installed now.
// That is why @fastify/helmet, which earlier releases import, is a development dependency.
import { exec, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const CLI = 'dist/server/cli.js';

/** False in a shallow clone, or in a copy without its history. */
export const inHistory = (commit) => spawnSync('git', ['cat-file', '-e', `${commit}^{commit}`]).status === 0;

/** Runs the commands in an empty folder, and returns the path of the `banquet` that they built. */
async function buildInto(destination, commands) {
  // Angular compiles nothing that lies under node_modules.
  const source = mkdtempSync(join(tmpdir(), 'banquet-release-'));
  try {
    symlinkSync(resolve('node_modules'), join(source, 'node_modules'));
    await promisify(exec)(commands, { cwd: source, env: { ...process.env, PROJECT: resolve() } });
    for (const name of ['dist', 'package.json'])
      cpSync(join(source, name), join(destination, name), { recursive: true });
  } finally {
    rmSync(source, { recursive: true });
  }
  return join(destination, CLI);
}

/** An earlier release, from the history. `npm ci` empties the cache. */
export async function buildRelease(commit) {
  const cached = resolve('node_modules/.cache', `banquet-${commit}`);
  if (existsSync(join(cached, 'package.json'))) return join(cached, CLI);
  return buildInto(cached, `git -C "$PROJECT" archive ${commit} | tar -x && node scripts/build.js`);
}

/** This release, as Angular leaves it. */
export const buildStock = (destination) =>
  buildInto(
    destination,
    'cp -R "$PROJECT"/src "$PROJECT"/public "$PROJECT"/scripts "$PROJECT"/*.json . && node scripts/build.js --stock',
  );
