import { EMPTY_DETAILS } from '../../src/model/my-details';
import { readAnswers } from '../../src/tax-forms/read-answers';
import { listWizardQuestions } from '../../src/tax-forms/wizard';
import { writeAnswers } from '../../src/tax-forms/write-answers';
import { buildDetails } from '../../test-utils/builders';
import { answerEveryQuestion, buildFormDraft, getFilledValues } from '../../test-utils/tax-forms';

const W_9_ANSWERS = {
  classification: 'individual',
  name: 'Ana Rivera',
  mailing_street: '418 Pecan Street',
  mailing_city: 'Boston',
  mailing_state: 'massachusetts',
  mailing_zip: '021341234',
  tinType: 'ssn',
  ssn: '012 34 5678',
};

/** Writes answers over what the form holds, as the wizard does. */
function runWizard({ draft, formSource }, answers, details = EMPTY_DETAILS) {
  const sources = { answers, formAnswers: readAnswers(draft, formSource), details };
  const nextDraft = writeAnswers(draft, formSource, listWizardQuestions(formSource.form, sources));
  return { draft: nextDraft, formSource, values: getFilledValues(nextDraft, formSource) };
}

/** Returns the values that answers write, with sample answers to the other questions. */
function getWrittenValues(formId, answers) {
  const { draft, formSource } = buildFormDraft(formId);
  const questions = answerEveryQuestion(formSource.form, answers);
  return getFilledValues(writeAnswers(draft, formSource, questions), formSource);
}

describe('W-9', () => {
  it('writes an individual’s answers in their clean form', () => {
    expect(runWizard(buildFormDraft('w-9'), W_9_ANSWERS).values).toEqual({
      'f1_01[0]': 'Ana Rivera',
      'c1_1[0]': '1',
      'f1_07[0]': '418 Pecan Street',
      'f1_08[0]': 'Boston, MA 02134-1234',
      'f1_11[0]': '012',
      'f1_12[0]': '34',
      'f1_13[0]': '5678',
    });
  });

  it('writes none of an individual’s answers after a change to an LLC', () => {
    const llcAnswers = {
      classification: 'llc',
      llcClassification: 'llc-s',
      entityName: 'Rivera LLC',
      tinType: 'ein',
      ein: '012345678',
    };

    expect(runWizard(buildFormDraft('w-9'), { ...W_9_ANSWERS, ...llcAnswers }).values).toEqual({
      'f1_01[0]': 'Rivera LLC',
      'c1_1[5]': '6',
      'f1_03[0]': 'S',
      'f1_07[0]': '418 Pecan Street',
      'f1_08[0]': 'Boston, MA 02134-1234',
      'f1_14[0]': '01',
      'f1_15[0]': '2345678',
    });
  });

  it('unchecks the box that was checked before', () => {
    const { values } = runWizard(buildFormDraft('w-9', { 'c1_1[3]': '4' }), W_9_ANSWERS);

    expect(Object.keys(values).filter(name => name.startsWith('c1_1'))).toEqual(['c1_1[0]']);
  });

  it('keeps what the sender entered', () => {
    const senderValues = { 'f1_09[0]': 'Northwind Studio\n9 Dock Road', 'f1_10[0]': 'V-0042' };

    expect(runWizard(buildFormDraft('w-9', senderValues), W_9_ANSWERS).values).toMatchObject(
      senderValues,
    );
  });

  it('keeps the requester’s FATCA entry for an individual, who is not asked line 4', () => {
    const { values } = runWizard(
      buildFormDraft('w-9', { 'f1_06[0]': 'Not Applicable' }),
      W_9_ANSWERS,
    );

    expect(values['f1_06[0]']).toBe('Not Applicable');
  });

  it('leaves a locked field alone', () => {
    const formDraft = buildFormDraft('w-9', { 'f1_10[0]': 'V-0042' });
    formDraft.formSource.fields.find(field => field.value === 'V-0042').isReadOnly = true;

    const { values } = runWizard(formDraft, { ...W_9_ANSWERS, accountNumbers: 'other' });

    expect(values['f1_10[0]']).toBe('V-0042');
  });

  it('writes "Applied For" on the page, since the boxes take only digits', () => {
    const { draft } = runWizard(buildFormDraft('w-9'), { ...W_9_ANSWERS, tinType: 'appliedFor' });

    expect(draft.placements).toMatchObject([{ kind: 'text', content: 'Applied For' }]);
  });

  it('removes the lines through item 2 when the answer changes', () => {
    const crossedOut = runWizard(buildFormDraft('w-9'), {
      ...W_9_ANSWERS,
      hasBackupWithholding: true,
    });

    const { draft } = runWizard(crossedOut, { hasBackupWithholding: false });

    expect(crossedOut.draft.placements).toHaveLength(3);
    expect(draft.placements).toEqual([]);
  });
});

