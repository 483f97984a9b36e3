// Reads and writes the values of the inputs of form-inputs.js.
import uniqBy from 'lodash/uniqBy';
import { getFieldValue, OFF_STATE, setFieldValues } from './field-values';
import { findPlacement, updatePlacement } from './placements';

/** field can be one of the input's segmentFields or exclusiveFields. */
export function getInputValue(draft, input, field = input.field) {
  return input.placementId
    ? (findPlacement(draft, input.placementId)?.content ?? '')
    : getFieldValue(draft, input.sourceId, field);
}

export function setInputValues(draft, input, valuesByFieldName) {
  return input.placementId
    ? updatePlacement(draft, input.placementId, { content: valuesByFieldName[input.field.name] })
    : setFieldValues(draft, input.sourceId, valuesByFieldName);
}

/** Chooses a check box or radio widget and clears its alternatives; a chosen one is cleared. */
export function toggleWidget(draft, input, { onState }) {
  const ownValue = getInputValue(draft, input) === onState ? OFF_STATE : onState;
  const alternatives = ownValue === OFF_STATE ? [] : input.exclusiveFields;
  const clearedValues = alternatives
    .filter(field => getInputValue(draft, input, field) !== OFF_STATE)
    .map(field => [field.name, OFF_STATE]);
  return setInputValues(draft, input, {
    ...Object.fromEntries(clearedValues),
    [input.field.name]: ownValue,
  });
}

export function isToggleField({ type }) {
  return type === 'checkbox' || type === 'radio';
}

export function isInputRequired({ field, hint }) {
  return Boolean(hint.isRequired || field.isRequired);
}

function isAnswered(draft, input) {
  if (isToggleField(input.field)) {
    return input.exclusiveFields.some(field => getInputValue(draft, input, field) !== OFF_STATE);
  }
  return String(getInputValue(draft, input)).trim() !== '';
}

/** A split number or an exclusive group counts once. */
export function listEmptyRequiredInputs(draft, inputs) {
  return uniqBy(
    inputs.filter(input => isInputRequired(input) && !isAnswered(draft, input)),
    input => (isToggleField(input.field) ? input.exclusiveFields[0] : input.segmentFields[0]),
  );
}
