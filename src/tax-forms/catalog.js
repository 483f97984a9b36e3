import catalog from './catalog.json';
import fieldLayouts from './field-layouts.json';
import { FIELD_MAPS } from './field-maps';

/**
 * Every bundled form: its catalog.json entry, its layout (the official PDF's text and check box
 * fields, in reading order) and its fieldMap, which is null unless the form is guided.
 */
export const TAX_FORMS = catalog.map(entry => ({
  ...entry,
  assetPath: `tax-forms/${entry.fileName}`,
  layout: fieldLayouts[entry.id],
  fieldMap: FIELD_MAPS[entry.id] ?? null,
}));

export function getTaxForm(formId) {
  return TAX_FORMS.find(form => form.id === formId);
}

export function getLayoutField(form, fieldName) {
  return form.layout.find(field => field.name === fieldName);
}
