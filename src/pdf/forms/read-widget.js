import { transformRect } from '../../page-layout/matrix';
import { OFF_STATE } from '../../model/field-values';
import { decodeName, getDict, getNumber, getNumbers, getText, toName } from '../objects/pdf-values';
import { getRect, intersectRects } from '../objects/rectangles';
import { isAnnotationHidden, isAnnotationPrintable } from '../pages/annotation-flags';
import { convertToHexColor, parseDefaultAppearance } from './default-appearance';
import { getInherited } from './field-nodes';
import { readMarkStyle } from './mark-style';

export const DEFAULT_ON_STATE = 'Yes';
const ALIGNMENTS = ['left', 'center', 'right'];
const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };

export function isToggleType(fieldType) {
  return fieldType === 'checkbox' || fieldType === 'radio';
}

/** Returns the name object of the state in which a check box or radio widget is chosen. */
export function getOnStateName(dict) {
  const stateNames = getDict(getDict(dict, 'AP'), 'N')?.keys() ?? [];
  return stateNames.find(name => name !== toName(OFF_STATE)) ?? toName(DEFAULT_ON_STATE);
}

/** Returns `widget`, the plain data that the editor draws from, and whether it shows on the page. */
export function readWidget(node, { fieldType, page, pageIndex, acroForm }) {
  const userRect = getRect(node.dict, 'Rect') ?? EMPTY_RECT;
  const characteristics = getDict(node.dict, 'MK');
  const counterclockwiseTurns = Math.round((getNumber(characteristics, 'R') ?? 0) / 90) % 4;
  const { fontSize, color } = parseDefaultAppearance(
    node.defaultAppearance ?? getText(acroForm, 'DA') ?? '',
  );
  const background = getNumbers(characteristics, 'BG');
  const widget = {
    pageIndex,
    rect: transformRect(page.userToPageMatrix, userRect),
    rotationDeg: (page.rotation - counterclockwiseTurns * 90 + 360) % 360,
    fontSize,
    color,
    backgroundColor: background.length > 0 ? convertToHexColor(background) : null,
    alignment: ALIGNMENTS[getInherited(node, 'Q', getNumber) ?? getNumber(acroForm, 'Q')] ?? 'left',
    onState: null,
  };
  if (isToggleType(fieldType)) {
    const onStateName = getOnStateName(node.dict);
    // LibreOffice can write an empty name, which would read as no value.
    widget.onState = decodeName(onStateName) || DEFAULT_ON_STATE;
    widget.markStyle = readMarkStyle(node.dict, fieldType, onStateName);
  }
  const isOnPage = intersectRects(userRect, page.visibleBox) !== undefined;
  // A Print or Reset button runs a script, and so would do nothing in the editor or a flat export.
  const isScreenOnlyButton = fieldType === 'button' && !isAnnotationPrintable(node.dict);
  return { widget, isVisible: isOnPage && !isScreenOnlyButton && !isAnnotationHidden(node.dict) };
}
