import {
  findMissingCharacters,
  loadHandwritingFonts,
  traceText,
} from '../../src/fonts/handwriting-fonts';
import { createTestDevice } from '../../test-utils/test-device';

let fonts;

beforeEach(async () => {
  const entries = await loadHandwritingFonts(createTestDevice().createServices().assetReader);
  fonts = entries.map(entry => entry.font);
});

it('writes a name differently in each of five fonts', () => {
  expect(new Set(fonts.map(font => traceText(font, 'Ana Rivera').path)).size).toBe(5);
});

it('has the letters of Spanish names in every font', () => {
  expect(fonts.flatMap(font => findMissingCharacters(font, 'Ángel Ñúñez O’Güell-Peña'))).toEqual(
    [],
  );
});

it('names each character that a font lacks once', () => {
  expect(findMissingCharacters(fonts[0], '李 Li 李')).toEqual(['李']);
});

it('puts descenders below the baseline', () => {
  const { height, baselineY } = traceText(fonts[0], 'Peggy');

  expect(baselineY / height).toBeLessThan(0.8);
});

it('writes only absolute path commands', () => {
  expect(traceText(fonts[0], 'Ana').path).toMatch(/^M[MLQCZ\d -]+Z$/);
});

it.each(['', ' '])('gives no outline for "%s"', text => {
  expect(fonts.map(font => traceText(font, text))).toEqual(Array(5).fill(null));
});
