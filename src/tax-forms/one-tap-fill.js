import isEmpty from 'lodash/isEmpty';
import { OFF_STATE } from '../model/field-values';
import { areAnswersValid } from './answer-schemas';
import { createDetailDefaults } from './detail-answers';
import { findFilerInput, hasAnotherFiler, hasAnotherTin, isIneligibleFiler } from './filer';
import { getFormValues, isFieldLocked } from './form-source';
import {
  flattenInputs,
  getChosenOption,
  isTypedInput,
  listFieldNames,
  listInputs,
  resolveQuestions,
} from './questions';
import { readAnswers } from './read-answers';
import { isSameEntry } from './same-entry';
import { getInputValues } from './write-answers';

const EMPTY_PLAN = { values: {}, detailKeys: [], obstacles: [], filerChoice: null };

const isBlank = value => value === OFF_STATE || value.trim() === '';

/** A choice that writes text, such as an LLC's letter, is compared with details like typed text. */
const isKeptChoice = input => !isTypedInput(input) && !input.options?.some(option => option.text);

/** Answers every question from details, except that the choices already made are kept. */
function proposeQuestions(fieldMap, { formAnswers, details, filerAnswers }) {
  const choices = listInputs(fieldMap.questions)
    .filter(isKeptChoice)
    .map(({ key }) => [key, formAnswers[key]]);
  const answers = { ...Object.fromEntries(choices), ...filerAnswers };
  return resolveQuestions(fieldMap, answers, createDetailDefaults(details));
}

/** The user must say who files if neither the form nor details do, and confirm it if they disagree. */
function findFilerChoice(questions, details) {
  const input = findFilerInput(questions);
  if (!input || input.value === '') {
    return input;
  }
  const detailAnswer = createDetailDefaults(details)(input, {});
  const isContradicted = detailAnswer !== '' && detailAnswer !== input.value;
  return isContradicted ? { ...input, options: [getChosenOption(input)] } : undefined;
}

function listProposals(question, form, currentValues) {
  return question.inputs
    .filter(input => areAnswersValid(form, [input]))
    .map(input => {
      const values = getInputValues(form, input);
      const isConflicting = Object.entries(values).some(
        ([name, value]) =>
          !isBlank(currentValues[name]) && !isSameEntry(currentValues[name], value),
      );
      return { input, values, isConflicting };
    })
    .filter(({ values }) => !isEmpty(values));
}

function buildPlan(formSource, proposalGroups, currentValues) {
  const hasConflict = group => group.some(proposal => proposal.isConflicting);
  const isWritable = name => isBlank(currentValues[name]) && !isFieldLocked(formSource, name);
  const proposals = proposalGroups
    .filter(group => !hasConflict(group))
    .flat()
    .filter(({ input }) => listFieldNames(input).every(isWritable));
  const { questions } = formSource.form.fieldMap;
  return {
    ...EMPTY_PLAN,
    values: Object.assign({}, ...proposals.map(proposal => proposal.values)),
    detailKeys: flattenInputs(proposals.map(proposal => proposal.input))
      .filter(input => input.value)
      .map(input => input.detailKey),
    obstacles: [
      proposalGroups.some(hasConflict) && 'conflict',
      questions.some(question => question.hasAmbiguousAddress) && 'ambiguousAddress',
    ].filter(Boolean),
  };
}

/**
 * Returns what one tap writes to a guided form: `values` by field name, the `detailKeys` that they
 * come from, and the `obstacles` that kept it from writing more:
 * - the map's ineligibleFiler: the form is not for the saved person, so nothing is written;
 * - 'otherFiler', 'otherTin': the form has another name or TIN, so nothing is written;
 * - 'conflict': part of a question holds other text, which the rest of it must not be mixed with;
 * - 'ambiguousAddress': the saved address may be the old or the new one.
 * If either the person or their business could be the filer, nothing is written and `filerChoice` is
 * the input to ask. Pass the user's answer to it as filerAnswers, by input key.
 */
export function planOneTapFill(draft, formSource, { details, filerAnswers }) {
  const { fieldMap } = formSource.form;
  const formAnswers = readAnswers(draft, formSource);
  const questions = proposeQuestions(fieldMap, { formAnswers, details, filerAnswers });
  const filerChoice = !filerAnswers && findFilerChoice(questions, details);
  if (filerChoice) {
    return { ...EMPTY_PLAN, filerChoice };
  }
  const currentValues = getFormValues(draft, formSource);
  const proposalGroups = questions
    .filter(question => !question.hasAmbiguousAddress)
    .map(question => listProposals(question, formSource.form, currentValues));
  const hasNameConflict = proposalGroups
    .flat()
    .some(({ input, isConflicting }) => input.identifiesFiler && isConflicting);
  if (hasNameConflict || hasAnotherFiler(fieldMap, { formAnswers, details })) {
    return { ...EMPTY_PLAN, obstacles: ['otherFiler'] };
  }
  if (hasAnotherTin(questions, { formAnswers, details })) {
    return { ...EMPTY_PLAN, obstacles: ['otherTin'] };
  }
  if (isIneligibleFiler(fieldMap, details)) {
    return { ...EMPTY_PLAN, obstacles: [fieldMap.ineligibleFiler] };
  }
  return buildPlan(formSource, proposalGroups, currentValues);
}
