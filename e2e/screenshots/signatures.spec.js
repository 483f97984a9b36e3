import { SIGNATURE_LINE_Y } from '../../dev/samples/agreement';
import { openFile } from '../support/documents';
import { scrollToPagePoint, tapTool } from '../support/editor';
import { test } from '../support/screenshot-test';
import { drawOnPad } from '../support/signatures';

test('signature pad', async ({ phone, page, t, captureScreen }) => {
  await phone.tapControl(t('settings.title'));
  await page.getByRole('button', { name: t('settings.savedSignatures') }).tap();
  await captureScreen('saved-signatures-empty');

  await phone.tapControl(t('signatures.new.initials'));
  await captureScreen('pad-empty');
  await drawOnPad(phone, { loopCount: 3 });
  await phone.tapControl(t('signatures.pad.widen'));
  await captureScreen('pad-wide');
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('signatures.color.custom'), 'radio');
  await phone.tapControl(t('signatures.color.names.purple'), 'radio');
  await captureScreen('pad-color-wheel');
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('common.save'));

  await phone.tapControl(t('signatures.new.signature'));
  await phone.tapControl(t('signatures.pad.sources.typed'), 'tab');
  const nameField = phone.getControl(t('signatures.type.label.signature'), 'textbox');
  await nameField.fill('Жанна Ким');
  await phone.getControl('Caveat', 'radio').waitFor();
  await captureScreen('pad-typed-missing-letters');
  await nameField.fill('Ana Rivera');
  await captureScreen('pad-typed');
  await phone.tapControl(t('common.save'));
  await captureScreen('saved-signatures');

  await phone.tapControl(t('common.back'));
  await page.getByRole('button', { name: t('pro.features.inkStyles.label') }).tap();
  await page.getByRole('radio', { name: t('signatures.inkStyles.names.fountain') }).tap();
  await captureScreen('ink-styles-preview');
});

test('signing', async ({ phone, page, t, captureScreen }) => {
  await openFile(phone, 'agreement', { t });
  await scrollToPagePoint(phone, { x: 190, y: SIGNATURE_LINE_Y });
  await phone.tapControl(t('editor.tags.signature'));
  await drawOnPad(phone);
  await captureScreen('pad-drawn');
  await page.getByTestId('submit-signature').tap();
  await captureScreen('signed-and-dated');

  await tapTool(phone, 'signature');
  await page.getByRole('switch').tap();
  await captureScreen('signing-sheet');
});
