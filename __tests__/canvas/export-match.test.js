// Compares what the editor's Skia components draw with pdf.js's rendering of the export.
import { AlphaType, ColorType, Fill, Group, Skia } from '@shopify/react-native-skia';
// Skia's Jest setup replaces the package's own export of this function with a no-op.
import { drawAsPicture } from '@shopify/react-native-skia/lib/module/renderer/Offscreen';
import range from 'lodash/range';
import { degrees, PDFDocument } from 'pdf-lib';
import { PageDrawing } from '../../src/canvas/page-drawing';
import { toSkiaMatrix } from '../../src/canvas/shape';
import { loadPageFont, loadStampImage } from '../../src/canvas/use-shape-resources';
import { addPlacements, addSignature, createTextPlacement } from '../../src/model/placements';
import { centerBox } from '../../src/page-layout/box-geometry';
import { getPageToScreenMatrix } from '../../src/page-layout/camera';
import { layoutDocument } from '../../src/page-layout/document-layout';
import { transformRect } from '../../src/page-layout/matrix';
import { readFileBytes } from '../../src/services/file-bytes';
import { editDraft, selectDraft } from '../../src/state/draft-slice';
import { stageExport } from '../../src/state/export-document';
import { getImageDirectory } from '../../src/storage/document-paths';
import { buildPlacement, buildSignature } from '../../test-utils/builders';
import { launchWithDocument } from '../../test-utils/launch-store';
import { createCanvas, renderPdfPage } from '../../test-utils/pdfjs';

// That module would install the native Skia; Jest draws on CanvasKit.
jest.mock('@shopify/react-native-skia/lib/module/skia/NativeSetup', () => ({}));

// drawAsPicture awaits its own commit, which act() would hold back.
global.IS_REACT_ACT_ENVIRONMENT = false;

const PIXELS_PER_POINT = 2;
const TOLERANCE_PIXELS = PIXELS_PER_POINT;
const CELL_SIZE_POINTS = 100;
const COLUMN_COUNT = 3;

// A pixel that is clearly ink in one picture needs visible ink nearby in the other. The gap between
// the two levels absorbs the renderers' different antialiasing.
const SOLID_INK_LEVEL = 110;
const FAINT_INK_LEVEL = 200;

const PAGE_ROTATIONS = [
  ...[0, 90, 180, 270].map(userRotation => ({ sourceRotation: 0, userRotation })),
  ...[90, 180, 270].map(sourceRotation => ({ sourceRotation, userRotation: 0 })),
  { sourceRotation: 90, userRotation: 90 },
];

const signature = buildSignature();
const buildDetected = overrides =>
  buildPlacement({ kind: 'detected', width: 80, height: 16, ...overrides });
const PLACEMENTS_BY_NAME = {
  text: createTextPlacement({ content: 'AVA Núñez\nWAY, Łódź', fontSize: 13 }),
  date: createTextPlacement({ kind: 'date', content: '03/04/2027' }),
  check: buildPlacement({ kind: 'check' }),
  cross: buildPlacement({ kind: 'cross' }),
  line: buildPlacement({ kind: 'line', width: 80, height: 10 }),
  signature: buildPlacement({
    kind: 'signature',
    signatureId: signature.id,
    width: 84,
    height: 28,
  }),
  initials: buildPlacement({ kind: 'initials', signatureId: signature.id, width: 60, height: 30 }),
  stamp: buildPlacement({ kind: 'stamp', imageId: 'stamp', width: 60, height: 40 }),
  'detected text': buildDetected({ fieldType: 'text', content: 'Rivera Studio LLC' }),
  'detected comb': buildDetected({ fieldType: 'text', content: '787', combCellCount: 5 }),
  'detected check box': buildDetected({ fieldType: 'checkbox', content: 'Yes' }),
};
const NAMES = Object.keys(PLACEMENTS_BY_NAME);

/** Each placement has its own square of the page. */
function getCell(name) {
  const index = NAMES.indexOf(name);
  const [column, row] = [index % COLUMN_COUNT, Math.floor(index / COLUMN_COUNT)];
  return {
    x: column * CELL_SIZE_POINTS,
    y: row * CELL_SIZE_POINTS,
    width: CELL_SIZE_POINTS,
    height: CELL_SIZE_POINTS,
  };
}

async function buildBlankFile() {
  const pdf = await PDFDocument.create();
  for (const { sourceRotation } of PAGE_ROTATIONS) {
    const page = pdf.addPage([500, 500]);
    page.setCropBox(17, 31, ...(sourceRotation % 180 === 0 ? [300, 400] : [400, 300]));
    page.setRotation(degrees(sourceRotation));
  }
  return { name: 'Blank.pdf', bytes: await pdf.save() };
}

async function writeStamp(fileSystem, directory) {
  const canvas = createCanvas(240, 160);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, 240, 160);
  context.fillStyle = 'white';
  context.fillRect(48, 0, 192, 128);
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeBase64(
    `${directory}/preview.png`,
    canvas.toBuffer('image/png').toString('base64'),
  );
  await fileSystem.writeBase64(
    `${directory}/color.jpg`,
    canvas.toBuffer('image/jpeg').toString('base64'),
  );
}

