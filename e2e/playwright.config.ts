import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../scripts/chromiumOptions';

const SERVER_PORT = '3100';
const PREVIEW_PORT = '5273';

export default defineConfig({
  outputDir: '../test-results',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    serviceWorkers: 'block',
    launchOptions: getChromiumOptions(),
  },
  webServer: [
    {
      command: 'node --import @oxc-node/core/register test/e2e-server.ts',
      cwd: '../server',
      env: { PORT: SERVER_PORT },
      url: `http://127.0.0.1:${SERVER_PORT}/health/ready`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `npx vite preview --config dev/preview/vite.config.mts --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      cwd: '..',
      env: { PORT: SERVER_PORT },
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
    },
  ],
});
