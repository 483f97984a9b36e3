const { defineConfig } = require('@playwright/test');
const baseConfig = require('../playwright.config');

const README_SPEC = 'readme.spec.js';
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };

const VARIANTS = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  spanish: { ...PHONE, locale: 'es-US' },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 }, locale: 'es-US' },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  'large-text': { ...PHONE, fontScale: 2 },
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  projects: [
    ...Object.entries(VARIANTS).map(([name, use]) => ({ name, use, testIgnore: README_SPEC })),
    { name: 'readme', use: { deviceScaleFactor: 2 }, testMatch: README_SPEC },
  ],
});
