import { VENDOR_FORM_RECTS } from '../../dev/samples/vendor-form';
import { openFile } from '../support/documents';
import { typeIntoField } from '../support/editor';
import { expect, test } from '../support/screenshot-test';

test('Export', async ({ phone, t, captureScreen }) => {
  await openFile(phone, 'signed', { t });
  await phone.tapControl(t('common.done'));
  await captureScreen('export-signed-warning');
  await phone.tapControl(t('common.cancel'));
  await phone.tapControl(t('common.back'));

  await openFile(phone, 'vendorForm', { t });
  await typeIntoField(phone, VENDOR_FORM_RECTS.businessName, 'Rivera Studio LLC');
  await phone.tapControl(t('common.done'));
  await expect(phone.page.getByText(/\d KB/)).toBeVisible();
  await captureScreen('export-sheet');
  await phone.tapControl(t('export.previewPages'));
  await expect(
    phone.page.getByTestId('export-preview-screen').getByTestId('page-image'),
  ).toBeVisible();
  await captureScreen('export-preview');
  await phone.tapControl(t('common.back'));
  await phone.tapControl(t('common.close'));

  await phone.setOutcomes({ disk: 'full' });
  await phone.getControl(t('common.done')).tap({ trial: true });
  await typeIntoField(phone, VENDOR_FORM_RECTS.fullName, 'Ana Rivera');
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('export.fileName'), 'textbox');
  await phone.getControl(t('export.fileName'), 'textbox').fill('Northwind: 1/2');
  await captureScreen('export-unsafe-name');
  await phone.tapControl(t('export.save'));
  await expect(phone.getText(t('errors.storage-full.message'))).toBeVisible();
  await captureScreen('export-storage-full');
  await phone.tapControl(t('common.ok'));
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('common.back'));
  await captureScreen('home-unsaved-changes');
});
