// Redraws every icon and splash picture, each at the size that it already has, from public/icon.svg.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from './browser.js';

const icon = readFileSync('public/icon.svg', 'utf8');
// Android's adaptive icon and the web's maskable one need the drawing's margin; a plain icon looks better without it.
const closeUp = icon.replace('viewBox="0 0 108 108"', 'viewBox="16 14 76 76"');

function pageFor(file) {
  if (file.includes('splash'))
    return `<body style="background:#1b2a47;display:grid;place-items:center;height:100vh"><div style="width:28vmin">${icon}</div>`;
  if (file.includes('round')) return `<div style="clip-path:circle(50%)">${closeUp}</div>`;
  return /foreground|icon-512\.png/.test(file) ? icon : closeUp;
}

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const folder of ['public', 'android/app/src/main/res', 'ios/App/App/Assets.xcassets']) {
  for (const name of readdirSync(folder, { recursive: true }).filter((entry) => entry.endsWith('.png'))) {
    const path = join(folder, name);
    const header = readFileSync(path);
    await page.setViewportSize({ width: header.readUInt32BE(16), height: header.readUInt32BE(20) });
    await page.setContent(`<style>body{margin:0}svg{display:block}</style>${pageFor(name)}`);
    // The App Store refuses an icon with transparency.
    await page.screenshot({ path, omitBackground: name.includes('round') });
  }
}
await browser.close();
