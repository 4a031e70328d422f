import { defineConfig } from 'vitest/config';
import { installWebKit } from '../../scripts/browser.js';

installWebKit();

export default defineConfig({ test: { include: ['test/webkit/*.test.ts'], testTimeout: 300_000 } });
