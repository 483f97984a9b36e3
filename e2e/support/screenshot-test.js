import path from 'node:path';
import { createI18n } from '../../src/i18n/create-i18n';
import { simulateFontScale } from './font-scale';
import { test as baseTest, expect } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_WAIT_MS = 700;

/** Adds `t`, which translates into the variant's language, and `captureScreen(name)`. */
export const test = baseTest.extend({
  insets: [{}, { option: true }],
  fontScale: [1, { option: true }],
  outputDirectory: [null, { option: true }],

  page: async ({ page, insets, fontScale }, provideFixture) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (fontScale !== 1) {
      await page.addInitScript(simulateFontScale, fontScale);
    }
    await provideFixture(page);
  },

  t: ({ locale }, provideFixture) => provideFixture(createI18n(locale.split('-')[0]).t),

  captureScreen: ({ page, outputDirectory }, provideFixture, { project }) =>
    provideFixture(async name => {
      await expect(page.locator('[role=img][aria-busy=true]:visible')).toHaveCount(0);
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      const directory = outputDirectory ?? path.join(OUTPUT_DIRECTORY, project.name);
      await page.screenshot({ path: path.join(directory, `${name}.png`) });
    }),
});

export { expect };
