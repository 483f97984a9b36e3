import { buildVendorForm } from '../dev/samples/vendor-form';
import { expect, test } from './support/test';

const TWO_MINUTES_MS = 120_000;

test.beforeEach(async ({ phone }) => {
  await phone.tapControl('Settings');
  await phone.getText('App lock').tap();
  await expect(phone.page.getByRole('switch')).toBeChecked();
  await phone.tapControl('Back');
  await phone.setOutcomes({ biometrics: 'cancelled' });
});

test('acceptance 12: after two minutes away, the lock prompt comes before content', async ({
  phone,
}) => {
  await phone.leaveAndReturn(TWO_MINUTES_MS);

  await expect(phone.getText('Inkfield is locked')).toBeVisible();
  await expect(phone.page.getByRole('button')).toHaveText(['Unlock', 'Use passcode']);

  await phone.tapControl('Use passcode');
  await expect(phone.getControl('No documents yet', 'heading')).toBeVisible();
});

test('a file that arrives while the app is locked opens after unlocking', async ({ phone }) => {
  await phone.launchApp();
  await phone.receiveFile({ name: 'Vendor form.pdf', bytes: await buildVendorForm() });
  await expect(phone.getText('Inkfield is locked')).toBeVisible();

  await phone.tapControl('Use passcode');

  await expect(phone.getControl('Done')).toBeVisible();
});
