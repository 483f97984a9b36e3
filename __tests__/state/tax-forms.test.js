import { editDraft, selectDraft, undoEdit } from '../../src/state/draft-slice';
import { selectRemainingUses } from '../../src/state/entitlement-slice';
import { saveMyDetails } from '../../src/state/my-details-slice';
import { fillFromMyDetails } from '../../src/state/one-tap-fill';
import { completeWizard } from '../../src/state/tax-form-documents';
import {
  selectFieldHints,
  selectFormDateFormat,
  selectFormSources,
  selectTaxSignatureLines,
  selectWizardSources,
} from '../../src/state/tax-form-selectors';
import { renderFormThumbnail } from '../../src/storage/tax-form-files';
import { getTaxForm } from '../../src/tax-forms/catalog';
import { addStatement, canAddStatement } from '../../src/tax-forms/signature-statement';
import { buildDetails } from '../../test-utils/builders';
import { launchStore, launchWithDocument } from '../../test-utils/launch-store';
import { fillFields, signFirstPage } from '../../test-utils/open-draft';
import {
  answerEveryQuestion,
  buildSampleFormFile,
  getFilledValues,
} from '../../test-utils/tax-forms';

const W_9_NAME_FIELD = 'topmostSubform[0].Page1[0].f1_01[0]';

async function openForm(formId) {
  const { store } = await launchWithDocument(await buildSampleFormFile(formId));
  await store.dispatch(saveMyDetails(buildDetails()));
  const [formSource] = selectFormSources(store.getState());
  return { store, formSource, getDraft: () => selectDraft(store.getState()) };
}

const countFreeUses = (store, feature, formId) =>
  selectRemainingUses(store.getState(), { feature, formId });

it.each(['w-7', '8821', '8821-es'])('recognizes an imported %s', async formId => {
  expect((await openForm(formId)).formSource.form.id).toBe(formId);
});

it('needs no rasterizer for a library thumbnail after a relaunch', async () => {
  const request = { form: getTaxForm('8822') };
  const { device, services } = await launchStore();
  const path = await renderFormThumbnail(services, request);

  const relaunchedServices = { ...(await launchStore(device)).services, pageRasterizer: null };

  expect(await renderFormThumbnail(relaunchedServices, request)).toBe(path);
});

it('keeps the same hints object while a field is typed', async () => {
  const { store } = await openForm('w-9');
  fillFields(store, { [W_9_NAME_FIELD]: 'A' });
  const hints = selectFieldHints(store.getState(), 'en');

  fillFields(store, { [W_9_NAME_FIELD]: 'An' });

  expect(selectFieldHints(store.getState(), 'en')).toBe(hints);
});

it('prescribes MM-DD-YYYY on a W-8BEN page', async () => {
  const { store, getDraft } = await openForm('w-8ben');

  expect(selectFormDateFormat(store.getState(), getDraft().pages[0].id)).toBe('MM-dd-yyyy');
});

describe('signature lines', () => {
  it('assigns Part II of a 2848 to the representatives', async () => {
    const { store } = await openForm('2848');

    expect(selectTaxSignatureLines(store.getState()).map(line => line.isForOtherParty)).toEqual([
      false,
      true,
      true,
      true,
      true,
    ]);
  });

  it('has none on a deleted page', async () => {
    const { store } = await openForm('2848');

    store.dispatch(editDraft(draft => ({ ...draft, pages: draft.pages.slice(0, 1) })));

    expect(selectTaxSignatureLines(store.getState())).toEqual([]);
  });
});

describe('the W-8BEN statement', () => {
  it('is not offered before the form is signed', async () => {
    const { formSource, getDraft } = await openForm('w-8ben');

    expect(canAddStatement(getDraft(), formSource)).toBe(false);
  });

  it('gives the date and time of signing', async () => {
    const { formSource, getDraft } = await openForm('w-8ben');

    const draft = addStatement(getDraft(), formSource, new Date(2027, 2, 4, 9, 5));

    expect(draft.placements[0].content).toMatch(
      /^Electronically signed .*\non 03-04-2027 at 09:05 UTC[+-]/,
    );
  });

  it('is offered once', async () => {
    const { store, formSource, getDraft } = await openForm('w-8ben');
    signFirstPage(store);

    expect(canAddStatement(getDraft(), formSource)).toBe(true);
    expect(canAddStatement(addStatement(getDraft(), formSource, new Date()), formSource)).toBe(
      false,
    );
  });
});

describe('one-tap fill', () => {
  it('is one undo step', async () => {
    const { store, formSource, getDraft } = await openForm('w-9');
    const { hasFilled } = store.dispatch(fillFromMyDetails(formSource));

    store.dispatch(undoEdit());

    expect(hasFilled).toBe(true);
    expect(getFilledValues(getDraft(), formSource)).toEqual({});
  });

  it('reports the required answers that are left', async () => {
    const { store, formSource } = await openForm('w-9');
    await store.dispatch(saveMyDetails({ city: '', ssn: '' }));

    const { missingInputs } = store.dispatch(fillFromMyDetails(formSource));

    expect(missingInputs.map(({ input }) => input.key)).toEqual(['mailing_cityLine', 'ssn']);
  });

  it('consumes the free use of that form only', async () => {
    const { store, formSource } = await openForm('w-9');

    store.dispatch(fillFromMyDetails(formSource));

    expect(countFreeUses(store, 'oneTapFill', 'w-9')).toBe(0);
    expect(countFreeUses(store, 'oneTapFill', 'w-7')).toBe(1);
  });

  it('costs nothing when it writes nothing', async () => {
    const { store, formSource } = await openForm('w-9');
    fillFields(store, { [W_9_NAME_FIELD]: 'Sam Ortiz' });

    store.dispatch(fillFromMyDetails(formSource));

    expect(countFreeUses(store, 'oneTapFill', 'w-9')).toBe(1);
  });
});

describe('the wizard', () => {
  it('writes a new document when it has no form to start from', async () => {
    const { store } = await launchStore();
    const form = getTaxForm('8822-b');

    await store.dispatch(
      completeWizard({ form, questions: answerEveryQuestion(form, { entityName: 'Ortiz LLC' }) }),
    );

    const [formSource] = selectFormSources(store.getState());
    expect(getFilledValues(selectDraft(store.getState()), formSource)['f1_1[0]']).toBe('Ortiz LLC');
  });

  it('gets no saved details for a form that names someone else', async () => {
    const { store, formSource } = await openForm('w-9');
    fillFields(store, { [W_9_NAME_FIELD]: 'Sam Ortiz' });

    expect(selectWizardSources(store.getState(), formSource.sourceId).details.ssn).toBe('');
  });
});
