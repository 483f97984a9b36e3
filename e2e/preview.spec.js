import { expect, test } from '@playwright/test';

test.use({ viewport: { width: 1024, height: 900 }, hasTouch: false });

test('the panel sends a sample to the phone frame, which works with a mouse', async ({ page }) => {
  const phoneFrame = page.frameLocator('#phone');
  await page.goto('/');

  await page.getByRole('button', { name: 'Vendor registration.pdf' }).click();
  await phoneFrame.getByRole('button', { name: 'Sign here' }).click();

  await expect(phoneFrame.getByRole('heading', { name: 'New signature' })).toBeVisible();
});
