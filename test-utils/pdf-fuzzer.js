import assert from 'node:assert/strict';
import fc from 'fast-check';
import { AppError } from '../src/services/app-error';
import { buildPlacement, SOURCE_ID } from './builders';
import {
  buildPdf,
  buildPrefilledPdf,
  FONT_RESOURCES,
  formatForm,
  formatPageRef,
  formatStream,
  formatText,
  formatWidget,
  updatePdf,
} from './pdf-fixtures';
import { loadWithPdfLib } from './pdf-inspection';
import { buildSourceDraft, withPdfWorkspace } from './pdf-workspace';

const TOKEN_PATTERN = /\d+ 0 R|\/\w+|\d+|<<|>>|[[\]()]|[a-z]{3,9}/g;
const REPLACEMENTS = [
  ...['', '0', '-1', '99999999999', '1.5', 'null', 'true', '(', '()', '[', '[]', '<<', '<< >>'],
  ...['1 0 R', '2 0 R', '10 0 R', '13 0 R', '20 0 R', '100 0 R', '101 0 R', '9999 0 R'],
  ...['/Kids', '/Parent', '/Length', '/Prev', 'stream', 'endstream', 'endobj'],
];

function buildStructuredPdf() {
  const resources = `/Resources << ${FONT_RESOURCES} /XObject << /A 20 0 R /B 21 0 R >> >>`;
  return buildPdf({
    pages: [
      { content: `q /A Do ${formatText('one')}`, entries: `/Annots [10 0 R 11 0 R] ${resources}` },
      { content: '/B Do', entries: `/Rotate 90 /Annots [12 0 R 14 0 R 15 0 R] ${resources}` },
    ],
    objects: {
      10: formatWidget('/FT /Tx /T (a) /Ff 16777216 /MaxLen 9 /MK << /BC [0] /R 90 >>'),
      11: formatWidget('/Parent 13 0 R /AS /On /AP << /N << /On 20 0 R >> >>'),
      12: formatWidget('/Parent 13 0 R /MK << /BG [1 1 0] /CA (l) >>'),
      13: '<< /FT /Btn /T (b) /Ff 32768 /V /On /Kids [11 0 R 12 0 R] >>',
      14: formatWidget('/FT /Ch /T (c) /Ff 2097152 /Opt [[(x) (X)] (y)] /V [(x)]'),
      15: '<< /Subtype /Link /Rect [0 0 9 9] /Dest (start) >>',
      20: formatForm('0 0 9 9 re f'),
      21: formatStream('~'.repeat(17_000), '/Subtype /Image /Width 170 /Height 100'),
      30: '<< /First 31 0 R /Last 31 0 R /Count 1 >>',
      31: '<< /Title (one) /Parent 30 0 R /Dest (start) >>',
      40: `<< /K [<< /S /P /Pg ${formatPageRef(0)} /K 0 >>] >>`,
    },
    catalog: `/AcroForm << /Fields [10 0 R 13 0 R 14 0 R] /DA (/Helv 0 Tf 0 g) >>
      /Outlines 30 0 R /StructTreeRoot 40 0 R
      /Names << /Dests << /Names [(start) [${formatPageRef(0)} /Fit]] >> >>`,
  });
}

/** Returns Latin-1 files: with a table, with an incremental update and with object streams. */
export async function buildFuzzInputs() {
  const structured = buildStructuredPdf();
  const updated = updatePdf(buildPrefilledPdf('old'), { 20: formatForm(formatText('new')) });
  const compressed = await (await loadWithPdfLib(structured)).save();
  return [structured, updated, compressed].map(bytes => Buffer.from(bytes).toString('latin1'));
}

const spliceText = (text, start, length, insertion) =>
  text.slice(0, start) + insertion + text.slice(start + length);

const MUTATORS = {
  // Padding keeps the offsets valid where it can, so that most cases get past the loader.
  replaceToken(text, position, choice) {
    const matches = [...text.matchAll(TOKEN_PATTERN)];
    const { 0: token = '', index = 0 } = matches[position % matches.length] ?? {};
    const replacement = REPLACEMENTS[choice % REPLACEMENTS.length].padEnd(token.length);
    return spliceText(text, index, token.length, replacement);
  },
  // Counts from the end, where the cross-reference data and the object streams are.
  replaceByte: (text, position, choice) =>
    spliceText(
      text,
      Math.abs(text.length - (position % 1500)),
      1,
      String.fromCharCode(choice % 256),
    ),
  deleteRange: (text, position, choice) =>
    spliceText(text, position % text.length, choice % 64, ''),
  truncateFile: (text, position) => text.slice(0, position % text.length),
};

const randomInteger = fc.noBias(fc.nat(1e6));
const mutatorName = fc.oneof(
  { weight: 12, arbitrary: fc.constant('replaceToken') },
  { weight: 4, arbitrary: fc.constant('replaceByte') },
  fc.constant('deleteRange'),
  fc.constant('truncateFile'),
);

/** An arbitrary of mutated files, as Latin-1 text. */
export function createMutatedFiles(inputs) {
  const mutations = fc.array(fc.tuple(mutatorName, randomInteger, randomInteger), {
    minLength: 1,
    maxLength: 4,
  });
  const applyMutation = (text, [name, position, choice]) => MUTATORS[name](text, position, choice);
  return fc
    .tuple(fc.constantFrom(...inputs), mutations)
    .map(([input, steps]) => steps.reduce(applyMutation, input));
}

async function exerciseWriters(workspace, pdf) {
  const chooseValue = ({ widgets, isMultiSelect }) =>
    widgets[0]?.onState ?? (isMultiSelect ? ['y'] : 'text');
  const lastIndex = pdf.pageSizes.length - 1;
  const edits = {
    fieldValues: Object.fromEntries(pdf.fields.map(field => [field.name, chooseValue(field)])),
    placements: [buildPlacement({ pageId: `${SOURCE_ID}-${lastIndex}` })],
  };
  await workspace.writeDisplayBytes(pdf, lastIndex);
  for (const [mode, pageOrder] of [['flat'], ['editable', [lastIndex]]]) {
    const draft = buildSourceDraft(pdf, { ...edits, pageOrder });
    const bytes = await workspace.exportDraft({
      draft,
      mode,
      pdfsBySourceId: { [SOURCE_ID]: pdf },
    });
    assert.equal((await workspace.openBytes(bytes)).pageSizes.length, draft.pages.length);
  }
}

/**
 * Returns the code with which a file is refused, or 'exported'. Throws if the error has no code, or
 * if a file opens and then cannot be displayed, exported and opened again.
 */
export function runFuzzCase(text) {
  return withPdfWorkspace(async workspace => {
    let pdf;
    try {
      pdf = await workspace.openBytes(Buffer.from(text, 'latin1'));
    } catch (error) {
      // An error with a cause is an exception that the engine did not foresee.
      assert.ok(error instanceof AppError && !error.cause, error);
      return error.code;
    }
    await exerciseWriters(workspace, pdf);
    return 'exported';
  });
}
