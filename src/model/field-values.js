import isEqual from 'lodash/isEqual';

/** The value of a check box or radio group in which no widget is chosen. */
export const OFF_STATE = 'Off';

/** Returns the value that the user entered for a source's field, or else the one it came with. */
export function getFieldValue(draft, sourceId, field) {
  const values = draft.fieldValues[sourceId] ?? {};
  return Object.hasOwn(values, field.name) ? values[field.name] : field.value;
}

/**
 * valuesByFieldName holds text, a choice's export value (an array if several can be chosen), or
 * the on-state of the chosen check box or radio widget.
 */
export function setFieldValues(draft, sourceId, valuesByFieldName) {
  const previousValues = draft.fieldValues[sourceId] ?? {};
  const values = { ...previousValues, ...valuesByFieldName };
  if (isEqual(values, previousValues)) {
    return draft;
  }
  return { ...draft, fieldValues: { ...draft.fieldValues, [sourceId]: values } };
}
