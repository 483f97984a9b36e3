import { colord } from 'colord';
import memoize from 'lodash/memoize';

const COMPONENT_COUNTS_BY_OPERATOR = new Map([
  ['g', 1],
  ['rg', 3],
  ['k', 4],
]);

/** components are gray, RGB or CMYK values from 0 to 1. */
export function convertToHexColor(components) {
  const [r, g = r, b = r] =
    components.length === 4
      ? components.slice(0, 3).map(component => (1 - component) * (1 - components[3]))
      : components;
  return colord({ r: r * 255, g: g * 255, b: b * 255 }).toHex();
}

/** Reads `{ fontName, fontSize, color }` from a /DA string. A form repeats a few such strings. */
export const parseDefaultAppearance = memoize(text => {
  const style = { fontName: undefined, fontSize: 0, color: '#000000' };
  const tokens = text.match(/\/?[^\s/]+/g) ?? [];
  tokens.forEach((token, index) => {
    const componentCount = COMPONENT_COUNTS_BY_OPERATOR.get(token);
    if (token === 'Tf' && index >= 2) {
      style.fontName = tokens[index - 2].slice(1);
      style.fontSize = Math.abs(Number(tokens[index - 1])) || 0;
    } else if (index >= componentCount) {
      style.color = convertToHexColor(tokens.slice(index - componentCount, index).map(Number));
    }
  });
  return style;
});
