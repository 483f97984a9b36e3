import { TextInput } from 'react-native';
import { createBilling } from '../stand-ins/billing';
import { createDeviceServices } from '../stand-ins/device';
import { createFileExchangeServices } from '../stand-ins/file-exchange';
import { createIncomingFileQueue } from '../stand-ins/incoming-file-queue';
import { createPageRasterizer } from '../stand-ins/page-rasterizer';
import { createKeyValueStore, createSecureStore } from '../stand-ins/stores';
import { createBrowserAssetReader } from './asset-reader';
import { chooseFiles, downloadFile } from './file-dialogs';
import { createBrowserFileSystem } from './file-system';
import { PdfPageView } from './pdf-page-view';
import { createCanvas, loadDocument } from './pdfjs';
import { createStoredMap } from './stored-map';

export async function createBrowserServices(outcomes) {
  const fileSystem = await createBrowserFileSystem(outcomes);
  return {
    fileSystem,
    keyValueStore: createKeyValueStore(createStoredMap('key-value'), outcomes),
    secureStore: createSecureStore(createStoredMap('secure'), outcomes),
    assetReader: createBrowserAssetReader(fileSystem),
    incomingFileQueue: createIncomingFileQueue(fileSystem, '/incoming'),
    pageRasterizer: createPageRasterizer({ fileSystem, loadDocument, createCanvas }),
    billing: createBilling(outcomes),
    ...createFileExchangeServices({ fileSystem, outcomes, chooseFiles, deliverFile: downloadFile }),
    ...createDeviceServices({
      outcomes,
      getLanguageTag: () => navigator.language,
      deviceEvents: [],
    }),
    PdfPageView,
    SheetTextInput: TextInput,
  };
}
