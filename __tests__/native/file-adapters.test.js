import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNativeError } from '../../test-utils/native/file-module';
import { ROOT_DIRECTORY } from '../../test-utils/native/project-files';
import { PLATFORMS, setUpNativeServices } from '../../test-utils/native/simulate-platform';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const FONT_ASSET = 'fonts/DancingScript-Regular.ttf';

/** Writes a file as a picker does, in a directory whose URI needs percent-encoding. */
function writePickerFile(content) {
  const path = `${createTemporaryDirectory()}/año 100%/picked`;
  mkdirSync(dirname(path));
  writeFileSync(path, content);
  return { path, uri: pathToFileURL(path).href };
}

describe.each(PLATFORMS)('on %s', platform => {
  const phone = setUpNativeServices(platform);

  function writeAppFile(name, content) {
    const path = `${phone.services.fileSystem.appDirectory}/${name}`;
    writeFileSync(path, content);
    return path;
  }

  function readCachedFile({ path }) {
    expect(dirname(path)).toBe(phone.services.fileSystem.cacheDirectory);
    return existsSync(path) ? readFileSync(path, 'utf8') : null;
  }

  describe('fileSystem', () => {
    it('keeps appDirectory inside a directory that is excluded from backup', () => {
      expect(phone.nativeModules.ReactNativeFs.mkdir).toHaveBeenCalledWith(
        dirname(phone.services.fileSystem.appDirectory),
        { NSURLIsExcludedFromBackupKey: true },
      );
    });

    it.each([
      [{ position: 1, length: 3 }, 'bcd'],
      [{ position: 4, length: 9 }, 'ef'],
      [{ position: 2, length: 0 }, ''],
    ])('reads the range %j', async (range, expected) => {
      const path = writeAppFile('letters', 'abcdef');

      expect(await phone.services.fileSystem.readBase64(path, range)).toBe(btoa(expected));
    });

    it('writes and appends base64 as bytes', async () => {
      const path = writeAppFile('letters', 'previous content');

      await phone.services.fileSystem.writeBase64(path, btoa('ab'));
      await phone.services.fileSystem.appendBase64(path, btoa('cd'));

      expect(readFileSync(path, 'utf8')).toBe('abcd');
    });

    it.each(['readBase64', 'getFileSize', 'listDirectory'])('%s reports a missing path', name =>
      expect(phone.services.fileSystem[name]('/missing')).rejects.toMatchObject({
        code: 'file-not-found',
      }),
    );

    it.each(['copyFile', 'moveFile'])('%s refuses an existing destination', async name => {
      const paths = [writeAppFile('from', 'new'), writeAppFile('to', 'old')];

      await expect(phone.services.fileSystem[name](...paths)).rejects.toThrow('already exists');
    });

    it('removes a missing path without an error', async () => {
      const { removePath, appDirectory } = phone.services.fileSystem;

      await expect(removePath(`${appDirectory}/missing`)).resolves.toBeUndefined();
    });

    it.each([
      ['ENOENT: no such file or directory', 1000, 'storage-full'],
      ['write failed: ENOSPC (No space left on device)', 2e8, 'storage-full'],
      ['ENOENT: no such file or directory', 8e9, 'file-not-found'],
      ['write failed: EIO (I/O error)', 8e9, 'file-error'],
    ])('reports "%s" with %d free bytes as %s', async (message, freeSpace, code) => {
      const { writeFile, getFSInfo } = phone.nativeModules.ReactNativeFs;
      writeFile.mockRejectedValueOnce(createNativeError('RNFS', message));
      getFSInfo.mockResolvedValue({ freeSpace });

      await expect(phone.services.fileSystem.writeBase64('/a', '')).rejects.toMatchObject({ code });
    });
  });

  describe('assetReader', () => {
    const fontBase64 = readFileSync(`${ROOT_DIRECTORY}/assets/${FONT_ASSET}`, 'base64');

    it('reads a bundled file', async () => {
      expect(await phone.services.assetReader.readAssetBase64(FONT_ASSET)).toBe(fontBase64);
    });

    it('copies a bundled file', async () => {
      const destinationPath = `${phone.services.fileSystem.cacheDirectory}/font`;

      await phone.services.assetReader.copyAsset(FONT_ASSET, destinationPath);

      expect(readFileSync(destinationPath, 'base64')).toBe(fontBase64);
    });
  });

  describe('documentPicker', () => {
    const cancellation = createNativeError('OPERATION_CANCELED');

    function pickPdf(copyResult) {
      const { pick, keepLocalCopy } = phone.nativeModules.RNDocumentPicker;
      pick.mockResolvedValue([{ uri: 'content://1', name: '../W-9.pdf', type: 'application/pdf' }]);
      keepLocalCopy.mockResolvedValue([copyResult]);
      return phone.services.documentPicker.pickPdf();
    }

    it('returns null while another pick is in progress', async () => {
      const { pick } = phone.nativeModules.RNDocumentPicker;
      pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));

      expect(await phone.services.documentPicker.pickPdf()).toBeNull();
    });

    it('returns a copy in the cache with the display name', async () => {
      const file = await pickPdf({ status: 'success', localUri: writePickerFile('%PDF-').uri });

      expect([file.name, readCachedFile(file)]).toEqual(['../W-9.pdf', '%PDF-']);
    });

    it("removes the library's temporary directory", async () => {
      const { path, uri } = writePickerFile('%PDF-');

      await pickPdf({ status: 'success', localUri: uri });

      expect(existsSync(dirname(path))).toBe(false);
    });

    it.each([
      ['No input stream was found for the source file', 'picker-error'],
      ['sendfile failed: ENOSPC (No space left on device)', 'storage-full'],
    ])('reports the copy error "%s" as %s', (copyError, code) =>
      expect(pickPdf({ status: 'error', copyError })).rejects.toMatchObject({ code }),
    );

    it('returns null when picking is cancelled', async () => {
      phone.nativeModules.RNDocumentPicker.pick.mockRejectedValue(cancellation);

      expect(await phone.services.documentPicker.pickPdf()).toBeNull();
    });

    it('saves a copy under the name on disk', async () => {
      const { saveDocument, writeDocuments } = phone.nativeModules.RNDocumentPicker;

      await phone.services.documentPicker.saveFile({ path: '/cache/Lease #2.pdf' });

      expect(platform === 'ios' ? writeDocuments : saveDocument).toHaveBeenCalledWith({
        sourceUris: ['file:///cache/Lease%20%232.pdf'],
        fileName: 'Lease #2.pdf',
        mimeType: 'application/pdf',
        copy: true,
      });
    });

    it('returns false when saving is cancelled', async () => {
      phone.nativeModules.RNDocumentPicker.writeDocuments.mockRejectedValue(cancellation);

      expect(await phone.services.documentPicker.saveFile({ path: '/a.pdf' })).toBe(false);
    });

    it('rejects a save that resolves with an error', async () => {
      phone.nativeModules.RNDocumentPicker.writeDocuments.mockResolvedValue([{ error: 'No data' }]);

      const saving = phone.services.documentPicker.saveFile({ path: '/a.pdf' });

      await expect(saving).rejects.toMatchObject({ code: 'picker-error' });
    });
  });

  describe('imagePicker', () => {
    function setPickerResponse(response) {
      for (const method of Object.values(phone.nativeModules.ImagePicker)) {
        method.mockImplementation((options, callback) => callback(response));
      }
    }

    it('moves photos to the cache in order, even if one could not be loaded', async () => {
      const unloadedAsset = { uri: 'file:///missing.jpg' };
      setPickerResponse({ assets: [writePickerFile('1'), unloadedAsset, writePickerFile('3')] });

      const photos = await phone.services.imagePicker.pickPhotos({ selectionLimit: 0 });

      expect(photos.map(readCachedFile)).toEqual(['1', null, '3']);
    });

    it('returns null when the camera is cancelled', async () => {
      setPickerResponse({ didCancel: true });

      expect(await phone.services.imagePicker.takePhoto()).toBeNull();
    });

    it('rejects when there is no camera', async () => {
      setPickerResponse({ errorCode: 'camera_unavailable' });

      await expect(phone.services.imagePicker.takePhoto()).rejects.toMatchObject({
        code: 'camera-unavailable',
      });
    });
  });

  it.each([
    ['loadComplete|1|612|792|[]', 'loaded'],
    ['error|Load pdf failed.', 'render-error'],
  ])('PdfPageView reports the native message "%s" as %s', (message, expected) => {
    const { render } = require('@testing-library/react-native/pure');
    const outcomes = [];
    const path = '/cache/100% page.pdf';
    const view = render(
      require('react').createElement(phone.services.PdfPageView, {
        path,
        onLoad: () => outcomes.push('loaded'),
        onError: error => outcomes.push(error.code),
      }),
    );

    const nativeView = view.root.find(
      ({ type, props }) => type === 'RNPDFPdfView' && props.path === path,
    );
    nativeView.props.onChange({ nativeEvent: { message } });

    expect(outcomes).toEqual([expected]);
  });

  it('PdfPageView replaces its native view when its size changes', () => {
    const { render } = require('@testing-library/react-native/pure');
    const createPageView = size =>
      require('react').createElement(phone.services.PdfPageView, { path: '/page.pdf', ...size });
    const view = render(createPageView({ width: 300, height: 400 }));
    const getPdfInstance = () =>
      view.UNSAFE_getByType(require('react-native-pdf').default).instance;
    const portraitInstance = getPdfInstance();

    view.rerender(createPageView({ width: 600, height: 800 }));

    expect(getPdfInstance()).not.toBe(portraitInstance);
  });

  it('has a document scanner on iOS only', () => {
    expect(phone.services.documentScanner.isAvailable).toBe(platform === 'ios');
  });
});

describe('documentScanner', () => {
  const phone = setUpNativeServices('ios');

  it('moves the scanned pages to the cache', async () => {
    const { scanPages } = phone.nativeModules.DocumentScannerModule;
    scanPages.mockResolvedValue([writePickerFile('page').path]);

    const [{ path }] = await phone.services.documentScanner.scanPages();

    expect(dirname(path)).toBe(phone.services.fileSystem.cacheDirectory);
    expect(readFileSync(path, 'utf8')).toBe('page');
  });
});
