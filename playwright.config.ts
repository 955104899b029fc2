import { defineConfig } from '@playwright/test';
import which from 'which';

const backendPort = Number(process.env.E2E_PORT ?? 18080);
const previewPort = backendPort + 1;
const apiUrl = `http://127.0.0.1:${backendPort}`;
const previewUrl = `http://127.0.0.1:${previewPort}`;
const reuseExistingServer = process.env.E2E_REUSE === '1';
const SERVER_START_TIMEOUT_MS = 10 * 60_000;

process.env.E2E_API_URL = apiUrl;

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  // Tests restart the shared backend and measure audio, so they run one at a time.
  workers: 1,
  retries: 0,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    actionTimeout: 20_000,
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write', 'microphone', 'camera'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--allow-loopback-in-peer-connection',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'e2e/screenshots/**' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 10 * 60_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.spec.ts' },
  ],
  webServer: [
    {
      name: 'backend',
      command: `go -C backend run ./dev -ephemeral -listen 127.0.0.1:${backendPort}`,
      // Invite links open the preview.
      env: { PUBLIC_URL: previewUrl },
      url: `${apiUrl}/readyz`,
      reuseExistingServer,
      timeout: SERVER_START_TIMEOUT_MS,
      // `go run` exits at once on SIGTERM. On SIGINT it waits until the backend drops its database.
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
    },
    {
      name: 'preview',
      command: `npm run preview:build && npm run preview:serve -- --port ${previewPort} --api-url ${apiUrl}`,
      url: previewUrl,
      reuseExistingServer,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
