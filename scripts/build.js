// Builds the app into dist/app and the server into dist/server, and holds the app to its size budget.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { build } from 'esbuild';
import { joinIntoOneScript } from './one-script.js';

const FIRST_TAB_BUDGET = 350_000;

const run = (...command) => execFileSync(process.execPath, command, { stdio: ['ignore', 'ignore', 'inherit'] });

run('node_modules/@angular/cli/bin/ng.js', 'build', '--no-progress');
const script = await joinIntoOneScript('dist/app', JSON.parse(readFileSync('dist/stats.json', 'utf8')).outputs);
rmSync('dist/stats.json');

const worker = ['scripts/worker-preamble.js', 'node_modules/@angular/service-worker/ngsw-worker.js'].map((file) =>
  readFileSync(file, 'utf8'),
);
writeFileSync('dist/app/ngsw-worker.js', `const APP_SCRIPT = '${script}';\n${worker.join('\n')}`);
run('node_modules/@angular/service-worker/ngsw-config.js', 'dist/app', 'ngsw-config.json', '/');

const compress = promisify(brotliCompress);
await Promise.all(
  readdirSync('dist/app')
    .filter((name) => /\.(js|css)$/.test(name))
    .map(async (name) => writeFileSync(`dist/app/${name}.br`, await compress(readFileSync(`dist/app/${name}`)))),
);

const { size } = statSync(`dist/app/${script}.br`);
console.error(
  `The app's script, with every screen: ${Math.round(size / 1000)} kB with brotli, of ${FIRST_TAB_BUDGET / 1000} kB allowed.`,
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
