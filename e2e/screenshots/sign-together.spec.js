import { SIGNATURE_LINE_Y } from '../../dev/samples/agreement';
import { openFile } from '../support/documents';
import { tapPagePoint, tapTool } from '../support/editor';
import { test } from '../support/screenshot-test';
import {
  assignLineOnPage,
  enterSignerNames,
  selectSigner,
  SIGNER_NAMES,
} from '../support/sign-together';
import { drawOnPad } from '../support/signatures';

const [ANA, SAM] = SIGNER_NAMES;

test('Sign together', async ({ phone, page, t, captureScreen }) => {
  await openFile(phone, 'agreement', { t });
  await enterSignerNames(phone, { t });
  await captureScreen('together-names');

  await page.getByTestId('confirm-signers').tap();
  await assignLineOnPage(phone, 1, { lineCount: 3, t });
  await selectSigner(phone, SAM);
  await phone.tapControl(t('together.boxes.lines'));
  await captureScreen('together-lines');
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('together.boxes.everyPageLabel'), 'checkbox');
  await captureScreen('together-boxes');
  await tapPagePoint(phone, { x: 190, y: SIGNATURE_LINE_Y - 8 });
  await captureScreen('together-box-selected');

  await phone.tapControl(t('together.boxes.start'));
  await phone.tapControl(t('together.handOver.start', { name: ANA }));
  await phone.tapControl(t('together.turn.begin'));
  await captureScreen('together-turn');
  await phone.tapControl(t('together.turn.fill.signature'));
  await drawOnPad(phone);
  await captureScreen('together-pad');
  await phone.tapControl(t('together.turn.place'));
  await captureScreen('together-review');
  await phone.tapControl(t('together.turn.finish'));
  await captureScreen('together-hand-over');

  await phone.tapControl(t('together.handOver.start', { name: SAM }));
  await phone.tapControl(t('together.turn.decline'));
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('together.turn.decline') })
    .tap();
  await captureScreen('together-hand-back');

  await phone.tapControl(t('together.handBack.unlock'));
  await tapTool(phone, 'together');
  await captureScreen('together-summary');
  await phone.tapControl(t('together.summary.clear'));
  await captureScreen('together-frozen');
});
