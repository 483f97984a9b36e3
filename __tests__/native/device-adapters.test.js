import mapValues from 'lodash/mapValues';
import without from 'lodash/without';
import { readFileSync } from 'node:fs';
import { PRO_PRODUCT_ID } from '../../src/config';
import { createNativeError } from '../../test-utils/native/file-module';
import { queueIncomingFile } from '../../test-utils/native/native-modules';
import {
  emitNativeEvent,
  PLATFORMS,
  setUpNativeServices,
} from '../../test-utils/native/simulate-platform';
import { createTestDevice } from '../../test-utils/test-device';

const STAND_IN_ONLY_METHODS = ['advanceTime', 'changeOwnership', 'receiveFile', 'renderCanvas'];
const PROMPT = { promptMessage: 'Unlock Inkfield', cancelLabel: 'Cancel' };

const listMembers = services =>
  mapValues(services, service => without(Object.keys(service), ...STAND_IN_ONLY_METHODS).sort());

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

describe.each(PLATFORMS)('on %s', platform => {
  const phone = setUpNativeServices(platform);

  it('has every service and method that the stand-ins have', () => {
    const { PdfPageView, SheetTextInput, ...services } = phone.services;

    expect(listMembers(services)).toEqual(listMembers(createTestDevice().createServices()));
  });

  it('lists the keys that keyValueStore still holds', () => {
    const { keyValueStore } = phone.services;
    keyValueStore.setString('kept', '1');
    keyValueStore.setString('removed', '2');

    keyValueStore.removeKey('removed');

    expect(keyValueStore.listKeys().map(keyValueStore.getString)).toEqual(['1']);
  });

  describe('secureStore', () => {
    it('returns null for a missing item', async () => {
      expect(await phone.services.secureStore.getItem('key')).toBeNull();
    });

    it('never reports a failed read as a missing item', async () => {
      phone.nativeModules.RNEncryptedStorage.getItem.mockRejectedValue(createNativeError('-25308'));

      await expect(phone.services.secureStore.getItem('key')).rejects.toMatchObject({
        code: 'secure-store-error',
      });
    });

    it('removes a missing item without an error', async () => {
      const { removeItem } = phone.nativeModules.RNEncryptedStorage;
      removeItem.mockRejectedValue(createNativeError('-25300'));

      await expect(phone.services.secureStore.removeItem('key')).resolves.toBeUndefined();
    });
  });

  describe('incomingFileQueue', () => {
    it('is empty before the first file arrives', async () => {
      expect(await phone.services.incomingFileQueue.listFiles()).toEqual([]);
    });

    it('lists the files that were not removed, oldest first', async () => {
      queueIncomingFile(phone.nativeModules, { id: '3-a', name: 'Año.pdf', content: 'third' });
      queueIncomingFile(phone.nativeModules, { id: '2-b', name: 'b.pdf', content: 'second' });
      queueIncomingFile(phone.nativeModules, { id: '1-c', name: '../c', content: 'first' });

      await phone.services.incomingFileQueue.removeFile('2-b');
      const files = await phone.services.incomingFileQueue.listFiles();

      expect(files.map(({ name, path }) => [name, readFileSync(path, 'utf8')])).toEqual([
        ['../c', 'first'],
        ['Año.pdf', 'third'],
      ]);
    });

    it('lists an entry whose removal was interrupted', async () => {
      const { queueDirectory } = phone.nativeModules.IncomingFilesModule.getConstants();
      await phone.services.fileSystem.makeDirectory(`${queueDirectory}/1-a`);

      expect(await phone.services.incomingFileQueue.listFiles()).toMatchObject([
        { id: '1-a', name: '' },
      ]);
    });

    it('notifies a listener until it unsubscribes', () => {
      const listener = jest.fn();
      const unsubscribe = phone.services.incomingFileQueue.subscribe(listener);

      emitNativeEvent('incomingFileQueued');
      unsubscribe();
      emitNativeEvent('incomingFileQueued');

      expect(listener).toHaveBeenCalledTimes(1);
    });
  });

  describe('authenticator', () => {
    function createPromptError(errorCodes) {
      const description = `Error Domain=com.apple.LocalAuthentication Code=${errorCodes.ios} "…"`;
      return platform === 'ios'
        ? createNativeError('biometric_error', description)
        : createNativeError(String(errorCodes.android), 'Un mensaje traducido');
    }

    it('reports the device lock and the biometry type', async () => {
      expect(await phone.services.authenticator.getCapabilities()).toEqual({
        hasDeviceLock: true,
        biometryType: platform === 'ios' ? 'face' : 'biometrics',
      });
    });

    it.each([
      [{ success: true }, 'success'],
      [{ success: false, error: 'User cancellation' }, 'cancelled'],
    ])('reports the result %j as %s', async (result, expected) => {
      phone.nativeModules.ReactNativeBiometrics.simplePrompt.mockResolvedValue(result);

      expect(await phone.services.authenticator.authenticateUser(PROMPT)).toBe(expected);
    });

    it.each([
      [{ ios: -8, android: 7 }, 'locked-out'],
      [{ ios: -4, android: 5 }, 'cancelled'],
      [{ ios: -1, android: 3 }, 'failed'],
    ])('reports the error %j as %s', async (errorCodes, expected) => {
      const { simplePrompt } = phone.nativeModules.ReactNativeBiometrics;
      simplePrompt.mockRejectedValue(createPromptError(errorCodes));

      expect(await phone.services.authenticator.authenticateUser(PROMPT)).toBe(expected);
    });

    it('asks for the passcode when no biometrics are enrolled', async () => {
      const { DevicePasscodeModule, ReactNativeBiometrics } = phone.nativeModules;
      ReactNativeBiometrics.isSensorAvailable.mockResolvedValue({ available: false });
      DevicePasscodeModule.confirmPasscode.mockResolvedValue('cancelled');

      expect(await phone.services.authenticator.authenticateUser(PROMPT)).toBe('cancelled');
    });
  });

  describe('billing', () => {
    async function collectOwnershipUpdates() {
      const updates = [];
      phone.services.billing.subscribe(isOwned => updates.push(isOwned));
      emitNativeEvent('purchasesChanged');
      await flushPromises();
      return updates;
    }

    it('returns the price of the configured product', async () => {
      const prices = { [PRO_PRODUCT_ID]: '9,99 €' };
      phone.nativeModules.BillingModule.getPrice.mockImplementation(async id => prices[id]);

      expect(await phone.services.billing.getProduct()).toEqual({ localizedPrice: '9,99 €' });
    });

    it("rejects with the store's error code", async () => {
      const code = 'billing-offline';
      phone.nativeModules.BillingModule.buyProduct.mockRejectedValue(createNativeError(code));

      await expect(phone.services.billing.buy()).rejects.toMatchObject({ name: 'AppError', code });
    });

    it('reports ownership when purchases change', async () => {
      phone.nativeModules.BillingModule.isOwned.mockResolvedValue(true);

      expect(await collectOwnershipUpdates()).toEqual([true]);
    });

    it('reports nothing when the store cannot tell', async () => {
      const { isOwned } = phone.nativeModules.BillingModule;
      isOwned.mockRejectedValue(createNativeError('billing-unavailable'));

      expect(await collectOwnershipUpdates()).toEqual([]);
    });
  });

  it('trusts a cancelled share on iOS only', async () => {
    phone.nativeModules.RNShare.open.mockResolvedValue({ success: false, message: 'CANCELED' });

    const isShared = await phone.services.shareSheet.shareFile({ path: '/cache/W-9.pdf' });

    expect(isShared).toBe(platform === 'android');
  });

  it('reports a failure to print', async () => {
    phone.nativeModules.PrinterModule.printFile.mockRejectedValue(new Error('no activity'));

    const printing = phone.services.printer.printFile({ path: '/a.pdf', jobName: 'W-9' });

    await expect(printing).rejects.toMatchObject({ code: 'print-error' });
  });

  it('decodes gray pixels at a whole pixel size', async () => {
    phone.nativeModules.PageRasterizerModule.renderGrayPixels.mockResolvedValue('AID/');
    const request = { path: '/a.pdf', pageIndex: 0, pixelWidth: 2.9, pixelHeight: 1.2 };

    const { width, height, pixels } = await phone.services.pageRasterizer.renderGrayPixels(request);

    expect([width, height, [...pixels]]).toEqual([3, 1, [0, 128, 255]]);
  });

  it('reports a denied camera', async () => {
    const { PermissionsAndroid } = require('react-native');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    phone.nativeModules.CameraPermissionModule?.requestAccess.mockResolvedValue(false);

    expect(await phone.services.cameraPermission.requestPermission()).toBe('denied');
  });

  it("takes the country from the device's region rather than its language", () => {
    phone.nativeModules.RNLocalize.getCountry.mockReturnValue('MX');

    expect(phone.services.localeProvider.getLocale()).toEqual({
      languageTag: 'en-US',
      languageCode: 'en',
      countryCode: 'MX',
    });
  });

  it('describes the app and system versions', () => {
    const { getAppVersion, getSystemVersion } = phone.services.deviceInfo;

    expect(getAppVersion()).toBe('1.0.0 (7)');
    expect(getSystemVersion()).toBe(platform === 'ios' ? 'iOS 26.1' : 'Android 16');
  });

  it('reports that no mail app opened', async () => {
    require('react-native').Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

    expect(await phone.services.mailComposer.openMailUrl('mailto:a@example.com')).toBe(false);
  });
});
