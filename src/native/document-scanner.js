import { NativeModules, Platform } from 'react-native';
import { rethrowPickerError } from './file-errors';
import { moveToCache } from './file-system';

const { DocumentScannerModule } = NativeModules;

/** Android has no scanner, because Google's sends usage metrics. */
export function createDocumentScanner() {
  return {
    isAvailable: Platform.OS === 'ios' && DocumentScannerModule.getConstants().isSupported,

    async scanPages() {
      const temporaryPaths = await DocumentScannerModule.scanPages().catch(rethrowPickerError);
      return Promise.all(temporaryPaths.map(moveToCache));
    },
  };
}
