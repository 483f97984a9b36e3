import { INITIAL_ENTITLEMENT, recordUse } from '../src/model/entitlement';
import { ENTITLEMENT_KEY } from '../src/storage/entitlement-repository';
import { encodeRecord } from '../src/storage/record-format';
import { TAX_FORMS } from '../src/tax-forms/catalog';
import { addDocuments, exportDocument } from './support/documents';
import { typeIntoField } from './support/editor';
import { drawAndSubmit } from './support/signatures';
import { startTaxForm } from './support/tax-forms';
import { expect, test } from './support/test';

const W_9_NAME_POINT = { x: 200, y: 125 };

async function requestTemplate(phone) {
  await phone.tapControl('Options for Vendor registration');
  await phone.tapControl('Save as template');
}

async function spendEveryFreeUse(phone) {
  const formRequests = TAX_FORMS.flatMap(({ id: formId }) =>
    ['wizard', 'oneTapFill'].map(feature => ({ feature, formId })),
  );
  const entitlement = [...formRequests, { feature: 'signTogether' }].reduce(
    recordUse,
    INITIAL_ENTITLEMENT,
  );
  await phone.page.evaluate(
    ([key, json]) => window.preview.services.keyValueStore.setString(key, json),
    [ENTITLEMENT_KEY, encodeRecord(entitlement)],
  );
  await phone.launchApp();
}

test.beforeEach('save three templates', async ({ phone }) => {
  await addDocuments(phone, ['vendorForm']);
  for (const templateName of ['First', 'Second', 'Third']) {
    await requestTemplate(phone);
    await phone.getControl('Template name', 'textbox').fill(templateName);
    await phone.tapControl('Save');
    await phone.page.getByRole('alertdialog').waitFor({ state: 'detached' });
  }
});

test('acceptance 10: saving a fourth template shows the Pro screen', async ({ phone }) => {
  await requestTemplate(phone);

  await expect(phone.page.getByTestId('pro-screen')).toBeVisible();
});

test('a free user with every limit spent can still fill, sign, save and share', async ({
  phone,
}) => {
  await spendEveryFreeUse(phone);

  await startTaxForm(phone, { formId: 'w-9', action: 'fillOnPage' });
  await phone.tapControl('Sign here');
  await drawAndSubmit(phone);
  await typeIntoField(phone, W_9_NAME_POINT, 'Ana Rivera');
  const savedFile = await exportDocument(phone, { mode: 'Flat', action: 'Save to files' });
  const sharedFile = await exportDocument(phone, { mode: 'Editable', action: 'Share' });

  expect(savedFile.pages[0].text).toContain('Ana Rivera');
  const signatureAndDate = sharedFile.pages[0].annotations.filter(
    ({ subtype }) => subtype === 'Stamp',
  );
  expect(signatureAndDate).toHaveLength(2);
});
