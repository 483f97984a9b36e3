// The page font as a composite font. Characters get their codes in order of first use, so text can
// be encoded before the font file is read. There is no shaping, as there is none on screen.
import chunk from 'lodash/chunk';
import { PDFString } from 'pdf-lib';
import { PAGE_FONT_NAME, readFontBytes } from '../../fonts/font-files';
import { ASCENT, CAP_HEIGHT, DESCENT, measureText } from '../../fonts/page-font-metrics';
import { convertBytesToText } from '../objects/latin1';
import { createStream } from '../objects/streams';
import { createFontSubset } from './font-subset';

const UNITS_PER_EM = 1000;
const FONT_BOUNDS = [-482, -389, 2797, 1043];
const SYMBOLIC_FLAG = 4;
const STEM_WIDTH = 80;
const MAX_MAPPINGS_PER_BLOCK = 100;
const SUBSET_TAG_LENGTH = 6;

const formatCode = code => code.toString(16).padStart(4, '0');
const formatUtf16 = text => text.replace(/[^]/g, unit => formatCode(unit.charCodeAt(0)));

function createToUnicodeStream(characters) {
  const mappings = characters.map(
    (character, index) => `<${formatCode(index + 1)}> <${formatUtf16(character)}>`,
  );
  const lines = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...chunk(mappings, MAX_MAPPINGS_PER_BLOCK).map(
      block => `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`,
    ),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ];
  return createStream(lines.join('\n'));
}

function createGlyphMapStream(glyphIds) {
  const formatGlyphId = id => String.fromCharCode(Math.floor(id / 256), id % 256);
  return createStream([0, ...glyphIds].map(formatGlyphId).join(''));
}

/** Printers cache a font by name, so two different subsets in one file need different tags. */
function createSubsetName(glyphIds) {
  const hash = glyphIds.reduce((sum, id) => (sum * 31 + id) % 10 ** SUBSET_TAG_LENGTH, 0);
  const digits = String(hash).padStart(SUBSET_TAG_LENGTH, '0');
  return `${digits.replace(/\d/g, digit => 'ABCDEFGHIJ'[digit])}+${PAGE_FONT_NAME}`;
}

function describeFont(revision, characters, { bytes, glyphIds }) {
  const name = createSubsetName(glyphIds);
  const descriptor = {
    Type: 'FontDescriptor',
    FontName: name,
    Flags: SYMBOLIC_FLAG,
    FontBBox: FONT_BOUNDS,
    ItalicAngle: 0,
    Ascent: ASCENT * UNITS_PER_EM,
    Descent: -DESCENT * UNITS_PER_EM,
    CapHeight: CAP_HEIGHT * UNITS_PER_EM,
    StemV: STEM_WIDTH,
    FontFile2: revision.addObject(
      createStream(convertBytesToText(bytes), { Length1: bytes.length }),
    ),
  };
  const descendantFont = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: name,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Identity'),
      Supplement: 0,
    },
    FontDescriptor: revision.addObject(descriptor),
    CIDToGIDMap: revision.addObject(createGlyphMapStream(glyphIds)),
    W: [1, characters.map(character => Math.round(measureText(character, UNITS_PER_EM)))],
  };
  return {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: name,
    Encoding: 'Identity-H',
    DescendantFonts: [revision.addObject(descendantFont)],
    ToUnicode: revision.addObject(createToUnicodeStream(characters)),
  };
}

/** Call embedFont after the last encodeText. It does nothing if no text was encoded. */
export function createEmbeddedFont(revision) {
  const ref = revision.addObject();
  const codesByCharacter = new Map();

  function encodeCharacter(character) {
    if (!codesByCharacter.has(character)) {
      codesByCharacter.set(character, formatCode(codesByCharacter.size + 1));
    }
    return codesByCharacter.get(character);
  }

  async function embedFont(assetReader, task) {
    const characters = [...codesByCharacter.keys()];
    if (characters.length > 0) {
      const fontBytes = await readFontBytes(assetReader, PAGE_FONT_NAME);
      const subset = await createFontSubset(fontBytes, characters, task);
      revision.setObject(ref, describeFont(revision, characters, subset));
    }
  }

  return { ref, encodeText: text => [...text].map(encodeCharacter).join(''), embedFont };
}
