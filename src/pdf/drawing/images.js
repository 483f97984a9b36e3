// Image data is already in a format that PDF reads, so the writer copies it from file to file.
import { JpegEmbedder } from 'pdf-lib';
import { openInputFile } from '../file/input-file';
import { convertTextToBytes } from '../objects/latin1';
import { createObject } from '../objects/object-builders';
import { FileStream } from '../objects/streams';

const JPEG_HEADER_BYTES = 128 * 1024;

function createImageStream(file, dictLiteral) {
  const dict = createObject({
    Type: 'XObject',
    Subtype: 'Image',
    BitsPerComponent: 8,
    ...dictLiteral,
  });
  return new FileStream(dict, { file, start: 0, end: file.size });
}

/**
 * Adds a JPEG and returns `{ ref, width, height }`, in pixels. maskPath, which is optional, holds
 * one zlib-compressed alpha byte for each pixel.
 */
export async function addJpegImage(fileSystem, revision, { jpegPath, maskPath }) {
  const file = await openInputFile(fileSystem, jpegPath);
  const header = convertTextToBytes(await file.readText(0, JPEG_HEADER_BYTES));
  const { width, height, colorSpace } = await JpegEmbedder.for(header);
  const size = { Width: width, Height: height };
  const mask =
    maskPath &&
    createImageStream(await openInputFile(fileSystem, maskPath), {
      ...size,
      ColorSpace: 'DeviceGray',
      Filter: 'FlateDecode',
    });
  const image = createImageStream(file, {
    ...size,
    ColorSpace: colorSpace,
    Filter: 'DCTDecode',
    SMask: mask && revision.addObject(mask),
  });
  return { ref: revision.addObject(image), width, height };
}

/** Adds the images of the stamps among placements. Returns their references by imageId. */
export async function addStampImages(fileSystem, revision, { placements, imageDirectory }) {
  const refsByImageId = new Map();
  for (const { kind, imageId } of placements) {
    if (kind === 'stamp' && !refsByImageId.has(imageId)) {
      const maskPath = `${imageDirectory}/${imageId}/alpha.zlib`;
      const { ref } = await addJpegImage(fileSystem, revision, {
        jpegPath: `${imageDirectory}/${imageId}/color.jpg`,
        maskPath: (await fileSystem.hasPath(maskPath)) ? maskPath : undefined,
      });
      refsByImageId.set(imageId, ref);
    }
  }
  return refsByImageId;
}
