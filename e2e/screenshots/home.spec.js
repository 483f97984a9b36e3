import { resolveSampleFile } from '../../test-utils/sample-files';
import { addDocuments } from '../support/documents';
import { expect, test } from '../support/screenshot-test';

const LONG_TITLE = 'Residential lease for 1200 Congress Avenue, second floor, final version';

test('Home', async ({ phone, t, captureScreen }) => {
  await expect(phone.getText(t('home.empty.title'))).toBeVisible();
  await captureScreen('home-empty');
  await phone.pickFiles(t('home.openFile'), [await resolveSampleFile('encrypted')]);
  await expect(phone.getText(t('errors.encrypted.message'))).toBeVisible();
  await captureScreen('home-refused-file');
  await phone.tapControl(t('common.ok'));

  const lease = { ...(await resolveSampleFile('lease')), name: `${LONG_TITLE}.pdf` };
  await addDocuments(phone, [lease, 'agreement', 'vendorForm'], { t });
  await captureScreen('home-rows');
  await phone.tapControl(t('home.openMenu', { title: LONG_TITLE }));
  await captureScreen('home-menu');
  await phone.tapControl(t('common.delete'));
  await captureScreen('home-delete');
  await phone.tapControl(t('common.cancel'));

  await phone.tapControl(t('home.sort'));
  await captureScreen('home-sort');
  await phone.tapControl(t('home.sortOrders.title'), 'radio');
  await phone.tapControl(t('home.layouts.tiles'));
  await captureScreen('home-tiles');
  await phone.page.getByRole('searchbox').fill('invoice');
  await captureScreen('home-no-results');

  await phone.setOutcomes({ secureStore: 'failing' });
  await phone.launchApp();
  await expect(phone.getControl(t('common.retry'))).toBeVisible();
  await captureScreen('home-startup-failure');
});

test('Templates', async ({ phone, t, captureScreen }) => {
  await addDocuments(phone, ['vendorForm'], { t });
  await phone.tapControl(t('templates.title'));
  await captureScreen('templates-empty');
  await phone.tapControl(t('templates.create'));
  await captureScreen('templates-choose-document');
  await phone.page.getByRole('button', { name: 'Vendor registration' }).tap();
  await captureScreen('templates-name');
  await phone.tapControl(t('common.save'));
  await expect(phone.getText(t('templates.saved'))).toBeVisible();
  await captureScreen('templates-list');
  await phone.tapControl(t('home.openMenu', { title: 'Vendor registration' }));
  await captureScreen('templates-menu');
  await phone.tapControl(t('templates.start'));
  await expect(phone.getControl(t('common.done'))).toBeEnabled();
});
