import { measureText } from '../../src/fonts/page-font-metrics';
import { buildFormPdf, buildPrefilledPdf, buildTextFieldPdf } from '../../test-utils/pdf-fixtures';
import { measureInkBounds, readFirstPage } from '../../test-utils/pdf-inspection';
import { createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { renderPdfPage } from '../../test-utils/pdfjs';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const { exportBytes, exportFlat, exportEditable, openBytes } = createPdfWorkspace(
  createTemporaryDirectory(),
);

describe('text', () => {
  const NAMES = 'José Núñez Łukasz Nguyễn Иван Ωμέγα';

  it('shrinks to fit a field with font size 0', async () => {
    const name = 'Whitfield Landscape Design and Maintenance LLC';

    const ink = await measureInkBounds(
      await exportFlat(buildTextFieldPdf('/DA (/Helv 0 Tf)'), { name }),
    );

    expect(ink.width).toBeGreaterThan(190);
    expect(ink.width).toBeLessThan(197);
  });

  it('keeps font size 0 in an editable export', async () => {
    const output = await exportEditable(buildTextFieldPdf('/DA (/Helv 0 Tf)'), { name: 'Dana' });

    expect((await readFirstPage(output)).widgets[0].defaultAppearanceData.fontSize).toBe(0);
  });

  it('draws each line of a multiline field', async () => {
    const source = buildTextFieldPdf('/Ff 4096 /Rect [50 50 250 120]');

    const { textItems } = await readFirstPage(await exportFlat(source, { name: 'one\ntwo' }));

    expect(textItems.map(item => item.text)).toEqual(['one', 'two']);
    expect(textItems[1].y - textItems[0].y).toBeCloseTo(11.5);
  });

  it('treats PDF syntax in a value as text', async () => {
    const name = ') Tj \\ ET 1 0 R endstream (';

    expect((await readFirstPage(await exportFlat(buildTextFieldPdf(), { name }))).text).toBe(name);
  });

  it.each(['NFC', 'NFD'])('extracts Latin, Cyrillic and Greek names typed in %s', async form => {
    const output = await exportFlat(buildTextFieldPdf(), { name: NAMES.normalize(form) });

    expect((await readFirstPage(output)).text).toBe(NAMES);
  });

  it('renders every letter of the embedded font subset', async () => {
    const letters = [...new Set(NAMES.replaceAll(' ', ''))];
    const source = buildTextFieldPdf(`/Ff 16777216 /MaxLen ${letters.length} /Rect [0 0 300 20]`);

    const output = await exportFlat(source, { name: letters.join('') });

    const { width, pixels } = await renderPdfPage(output, { pixelsPerPoint: 2 });
    const inkedLetters = new Set();
    pixels.forEach((gray, index) => {
      if (gray < 128) {
        inkedLetters.add(letters[Math.floor(((index % width) / width) * letters.length)]);
      }
    });
    expect(inkedLetters).toEqual(new Set(letters));
  });

  it('embeds no font for text that Helvetica can draw', async () => {
    const output = await exportFlat(buildTextFieldPdf(), { name: 'José Núñez – €5' });

    expect(output.includes('/FontFile')).toBe(false);
  });

  it.each([...'¯±µ·÷Ÿƒ'])('draws %s at the width that the screen uses', async character => {
    const name = character.repeat(10);

    const { textItems } = await readFirstPage(await exportFlat(buildTextFieldPdf(), { name }));

    expect(textItems[0].width).toBeCloseTo(measureText(name, 10));
  });

  it('replaces a rich-text value with plain text', async () => {
    const source = buildTextFieldPdf('/Ff 33554432 /V (stale) /RV (<p>stale</p>)');

    const output = await exportEditable(source, { name: 'Dana' });

    expect((await readFirstPage(output)).widgets[0].fieldValue).toBe('Dana');
    expect(output.includes('stale')).toBe(false);
  });

  it.each(['flat', 'editable'])('leaves no trace of a replaced value in %s mode', async mode => {
    const output = await exportBytes(buildPrefilledPdf('Confidential'), {
      mode,
      fieldValues: { name: '' },
    });

    expect(output.includes('Confidential')).toBe(false);
  });

  it("removes the copy of a replaced value that Apple's Preview stores", async () => {
    const source = buildTextFieldPdf('/V (stale) /AAPL:AKExtras << /V (stale) >>');

    expect((await exportEditable(source, { name: 'Dana' })).includes('stale')).toBe(false);
  });

  it('clears a value that the field inherits', async () => {
    const source = buildTextFieldPdf('/Parent 20 0 R', {
      objects: { 20: '<< /T (a) /V (Dana) >>' },
    });

    const { fields } = await openBytes(await exportEditable(source, { 'a.name': '' }));

    expect(fields[0].value).toBe('');
  });
});

describe('a value outside the page font', () => {
  it('keeps its own appearance when it is entered again', async () => {
    const output = await exportFlat(buildPrefilledPdf('Wang', '/V <FEFF738B>'), { name: '王' });

    expect((await readFirstPage(output)).text).toBe('Wang');
  });

  it('is left for the viewer to draw if it has no appearance', async () => {
    const output = await exportEditable(buildTextFieldPdf('/V <FEFF738B>'));

    expect((await readFirstPage(output)).widgets).toMatchObject([
      { fieldValue: '王', hasAppearance: false },
    ]);
  });
});

describe('a choice with export values', () => {
  const buildChoice = (entries = '') =>
    buildFormPdf({
      widgets: [`/FT /Ch /T (state) /Opt [[(NV) (Nevada)] [(UT) (Utah)]] ${entries}`],
    });

  it('draws the label', async () => {
    expect((await readFirstPage(await exportFlat(buildChoice(), { state: 'UT' }))).text).toBe(
      'Utah',
    );
  });

  it.each([
    ['one value', '', 'UT'],
    ['several values', '/Ff 2097152', ['NV', 'UT']],
  ])('stores %s', async (_, entries, state) => {
    const output = await exportEditable(buildChoice(entries), { state });

    expect([...(await readFirstPage(output)).widgets[0].fieldValue]).toEqual([state].flat());
  });
});

describe('the second of two options with one export value', () => {
  const source = buildFormPdf({
    widgets: ['/FT /Ch /T (plan) /Opt [[(200) (Single)] [(200) (Student)]]'],
  });
  const chooseStudent = async () => ({
    plan: (await openBytes(source)).fields[0].options[1].value,
  });

  it('is stored as that export value', async () => {
    const output = await exportEditable(source, await chooseStudent());

    expect([...(await readFirstPage(output)).widgets[0].fieldValue]).toEqual(['200']);
  });

  it('is still the chosen one when the export is opened', async () => {
    const fieldValues = await chooseStudent();

    const { fields } = await openBytes(await exportEditable(source, fieldValues));

    expect(fields[0].value).toBe(fieldValues.plan);
  });

  it('draws its own label', async () => {
    const output = await exportFlat(source, await chooseStudent());

    expect((await readFirstPage(output)).text).toBe('Student');
  });
});
