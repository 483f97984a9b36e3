import fs from 'node:fs';
import path from 'node:path';
import { decodePDFRawStream, PDFDocument, PDFRawStream } from 'pdf-lib';
import { createTestDevice } from './test-device';

/** Returns all that device stores, as JSON. In `entries`, a file is base64 and a directory null. */
export function captureStoredData({ rootDirectory, keyValueEntries, secureEntries }) {
  const entries = [...fs.readdirSync(rootDirectory, { recursive: true })].sort().map(name => {
    const entryPath = path.join(rootDirectory, name);
    return [name, fs.statSync(entryPath).isFile() ? fs.readFileSync(entryPath, 'base64') : null];
  });
  return {
    keyValueStore: Object.fromEntries(keyValueEntries),
    secureStore: Object.fromEntries(secureEntries),
    entries: Object.fromEntries(entries),
  };
}

/** Creates a device that stores the result of captureStoredData. */
export function restoreDevice({ keyValueStore, secureStore, entries }) {
  const device = createTestDevice();
  device.keyValueEntries = new Map(Object.entries(keyValueStore));
  device.secureEntries = new Map(Object.entries(secureStore));
  for (const [name, base64] of Object.entries(entries)) {
    const entryPath = path.join(device.rootDirectory, name);
    if (base64 === null) {
      fs.mkdirSync(entryPath);
    } else {
      fs.writeFileSync(entryPath, base64, 'base64');
    }
  }
  return device;
}

/** Returns the paths of the device's files, relative to its root, that contain pathPart. */
export function listStoredFiles(device, pathPart = '') {
  const { entries } = captureStoredData(device);
  return Object.keys(entries).filter(name => entries[name] !== null && name.includes(pathPart));
}

const decodeHexStrings = text =>
  text.replace(/<([\da-f]+)>/gi, (_match, hex) => Buffer.from(hex, 'hex').toString('latin1'));

async function readPdfObjectText(bytes) {
  const { context } = await PDFDocument.load(new Uint8Array(bytes));
  const texts = context
    .enumerateIndirectObjects()
    .map(([, object]) =>
      object instanceof PDFRawStream
        ? Buffer.from(decodePDFRawStream(object).decode()).toString('latin1')
        : object.toString(),
    );
  return decodeHexStrings(texts.join('\n')).replaceAll('\0', '');
}

/** Returns every file and key-value entry as one text, with the streams and strings of PDFs decoded. */
export async function readStoredText(device) {
  const texts = [...device.keyValueEntries.values()];
  for (const name of listStoredFiles(device)) {
    const bytes = fs.readFileSync(path.join(device.rootDirectory, name));
    texts.push(
      bytes.toString('latin1'),
      name.endsWith('.pdf') ? await readPdfObjectText(bytes) : '',
    );
  }
  return texts.join('\n');
}
