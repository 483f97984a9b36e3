import { generateScene } from '../../dev/samples/random-scene';
import { buildSamplePhoto } from '../../test-utils/photos';
import { addDocuments, openFile } from '../support/documents';
import { tapPagePoint, tapTool } from '../support/editor';
import { holdAndDrag } from '../support/hold-and-drag';
import { test } from '../support/screenshot-test';

test('Photo to PDF', async ({ phone, t, captureScreen }) => {
  await phone.setOutcomes({ scanner: 'available', camera: 'denied' });
  await phone.tapControl(t('home.photos'));
  await captureScreen('photos-empty');

  await phone.tapControl(t('photos.sources.camera'));
  await captureScreen('photos-camera-denied');
  await phone.tapControl(t('photos.cameraDenied.notNow'));

  await phone.pickFiles(t('photos.sources.library'), [
    await buildSamplePhoto('form'),
    { name: 'damaged.jpg', bytes: [1, 2, 3] },
    await buildSamplePhoto('form', generateScene(9, 'pine')),
  ]);
  await phone.getControl(t('common.ok')).waitFor();
  await captureScreen('photos-unreadable');
  await phone.tapControl(t('common.ok'));
  await captureScreen('photos-review');

  await phone.tapControl(t('photos.filters.original'), 'radio');
  await phone
    .getControl(t('photos.applyToAll', { filter: t('photos.filters.original') }))
    .waitFor();
  await captureScreen('photos-original');

  await phone.tapControl(t('photos.crop'));
  await captureScreen('photos-crop');
  await holdAndDrag(phone, phone.getControl(t('photos.corners.bottomRight')), {
    offset: { x: 4, y: 4 },
    beforeRelease: () => captureScreen('photos-magnifier'),
  });
  await phone.tapControl(t('common.back'));

  await phone.tapControl(t('photos.reorder'));
  await captureScreen('photos-reorder');
  await phone.tapControl(t('common.done'));

  await phone.tapControl(t('photos.retake'));
  await captureScreen('photos-retake');
  await phone.tapControl(t('common.close'));

  await phone.tapControl(t('common.back'));
  await captureScreen('photos-discard');

  await phone.launchApp();
  await phone.getText(t('home.unfinishedPhotos', { count: 2 })).waitFor();
  await captureScreen('home-unfinished-photos');

  await addDocuments(phone, ['agreement'], { t });
  await captureScreen('home-unfinished-photos-list');

  await phone.tapControl(t('common.continue'));
  await phone.getControl(t('photos.create')).waitFor();
  await captureScreen('photos-restored');
});

test('Pages', async ({ phone, t, captureScreen }) => {
  await openFile(phone, 'lease', { t });
  await tapTool(phone, 'check');
  await tapPagePoint(phone, { x: 400, y: 90 });
  await tapTool(phone, 'pages');
  await phone.tapControl(t('pages.rotatePage', { number: 2 }));
  await phone.page.getByTestId('page-list').getByTestId('page-image').nth(2).waitFor();
  await captureScreen('pages');

  await holdAndDrag(phone, phone.page.getByTestId('drag-handle').first(), {
    offset: { x: 0, y: 90 },
    beforeRelease: () => captureScreen('pages-dragging'),
  });
});

test('Stamps', async ({ phone, t, captureScreen }) => {
  await openFile(phone, 'agreement', { t });
  await tapTool(phone, 'stamp');
  await captureScreen('stamps-empty');

  await phone.pickFiles(t('stamps.choosePhoto'), [await buildSamplePhoto('stamp')]);
  await phone.getControl(t('photos.wholePhoto')).waitFor();
  await captureScreen('stamps-crop');

  await phone.tapControl(t('common.done'));
  await phone.getText(t('stamps.previewOnly')).waitFor();
  await captureScreen('stamps-free-preview');

  await phone.page.evaluate(() => window.preview.services.billing.changeOwnership(true));
  await phone.tapControl(t('stamps.keep'));
  await phone.page.getByTestId('stamps-screen').waitFor({ state: 'detached' });
  await captureScreen('stamps-placed');

  await tapTool(phone, 'stamp');
  await captureScreen('stamps-saved');
});
