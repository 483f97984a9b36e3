import { FontHinting, Skia } from '@shopify/react-native-skia';
import uniq from 'lodash/uniq';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDialogs } from '../components/dialog-provider';
import { PAGE_FONT_NAME, readFontBytes } from '../fonts/font-files';
import { useServices } from '../services/services-context';
import { selectDocumentId } from '../state/editor-selectors';
import { getImageDirectory } from '../storage/document-paths';

// Shape scales this one font to every size.
const REFERENCE_FONT_SIZE = 64;

const fontsByAssetReader = new WeakMap();

export async function loadPageFont(assetReader) {
  if (!fontsByAssetReader.has(assetReader)) {
    const bytes = await readFontBytes(assetReader, PAGE_FONT_NAME);
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    const font = Skia.Font(typeface, REFERENCE_FONT_SIZE);
    // Small text is unevenly spaced when its glyphs snap to pixels.
    font.setSubpixel(true);
    font.setHinting(FontHinting.None);
    fontsByAssetReader.set(assetReader, font);
  }
  return fontsByAssetReader.get(assetReader);
}

export async function loadStampImage(fileSystem, imageDirectory, imageId) {
  const base64 = await fileSystem.readBase64(`${imageDirectory}/${imageId}/preview.png`);
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
}

function useStampImages(placements) {
  const services = useServices();
  const { showError } = useDialogs();
  const imageDirectory = getImageDirectory(services, useSelector(selectDocumentId));
  const requestedIdsRef = useRef(new Set());
  const [imagesById, setImagesById] = useState({});

  useEffect(() => {
    const imageIds = uniq(placements.map(placement => placement.imageId).filter(Boolean));
    for (const imageId of imageIds.filter(id => !requestedIdsRef.current.has(id))) {
      requestedIdsRef.current.add(imageId);
      loadStampImage(services.fileSystem, imageDirectory, imageId).then(
        image => setImagesById(images => ({ ...images, [imageId]: image })),
        showError,
      );
    }
  }, [services, imageDirectory, placements, showError]);

  return imagesById;
}

/** Returns the resources that Shape needs to draw placements, or null until the font has loaded. */
export function useShapeResources(placements) {
  const { assetReader } = useServices();
  const { showError } = useDialogs();
  const [font, setFont] = useState(() => fontsByAssetReader.get(assetReader));
  const imagesById = useStampImages(placements);

  useEffect(() => {
    if (!font) {
      loadPageFont(assetReader).then(setFont, showError);
    }
  }, [assetReader, font, showError]);

  return useMemo(() => (font ? { font, imagesById } : null), [font, imagesById]);
}
