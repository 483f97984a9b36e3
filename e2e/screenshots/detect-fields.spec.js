import { buildAgreement } from '../../dev/samples/agreement';
import { buildPrintedForm, PRINTED_FORM_POINTS } from '../../dev/samples/printed-form';
import { openFile } from '../support/documents';
import { tapPagePoint, tapTool } from '../support/editor';
import { test } from '../support/screenshot-test';

test('Detect fields', async ({ phone, t, captureScreen }) => {
  await openFile(phone, { name: 'Application.pdf', bytes: await buildPrintedForm() }, { t });
  await tapTool(phone, 'detected');
  await phone.getText(t('detection.pageHint')).waitFor();
  await captureScreen('detect-preview');

  await phone.page.evaluate(() => window.preview.services.billing.changeOwnership(true));
  await tapPagePoint(phone, PRINTED_FORM_POINTS.email);
  await captureScreen('detect-removed');
  await phone.tapControl(t('detection.showList'));
  await captureScreen('detect-list');
  await phone.tapControl(t('detection.keep'));
  await captureScreen('detect-kept');
});

test('Detect fields in a long document', async ({ phone, t, captureScreen }) => {
  const bytes = await buildAgreement({ pageCount: 120, signaturePageCount: 120 });
  await openFile(phone, { name: 'Agreement.pdf', bytes }, { t });
  await tapTool(phone, 'detected');
  await phone.page
    .getByRole('button', { name: t('detection.keepWithPro'), disabled: false })
    .waitFor();
  await captureScreen('detect-searching');
  await phone.tapControl(t('detection.stop'));
  await captureScreen('detect-stopped');
});

test('Detect fields with nothing to find', async ({ phone, t, captureScreen }) => {
  const bytes = await buildAgreement({ pageCount: 1, signaturePageCount: 0 });
  await openFile(phone, { name: 'Terms.pdf', bytes }, { t });
  await tapTool(phone, 'detected');
  await phone.getText(t('detection.nothingFound.title')).waitFor();
  await captureScreen('detect-nothing-found');
});
