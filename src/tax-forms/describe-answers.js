import { formatDate } from '../model/date-formats';
import { maskSecret } from '../model/detail-suggestions';
import { areAnswersValid, getCleanAnswer } from './answer-schemas';
import { flattenInputs, getChosenOption, isTinInput } from './questions';

function describeTypedAnswer(form, input, language) {
  const answer = getCleanAnswer(form, input);
  if (input.type === 'date') {
    return formatDate(answer, 'PPP', language);
  }
  return isTinInput(input) ? maskSecret(answer) : answer;
}

function describeAnswer(form, input, language) {
  switch (input.type) {
    case 'choice':
      return { text: getChosenOption(input).label[language] };
    case 'checkbox':
      return { text: input.label[language] };
    default:
      return { label: input.label[language], text: describeTypedAnswer(form, input, language) };
  }
}

/** Returns `{ key, label, text }` for each valid answer to a resolved question. TINs are masked. */
export function describeAnswers(form, question, language) {
  return flattenInputs(question.inputs)
    .filter(input => areAnswersValid(form, [input]) && getCleanAnswer(form, input))
    .map(input => ({ key: input.key, ...describeAnswer(form, input, language) }));
}
