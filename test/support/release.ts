// Builds an earlier release from the history, against the packages that are installed now.
import { exec, spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

/** False in a shallow clone, or in a copy without its history. */
export const inHistory = (commit) => spawnSync('git', ['cat-file', '-e', `${commit}^{commit}`]).status === 0;

/** The path of that release's `banquet` command. `npm ci` empties the cache. */
export async function buildRelease(commit) {
  const cached = resolve('node_modules/.cache', `banquet-${commit}`);
  // Angular compiles nothing that lies under node_modules.
  if (!existsSync(join(cached, 'package.json'))) {
    const source = mkdtempSync(join(tmpdir(), 'banquet-release-'));
    try {
      symlinkSync(resolve('node_modules'), join(source, 'node_modules'));
      await promisify(exec)(`git archive ${commit} | tar -xC "${source}" && cd "${source}" && node scripts/build.js`);
      for (const name of ['dist', 'package.json']) cpSync(join(source, name), join(cached, name), { recursive: true });
    } finally {
      rmSync(source, { recursive: true });
    }
  }
  return join(cached, 'dist/server/cli.js');
}
