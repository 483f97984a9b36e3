import range from 'lodash/range';
import { DESKS } from '../../dev/samples/desk-photo';
import { generateScene } from '../../dev/samples/random-scene';
import { getCropAspectRatio, getDisplayPath, getOriginalPath } from '../../src/imaging/photo-files';
import { getPreviewPath, writePageJpeg, writePagePreview } from '../../src/imaging/photo-pages';
import { createRectQuad, getBoundingRect, moveCorner } from '../../src/imaging/quad';
import { getRegionPaperSize } from '../../src/model/paper-sizes';
import { readFileBytes, writeFileBytes } from '../../src/services/file-bytes';
import { importPhotoFile, measureCornerError, readImage } from '../../test-utils/import-photo-file';
import { addExif, drawPhoto, EXIF_LOCATION } from '../../test-utils/photos';
import { createTestDevice } from '../../test-utils/test-device';

const LETTER = { width: 612, height: 792 };
// A narrow photo makes a narrow picture, which is quick to render.
const STRIP = { width: 40, height: 400 };

const { fileSystem } = createTestDevice().createServices();

const importFile = file => importPhotoFile(fileSystem, file);
const importCropped = file => importPhotoFile(fileSystem, file, { isCropped: true });

async function readPreview(photo) {
  return readImage(fileSystem, getPreviewPath(await writePagePreview(fileSystem, photo, LETTER)));
}

describe('finding the paper', () => {
  it.each(Object.keys(DESKS))('finds each corner on a %s desk', async deskName => {
    const scene = generateScene(6 + Object.keys(DESKS).indexOf(deskName), deskName);

    expect(await measureCornerError(fileSystem, scene)).toBeLessThan(0.01);
  });

  it('keeps all of a sheet that the frame cuts', async () => {
    const { quad } = await importFile(
      drawPhoto({ width: 300, height: 400 }, context => {
        context.fillRect(0, 0, 300, 400);
        context.fillStyle = 'white';
        context.rotate(0.1);
        context.fillRect(70, 60, 200, 500);
      }),
    );

    expect(quad[0].y).toBeGreaterThan(60);
    expect(Math.min(quad[2].y, quad[3].y)).toBeGreaterThan(398);
  });

  it('ignores the stronger edge of a dark object above the sheet', async () => {
    const { quad } = await importFile(
      drawPhoto({ width: 240, height: 320 }, context => {
        context.fillStyle = '#aaaaaa';
        context.fillRect(0, 0, 240, 320);
        context.fillStyle = '#cccccc';
        context.fillRect(40, 80, 160, 210);
        context.fillStyle = 'black';
        context.fillRect(40, 0, 160, 30);
      }),
    );

    expect(quad[0].y).toBeCloseTo(80, -1);
  });

  it('keeps the estimate of a hidden side near the photo', async () => {
    const { detectedQuad } = await importFile(
      drawPhoto({ width: 240, height: 320 }, context => {
        context.fillRect(0, 0, 240, 320);
        context.fillStyle = 'white';
        context.moveTo(100, 90);
        context.lineTo(240, 30);
        context.lineTo(240, 210);
        context.lineTo(20, 270);
        context.fill();
      }),
    );

    expect(getBoundingRect(detectedQuad).width).toBeLessThan(1.5 * 240);
  });

  it('does not crop at a shadow on a page that fills the frame', async () => {
    const { detectedQuad } = await importFile(
      drawPhoto({ width: 300, height: 400 }, context => {
        context.strokeRect(30, 30, 240, 340);
        context.fillStyle = 'rgba(0, 0, 0, 0.5)';
        context.fillRect(0, 250, 300, 150);
      }),
    );

    expect(detectedQuad).toBeNull();
  });

  it('recovers the proportions of a tilted sheet closely enough for it to fill its page', () => {
    const errors = range(1, 50).map(seed => {
      const { quad, size } = generateScene(seed, 'black');
      return Math.abs(
        getCropAspectRatio({ quad, rotation: 0, displaySize: size }) / (8.5 / 11) - 1,
      );
    });

    expect(Math.max(...errors)).toBeLessThan(0.06);
  });

  it('refuses a corner that would fold the crop', () => {
    const bounds = { x: 0, y: 0, width: 100, height: 100 };
    const quad = createRectQuad(bounds);

    expect(moveCorner(quad, { index: 0, point: { x: 80, y: 80 }, bounds })).toBe(quad);
  });
});

describe('reading a photo', () => {
  // Each matrix maps the upright 40 × 80 picture to the pixels that a camera would store.
  it.each([
    [1, [1, 0, 0, 1, 0, 0]],
    [2, [-1, 0, 0, 1, 40, 0]],
    [3, [-1, 0, 0, -1, 40, 80]],
    [4, [1, 0, 0, -1, 0, 80]],
    [5, [0, 1, 1, 0, 0, 0]],
    [6, [0, -1, 1, 0, 0, 40]],
    [7, [0, -1, -1, 0, 80, 40]],
    [8, [0, 1, -1, 0, 80, 0]],
  ])('makes EXIF orientation %i upright', async (orientation, matrix) => {
    const storedSize = orientation < 5 ? { width: 40, height: 80 } : { width: 80, height: 40 };
    const file = drawPhoto(storedSize, context => {
      context.transform(...matrix);
      context.fillRect(0, 0, 16, 16);
    });

    const image = await readImage(
      fileSystem,
      getDisplayPath(await importCropped(addExif(file, orientation))),
    );

    expect(image).toMatchObject({ width: 40, height: 80 });
    expect(image.getColor(0.1, 0.1)[0]).toBeLessThan(30);
  });

  it('rejects a file that is not a picture', async () => {
    await expect(importFile({ bytes: Uint8Array.of(1, 2, 3) })).rejects.toMatchObject({
      code: 'photo-unreadable',
    });
  });

  it('rejects a picture that declares 800 megapixels', async () => {
    const { bytes } = drawPhoto(STRIP);
    const frameHeaderOffset = Buffer.from(bytes).indexOf('ffc0', 'hex');
    bytes.set([0x70, 0, 0x70, 0], frameHeaderOffset + 5);

    await expect(importFile({ bytes })).rejects.toMatchObject({ code: 'photo-unreadable' });
  });

  it('accepts a picture of one pixel', async () => {
    const photo = await importFile(drawPhoto({ width: 1, height: 1 }));

    expect(photo.quad).toEqual(createRectQuad({ width: 1, height: 1 }));
  });
});

