// Builds the app into dist/app and the server into dist/server, and holds the app to its size budget.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { build } from 'esbuild';
import { joinIntoScripts } from './classic-scripts.js';

/** Kilobytes with brotli, for the launch's script and for that of the other screens. */
const BUDGETS = [240, 140];

const run = (...command) => execFileSync(process.execPath, command, { stdio: ['ignore', 'ignore', 'inherit'] });

run('node_modules/@angular/cli/bin/ng.js', 'build', '--no-progress');
const scripts = await joinIntoScripts('dist/app', JSON.parse(readFileSync('dist/stats.json', 'utf8')).outputs);
rmSync('dist/stats.json');

const worker = ['scripts/worker-preamble.js', 'node_modules/@angular/service-worker/ngsw-worker.js'].map((file) =>
  readFileSync(file, 'utf8'),
);
writeFileSync('dist/app/ngsw-worker.js', `const APP_SCRIPTS = ${JSON.stringify(scripts)};\n${worker.join('\n')}`);
run('node_modules/@angular/service-worker/ngsw-config.js', 'dist/app', 'ngsw-config.json', '/');

const compress = promisify(brotliCompress);
await Promise.all(
  readdirSync('dist/app')
    .filter((name) => /\.(js|css)$/.test(name))
    .map(async (name) => writeFileSync(`dist/app/${name}.br`, await compress(readFileSync(`dist/app/${name}`)))),
);

scripts.forEach((script, index) => {
  const size = Math.round(statSync(`dist/app/${script}.br`).size / 1000);
  console.error(`${script}: ${size} kB with brotli, of ${BUDGETS[index]} kB allowed.`);
  if (size > BUDGETS[index]) process.exitCode = 1;
});

await build({
  entryPoints: ['src/server/cli.ts'],
  outfile: 'dist/server/cli.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
});
