const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 5199);
const baseURL = `http://localhost:${port}`;

module.exports = defineConfig({
  testDir: __dirname,
  testMatch: '*.spec.js',
  testIgnore: 'screenshots/**',
  outputDir: path.join(__dirname, '../test-results'),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: `npx vite --config dev/vite.config.mjs --port ${port} --strictPort --force`,
    cwd: path.join(__dirname, '..'),
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
