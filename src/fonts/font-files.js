import { readAssetBytes } from '../services/file-bytes';
import fontCatalog from './font-catalog.json';

/** The font of all text on a page. Arimo has Helvetica's metrics, so either can draw a layout. */
export const PAGE_FONT_NAME = fontCatalog.page.regular.name;

export function readFontBytes(assetReader, fontName) {
  return readAssetBytes(assetReader, `fonts/${fontName}.ttf`);
}
