/**
 * Returns the questions of a group that the form prints once for each item of rows.
 * defineQuestions(row, keyPrefix) returns the questions of one row. Each row but the last ends with
 * a check box, labelled addLabel, that leads to the next.
 */
export function defineRepeatingGroup({ name, label, addLabel, rows, defineQuestions }) {
  const getGateKey = number => `${name}${number}_isAdded`;
  return rows.flatMap((row, index) => {
    const number = index + 1;
    const questions = defineQuestions(row, `${name}${number}`);
    const addInputs =
      number < rows.length
        ? [{ key: getGateKey(number + 1), type: 'checkbox', label: addLabel }]
        : [];
    return questions.map(question => ({
      ...question,
      id: `${question.id}${number}`,
      when: index > 0 ? { [getGateKey(number)]: true } : undefined,
      labelPrefix: { en: `${label.en} ${number}`, es: `${label.es} ${number}` },
      isRepeated: true,
      inputs: question === questions.at(-1) ? [...question.inputs, ...addInputs] : question.inputs,
    }));
  });
}
