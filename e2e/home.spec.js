import { expect, test } from './support/test';

test('the app starts empty', async ({ phone }) => {
  await expect(phone.getText('No documents yet')).toBeVisible();
});
