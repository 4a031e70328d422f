// Drives WebKitGTK's MiniBrowser or Firefox by plain WebDriver, by the words on the screen that is showing.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { installFirefox, installWebKit } from '../../scripts/browser.js';
import { DOUBLE_TAP } from '../../src/app/ui/double-taps';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const PATIENCE = { timeout: 30_000, interval: 200 };

/** Each installs what is missing, and gives the command that starts its driver. */
export const DRIVERS = {
  WebKit: () => (installWebKit(), ['xvfb-run', '--auto-servernum', 'WebKitWebDriver']),
  Firefox: () => [installFirefox(), '--websocket-port=0'],
};

// Scripts for the page. They are text, because the test runner rewrites functions.
const FIND = `
  const [selector, words] = arguments;
  const showing = (element) => element.getClientRects().length > 0;
  if ([...document.querySelectorAll('h1')].filter(showing).length !== 1) return null;
  const labelOf = (element) => (element.shadowRoot?.querySelector('[part=native]') ?? element).getAttribute('aria-label');
  const named = (element) => new RegExp(words).test((labelOf(element) ?? element.textContent).trim());
  const found = [...document.querySelectorAll(selector)].filter(showing).find(named);
  found?.scrollIntoView({ block: 'center' });
  return found?.control ?? found ?? null;`;
const PICK = `
  const [field, text] = arguments;
  field.value = field.options ? [...field.options].find(({ label }) => label.startsWith(text)).value : text;
  for (const type of ['input', 'change']) field.dispatchEvent(new Event(type, { bubbles: true }));`;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

async function command(url, body?) {
  const reply = await fetch(
    url,
    body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
  );
  const { value } = await reply.json();
  if (!reply.ok) throw new Error(`${value.error}: ${value.message}`);
  return value;
}

/** A browser with storage of its own, which closes when the test ends. */
export async function openBrowser(name, address) {
  const [program, ...options] = DRIVERS[name]();
  const port = await freePort();
  const driver = spawn(program, [...options, `--port=${port}`], {
    env: { ...process.env, WEBKIT_DISABLE_COMPOSITING_MODE: '1', MOZ_HEADLESS: '1' },
    stdio: 'ignore',
    detached: true,
  });
  // The whole group: the display, the driver and the browser.
  onTestFinished(() => void process.kill(-driver.pid));
  await vi.waitFor(() => command(`http://127.0.0.1:${port}/status`), PATIENCE);
  const { sessionId } = await command(`http://127.0.0.1:${port}/session`, { capabilities: {} });
  const send = (path, body = {}) => command(`http://127.0.0.1:${port}/session/${sessionId}/${path}`, body);
  const run = (script, ...args) => send('execute/sync', { script, args });
  const screen = () => run('return document.body.innerText');
  await send('url', { url: address });

  const withElement = (selector, words, act) =>
    vi.waitFor(async () => {
      const element = await run(FIND, selector, `^${words}`);
      if (!element) throw new Error(`No “${words}” on this screen:\n${await screen()}`);
      await act(element, `element/${element[ELEMENT]}`);
    }, PATIENCE);

  return {
    async tap(words) {
      // A quicker tap on a new control in the same place would be dropped as a slip.
      await setTimeout(DOUBLE_TAP.withinMs);
      await withElement('a, button, ion-button, ion-tab-button', words, (_, path) => send(`${path}/click`));
    },
    type: (label, text) => withElement('label', `${label}$`, (_, path) => send(`${path}/value`, { text })),
    /** For selects, dates and times, whose pickers are outside the page. */
    pick: (label, text) => withElement('label', `${label}$`, (element) => run(PICK, element, text)),
    sees: (words) => expect.poll(screen, PATIENCE).toMatch(words),
  };
}
