// File data is held as Latin-1 text, with one character for each byte. Hermes converts that to and
// from base64, and searches and slices it, natively; a Uint8Array needs a loop in JavaScript.
const MAX_ARGUMENT_COUNT = 8192;

export function convertBytesToText(bytes) {
  let text = '';
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    text += String.fromCharCode.apply(null, bytes.subarray(start, start + MAX_ARGUMENT_COUNT));
  }
  return text;
}

export function convertTextToBytes(text) {
  const { length } = text;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index++) {
    bytes[index] = text.charCodeAt(index);
  }
  return bytes;
}
