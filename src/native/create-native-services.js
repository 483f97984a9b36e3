import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { PRO_PRODUCT_ID } from '../config';
import { assetReader } from './asset-reader';
import { authenticator } from './authenticator';
import { createBilling } from './billing';
import { cameraPermission } from './camera-permission';
import {
  deviceInfo,
  haptics,
  localeProvider,
  mailComposer,
  monotonicClock,
  privacyOverlay,
} from './device';
import { documentPicker } from './document-picker';
import { createDocumentScanner } from './document-scanner';
import { fileSystem, prepareDirectories } from './file-system';
import { imagePicker } from './image-picker';
import { createIncomingFileQueue } from './incoming-file-queue';
import { createKeyValueStore } from './key-value-store';
import { pageRasterizer } from './page-rasterizer';
import { PdfPageView } from './pdf-page-view';
import { printer } from './printer';
import { secureStore } from './secure-store';
import { shareSheet } from './share-sheet';

/** Creates every service of docs/services.md. Rejects with an AppError if storage cannot be opened. */
export async function createNativeServices() {
  await prepareDirectories();
  return {
    assetReader,
    authenticator,
    billing: createBilling(PRO_PRODUCT_ID),
    cameraPermission,
    deviceInfo,
    documentPicker,
    documentScanner: createDocumentScanner(),
    fileSystem,
    haptics,
    imagePicker,
    incomingFileQueue: createIncomingFileQueue(),
    keyValueStore: createKeyValueStore(),
    localeProvider,
    mailComposer,
    monotonicClock,
    pageRasterizer,
    printer,
    privacyOverlay,
    secureStore,
    shareSheet,
    PdfPageView,
    SheetTextInput: BottomSheetTextInput,
  };
}
