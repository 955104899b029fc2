import { defineConfig } from '@playwright/test';

// These suites start their own backend, PostgreSQL and Redis processes, and need no browser.
export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  retries: 0,
  reporter: 'list',
  outputDir: 'build/cluster/results',
  expect: { timeout: 30_000 },
  projects: [
    { name: 'faults', testDir: 'e2e/faults', testMatch: '*.faults.ts', timeout: 5 * 60_000 },
    { name: 'bench', testDir: 'bench/backend', testMatch: '*.bench.ts', timeout: 10 * 60_000 },
  ],
});
