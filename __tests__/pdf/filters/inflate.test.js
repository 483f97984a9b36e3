import { deflateSync } from 'node:zlib';
import range from 'lodash/range';
import { inflateBytes } from '../../../src/pdf/filters/inflate';

const LONG_TEXT = range(30_000)
  .map(index => (index * index) % 9973)
  .join(' ');
const INVALID_BLOCK_HEADER = 0b111;

const inflateText = bytes => Buffer.from(inflateBytes(bytes)).toString();

it('gives back data that spans several chunks', () => {
  expect(inflateText(deflateSync(LONG_TEXT))).toBe(LONG_TEXT);
});

it('gives back a small stream that inflates a thousandfold', () => {
  const text = 'a'.repeat(1_000_000);

  expect(inflateText(deflateSync(text))).toBe(text);
});

it('gives the start of truncated data', () => {
  const text = inflateText(deflateSync(LONG_TEXT).subarray(0, 1000));

  expect(text.slice(0, 1000)).toBe(LONG_TEXT.slice(0, 1000));
});

it('gives nothing for a stream with no data', () => {
  expect(inflateText(new Uint8Array(0))).toBe('');
});

it('ignores a wrong checksum', () => {
  const bytes = deflateSync('content');

  expect(inflateText(bytes.fill(0, bytes.length - 4))).toBe('content');
});

it('throws for damaged data, so that it is not taken for an empty stream', () => {
  const bytes = deflateSync(LONG_TEXT).fill(INVALID_BLOCK_HEADER, 2, 3);

  expect(() => inflateBytes(bytes)).toThrow('invalid block type');
});
