import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { selectWizardSources } from '../../state/tax-form-selectors';
import { getInputSchema } from '../../tax-forms/answer-schemas';
import { flattenInputs } from '../../tax-forms/questions';
import { findInvalidQuestion, listWizardQuestions } from '../../tax-forms/wizard';

const REVIEW_STEP_ID = 'review';

function validateQuestion(form, question, resolverOptions) {
  const inputsByKey = keyBy(flattenInputs(question.inputs), 'key');
  const schema = Joi.object(mapValues(inputsByKey, input => getInputSchema(form, input)));
  return joiResolver(schema)(mapValues(inputsByKey, 'value'), undefined, resolverOptions);
}

/**
 * The wizard's answers and position. question is undefined on the Review step. The hook form holds
 * only what the user entered, so a prefilled answer follows the earlier answers it depends on.
 */
export function useWizard({ form, sourceId, initialProgress, onProgress }) {
  const store = useStore();
  const [sources] = useState(() => selectWizardSources(store.getState(), sourceId));
  const [stepId, setStepId] = useState(initialProgress.stepId);
  const [isRevising, setIsRevising] = useState(false);
  const listQuestions = answers => listWizardQuestions(form, { ...sources, answers });
  const findQuestion = questions => questions.find(({ id }) => id === stepId) ?? questions[0];

  const hookForm = useForm({
    defaultValues: initialProgress.answers,
    resolver: (answers, _context, options) =>
      validateQuestion(form, findQuestion(listQuestions(answers)), options),
  });
  const answers = useWatch({ control: hookForm.control });
  const hasProgress =
    stepId !== null || Object.values(answers).some(answer => answer !== undefined);
  const questions = listQuestions(answers);
  const question = stepId === REVIEW_STEP_ID ? undefined : findQuestion(questions);
  const stepIndex = question ? questions.indexOf(question) : questions.length;

  useEffect(() => {
    if (hasProgress) {
      onProgress({ stepId, answers });
    }
  }, [hasProgress, stepId, answers, onProgress]);

  function showStep(nextQuestion) {
    // Errors appear after Next, not while the next question is first being typed.
    hookForm.reset(undefined, { keepValues: true });
    setStepId(nextQuestion?.id ?? REVIEW_STEP_ID);
  }

  return {
    ...sources,
    hookForm,
    hasProgress,
    questions,
    question,
    stepIndex,
    showNextStep: hookForm.handleSubmit(() =>
      showStep(isRevising ? findInvalidQuestion(form, questions) : questions[stepIndex + 1]),
    ),
    showPreviousStep() {
      setIsRevising(false);
      showStep(questions[stepIndex - 1]);
    },
    /** Shows one question, after which Next returns to Review. */
    reviseAnswer(revisedQuestion) {
      setIsRevising(true);
      showStep(revisedQuestion);
    },
  };
}
