// Turns what a form already holds into answers.
import castArray from 'lodash/castArray';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { getAnswerPlacementId, getFormValues } from './form-source';
import { flattenInputs, getChosenOption, listFieldNames, resolveQuestions } from './questions';

/** target is a check box input or an option: it writes an onState, a text or placements. */
function isTargetSet({ field, onState, text, placements }, { fieldValues, hasPlacements }) {
  if (field) {
    return fieldValues[field].trim().toUpperCase() === (onState ?? text).toUpperCase();
  }
  return Boolean(placements) && hasPlacements;
}

function readAnswer(input, content) {
  if (input.type === 'choice') {
    return input.options.find(option => isTargetSet(option, content))?.value;
  }
  if (input.type === 'checkbox') {
    return isTargetSet(input, content);
  }
  const texts = listFieldNames(input).map(fieldName => content.fieldValues[fieldName].trim());
  return texts.filter(Boolean).join(input.segments ? '-' : ' ');
}

function isWrittenToField(input, value) {
  const target = input.type === 'choice' ? getChosenOption({ ...input, value }) : input;
  return Boolean(target.field);
}

function getImpliedAnswers(condition, inputsByKey) {
  const findImpliedValue = (values, key) =>
    castArray(values).find(value => value && !isWrittenToField(inputsByKey[key], value));
  return pickBy(mapValues(condition, findImpliedValue));
}

/**
 * Returns the answers that a guided form in draft already gives. An answer that has no field of its
 * own follows from the filled inputs that depend on it: an EIN implies the kind of number.
 */
export function readAnswers(draft, formSource) {
  const fieldValues = getFormValues(draft, formSource);
  const placementIds = new Set(draft.placements.map(placement => placement.id));
  const inputs = formSource.form.fieldMap.questions.flatMap(question =>
    question.inputs.map(input => ({ ...input, when: { ...question.when, ...input.when } })),
  );
  const inputsByKey = keyBy(flattenInputs(inputs), 'key');
  const writtenAnswers = {};
  const impliedAnswers = {};

  // Conditions name earlier inputs, so one backward pass follows a chain of them. Where two inputs
  // imply different answers, the earlier input decides.
  for (const input of inputs.reverse()) {
    const hasPlacements = placementIds.has(getAnswerPlacementId(formSource.sourceId, input.key, 0));
    writtenAnswers[input.key] = readAnswer(input, { fieldValues, hasPlacements });
    if (writtenAnswers[input.key] || impliedAnswers[input.key]) {
      Object.assign(impliedAnswers, getImpliedAnswers(input.when, inputsByKey));
    }
  }
  return { ...impliedAnswers, ...pickBy(writtenAnswers) };
}

function getAssumedAnswer(input) {
  return input.assumesFirstOption ? input.options[0].value : undefined;
}

/** Returns the questions that apply to a guided form as it is now filled in draft. */
export function readQuestions(draft, formSource) {
  const answers = readAnswers(draft, formSource);
  return resolveQuestions(formSource.form.fieldMap, answers, getAssumedAnswer);
}

/** Returns `{ question, input }` for each required input whose fields are empty. */
export function listMissingInputs(draft, formSource) {
  const isMissing = input => input.isRequired && input.type !== 'checkbox' && !input.value;
  return readQuestions(draft, formSource).flatMap(question =>
    question.inputs
      .filter(input => isMissing(input) && listFieldNames(input).length > 0)
      .map(input => ({ question, input })),
  );
}
