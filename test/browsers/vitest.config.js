import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { include: ['test/browsers/*.test.ts'], testTimeout: 900_000 } });
