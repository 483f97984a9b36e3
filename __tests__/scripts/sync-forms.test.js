import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { buildSampleTaxForm } from '../../dev/samples/tax-forms';
import { syncForms } from '../../scripts/tax-forms/sync-forms';
import { getTaxForm } from '../../src/tax-forms/catalog';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const FORM = getTaxForm('8822');
const buildPdf = async formId => Buffer.from(await buildSampleTaxForm(getTaxForm(formId)));

/** Syncs FORM with its URL on a loopback server, which answers 404 unless servedBytes is given. */
async function runSync({ servedBytes, sourceBytes, outputBytes }) {
  const [sourceDirectory, outputDirectory] = [sourceBytes, outputBytes].map(bytes => {
    const directory = createTemporaryDirectory();
    if (bytes) {
      writeFileSync(`${directory}/${FORM.fileName}`, bytes);
    }
    return directory;
  });
  let requestCount = 0;
  const server = createServer((_request, response) => {
    requestCount++;
    response.writeHead(servedBytes ? 200 : 404, { Connection: 'close' }).end(servedBytes);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = `http://127.0.0.1:${server.address().port}/${FORM.fileName}`;
  const failures = await syncForms({ forms: [{ ...FORM, url }], sourceDirectory, outputDirectory });
  server.close();
  const files = readdirSync(outputDirectory).map(name =>
    readFileSync(`${outputDirectory}/${name}`),
  );
  return { failures, files, requestCount };
}

it('copies from the source directory without downloading', async () => {
  const sourceBytes = await buildPdf('8822');

  expect(await runSync({ sourceBytes })).toEqual({
    failures: [],
    files: [sourceBytes],
    requestCount: 0,
  });
});

it('keeps a form that is already in place', async () => {
  const outputBytes = await buildPdf('8822');

  expect(await runSync({ outputBytes })).toEqual({
    failures: [],
    files: [outputBytes],
    requestCount: 0,
  });
});

it('downloads a form that is missing', async () => {
  const servedBytes = await buildPdf('8822');

  expect(await runSync({ servedBytes })).toEqual({
    failures: [],
    files: [servedBytes],
    requestCount: 1,
  });
});

it('replaces a local file that is another form', async () => {
  const servedBytes = await buildPdf('8822');

  const { files } = await runSync({ servedBytes, outputBytes: await buildPdf('8822-b') });

  expect(files).toEqual([servedBytes]);
});

it.each([
  ['a missing page', async () => undefined, 'HTTP status is 404'],
  ['an HTML page', async () => Buffer.from('<html>Moved</html>'), 'No PDF header'],
  ['another page count', () => buildPdf('w-8ben'), 'pageCount is 1, expected 2'],
  ['other field names', () => buildPdf('8822-b'), 'field names differ'],
])('reports %s and writes no file', async (_, buildBytes, expectedReason) => {
  const { failures, files } = await runSync({ servedBytes: await buildBytes() });

  expect({ failures, files }).toEqual({
    failures: [expect.stringContaining(expectedReason)],
    files: [],
  });
});
