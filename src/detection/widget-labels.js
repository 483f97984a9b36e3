import { toBox } from './box';
import { correctCombLabels } from './comb-labels';
import { cleanLabel } from './label-text';
import { findLabels, hasWord } from './labels';
import { groupPhrases } from './phrases';

/** Returns the widgets of fields on one page as boxes, with their field's properties. */
export function listWidgetBoxes(fields, pageIndex) {
  return fields.flatMap(field =>
    field.widgets
      .filter(widget => widget.pageIndex === pageIndex)
      .map(widget => ({
        ...toBox(widget.rect),
        type: field.type === 'radio' ? 'checkbox' : field.type,
        fieldName: field.name,
        tooltip: field.tooltip,
        isComb: field.isComb,
        onState: widget.onState,
      })),
  );
}

/**
 * Returns the printed labels of a page's widgets: fieldLabels by field name, and widgetLabels as
 * `{ fieldName, onState, label }` for each check box and radio button.
 */
export async function findWidgetLabels(widgetBoxes, words, task) {
  const phrases = widgetBoxes.length > 0 ? groupPhrases(words) : [];
  const labelsByBox = correctCombLabels(
    await findLabels(widgetBoxes, phrases, task),
    widgetBoxes,
    phrases.filter(hasWord),
  );
  const fieldLabels = new Map();
  const widgetLabels = [];
  for (const [{ type, fieldName, onState }, { text }] of labelsByBox) {
    const label = cleanLabel(text);
    if (!fieldLabels.has(fieldName)) {
      fieldLabels.set(fieldName, label);
    }
    if (type === 'checkbox') {
      widgetLabels.push({ fieldName, onState, label });
    }
  }
  return { fieldLabels: Object.fromEntries(fieldLabels), widgetLabels };
}