describe('a second wizard run', () => {
  const ownerDetails = buildDetails({ ein: '01-2345678', taxClassification: 'llc-s' });

  it('replaces a company’s W-9 name and EIN with its owner’s name and SSN', () => {
    const ownerAnswers = { classification: 'individual' };
    const firstRun = runWizard(buildFormDraft('w-9'), {}, ownerDetails);

    expect(runWizard(firstRun, ownerAnswers, ownerDetails).values).toEqual(
      runWizard(buildFormDraft('w-9'), ownerAnswers, ownerDetails).values,
    );
  });

  it.each(['8821', '2848'])(
    'replaces a person’s name and SSN on %s with their company’s',
    formId => {
      const businessAnswers = { taxpayerType: 'business' };
      const firstRun = runWizard(
        buildFormDraft(formId),
        { taxpayerType: 'individual' },
        ownerDetails,
      );

      expect(runWizard(firstRun, businessAnswers, ownerDetails).values).toEqual(
        runWizard(buildFormDraft(formId), businessAnswers, ownerDetails).values,
      );
    },
  );

  it('drops a person’s name for a corporation when no details are saved', () => {
    const firstRun = runWizard(buildFormDraft('w-9'), W_9_ANSWERS);

    expect(
      runWizard(firstRun, { classification: 'c-corporation' }).values['f1_01[0]'],
    ).toBeUndefined();
  });

  it('does not add the saved foreign country to a US address', () => {
    const details = buildDetails({ country: 'Mexico' });
    const usAddress = {
      new_isForeign: false,
      new_street: '1 Elm St',
      new_state: 'TX',
      new_zip: '78701',
    };
    const firstRun = runWizard(buildFormDraft('8822'), usAddress, details);

    expect(runWizard(firstRun, {}, details).values).toEqual(firstRun.values);
  });
});

it('writes a W-8BEN birth date as MM-DD-YYYY', () => {
  expect(getWrittenValues('w-8ben', { birthDate: '4 de marzo de 1990' })['f_12[0]']).toBe(
    '03-04-1990',
  );
});

it('writes a W-7 birth date as eight digits', () => {
  expect(getWrittenValues('w-7', { birthDate: '3/4/1990' })['f1_17[0]']).toBe('03041990');
});

it('checks W-7 box h together with box a', () => {
  expect(getWrittenValues('w-7', { reason: 'treaty' })).toMatchObject({
    'c1_2[0]': '1',
    'c1_9[0]': '1',
  });
});

it('continues a long SS-4 answer on the next printed line', () => {
  expect(
    getWrittenValues('ss-4', { newBusinessType: 'Graphic design and illustration' }),
  ).toMatchObject({
    'f1_25[0]': 'Graphic design',
    'f1_26[0]': 'and illustration',
  });
});

it('joins an 8821 taxpayer’s name and address in one field', () => {
  const answers = {
    name: 'Ana Rivera',
    taxpayer_isForeign: false,
    taxpayer_street: '1 Elm St',
    taxpayer_city: 'Boston',
  };

  expect(getWrittenValues('8821', answers)['f1_6[0]']).toBe(
    'Ana Rivera\n1 Elm St\nBoston, MA 02134',
  );
});

it('writes only the 2848 representatives that were added', () => {
  const values = getWrittenValues('2848', { representative3_isAdded: false });

  expect(Object.keys(values).filter(name => name.startsWith('RepresentativesName'))).toEqual([
    'RepresentativesName1[0]',
    'RepresentativesName2[0]',
  ]);
});

it('puts the country of a foreign 8822 address in its own field', () => {
  const answers = {
    new_isForeign: true,
    new_street: 'Av. Juárez 10',
    new_city: 'Puebla',
    new_country: 'Mexico',
  };

  expect(getWrittenValues('8822', answers)).toMatchObject({
    'f1_17[0]': 'Av. Juárez 10, Puebla',
    'f1_18[0]': 'Mexico',
  });
});
