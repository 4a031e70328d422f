// Builds the app into dist/app and the server into dist/server, and holds the app to its size budget.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress } from 'node:zlib';
import { build } from 'esbuild';
import { joinIntoScripts } from './classic-scripts.js';

/** Kilobytes with brotli, for the launch's script and for that of the other screens. */
const BUDGETS = [265, 210];

/** Angular's own output, which launches more slowly. It is the way out if an upgrade breaks the joining or the builder. */
const isStock = process.argv.includes('--stock');

// The optimiser merges the chunks that the joining divides.
const env = { ...process.env, NG_BUILD_OPTIMIZE_CHUNKS: 'false' };
const run = (...command) => execFileSync(process.execPath, command, { env, stdio: ['ignore', 'ignore', 'inherit'] });

run('node_modules/@angular/cli/bin/ng.js', 'run', isStock ? 'app:build' : 'app:native-spread');
const { outputs } = JSON.parse(readFileSync('dist/stats.json', 'utf8'));
rmSync('dist/stats.json');
const scripts = isStock ? [] : await joinIntoScripts('dist/app', outputs);

const preamble = `const APP_SCRIPTS = ${JSON.stringify(scripts)};\n${readFileSync('scripts/worker-preamble.js', 'utf8')}\n`;
const worker = readFileSync('node_modules/@angular/service-worker/ngsw-worker.js', 'utf8');
writeFileSync('dist/app/ngsw-worker.js', isStock ? worker : preamble + worker);
run('node_modules/@angular/service-worker/ngsw-config.js', 'dist/app', 'ngsw-config.json', '/');

const compress = promisify(brotliCompress);
await Promise.all(
  readdirSync('dist/app', { recursive: true })
    .filter((name) => /\.(js|css|ttf)$/.test(name))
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
