// Builds the app into dist/app and the server into dist/server, and holds the app to its size budget.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { build } from 'esbuild';

const FIRST_TAB_BUDGET = 320_000;

execFileSync(process.execPath, ['node_modules/@angular/cli/bin/ng.js', 'build', '--no-progress'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const compress = promisify(brotliCompress);
await Promise.all(
  readdirSync('dist/app')
    .filter((name) => /\.(js|css)$/.test(name))
    .map(async (name) => writeFileSync(`dist/app/${name}.br`, await compress(readFileSync(`dist/app/${name}`)))),
);

// The Diary is imported statically, so the first tab needs main and whatever main imports statically.
const { outputs } = JSON.parse(readFileSync('dist/stats.json', 'utf8'));
rmSync('dist/stats.json');
const firstTab = new Set(Object.keys(outputs).filter((name) => /^main-.*\.js$/.test(name)));
for (const name of firstTab) {
  for (const { path, kind } of outputs[name].imports) if (kind === 'import-statement') firstTab.add(path);
}
const size = [...firstTab].reduce((total, name) => total + statSync(`dist/app/${name}.br`).size, 0);
console.error(
  `JavaScript to the first tab: ${Math.round(size / 1000)} kB with brotli, of ${FIRST_TAB_BUDGET / 1000} kB allowed.`,
);
if (size > FIRST_TAB_BUDGET) process.exit(1);

await build({
  entryPoints: ['src/server/cli.ts'],
  outfile: 'dist/server/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
});
