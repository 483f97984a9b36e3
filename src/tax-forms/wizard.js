import defaults from 'lodash/defaults';
import { areAnswersValid } from './answer-schemas';
import { createDetailDefaults } from './detail-answers';
import { resolveQuestions } from './questions';

/**
 * Returns the questions that the wizard asks, as resolveQuestions does. An input's value is the
 * user's answer, or else the form's own (formAnswers), or else what details give.
 */
export function listWizardQuestions(form, { answers, formAnswers, details }) {
  const getDetailAnswer = createDetailDefaults(details);
  return resolveQuestions(
    form.fieldMap,
    defaults({}, answers, formAnswers),
    (input, earlierAnswers) => input.initialValue ?? getDetailAnswer(input, earlierAnswers),
  );
}

export function findInvalidQuestion(form, questions) {
  return questions.find(question => !areAnswersValid(form, question.inputs));
}