describe('filters', () => {
  function importShadowedPage() {
    return importCropped(
      drawPhoto({ width: 80, height: 800 }, context => {
        context.fillRect(0, 596, 80, 8);
        context.fillStyle = '#1c5fa0';
        context.fillRect(0, 100, 80, 120);
        context.fillStyle = 'rgba(20, 10, 0, 0.5)';
        context.fillRect(0, 400, 80, 400);
      }),
    );
  }
  const BANNER_Y = 0.2;
  const RULE_Y = 0.75;
  const imagesByFilter = {};

  beforeAll(async () => {
    const photo = await importShadowedPage();
    for (const filter of ['original', 'clean', 'blackAndWhite']) {
      imagesByFilter[filter] = await readPreview({ ...photo, filter });
    }
  });

  it('leaves the shadow in Original', () => {
    expect(imagesByFilter.original.getColor(0.5, 0.6)[0]).toBeLessThan(150);
  });

  it.each(['clean', 'blackAndWhite'])('makes shadowed paper white with %s', filter => {
    expect(imagesByFilter[filter].getColor(0.5, 0.6)).toEqual([255, 255, 255]);
  });

  it.each(['clean', 'blackAndWhite'])('keeps shadowed print dark with %s', filter => {
    expect(imagesByFilter[filter].getColor(0.5, RULE_Y)[0]).toBeLessThan(30);
  });

  it('keeps the color of a wide banner in Clean', () => {
    const [red, , blue] = imagesByFilter.clean.getColor(0.5, BANNER_Y);

    expect(blue - red).toBeGreaterThan(100);
  });

  it('leaves no color in Black and white', () => {
    expect(imagesByFilter.blackAndWhite.getColor(0.5, BANNER_Y)).toEqual([0, 0, 0]);
  });
});

describe('a page', () => {
  it('turns clockwise onto a landscape page', async () => {
    const photo = await importCropped(drawPhoto(STRIP, context => context.fillRect(0, 0, 40, 80)));

    const page = await writePageJpeg(fileSystem, { ...photo, rotation: 90 }, LETTER);

    expect(page).toMatchObject({ width: 792, height: 612 });
    expect((await readImage(fileSystem, page.jpegPath)).getColor(0.9, 0.5)).toEqual([0, 0, 0]);
  });

  it('has 200 dpi and the proportions of the photo on A4', async () => {
    const photo = await importCropped(drawPhoto(STRIP));

    const page = await writePageJpeg(fileSystem, photo, getRegionPaperSize({ countryCode: 'DE' }));

    expect(await readImage(fileSystem, page.jpegPath)).toMatchObject({ width: 234, height: 2339 });
  });

  it("has none of the photo's location data", async () => {
    const photo = await importCropped(addExif(drawPhoto(STRIP), 1));

    const { jpegPath } = await writePageJpeg(fileSystem, photo, LETTER);

    const content = Buffer.from(await readFileBytes(fileSystem, jpegPath)).toString('latin1');
    expect(content).not.toMatch(new RegExp(`Exif|${EXIF_LOCATION}`));
  });

  it('leaves no Skia image in memory', async () => {
    const spies = [
      jest.spyOn(global.CanvasKit, 'MakeImageFromEncoded'),
      jest.spyOn(global.CanvasKit.Surface.prototype, 'makeImageSnapshot'),
    ];

    const photo = { ...(await importFile(drawPhoto({ width: 4, height: 400 }))), filter: 'clean' };
    await writePagePreview(fileSystem, photo, LETTER);
    await writePageJpeg(fileSystem, photo, LETTER);

    const images = spies.flatMap(spy => spy.mock.results.map(result => result.value));
    expect(new Set(images.map(image => image.isDeleted()))).toEqual(new Set([true]));
  });

  it('is under 500 KB when it is full of small print', async () => {
    const file = drawPhoto({ width: 1700, height: 2200 }, context => {
      range(100, 2100, 24).forEach(y =>
        range(100, 1600, 11).forEach(x => context.strokeRect(x, y, 3 + ((x * y) % 5), 13)),
      );
    });
    // Importing a small photo of the same shape skips the slow copy for the screen.
    const photo = await importCropped(drawPhoto({ width: 17, height: 22 }));
    await writeFileBytes(fileSystem, getOriginalPath(photo), file.bytes);

    const { jpegPath } = await writePageJpeg(fileSystem, photo, LETTER);

    expect(await fileSystem.getFileSize(jpegPath)).toBeLessThan(500_000);
  });
});
