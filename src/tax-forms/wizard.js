import defaults from 'lodash/defaults';
import omit from 'lodash/omit';
import { areAnswersValid } from './answer-schemas';
import { createDetailDefaults } from './detail-answers';
import { isFilerReplaced } from './filer';
import { flattenInputs, listInputs, resolveQuestions } from './questions';

/** Returns the input keys of each address whose street is already on the form. */
function listWrittenAddressKeys(fieldMap, formAnswers) {
  const holdsStreet = input =>
    input.key in formAnswers && flattenInputs([input]).some(part => part.detailKey === 'street');
  const questions = fieldMap.questions.filter(question => question.inputs.some(holdsStreet));
  return flattenInputs(listInputs(questions)).map(input => input.key);
}

/** A street on the form need not be the saved one, so details do not complete its address. */
function createWizardDefaults(fieldMap, { formAnswers, details }) {
  const getDetailAnswer = createDetailDefaults(details);
  const writtenAddressKeys = listWrittenAddressKeys(fieldMap, formAnswers);
  return (input, earlierAnswers) =>
    writtenAddressKeys.includes(input.key)
      ? undefined
      : (input.initialValue ?? getDetailAnswer(input, earlierAnswers));
}

function omitFilerAnswers(fieldMap, formAnswers) {
  const questions = fieldMap.questions.filter(question => question.describesFiler);
  const keys = listInputs(questions).map(input => input.key);
  return omit(formAnswers, keys);
}

/**
 * Returns the questions that the wizard asks, as resolveQuestions does. An input's value is the
 * user's answer, or else the form's own (formAnswers), or else what details give. When a business
 * replaces a person as the filer, or the reverse, the form's name and TIN are not kept.
 */
export function listWizardQuestions({ fieldMap }, { answers, formAnswers = {}, details }) {
  const resolveWithAnswers = keptAnswers =>
    resolveQuestions(
      fieldMap,
      defaults({}, answers, keptAnswers),
      createWizardDefaults(fieldMap, { formAnswers: keptAnswers, details }),
    );
  const questions = resolveWithAnswers(formAnswers);
  return isFilerReplaced(fieldMap, questions, { formAnswers, details })
    ? resolveWithAnswers(omitFilerAnswers(fieldMap, formAnswers))
    : questions;
}

export function findInvalidQuestion(form, questions) {
  return questions.find(question => !areAnswersValid(form, question.inputs));
}
