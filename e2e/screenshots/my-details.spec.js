import { buildDetails } from '../../test-utils/builders';
import { enterMyDetails } from '../support/my-details';
import { expect, test } from '../support/screenshot-test';

test('My details', async ({ phone, t, captureScreen }) => {
  await phone.tapControl(t('details.title'));
  await captureScreen('my-details-empty');
  await phone.tapControl(t('common.back'));

  await enterMyDetails(phone, { details: buildDetails({ zip: '787', ein: '123-45-6789' }), t });
  await phone.tapControl(t('common.save'));
  await expect(phone.getText(t('details.invalid.zip'))).toBeVisible();
  await captureScreen('my-details-invalid');

  await phone.getText(t('details.labels.taxClassification')).tap();
  await captureScreen('my-details-tax-classification');
  await phone.tapControl(t('common.close'));

  await phone.tapControl(t('common.back'));
  await captureScreen('my-details-discard');
});
