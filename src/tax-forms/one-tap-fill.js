import isEmpty from 'lodash/isEmpty';
import { OFF_STATE } from '../model/field-values';
import { areAnswersValid } from './answer-schemas';
import { createDetailDefaults } from './detail-answers';
import { getFormValues, isFieldLocked } from './form-source';
import {
  flattenInputs,
  isTinInput,
  isTypedInput,
  listFieldNames,
  resolveQuestions,
} from './questions';
import { readAnswers } from './read-answers';
import { isSameEntry } from './same-entry';
import { getInputValues } from './write-answers';

const isBlank = value => value === OFF_STATE || value.trim() === '';

/** Answers every question from details, except that the choices already made on the form stand. */
function proposeQuestions(draft, formSource, details) {
  const { fieldMap } = formSource.form;
  const formAnswers = readAnswers(draft, formSource);
  const choices = fieldMap.questions
    .flatMap(question => question.inputs)
    .filter(input => !isTypedInput(input))
    .map(({ key }) => [key, formAnswers[key]]);
  return resolveQuestions(fieldMap, Object.fromEntries(choices), createDetailDefaults(details));
}

/** The filer is unknown if neither the form nor details choose one, or if they disagree. */
function canDetermineFiler(questions, details) {
  const getDetailAnswer = createDetailDefaults(details);
  return questions
    .flatMap(question => question.inputs)
    .filter(input => input.determinesFiler)
    .every(input => input.value !== '' && ['', input.value].includes(getDetailAnswer(input, {})));
}

function isAboutFiler(question) {
  return question.inputs.some(input => input.identifiesFiler || isTinInput(input));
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
 * - 'unknownFiler': details do not say whether the person or the business files;
 * - 'conflict': part of a question holds other text, which the rest of it must not be mixed with;
 * - 'ambiguousAddress': the saved address may be the old or the new one.
 */
export function planOneTapFill(draft, formSource, details) {
  const { form } = formSource;
  const currentValues = getFormValues(draft, formSource);
  const questions = proposeQuestions(draft, formSource, details);
  const isFilerKnown = canDetermineFiler(questions, details);
  const proposalGroups = questions
    .filter(question => !question.hasAmbiguousAddress && (isFilerKnown || !isAboutFiler(question)))
    .map(question => listProposals(question, form, currentValues));
  const conflicts = proposalGroups.flat().filter(proposal => proposal.isConflicting);
  if (conflicts.some(({ input }) => input.identifiesFiler)) {
    return { values: {}, detailKeys: [], obstacles: ['otherFiler'] };
  }

  const isWritable = name => isBlank(currentValues[name]) && !isFieldLocked(formSource, name);
  const proposals = proposalGroups
    .filter(group => !group.some(proposal => proposal.isConflicting))
    .flat()
    .filter(({ input }) => listFieldNames(input).every(isWritable));
  return {
    values: Object.assign({}, ...proposals.map(proposal => proposal.values)),
    detailKeys: flattenInputs(proposals.map(proposal => proposal.input))
      .filter(input => input.isDefault)
      .map(input => input.detailKey),
    obstacles: [
      !isFilerKnown && 'unknownFiler',
      conflicts.length > 0 && 'conflict',
      form.fieldMap.questions.some(question => question.hasAmbiguousAddress) && 'ambiguousAddress',
    ].filter(Boolean),
  };
}
