// Turns valid answers into field values and placements.
import differenceBy from 'lodash/differenceBy';
import pickBy from 'lodash/pickBy';
import zipObject from 'lodash/zipObject';
import { formatDate } from '../model/date-formats';
import { OFF_STATE, setFieldValues } from '../model/field-values';
import {
  addPlacements,
  createPlacement,
  createTextPlacement,
  removePlacements,
} from '../model/placements';
import { getCleanAnswer } from './answer-schemas';
import { getLayoutField } from './catalog';
import {
  findFormPage,
  getAnswerPlacementId,
  getFormValues,
  isAnswerPlacement,
  isFieldLocked,
} from './form-source';
import { getChosenOption, isTypedInput, listFieldNames, listInputs } from './questions';
import { wrapAcrossFields } from './text-fitting';

const DEFAULT_SEPARATOR = ', ';

/** Returns the option or check box that input's answer sets, or undefined. */
function getChosenTarget(input) {
  if (input.type === 'choice') {
    return getChosenOption(input);
  }
  return input.type === 'checkbox' && input.value ? input : undefined;
}

function getTargetValues(target) {
  return target?.field ? { [target.field]: target.onState ?? target.text } : {};
}

function joinParts(form, parts) {
  return parts
    .filter(isTypedInput)
    .map(part => ({
      separator: part.separator ?? DEFAULT_SEPARATOR,
      text: formatAnswer(form, part),
    }))
    .filter(({ text }) => text !== '')
    .map(({ separator, text }, index) => (index === 0 ? text : separator + text))
    .join('');
}

/** Returns the text that a typed or joined answer puts on the form. */
function formatAnswer(form, input) {
  if (input.parts) {
    return joinParts(form, input.parts);
  }
  const answer = getCleanAnswer(form, input);
  const isDate = input.type === 'date' && answer !== '';
  return isDate ? formatDate(answer, input.dateFormat ?? form.dateFormat, form.language) : answer;
}

/** Returns the values that one resolved input writes, by field name. */
export function getInputValues(form, input) {
  if (!isTypedInput(input)) {
    return getTargetValues(getChosenTarget(input));
  }
  const text = formatAnswer(form, input);
  if (text === '') {
    return {};
  }
  if (input.segments) {
    return zipObject(input.segments, text.split('-'));
  }
  if (input.lines) {
    return zipObject(input.lines, wrapAcrossFields(form, input.lines, text));
  }
  return { [input.field]: text, ...getTargetValues(input.alsoChecks) };
}

function getBlankValues(form) {
  const getBlankValue = name => (getLayoutField(form, name).type === 'checkbox' ? OFF_STATE : '');
  const fieldNames = listInputs(form.fieldMap.questions).flatMap(listFieldNames);
  return zipObject(fieldNames, fieldNames.map(getBlankValue));
}

/** Returns the values that the PDF arrived with on the lines that are skipped but not ruled out. */
function getKeptSenderValues({ form, fields }, questions) {
  const fieldNames = differenceBy(form.fieldMap.questions, questions, 'id')
    .flatMap(question =>
      question.inputs.filter(input => input.keepsSenderValue ?? question.keepsSenderValue),
    )
    .flatMap(listFieldNames);
  return Object.fromEntries(
    fields.filter(({ name }) => fieldNames.includes(name)).map(({ name, value }) => [name, value]),
  );
}

function writeFieldValues(draft, formSource, questions) {
  const { sourceId, form } = formSource;
  const currentValues = getFormValues(draft, formSource);
  const values = Object.assign(
    getBlankValues(form),
    getKeptSenderValues(formSource, questions),
    ...listInputs(questions).map(input => getInputValues(form, input)),
  );
  const isChange = (value, name) =>
    value !== currentValues[name] && !isFieldLocked(formSource, name);
  return setFieldValues(draft, sourceId, pickBy(values, isChange));
}

function createAnswerPlacements(draft, sourceId, input) {
  const placements = getChosenTarget(input)?.placements ?? [];
  return placements.flatMap(({ pageIndex, ...properties }, index) => {
    const page = findFormPage(draft.pages, sourceId, pageIndex);
    const createItem = properties.kind === 'text' ? createTextPlacement : createPlacement;
    const id = getAnswerPlacementId(sourceId, input.key, index);
    return page ? createItem({ ...properties, id, pageId: page.id }) : [];
  });
}

function writePlacements(draft, { sourceId }, inputs) {
  return addPlacements(
    removePlacements(draft, placement => isAnswerPlacement(placement, sourceId)),
    inputs.flatMap(input => createAnswerPlacements(draft, sourceId, input)),
  );
}

/**
 * Makes a form in draft say what questions, from resolveQuestions, say. A line that does not apply
 * is emptied, and a field that the sender locked is left alone.
 */
export function writeAnswers(draft, formSource, questions) {
  const filledDraft = writeFieldValues(draft, formSource, questions);
  return writePlacements(filledDraft, formSource, listInputs(questions));
}
