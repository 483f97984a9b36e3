import { createBilling } from '../dev/stand-ins/billing';
import { createDeviceServices } from '../dev/stand-ins/device';
import { createFileExchangeServices } from '../dev/stand-ins/file-exchange';
import { createIncomingFileQueue } from '../dev/stand-ins/incoming-file-queue';
import { createDefaultOutcomes } from '../dev/stand-ins/outcomes';
import { createPageRasterizer } from '../dev/stand-ins/page-rasterizer';
import { createKeyValueStore, createSecureStore } from '../dev/stand-ins/stores';
import { createNodeAssetReader } from './node-asset-reader';
import { createNodeFileSystem } from './node-file-system';
import { createCanvas, loadDocument } from './pdfjs';
import { createTemporaryDirectory } from './temporary-directory';

/**
 * Simulates one phone, with real files in a temporary directory. Each createServices() call is a
 * new launch over the same stored data. A test sets `outcomes`, pushes `{ name, bytes }` to
 * `filesToPick`, and reads `deliveredFiles` and `deviceEvents`.
 */
export function createTestDevice({ languageTag = 'en-US', ...outcomeOverrides } = {}) {
  const device = {
    rootDirectory: createTemporaryDirectory(),
    outcomes: { ...createDefaultOutcomes(), ...outcomeOverrides },
    keyValueEntries: new Map(),
    secureEntries: new Map(),
    filesToPick: [],
    deliveredFiles: [],
    deviceEvents: [],
    createServices,
  };

  function createServices() {
    const { rootDirectory, outcomes, deviceEvents } = device;
    const fileSystem = createNodeFileSystem(rootDirectory, outcomes);
    return {
      fileSystem,
      keyValueStore: createKeyValueStore(device.keyValueEntries, outcomes),
      secureStore: createSecureStore(device.secureEntries, outcomes),
      assetReader: createNodeAssetReader(fileSystem),
      incomingFileQueue: createIncomingFileQueue(fileSystem, `${rootDirectory}/incoming`),
      pageRasterizer: createPageRasterizer({ fileSystem, loadDocument, createCanvas }),
      billing: createBilling(outcomes),
      ...createFileExchangeServices({
        fileSystem,
        outcomes,
        chooseFiles: async () => device.filesToPick.splice(0),
        deliverFile: file => device.deliveredFiles.push(file),
      }),
      ...createDeviceServices({ outcomes, getLanguageTag: () => languageTag, deviceEvents }),
    };
  }

  return device;
}
