import { constants, deflateSync } from 'node:zlib';
import fc from 'fast-check';
import range from 'lodash/range';
import { inflateBytes } from '../../../src/pdf/filters/inflate';

const LONG_TEXT = range(30_000)
  .map(index => (index * index) % 9973)
  .join(' ');

const inflateText = bytes => Buffer.from(inflateBytes(bytes)).toString();

describe.each([
  ['stored', { level: 0 }],
  ['fixed', { strategy: constants.Z_FIXED }],
  ['dynamic', { level: 9 }],
])('%s blocks', (_, options) => {
  it('give back any repetitive data', () => {
    const runs = fc.array(fc.tuple(fc.string({ unit: 'binary' }), fc.nat(300)));
    const property = fc.property(runs, pairs => {
      const text = pairs.map(([unit, count]) => unit.repeat(count)).join('');

      expect(inflateText(deflateSync(text, options))).toBe(text);
    });
    fc.assert(property, { seed: 4 });
  });

  it('give back data that spans several blocks and the whole window', () => {
    expect(inflateText(deflateSync(LONG_TEXT, options))).toBe(LONG_TEXT);
  });
});

it('gives the start of truncated data', () => {
  const text = inflateText(deflateSync(LONG_TEXT).subarray(0, 1000));

  expect(text.slice(0, 1000)).toBe(LONG_TEXT.slice(0, 1000));
});

it('ends without an error on any bytes', () => {
  const property = fc.property(fc.uint8Array({ maxLength: 200 }), bytes => {
    expect(() => inflateBytes(bytes)).not.toThrow();
  });
  fc.assert(property, { seed: 5, numRuns: 500 });
});
