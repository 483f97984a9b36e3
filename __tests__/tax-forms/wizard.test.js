import { EMPTY_DETAILS } from '../../src/model/my-details';
import { getTaxForm } from '../../src/tax-forms/catalog';
import { describeAnswers } from '../../src/tax-forms/describe-answers';
import { getDetailChanges } from '../../src/tax-forms/new-details';
import { flattenInputs, listInputs } from '../../src/tax-forms/questions';
import { listWizardQuestions } from '../../src/tax-forms/wizard';
import { buildDetails } from '../../test-utils/builders';

const W_9 = getTaxForm('w-9');
const W_7 = getTaxForm('w-7');
const SS_4 = getTaxForm('ss-4');
const EIN = '01-2345678';

function listQuestions(answers, { form = W_9, details = buildDetails() } = {}) {
  return listWizardQuestions(form, { answers, details });
}

function findInput(questions, key) {
  return flattenInputs(listInputs(questions)).find(input => input.key === key);
}

const getValue = (questions, key) => findInput(questions, key).value;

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

describe('SS-4 questions', () => {
  const listSs4Questions = answers => listQuestions(answers, { form: SS_4 });

  it('does not offer the sole proprietor box to an LLC', () => {
    const { options } = findInput(listSs4Questions({ isLlc: 'yes' }), 'entityType');

    expect(options.map(option => option.value)).not.toContain('soleProprietor');
  });

  it('skips line 14 when no employees are expected', () => {
    expect(
      findInput(listSs4Questions({ otherEmployeeCount: '0' }), 'filesForm944'),
    ).toBeUndefined();
  });

  it('skips lines 6 and 11 to 17 for a bank account', () => {
    const questions = listSs4Questions({
      reason: 'banking',
      isLlc: 'no',
      entityType: 'partnership',
    });

    expect(questions.map(question => question.id).slice(-3)).toEqual([
      'entityType',
      'previousEin',
      'signer',
    ]);
  });

  it.each(['county', 'startDate', 'closingMonth'])('requires %s of an estate', key => {
    const questions = listSs4Questions({ reason: 'banking', entityType: 'estate' });

    expect(findInput(questions, key).isRequired).toBe(true);
  });
});

it('requires the entry date of a W-7 applicant who has entered the US', () => {
  expect(
    findInput(listQuestions({ hasEntered: 'yes' }, { form: W_7 }), 'entryDate').isRequired,
  ).toBe(true);
});

it('requires a number on W-7 line 6f when line 6e says that one was issued', () => {
  const questions = listQuestions(
    { applicationType: 'new', hasPreviousNumber: 'yes' },
    { form: W_7 },
  );

  expect(findInput(questions, 'previousIrsn').isRequired).toBe(true);
});

describe('prefilled answers', () => {
  it('takes the SSN from My details', () => {
    expect(getValue(listQuestions({}), 'ssn')).toBe('123-45-6789');
  });

  it('does not offer the saved SSN under another name', () => {
    expect(getValue(listQuestions({ name: 'Sam Ortiz' }), 'ssn')).toBe('');
  });

  it('does not offer the saved birth date for another W-7 applicant', () => {
    const sources = { form: W_7, details: buildDetails({ birthDate: '1990-03-04' }) };

    expect(getValue(listQuestions({ firstName: 'Luis' }, sources), 'birthDate')).toBe('');
  });

  it('does not offer an LLC’s EIN under its owner’s name', () => {
    const details = buildDetails({ ein: EIN });

    expect(getValue(listQuestions({ tinType: 'ein' }, { details }), 'ein')).toBe('');
  });

  it('does not offer a corporation’s name as its owner’s trade name', () => {
    const details = buildDetails({ taxClassification: 's-corporation' });

    expect(
      getValue(listQuestions({ classification: 'individual' }, { details }), 'businessName'),
    ).toBe('');
  });

  it('does not offer an SSN holder as the W-7 applicant', () => {
    expect(getValue(listQuestions({}, { form: W_7 }), 'firstName')).toBe('');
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

  it('does not offer the details of another W-7 applicant', () => {
    const answers = { firstName: 'Luis', lastName: 'Rivera', birthDate: '03/04/2012' };

    expect(getDetailChanges(W_7, listQuestions(answers, { form: W_7 }), buildDetails())).toEqual(
      {},
    );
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
