import { buildAgreement } from '../../dev/samples/agreement';
import { VENDOR_FORM_RECTS } from '../../dev/samples/vendor-form';
import { openFile } from '../support/documents';
import { closeKeyboardBar, getPageTextInput, tapPagePoint, tapTool } from '../support/editor';
import { saveMyDetails } from '../support/my-details';
import { test } from '../support/screenshot-test';

test('Editor: fields', async ({ phone, page, t, captureScreen }) => {
  await saveMyDetails(phone, { t });
  await openFile(phone, 'vendorForm', { t });
  await phone.getControl(t('editor.tags.signature')).waitFor({ state: 'attached' });
  await phone.getText(t('details.saved')).waitFor({ state: 'hidden' });
  await captureScreen('editor-form');

  await tapPagePoint(phone, VENDOR_FORM_RECTS.paymentTerms);
  await captureScreen('editor-choice');
  await phone.tapControl('Net 30', 'radio');
  await phone.getText('Net 15').waitFor({ state: 'hidden' });

  await tapPagePoint(phone, VENDOR_FORM_RECTS.transfer);
  await tapPagePoint(phone, VENDOR_FORM_RECTS.fullName);
  await phone.tapControl('Ana Rivera');
  await phone.tapControl(t('editor.nextField'));
  await page.getByTestId('sharp-crop').first().waitFor();
  await getPageTextInput(phone).fill('Rivera 工作室');
  await captureScreen('editor-unsupported-characters');
  await getPageTextInput(phone).fill('Rivera Stu');
  await captureScreen('editor-typing');
  await closeKeyboardBar(phone);

  await tapTool(phone, 'fields');
  await captureScreen('fields-list');
  await page
    .getByTestId('fields-screen')
    .getByText(t('editor.tags.signature'))
    .scrollIntoViewIfNeeded();
  await captureScreen('fields-list-end');
});

test('Editor: tools', async ({ phone, page, t, captureScreen }) => {
  await openFile(phone, 'lease', { t });
  await page.getByTestId('more-tool').tap();
  await page.getByTestId('page-counter').tap();
  await page.getByTestId('thumbnail-strip').getByTestId('page-image').nth(3).waitFor();
  await captureScreen('editor-more-and-thumbnails');
  await page.getByTestId('more-tool').tap();

  await tapTool(phone, 'check');
  await tapPagePoint(phone, { x: 40, y: 152 });
  await tapTool(phone, 'check');
  await captureScreen('editor-tool-options');

  await tapTool(phone, 'date');
  await tapPagePoint(phone, { x: 400, y: 230 });
  await captureScreen('editor-selection');
  await phone.tapControl(t('editor.item.changeDate'));
  await captureScreen('editor-date');
  await phone.tapControl(t('common.close'));

  await tapTool(phone, 'text');
  await tapPagePoint(phone, { x: 150, y: 96 });
  await getPageTextInput(phone).fill('Unit 4B');
  await captureScreen('editor-placed-text');
  await closeKeyboardBar(phone);

  await phone.setOutcomes({ disk: 'full' });
  await phone.tapControl(t('editor.item.larger'));
  await phone.getControl(t('common.retry')).waitFor();
  await captureScreen('editor-save-failed');
});

test('Fields: placed items', async ({ phone, t, captureScreen }) => {
  const bytes = await buildAgreement({ signaturePageCount: 0 });
  await openFile(phone, { name: 'Service agreement.pdf', bytes }, { t });
  await tapTool(phone, 'fields');
  await phone.getText(t('editor.fields.emptyTitle')).waitFor();
  await captureScreen('fields-empty');

  await phone.tapControl(t('editor.fields.add'));
  await captureScreen('fields-add');
  await phone.tapControl(t('editor.kinds.date'));
  await captureScreen('fields-adjust');
});
