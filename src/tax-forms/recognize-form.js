import keyBy from 'lodash/keyBy';
import { TAX_FORMS } from './catalog';

const POSITION_TOLERANCE_POINTS = 2;

function isSameField(layoutField, field) {
  const widget = field?.widgets[0];
  return (
    widget?.pageIndex === layoutField.pageIndex &&
    field.type === layoutField.type &&
    (field.type !== 'checkbox' || widget.onState === layoutField.onState) &&
    Object.entries(layoutField.rect).every(
      ([key, value]) => Math.abs(widget.rect[key] - value) <= POSITION_TOLERANCE_POINTS,
    )
  );
}

/** Senders often remove the pages of instructions, which follow the last page that has fields. */
function listPageCounts(form) {
  return [form.pageCount, form.layout.at(-1).pageIndex + 1];
}

/**
 * Returns the catalog form that a PDF is a copy of, or null. Names alone are not enough: the IRS
 * numbers fields the same way on every form, and 8821 has the same names in both languages. A
 * signature field that a sender added or removed makes no difference.
 */
export function recognizeForm({ pageCount, fields }) {
  const entryFields = fields.filter(field => field.type !== 'signature');
  const candidates = TAX_FORMS.filter(
    form => listPageCounts(form).includes(pageCount) && form.layout.length === entryFields.length,
  );
  const fieldsByName = keyBy(entryFields, 'name');
  const hasLayout = form =>
    form.layout.every(layoutField => isSameField(layoutField, fieldsByName[layoutField.name]));
  return candidates.find(hasLayout) ?? null;
}
