import { deflateSync } from 'node:zlib';
import { readStreamBytes, readStreamText } from '../../../src/pdf/objects/stream-decoding';
import { createStream } from '../../../src/pdf/objects/streams';

const compressData = data => deflateSync(Buffer.from(data)).toString('latin1');

it('applies a chain of filters in order', async () => {
  const hex = Buffer.from(compressData('content'), 'latin1').toString('hex');
  const stream = createStream(`${hex}>`, { Filter: ['ASCIIHexDecode', 'FlateDecode'] });

  expect(await readStreamText(stream)).toBe('content');
});

it('inflates all of a highly compressed stream', async () => {
  const text = '0 0 m '.repeat(50_000);

  expect(await readStreamText(createStream(compressData(text), { Filter: 'FlateDecode' }))).toBe(
    text,
  );
});

it.each([
  ['None', [0, 15, 40]],
  ['Sub', [1, 15, 25]],
  ['Up', [2, 5, 20]],
  ['Average', [3, 10, 23]],
  ['Paeth', [4, 5, 20]],
])('reverses the PNG filter %s', async (_, secondRow) => {
  const stream = createStream(compressData([0, 10, 20, ...secondRow]), {
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: 12, Columns: 2 },
  });

  expect([...(await readStreamBytes(stream))]).toEqual([10, 20, 15, 40]);
});
