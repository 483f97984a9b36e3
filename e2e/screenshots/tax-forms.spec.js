import { buildDetails } from '../../test-utils/builders';
import { saveMyDetails } from '../support/my-details';
import { expect, test } from '../support/screenshot-test';
import { drawAndPlaceSignature } from '../support/signatures';
import { startTaxForm } from '../support/tax-forms';

test('Tax form library', async ({ phone, t, captureScreen }) => {
  const search = phone.page.getByLabel(t('taxForms.search'));
  const waitForThumbnail = formId =>
    phone.page.getByTestId(`tax-form-${formId}`).getByTestId('page-image').waitFor();
  await phone.tapControl(t('home.taxForms'));
  await waitForThumbnail('w-4v');
  await captureScreen('tax-forms');

  await search.fill('LLC');
  await waitForThumbnail('ss-4');
  await captureScreen('tax-forms-search');

  await search.fill('1040-X');
  await captureScreen('tax-forms-no-results');
});

test('Wizard', async ({ phone, t, captureScreen }) => {
  const { page } = phone;
  const tapNext = () => phone.tapControl(t('common.next'));
  await saveMyDetails(phone, { t, details: buildDetails({ zip: '' }) });
  await startTaxForm(phone, { formId: 'w-9', action: 'answerStepByStep', t });
  await page.getByRole('radio').last().tap();
  await tapNext();
  await captureScreen('wizard-wrong-form');

  await page.getByRole('radio').first().tap();
  await tapNext();
  await captureScreen('wizard-choice');

  await tapNext();
  await tapNext();
  await page.getByRole('textbox').last().fill('787');
  await tapNext();
  await expect(phone.getText(t('details.invalid.zip'))).toBeVisible();
  await captureScreen('wizard-invalid');

  await page.getByRole('textbox').last().fill('78701');
  await tapNext();
  await captureScreen('wizard-tin');

  await tapNext();
  await tapNext();
  await phone.setOutcomes({ disk: 'full' });
  await page.getByRole('textbox').first().fill('Northwind Studio\n9 Dock Road');
  await expect(phone.getText(t('wizard.saveFailed'))).toBeVisible();
  await captureScreen('wizard-save-failed');

  await phone.setOutcomes({ disk: 'normal' });
  await tapNext();
  await expect(phone.getText(t('wizard.saveFailed'))).toBeHidden();
  await captureScreen('wizard-review');
});

test('One-tap fill', async ({ phone, t, captureScreen }) => {
  const fillButton = phone.page.getByTestId('one-tap-fill');
  await saveMyDetails(phone, { t });
  await startTaxForm(phone, { formId: '8821', action: 'fillOnPage', t });
  await fillButton.tap();
  await captureScreen('one-tap-filer');

  await phone.page.getByRole('button', { name: /sole proprietor|dueño único/ }).tap();
  await captureScreen('one-tap-report');

  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('common.back'));
  await startTaxForm(phone, { formId: 'w-9', action: 'fillOnPage', t });
  await fillButton.tap({ trial: true });
  await captureScreen('one-tap-offer');

  await fillButton.tap();
  await captureScreen('one-tap-complete');
});

test('One-tap fill of a form that is for someone else', async ({ phone, t, captureScreen }) => {
  await saveMyDetails(phone, { t });
  await startTaxForm(phone, { formId: 'w-7', action: 'fillOnPage', t });
  await phone.page.getByTestId('one-tap-fill').tap();
  await expect(phone.getText(t('taxForms.oneTap.obstacles.ssnHolder'))).toBeVisible();
  await captureScreen('one-tap-ineligible');
});

test('Signature rule', async ({ phone, t, captureScreen }) => {
  await startTaxForm(phone, { formId: 'w-8ben', action: 'fillOnPage', t });
  await drawAndPlaceSignature(phone);
  await phone.tapControl(t('common.done'));
  await phone.getControl(t('taxForms.addStatement')).tap({ trial: true });
  await captureScreen('signature-rule-statement');

  await phone.tapControl(t('taxForms.addStatement'));
  await expect(phone.getControl(t('taxForms.printAndSign'))).toBeVisible();
  await captureScreen('signature-rule-print');
});
