// Mock native modules, with the result shapes of each module's Objective-C, Swift, Java or Kotlin.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createFileModule } from './file-module';

const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };

const resolveWith = result => jest.fn(async () => result);

function createLibraryModules(platform, rootDirectory) {
  return {
    ReactNativeFs: createFileModule(platform, rootDirectory),
    ReactNativeBlobUtil: {
      ...EVENT_EMITTER_METHODS,
      getConstants: () => ({}),
      fetchBlob() {},
      fetchBlobForm() {},
    },
    ReactNativeBiometrics: {
      isSensorAvailable: resolveWith({
        available: true,
        biometryType: platform === 'ios' ? 'FaceID' : 'Biometrics',
      }),
      simplePrompt: resolveWith({ success: true }),
    },
    ImagePicker: { launchCamera: jest.fn(), launchImageLibrary: jest.fn() },
    RNDeviceInfo: {
      ...EVENT_EMITTER_METHODS,
      appVersion: '1.0.0',
      buildNumber: '7',
      systemName: platform === 'ios' ? 'iOS' : 'Android',
      systemVersion: platform === 'ios' ? '26.1' : '16',
    },
    RNDocumentPicker: {
      pick: jest.fn(),
      keepLocalCopy: jest.fn(),
      saveDocument: resolveWith({ uri: 'content://downloads/1' }),
      writeDocuments: resolveWith([{ uri: 'content://downloads/1', name: null, error: null }]),
    },
    RNEncryptedStorage: {
      getItem: resolveWith(platform === 'ios' ? undefined : null),
      setItem: resolveWith(),
      removeItem: resolveWith(),
      clear: resolveWith(),
    },
    RNHapticFeedback: { trigger: jest.fn() },
    RNLocalize: {
      getLocales: jest.fn(() => [{ languageTag: 'en-US', languageCode: 'en', countryCode: 'US' }]),
      getCountry: jest.fn(() => 'US'),
    },
    RNShare: { getConstants: () => ({}), isBase64File: resolveWith(false), open: jest.fn() },
  };
}

function createAppModules(platform, rootDirectory) {
  const eventEmitterMethods = platform === 'ios' && EVENT_EMITTER_METHODS;
  return {
    BillingModule: {
      ...eventEmitterMethods,
      getPrice: resolveWith('$9.99'),
      buyProduct: resolveWith('purchased'),
      restorePurchase: resolveWith(false),
      isOwned: resolveWith(false),
    },
    DevicePasscodeModule: { hasPasscode: resolveWith(true), confirmPasscode: jest.fn() },
    IncomingFilesModule: {
      ...eventEmitterMethods,
      getConstants: () => ({ queueDirectory: `${rootDirectory}/incoming` }),
    },
    MonotonicClockModule: { getElapsedMs: resolveWith(0) },
    PageRasterizerModule: { renderImage: resolveWith(), renderGrayPixels: jest.fn() },
    PrinterModule: { printFile: jest.fn() },
    PrivacyOverlayModule: { setEnabled: jest.fn() },
    ...(platform === 'ios' && {
      CameraPermissionModule: { requestAccess: jest.fn() },
      DocumentScannerModule: { getConstants: () => ({ isSupported: true }), scanPages: jest.fn() },
    }),
  };
}

export function createNativeModules(platform, rootDirectory) {
  return {
    ...createLibraryModules(platform, rootDirectory),
    ...createAppModules(platform, rootDirectory),
  };
}

/** Writes a queue entry as IncomingFileQueue.swift and IncomingFileQueue.kt do. */
export function queueIncomingFile(nativeModules, { id, name, content }) {
  const directory = `${nativeModules.IncomingFilesModule.getConstants().queueDirectory}/${id}`;
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${directory}/name.txt`, name);
  writeFileSync(`${directory}/document.pdf`, content);
}
