import { mkdtempSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { joinIntoScripts } from '../scripts/classic-scripts.js';
import { scratchFolder } from './support/server';

const scratch = scratchFolder();

/** A launch and a screen that share one chunk. */
function joinWith(screen) {
  const folder = mkdtempSync(join(scratch, 'app-'));
  const files = {
    'index.html': '',
    'main-A.js': 'import{state as s}from"./chunk-STATE.js";import("./chunk-SCREEN.js").then(()=>alert(s));',
    'chunk-STATE.js': 'var a=new Map;export{a as state};',
    'chunk-SCREEN.js': screen,
  };
  for (const [name, code] of Object.entries(files)) writeFileSync(join(folder, name), code);
  const state = { kind: 'import-statement', path: 'chunk-STATE.js' };
  return joinIntoScripts(folder, {
    'main-A.js': { inputs: {}, imports: [state, { kind: 'dynamic-import', path: 'chunk-SCREEN.js' }] },
    'chunk-STATE.js': { inputs: {}, imports: [] },
    'chunk-SCREEN.js': { inputs: {}, imports: [state], entryPoint: 'screen.ts' },
  });
}

test('the build fails if an import of an unknown form would put one chunk in both scripts', async () => {
  await expect(joinWith('import{state as s}from"./chunk-STATE.js";s.set(1,2);')).resolves.toHaveLength(2);
  await expect(joinWith('import*as m from"./chunk-STATE.js";m.state.set(1,2);')).rejects.toThrow(
    'chunk-STATE.js would be in two scripts',
  );
});
