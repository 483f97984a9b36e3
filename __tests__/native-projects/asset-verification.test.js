import { spawnSync } from 'node:child_process';
import { mkdirSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import taxFormCatalog from '../../src/tax-forms/catalog.json';
import { ROOT_DIRECTORY } from '../../test-utils/native/project-files';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

function createCompleteAssetDirectory() {
  const assetDirectory = createTemporaryDirectory();
  symlinkSync(`${ROOT_DIRECTORY}/assets/fonts`, `${assetDirectory}/fonts`);
  mkdirSync(`${assetDirectory}/tax-forms`);
  for (const { fileName } of taxFormCatalog) {
    writeFileSync(`${assetDirectory}/tax-forms/${fileName}`, '%PDF-');
  }
  return assetDirectory;
}

function verifyAssets(assetDirectory) {
  const scriptPath = `${ROOT_DIRECTORY}/scripts/verify-native-assets.js`;
  return spawnSync(process.execPath, [scriptPath, assetDirectory], { encoding: 'utf8' });
}

it('lets a build with every font and tax form continue', () => {
  expect(verifyAssets(createCompleteAssetDirectory())).toMatchObject({ status: 0, stderr: '' });
});

it('fails a build with the name of a missing tax form and the command that gets it', () => {
  const assetDirectory = createCompleteAssetDirectory();
  rmSync(`${assetDirectory}/tax-forms/fw9.pdf`);

  expect(verifyAssets(assetDirectory)).toMatchObject({
    status: 1,
    stderr:
      "error: run 'npm run sync-tax-forms' and build again. Missing assets: tax-forms/fw9.pdf\n",
  });
});
