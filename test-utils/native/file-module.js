// The native half of react-native-fs on real files, with each platform's quirks and error shapes as
// written in its ReactNativeFs.mm and ReactNativeFsModule.kt.
import mapValues from 'lodash/mapValues';
import fs from 'node:fs';
import { ROOT_DIRECTORY } from './project-files';

const ASSET_DIRECTORY = `${ROOT_DIRECTORY}/assets`;

const DEFAULT_MISSING_PATH_ERROR = ['ENOENT', 'ENOENT: no such file or directory'];
const MISSING_PATH_ERRORS = {
  ios: {
    stat: ['NSCocoaErrorDomain:260', 'No se pudo abrir el archivo.'],
    readDir: ['NSCocoaErrorDomain:260', 'No se pudo abrir el archivo.'],
    copyFile: ['NSCocoaErrorDomain:260', 'No se pudo abrir el archivo.'],
    moveFile: ['NSCocoaErrorDomain:4', 'No se pudo mover el archivo.'],
  },
  android: {
    readDir: ['RNFS', 'Folder does not exist'],
    unlink: ['RNFS', 'File does not exist'],
    copyFileAssets: ['OPERATION_FAILED', 'java.io.FileNotFoundException'],
  },
};

// The library exports this native function itself, so every module that is created shares it.
const getFSInfo = jest.fn();

export function createNativeError(code, message = code) {
  return Object.assign(new Error(message), { code });
}

function createOperations(platform) {
  const assetOperations = {
    readFileAssets: assetPath => fs.readFileSync(`${ASSET_DIRECTORY}/${assetPath}`, 'base64'),
    copyFileAssets: (assetPath, to) => fs.copyFileSync(`${ASSET_DIRECTORY}/${assetPath}`, to),
  };
  return {
    exists: fs.existsSync,
    mkdir: path => fs.mkdirSync(path, { recursive: true }),
    readDir: path => [...fs.readdirSync(path)].map(name => ({ name })),
    stat: path => ({ size: fs.statSync(path).size }),
    readFile: path => fs.readFileSync(path, 'base64'),
    read(path, length, position) {
      const end = platform === 'ios' && length === 0 ? undefined : position + length;
      return fs.readFileSync(path).toString('base64', position, end);
    },
    writeFile: (path, base64) => fs.writeFileSync(path, base64, 'base64'),
    appendFile: (path, base64) => fs.appendFileSync(path, base64, 'base64'),
    copyFile: (from, to) => fs.copyFileSync(from, to),
    moveFile: (from, to) => fs.renameSync(from, to),
    unlink: path => fs.rmSync(path, { recursive: true }),
    ...(platform === 'android' && assetOperations),
  };
}

export function createFileModule(platform, rootDirectory) {
  const methods = mapValues(createOperations(platform), (operation, name) =>
    jest.fn(async (...args) => {
      try {
        return operation(...args);
      } catch (error) {
        const errorShape = MISSING_PATH_ERRORS[platform][name] ?? DEFAULT_MISSING_PATH_ERROR;
        throw error.code === 'ENOENT' ? createNativeError(...errorShape) : error;
      }
    }),
  );
  return {
    ...methods,
    getFSInfo: getFSInfo.mockResolvedValue({ freeSpace: 8e9, totalSpace: 64e9 }),
    getConstants: () => ({
      DocumentDirectoryPath: `${rootDirectory}/documents`,
      CachesDirectoryPath: `${rootDirectory}/caches`,
      MainBundlePath: platform === 'ios' ? ASSET_DIRECTORY : undefined,
    }),
  };
}
