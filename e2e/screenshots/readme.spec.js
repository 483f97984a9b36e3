import path from 'node:path';
import { VENDOR_FORM_RECTS } from '../../dev/samples/vendor-form';
import { addDocuments, openFile } from '../support/documents';
import { closeKeyboardBar, tapPagePoint, waitForViewport } from '../support/editor';
import { saveMyDetails } from '../support/my-details';
import { test } from '../support/screenshot-test';

const SUGGESTIONS = ['Ana Rivera', 'Rivera Studio LLC', '418 Pecan Street', 'Austin'];

test.use({ outputDirectory: path.join(__dirname, '../../docs/images') });

test('README pictures', async ({ phone, page, captureScreen }) => {
  await saveMyDetails(phone);
  await addDocuments(phone, ['lease', 'printedForm', 'agreement']);
  await openFile(phone, 'vendorForm');
  await tapPagePoint(phone, VENDOR_FORM_RECTS.transfer);
  await tapPagePoint(phone, VENDOR_FORM_RECTS.certification);

  await phone.tapControl('Sign here');
  await phone.getText('Type').tap();
  await page.getByRole('radio', { checked: true, name: /Great Vibes/ }).waitFor();
  await captureScreen('signature');
  await phone.tapControl('Save and place');
  await page.getByTestId('signature-composer').waitFor({ state: 'detached' });

  await tapPagePoint(phone, VENDOR_FORM_RECTS.fullName);
  for (const [index, suggestion] of SUGGESTIONS.entries()) {
    if (index > 0) {
      await phone.tapControl('Next field');
    }
    await phone.tapControl(suggestion);
  }
  await phone.tapControl('Previous field');
  await waitForViewport(phone);
  await page.getByTestId('sharp-crop').first().waitFor();
  await captureScreen('editor');
  await closeKeyboardBar(phone);

  await phone.tapControl('Done');
  await page.getByText(/KB/).waitFor();
  await captureScreen('export');
  await phone.captureFile('Share');
  await phone.tapControl('Back');
  await captureScreen('home');
});
