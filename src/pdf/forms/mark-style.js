import { findAppearance } from '../drawing/appearance';
import { getDict, getText } from '../objects/pdf-values';
import { findShownCharacter } from './appearance-content';

const DEFAULT_MARK_STYLES = { checkbox: 'check', radio: 'circle' };
// A button's caption is one ZapfDingbats character.
const MARK_STYLES_BY_CAPTION = new Map([
  ['4', 'check'],
  ['5', 'cross'],
  ['8', 'cross'],
  ['H', 'star'],
  ['l', 'circle'],
  ['n', 'square'],
  ['u', 'diamond'],
]);

/** Returns the style (see field-marks.js) of the mark that a check box or radio widget exports. */
export function readMarkStyle(dict, fieldType, onStateName) {
  const defaultStyle = DEFAULT_MARK_STYLES[fieldType];
  const getStyle = character => MARK_STYLES_BY_CAPTION.get(character) ?? defaultStyle;
  const caption = getText(getDict(dict, 'MK'), 'CA');
  // LibreOffice writes the caption of a cross even where the appearance shows a check.
  const appearance = getStyle(caption) !== defaultStyle && findAppearance(dict, onStateName);
  return getStyle((appearance && findShownCharacter(appearance)) || caption);
}
