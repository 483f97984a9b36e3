// Evaluates a field map's conditions. The map format is in docs/tax-forms.md.
import castArray from 'lodash/castArray';

const TIN_TYPES = ['ssn', 'itin', 'ein', 'tin', 'foreignTin'];

/** condition maps each input key to a value, or to a list of values, that its answer must have. */
function isConditionMet(condition, answers) {
  return Object.entries(condition ?? {}).every(([key, values]) =>
    castArray(values).includes(answers[key]),
  );
}

export function listInputs(questions) {
  return questions.flatMap(question => question.inputs);
}

/** Returns the inputs that take an answer: a joined field is replaced by its parts. */
export function flattenInputs(inputs) {
  return inputs.flatMap(input => input.parts ?? input);
}

/** Returns the names of every PDF field that input can write. */
export function listFieldNames({ field, segments, lines, options }) {
  return (segments ?? lines ?? options?.map(option => option.field) ?? [field]).filter(Boolean);
}

/** Returns an input's label with its question's labelPrefix, for use outside that question. */
export function getFullLabel(question, input, language) {
  return [question.labelPrefix, input.label]
    .filter(Boolean)
    .map(text => text[language])
    .join(': ');
}

export function isTypedInput({ type }) {
  return type !== 'choice' && type !== 'checkbox';
}

export function isTinInput(input) {
  return TIN_TYPES.includes(input.type) || Boolean(input.containsTin);
}

export function getChosenOption({ options, value }) {
  return options.find(option => option.value === value);
}

function normalizeAnswer({ type, options }, value) {
  if (type === 'checkbox') {
    return value === true;
  }
  if (type === 'choice') {
    return getChosenOption({ options, value }) ? value : '';
  }
  return value ?? '';
}

/**
 * Returns the questions that apply, holding only the inputs and options that apply. Each input
 * gains its `value`, a boolean `isRequired` and `isDefault`. An answer whose input does not apply
 * counts for no condition. getDefault(input, earlierAnswers) supplies a missing answer.
 */
export function resolveQuestions(fieldMap, answers, getDefault = () => undefined) {
  const earlierAnswers = {};
  const isMet = condition => isConditionMet(condition, earlierAnswers);
  const isApplicable = ({ when, whenAny = [when], unless }) =>
    whenAny.some(isMet) && !(unless && isMet(unless));

  function resolveJoin({ parts, ...join }) {
    const isRequired = parts.some(part => part.isRequired);
    if (answers[join.key] === undefined) {
      return { ...join, isRequired, parts: resolveInputs(parts) };
    }
    // Text that is already in the field cannot be split reliably, so it is edited as a whole.
    const type = parts.some(part => part.separator === '\n') ? 'multiline' : 'text';
    return resolveAnswer({ ...join, isRequired, type, detailKey: undefined });
  }

  function resolveAnswer(mapInput) {
    const input = { ...mapInput, options: mapInput.options?.filter(isApplicable) };
    const { key, defaultKey, isRequired = false, requiredWhen } = input;
    const answer = answers[key] ?? earlierAnswers[defaultKey] ?? getDefault(input, earlierAnswers);
    const value = normalizeAnswer(input, answer);
    earlierAnswers[key] = value;
    return {
      ...input,
      value,
      isDefault: answers[key] === undefined && Boolean(value),
      isRequired: requiredWhen ? castArray(requiredWhen).some(isMet) : isRequired,
    };
  }

  function resolveInputs(inputs) {
    return inputs.flatMap(input => {
      if (!isApplicable(input)) {
        return [];
      }
      return input.type === 'join' ? resolveJoin(input) : resolveAnswer(input);
    });
  }

  return fieldMap.questions.flatMap(question =>
    isApplicable(question) ? { ...question, inputs: resolveInputs(question.inputs) } : [],
  );
}
