import fc from 'fast-check';
import { listMapProblems } from '../../scripts/tax-forms/map-problems';
import { EMPTY_DETAILS } from '../../src/model/my-details';
import { flattenInputs, isTypedInput, resolveQuestions } from '../../src/tax-forms/questions';
import { listMissingInputs, readAnswers } from '../../src/tax-forms/read-answers';
import { findInvalidQuestion, listWizardQuestions } from '../../src/tax-forms/wizard';
import { writeAnswers } from '../../src/tax-forms/write-answers';
import {
  answerEveryQuestion,
  buildFormDraft,
  getFilledValues,
  getSampleAnswer,
  GUIDED_FORM_IDS,
} from '../../test-utils/tax-forms';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 20 };

function listConditionKeys({ when, whenAny, unless, requiredWhen, defaultKey, options = [] }) {
  const conditions = [when, whenAny, unless, requiredWhen].flat();
  return [
    ...conditions.flatMap(condition => Object.keys(condition ?? {})),
    ...options.flatMap(listConditionKeys),
    defaultKey,
  ].filter(Boolean);
}

describe.each(GUIDED_FORM_IDS)('the map of %s', formId => {
  const { draft, formSource } = buildFormDraft(formId);
  const { form } = formSource;
  const { questions } = form.fieldMap;

  /** Generates a draft in which the wizard was completed with arbitrary choices. */
  const completedDraftArbitrary = fc.infiniteStream(fc.noBias(fc.nat(999))).map(numbers => {
    function chooseAnswer(input) {
      const values = input.options
        ?.filter(option => !option.isDisqualifying)
        .map(option => option.value) ?? [true, false];
      return isTypedInput(input)
        ? getSampleAnswer(input)
        : values[numbers.next().value % values.length];
    }
    return writeAnswers(draft, formSource, resolveQuestions(form.fieldMap, {}, chooseAnswer));
  });

  it('covers exactly the fields and on-states of the layout', () => {
    expect(listMapProblems(form.fieldMap, formSource.fields)).toEqual([]);
  });

  it('has English and Spanish for every text', () => {
    const inputs = questions.flatMap(question => [
      ...question.inputs,
      ...flattenInputs(question.inputs),
    ]);
    const texts = [
      ...questions.flatMap(question => [question.title, question.help]),
      ...inputs.flatMap(input => [input, ...(input.options ?? [])]).map(item => item.label),
    ];

    expect(texts.filter(text => !text?.en || !text?.es)).toEqual([]);
  });

  it('uses each input key once', () => {
    const keys = questions
      .flatMap(question => question.inputs)
      .flatMap(input => [input, ...(input.parts ?? [])])
      .map(input => input.key);

    expect(keys).toEqual([...new Set(keys)]);
  });

  it('has conditions only on earlier inputs', () => {
    const items = questions.flatMap(question => [question, ...flattenInputs(question.inputs)]);
    const unknownKeys = items.flatMap((item, index) =>
      listConditionKeys(item).filter(
        key => !items.slice(0, index).some(earlier => earlier.key === key),
      ),
    );

    expect(unknownKeys).toEqual([]);
  });

  it('can be completed', () => {
    expect(findInvalidQuestion(form, answerEveryQuestion(form))).toBeUndefined();
  });

  it('leaves no required field empty after any completed wizard', () => {
    const property = fc.property(completedDraftArbitrary, completedDraft => {
      expect(listMissingInputs(completedDraft, formSource).map(({ input }) => input.key)).toEqual(
        [],
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every entry when the wizard runs again on a completed form', () => {
    const property = fc.property(completedDraftArbitrary, completedDraft => {
      const formAnswers = readAnswers(completedDraft, formSource);
      const secondQuestions = listWizardQuestions(form, { formAnswers, details: EMPTY_DETAILS });

      const secondDraft = writeAnswers(completedDraft, formSource, secondQuestions);

      expect(getFilledValues(secondDraft, formSource)).toEqual(
        getFilledValues(completedDraft, formSource),
      );
      expect(secondDraft.placements).toEqual(completedDraft.placements);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
