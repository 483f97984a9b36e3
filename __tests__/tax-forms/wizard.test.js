import { EMPTY_DETAILS } from '../../src/model/my-details';
import { getTaxForm } from '../../src/tax-forms/catalog';
import { describeAnswers } from '../../src/tax-forms/describe-answers';
import { getDetailChanges } from '../../src/tax-forms/new-details';
import { flattenInputs } from '../../src/tax-forms/questions';
import { listWizardQuestions } from '../../src/tax-forms/wizard';
import { buildDetails } from '../../test-utils/builders';

const W_9 = getTaxForm('w-9');

function listQuestions(answers, { form = W_9, details = buildDetails() } = {}) {
  return listWizardQuestions(form, { answers, details });
}

function getValue(questions, key) {
  return flattenInputs(questions.flatMap(question => question.inputs)).find(
    input => input.key === key,
  ).value;
}

describe('questions', () => {
  it('skips the questions for entities when the filer is an individual', () => {
    expect(listQuestions({}).map(question => question.id)).toEqual([
      'usPerson',
      'classification',
      'names',
      'address',
      'tin',
      'backupWithholding',
      'requester',
    ]);
  });

  it.each([
    [true, { classification: 'partnership' }],
    [true, { classification: 'llc', llcClassification: 'llc-p' }],
    [false, { classification: 'llc', llcClassification: 'llc-s' }],
    [false, { classification: 's-corporation', llcClassification: 'llc-p' }],
  ])('includes W-9 line 3b (%s) for %j', (isExpected, answers) => {
    expect(listQuestions(answers).some(question => question.line === '3b')).toBe(isExpected);
  });
});

describe('prefilled answers', () => {
  it('takes the SSN from My details', () => {
    expect(getValue(listQuestions({}), 'ssn')).toBe('123-45-6789');
  });

  it('does not offer the saved SSN under another name', () => {
    expect(getValue(listQuestions({ name: 'Sam Ortiz' }), 'ssn')).toBe('');
  });

  it('does not offer the saved birth date for another W-7 applicant', () => {
    const sources = { form: getTaxForm('w-7'), details: buildDetails({ birthDate: '1990-03-04' }) };

    expect(getValue(listQuestions({ firstName: 'Luis' }, sources), 'birthDate')).toBe('');
  });

  it('leaves an answer empty once the user has cleared it', () => {
    expect(getValue(listQuestions({ businessName: '' }), 'businessName')).toBe('');
  });
});

it('masks a TIN on Review', () => {
  const question = listQuestions({}).find(({ id }) => id === 'tin');

  expect(describeAnswers(W_9, question, 'en').at(-1).text).toBe('•••• 6789');
});

describe('saving to My details', () => {
  const getChanges = (answers, details) =>
    getDetailChanges(W_9, listQuestions(answers, { details }), details);

  it('offers nothing when every answer came from My details', () => {
    expect(getChanges({}, buildDetails({ address2: 'Apt 4', country: 'USA' }))).toEqual({});
  });

  it('offers new answers in their clean form', () => {
    const answers = {
      classification: 'llc',
      llcClassification: 'llc-p',
      entityName: 'Ortiz LLC ',
      tinType: 'ein',
      ein: '012345678',
    };

    expect(getChanges(answers, EMPTY_DETAILS)).toEqual({
      businessName: 'Ortiz LLC',
      ein: '01-2345678',
      taxClassification: 'llc-p',
    });
  });

  it('replaces the whole address, including the apartment', () => {
    expect(getChanges({ mailing_street: '1 Elm St' }, buildDetails({ address2: 'Apt 4' }))).toEqual(
      {
        address1: '1 Elm St',
        address2: '',
        city: 'Austin',
        state: 'TX',
        zip: '78701',
        country: '',
      },
    );
  });
});
