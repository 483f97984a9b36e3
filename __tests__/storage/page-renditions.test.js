import { readFileSync } from 'node:fs';
import { buildVendorForm } from '../../dev/samples/vendor-form';
import { writeFileBytes } from '../../src/services/file-bytes';
import { selectDraft } from '../../src/state/draft-slice';
import { DOCUMENTS } from '../../src/storage/document-paths';
import { createFileCache } from '../../src/storage/file-cache';
import { renderPageImage } from '../../src/storage/page-renditions';
import { renderThumbnail } from '../../src/storage/thumbnails';
import { launchWithDocument } from '../../test-utils/launch-store';
import { listStoredFiles } from '../../test-utils/stored-data';
import { createTestDevice } from '../../test-utils/test-device';

async function openFirstPage(file) {
  const app = await launchWithDocument(file);
  const [page] = selectDraft(app.store.getState()).pages;
  const request = { documentId: app.documentId, page, pixelWidth: 64 };
  return {
    ...app,
    page,
    renderPage: signal => renderPageImage(app.services, { ...request, signal }),
  };
}

it('skips a request that was aborted while it waited', async () => {
  const { device, renderPage } = await openFirstPage('agreement');
  const controller = new AbortController();

  const rendering = renderPage(controller.signal);
  controller.abort();

  await expect(rendering).rejects.toMatchObject({ code: 'cancelled' });
  expect(listStoredFiles(device, 'cache/')).toEqual([]);
});

it('renders a page again after a failure', async () => {
  const { device, renderPage } = await openFirstPage('agreement');
  device.outcomes.disk = 'full';
  await expect(renderPage()).rejects.toMatchObject({ code: 'storage-full' });

  device.outcomes.disk = 'normal';

  expect(readFileSync(await renderPage(), 'latin1')).toContain('JFIF');
});

it('renders a page again after the OS has emptied the cache', async () => {
  const { services, renderPage } = await openFirstPage('agreement');
  await renderPage();

  await services.fileSystem.removePath(services.fileSystem.cacheDirectory);

  expect(readFileSync(await renderPage(), 'latin1')).toContain('JFIF');
});

it('leaves field values out of a thumbnail', async () => {
  async function readThumbnail(values) {
    const { services, documentId, page } = await openFirstPage({
      name: 'Form.pdf',
      bytes: await buildVendorForm(values),
    });
    return readFileSync(
      await renderThumbnail(services, { collection: DOCUMENTS, id: documentId, page }),
      'base64',
    );
  }

  expect(await readThumbnail({ ssn: '123456789' })).toBe(await readThumbnail({}));
});

it('removes the least recently used file when a cache is full', async () => {
  const device = createTestDevice();
  const { fileSystem } = device.createServices();
  const cache = createFileCache(fileSystem, 25);

  for (const name of ['a', 'b', 'a', 'c']) {
    const path = `${fileSystem.cacheDirectory}/${name}`;
    await cache.ensureFile(path, () => writeFileBytes(fileSystem, path, new Uint8Array(10)));
  }

  expect(listStoredFiles(device)).toEqual(['cache/a', 'cache/c']);
});