function fillDraft(draft) {
  const pages = draft.pages.map((page, index) => ({
    ...page,
    rotation: PAGE_ROTATIONS[index].userRotation,
  }));
  const placements = pages.flatMap((page, pageIndex) =>
    NAMES.map(name => {
      const placement = { ...PLACEMENTS_BY_NAME[name], rotationDeg: pageIndex * 45 };
      const { x, y } = getCell(name);
      const box = centerBox(placement, {
        x: x + CELL_SIZE_POINTS / 2,
        y: y + CELL_SIZE_POINTS / 2,
      });
      return { ...placement, ...box, id: `${page.id} ${name}`, pageId: page.id };
    }),
  );
  return addPlacements(addSignature({ ...draft, pages }, signature), placements);
}

/** Returns `{ width, pixels }`, with one gray byte a pixel. */
async function drawWithSkia(element, { width, height }) {
  const surface = Skia.Surface.Make(width, height);
  surface.getCanvas().drawPicture(await drawAsPicture(element));
  const imageInfo = {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const rgba = surface.makeImageSnapshot().readPixels(0, 0, imageInfo);
  return { width, pixels: new Uint8Array(width * height).map((_, index) => rgba[4 * index]) };
}

/** Resolves with `{ matrix, editor, flat, editable }` for each page: its pictures and their transform. */
async function renderPages() {
  const { services, store, documentId } = await launchWithDocument(await buildBlankFile());
  const { fileSystem, assetReader } = services;
  const imageDirectory = getImageDirectory(services, documentId);
  await writeStamp(fileSystem, `${imageDirectory}/stamp`);
  store.dispatch(editDraft(fillDraft));
  const draft = selectDraft(store.getState());
  const resources = {
    font: await loadPageFont(assetReader),
    imagesById: { stamp: await loadStampImage(fileSystem, imageDirectory, 'stamp') },
  };
  const exportBytes = async mode =>
    readFileBytes(fileSystem, (await store.dispatch(stageExport({ mode }))).path);
  const [flatBytes, editableBytes] = [await exportBytes('flat'), await exportBytes('editable')];

  const renderedPages = [];
  for (const frame of layoutDocument(draft.pages).frames) {
    const matrix = getPageToScreenMatrix(
      { ...frame, scale: PIXELS_PER_POINT / frame.scale },
      frame,
    );
    const options = { pageIndex: frame.index, pixelsPerPoint: PIXELS_PER_POINT };
    const flat = await renderPdfPage(flatBytes, options);
    const drawing = (
      <Group matrix={toSkiaMatrix(matrix)}>
        <Fill color="white" />
        <PageDrawing page={frame.page} draft={draft} widgets={[]} resources={resources} />
      </Group>
    );
    renderedPages.push({
      matrix,
      flat,
      editable: await renderPdfPage(editableBytes, options),
      editor: await drawWithSkia(drawing, flat),
    });
  }
  return renderedPages;
}

function listInkPixels({ width, pixels }, rect) {
  const columns = range(Math.round(rect.x), Math.round(rect.x + rect.width));
  return range(Math.round(rect.y), Math.round(rect.y + rect.height)).flatMap(y =>
    columns.filter(x => pixels[y * width + x] < SOLID_INK_LEVEL).map(x => ({ x, y })),
  );
}

const OFFSETS = range(-TOLERANCE_PIXELS, TOLERANCE_PIXELS + 1);
const NEARBY_OFFSETS = OFFSETS.flatMap(x => OFFSETS.map(y => ({ x, y }))).filter(
  ({ x, y }) => Math.hypot(x, y) <= TOLERANCE_PIXELS,
);

function countUnmatchedPixels(inkPixels, { width, pixels }) {
  const hasInkNearby = ({ x, y }) =>
    NEARBY_OFFSETS.some(offset => pixels[(y + offset.y) * width + x + offset.x] < FAINT_INK_LEVEL);
  return inkPixels.filter(pixel => !hasInkNearby(pixel)).length;
}

function comparePictures(editor, exported, rect) {
  const [editorInk, exportedInk] = [editor, exported].map(picture => listInkPixels(picture, rect));
  return {
    hasInk: editorInk.length > 0,
    unmatchedPixelCount:
      countUnmatchedPixels(editorInk, exported) + countUnmatchedPixels(exportedInk, editor),
  };
}

let pagePictures;

beforeAll(async () => {
  pagePictures = await renderPages();
});

describe.each(['flat', 'editable'])('the %s export', mode => {
  it.each(NAMES)('draws %s within 1 pt of the editor at every page rotation', name => {
    const comparisons = pagePictures.map((pictures, index) => ({
      ...PAGE_ROTATIONS[index],
      ...comparePictures(
        pictures.editor,
        pictures[mode],
        transformRect(pictures.matrix, getCell(name)),
      ),
    }));

    expect(comparisons).toEqual(
      PAGE_ROTATIONS.map(rotations => ({ ...rotations, hasInk: true, unmatchedPixelCount: 0 })),
    );
  });
});
