import { mkdirSync, writeFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import fc from 'fast-check';
import { composeMatrices, transformPoint, transformRect } from '../../src/page-layout/matrix';
import { getBoxToPageMatrix, getPageToDisplayMatrix } from '../../src/page-layout/page-geometry';
import { layoutPlacedText } from '../../src/page-layout/placed-text-layout';
import { buildPlacement, buildSignature, SOURCE_ID } from '../../test-utils/builders';
import { buildFormPdf, buildPdf, formatText, WIDGET_RECT } from '../../test-utils/pdf-fixtures';
import {
  measureEdgeError,
  measureInkBounds,
  readFirstPage,
  readGrayValues,
} from '../../test-utils/pdf-inspection';
import { buildSourceDraft, createPdfWorkspace } from '../../test-utils/pdf-workspace';
import { createCanvas } from '../../test-utils/pdfjs';
import {
  buildSignaturePlacement,
  buildTextPlacement,
  PLACEMENT_BOX,
} from '../../test-utils/pdf-placements';
import { createTemporaryDirectory } from '../../test-utils/temporary-directory';

const MODES = ['flat', 'editable'];

const { exportBytes, exportDraft, openBytes } = createPdfWorkspace(createTemporaryDirectory());

describe('position', () => {
  // It fills the top left quarter of its box, so a flip or a turn would move its bounds.
  const cornerSignature = buildSignature({ path: 'M0 0 L60 0 Q60 10 60 20 L0 20 Z' });
  const CORNER_RECT = { x: 0, y: 0, width: 30, height: 10 };
  const quarterTurn = fc.constantFrom(0, 90, 180, 270);
  const geometry = fc.record({
    sourceRotation: quarterTurn,
    rotation: quarterTurn,
    left: fc.integer({ min: -80, max: 80 }),
    bottom: fc.integer({ min: -80, max: 80 }),
    x: fc.integer({ min: 25, max: 60 }),
    y: fc.integer({ min: 35, max: 70 }),
  });

  async function exportOnPage(placement, { mode, sourceRotation, rotation, left, bottom }) {
    const cropBox = [left, bottom, left + 170, bottom + 140].join(' ');
    const entries = `/MediaBox [-90 -90 300 300] /CropBox [${cropBox}] /Rotate ${sourceRotation}`;
    const pdf = await openBytes(buildPdf({ pages: [{ entries }] }));
    const draft = buildSourceDraft(pdf, { placements: [placement] });
    const page = { ...draft.pages[0], rotation };
    const bytes = await exportDraft({
      draft: { ...draft, pages: [page], signatures: { [cornerSignature.id]: cornerSignature } },
      pdfsBySourceId: { [SOURCE_ID]: pdf },
      mode,
    });
    const screenMatrix = composeMatrices(
      getBoxToPageMatrix(placement),
      getPageToDisplayMatrix(page),
    );
    return { bytes, screenMatrix };
  }

  it.each(MODES)(
    'is within 0.5 pt of the screen for any rotation and crop box in %s mode',
    async mode => {
      const property = fc.asyncProperty(
        geometry,
        quarterTurn,
        async ({ x, y, ...page }, rotationDeg) => {
          const placement = buildSignaturePlacement({ x, y, rotationDeg });

          const { bytes, screenMatrix } = await exportOnPage(placement, { mode, ...page });

          const expected = transformRect(screenMatrix, CORNER_RECT);
          expect(measureEdgeError(await measureInkBounds(bytes), expected)).toBeLessThan(0.5);
        },
      );
      await fc.assert(property, { seed: 1, numRuns: 20 });
    },
  );

  it('starts text at any angle where the screen does', async () => {
    const property = fc.asyncProperty(
      geometry,
      fc.nat(359),
      async ({ x, y, ...page }, rotationDeg) => {
        const placement = buildTextPlacement('Dana', { x, y, rotationDeg });

        const { bytes, screenMatrix } = await exportOnPage(placement, { mode: 'flat', ...page });

        const expected = transformPoint(
          screenMatrix,
          layoutPlacedText('Dana', placement.fontSize)[0],
        );
        const [item] = (await readFirstPage(bytes)).textItems;
        expect(Math.hypot(item.x - expected.x, item.y - expected.y)).toBeLessThan(0.01);
      },
    );
    await fc.assert(property, { seed: 2, numRuns: 30 });
  });

  it.each([
    ['a transform outside q and Q', '2 0 0 2 9 9 cm'],
    ['an unclosed q', '2 0 0 2 9 9 cm q 0 0 1 1 re W n q'],
    ['a surplus Q', 'Q Q 2 0 0 2 9 9 cm'],
    ['a Q in a string and a comment', `2 0 0 2 9 9 cm q 3 Tr ${formatText('a Q (b) Q ')} % Q Q`],
  ])('is unaffected by page content with %s', async (_, content) => {
    const options = { placements: [buildSignaturePlacement()] };

    const output = await exportBytes(buildPdf({ pages: [{ content }] }), options);

    const expected = await measureInkBounds(await exportBytes(buildPdf(), options));
    expect(await measureInkBounds(output)).toEqual(expected);
  });
});

it('scales a placement with a page that has a /UserUnit', async () => {
  const options = { placements: [buildTextPlacement('Dana')] };
  const [unscaled] = (await readFirstPage(await exportBytes(buildPdf(), options))).textItems;

  const output = await exportBytes(buildPdf({ pages: [{ entries: '/UserUnit 2' }] }), options);

  const [item] = (await readFirstPage(output)).textItems;
  expect(item).toMatchObject({ x: 2 * unscaled.x, y: 2 * unscaled.y });
});

describe('a non-finite number', () => {
  it.each([
    ['x', NaN],
    ['width', Infinity],
    ['height', null],
  ])('fails the export when %s is %s', async (key, value) => {
    const placements = [buildSignaturePlacement({ [key]: value })];

    await expect(exportBytes(buildPdf(), { placements })).rejects.toThrow(`${key} of placement`);
  });

  it.each([
    ['path', { path: 'M0 0 LNaN 9 L9 9 Z' }, 'NaN'],
    ['scale', { width: 0 }, 'Infinity'],
  ])("fails the export when it is in a signature's %s", async (_, overrides, expected) => {
    const pdf = await openBytes(buildPdf());
    const signature = buildSignature(overrides);
    const draft = buildSourceDraft(pdf, { placements: [buildSignaturePlacement()] });

    const result = exportDraft({
      draft: { ...draft, signatures: { [signature.id]: signature } },
      pdfsBySourceId: { [SOURCE_ID]: pdf },
    });

    await expect(result).rejects.toThrow(expected);
  });
});

describe('an editable export', () => {
  const exportEditable = (source, placement) =>
    exportBytes(source, { mode: 'editable', placements: [placement] });

  it('keeps a placement as a printable annotation with an appearance', async () => {
    const { annotations } = await readFirstPage(
      await exportEditable(buildPdf(), buildTextPlacement('Dana')),
    );

    expect(annotations).toMatchObject([
      { subtype: 'Stamp', annotationFlags: 4, hasAppearance: true },
    ]);
  });

  it("draws a signer's signature into the page", async () => {
    const output = await exportEditable(
      buildPdf(),
      buildSignaturePlacement({ signerId: 'signer' }),
    );

    expect((await readFirstPage(output)).annotations).toEqual([]);
    expect(await measureInkBounds(output)).not.toBeNull();
  });

  it('drops only the signature field that a signature covers', async () => {
    const source = buildFormPdf({
      widgets: ['/FT /Sig /T (tenant)', '/FT /Sig /T (owner) /Rect [50 80 250 100]'],
    });

    const output = await exportEditable(
      source,
      buildSignaturePlacement({ ...WIDGET_RECT, height: 24 }),
    );

    expect((await readFirstPage(output)).widgets).toMatchObject([{ fieldName: 'owner' }]);
  });

  it('flattens an opaque text field that would hide a signature', async () => {
    const source = buildFormPdf({ widgets: ['/FT /Tx /T (signature) /MK << /BG [1] >>'] });

    const output = await exportEditable(source, buildSignaturePlacement(WIDGET_RECT));

    expect((await readFirstPage(output)).widgets).toEqual([]);
  });
});

describe('a stamp', () => {
  it.each(MODES)('lets the page show through its transparent half in %s mode', async mode => {
    const imageDirectory = createTemporaryDirectory();
    const alpha = Uint8Array.from({ length: 64 }, (_, index) => (index % 8 < 4 ? 255 : 0));
    mkdirSync(`${imageDirectory}/logo`);
    writeFileSync(`${imageDirectory}/logo/color.jpg`, createCanvas(8, 8).toBuffer('image/jpeg'));
    writeFileSync(`${imageDirectory}/logo/alpha.zlib`, deflateSync(alpha));
    const source = buildPdf({ pages: [{ content: '0.8 g 0 0 300 200 re f' }] });
    const placements = [buildPlacement({ kind: 'stamp', imageId: 'logo', ...PLACEMENT_BOX })];

    const output = await exportBytes(source, { mode, placements, imageDirectory });

    expect(
      await readGrayValues(output, [
        { x: 40, y: 50 },
        { x: 80, y: 50 },
      ]),
    ).toEqual([0, 204]);
  });
});

it('keeps the placements of an earlier export when more are added', async () => {
  const first = await exportBytes(buildPdf(), { placements: [buildTextPlacement('first')] });

  const second = await exportBytes(first, {
    placements: [buildTextPlacement('second', { y: 90 })],
  });

  expect((await readFirstPage(second)).text).toBe('first second');
});

it('writes a signature that is repeated on every page once', async () => {
  const placements = [0, 1, 2].map(index =>
    buildSignaturePlacement({ pageId: `${SOURCE_ID}-${index}` }),
  );

  const output = await exportBytes(buildPdf({ pages: [{}, {}, {}] }), { placements });

  expect(output.toString('latin1').match(/\/BBox/g)).toHaveLength(1);
  expect(await measureInkBounds(output, 2)).not.toBeNull();
});
