import { test as baseTest, expect } from '@playwright/test';
import { Phone } from './phone';

/** Gives each test the launched app as `phone`. A console error or an outgoing request fails it. */
export const test = baseTest.extend({
  phone: async ({ page, baseURL }, provideFixture) => {
    const problems = [];
    page.on('pageerror', error => problems.push(`uncaught error: ${error.stack || error.message}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        problems.push(`console error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      if (request.url().startsWith('http') && new URL(request.url()).origin !== baseURL) {
        problems.push(`outgoing request: ${request.url()}`);
      }
    });

    const phone = new Phone(page);
    await phone.launchApp();
    await provideFixture(phone);

    expect(problems).toEqual([]);
  },
});

export { expect };
