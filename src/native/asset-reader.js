import { copyFileAssets, MainBundlePath, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { rethrowReadError, rethrowWriteError } from './file-errors';
import { assertPathIsUnused, fileSystem } from './file-system';

// On iOS an asset is a file in the app bundle. On Android it is an entry in the APK.
export const assetReader = {
  readAssetBase64(assetPath) {
    return Platform.OS === 'ios'
      ? fileSystem.readBase64(`${MainBundlePath}/${assetPath}`)
      : readFileAssets(assetPath, 'base64').catch(rethrowReadError);
  },

  async copyAsset(assetPath, destinationPath) {
    if (Platform.OS === 'ios') {
      await fileSystem.copyFile(`${MainBundlePath}/${assetPath}`, destinationPath);
    } else {
      await assertPathIsUnused(destinationPath);
      await copyFileAssets(assetPath, destinationPath).catch(rethrowWriteError);
    }
  },
};
