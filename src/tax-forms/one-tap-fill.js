import isEmpty from 'lodash/isEmpty';
import { OFF_STATE } from '../model/field-values';
import { areAnswersValid } from './answer-schemas';
import { createDetailDefaults } from './detail-answers';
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

/** Answers every question from details, except that the choices already made stand. */
function proposeQuestions(draft, formSource, { details, filerAnswers }) {
  const { fieldMap } = formSource.form;
  const formAnswers = readAnswers(draft, formSource);
  const choices = listInputs(fieldMap.questions)
    .filter(input => !isTypedInput(input))
    .map(({ key }) => [key, formAnswers[key]]);
  const answers = { ...Object.fromEntries(choices), ...filerAnswers };
  return resolveQuestions(fieldMap, answers, createDetailDefaults(details));
}

/** The user must say who files if neither the form nor details do, and confirm it if they disagree. */
function findFilerChoice(questions, details) {
  const input = listInputs(questions).find(({ determinesFiler }) => determinesFiler);
  if (!input || input.value === '') {
    return input;
  }
  const detailAnswer = createDetailDefaults(details)(input, {});
  const isContradicted = detailAnswer !== '' && detailAnswer !== input.value;
  return isContradicted ? { ...input, options: [getChosenOption(input)] } : undefined;
}

/** Returns whether the form already names a filer who is neither the saved person nor their business. */
export function hasAnotherFiler(draft, formSource, details) {
  const formAnswers = readAnswers(draft, formSource);
  const filerName = listInputs(formSource.form.fieldMap.questions)
    .filter(input => input.identifiesFiler)
    .map(input => formAnswers[input.key])
    .join(' ');
  return (
    !isBlank(filerName) &&
    ![details.name, details.businessName].some(name => isSameEntry(name, filerName))
  );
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

/**
 * Returns what one tap writes to a guided form: `values` by field name, the `detailKeys` that they
 * come from, and the `obstacles` that kept it from writing more:
 * - 'otherFiler': the form names someone else, so nothing is written;
 * - 'conflict': part of a question holds other text, which the rest of it must not be mixed with;
 * - 'ambiguousAddress': the saved address may be the old or the new one.
 * If either the person or their business could be the filer, nothing is written and `filerChoice` is
 * the input to ask. Pass the user's answer to it as filerAnswers, by input key.
 */
export function planOneTapFill(draft, formSource, { details, filerAnswers }) {
  const { form } = formSource;
  const questions = proposeQuestions(draft, formSource, { details, filerAnswers });
  const filerChoice = !filerAnswers && findFilerChoice(questions, details);
  if (filerChoice) {
    return { ...EMPTY_PLAN, filerChoice };
  }

  const currentValues = getFormValues(draft, formSource);
  const proposalGroups = questions
    .filter(question => !question.hasAmbiguousAddress)
    .map(question => listProposals(question, form, currentValues));
  const conflicts = proposalGroups.flat().filter(proposal => proposal.isConflicting);
  if (
    conflicts.some(({ input }) => input.identifiesFiler) ||
    hasAnotherFiler(draft, formSource, details)
  ) {
    return { ...EMPTY_PLAN, obstacles: ['otherFiler'] };
  }

  const isWritable = name => isBlank(currentValues[name]) && !isFieldLocked(formSource, name);
  const proposals = proposalGroups
    .filter(group => !group.some(proposal => proposal.isConflicting))
    .flat()
    .filter(({ input }) => listFieldNames(input).every(isWritable));
  return {
    ...EMPTY_PLAN,
    values: Object.assign({}, ...proposals.map(proposal => proposal.values)),
    detailKeys: flattenInputs(proposals.map(proposal => proposal.input))
      .filter(input => input.value)
      .map(input => input.detailKey),
    obstacles: [
      conflicts.length > 0 && 'conflict',
      form.fieldMap.questions.some(question => question.hasAmbiguousAddress) && 'ambiguousAddress',
    ].filter(Boolean),
  };
}
