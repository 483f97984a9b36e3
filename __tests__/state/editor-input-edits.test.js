import { typeInputText } from '../../src/state/editor-input-edits';
import { selectInputValue, selectTextInputs } from '../../src/state/editor-inputs';
import { insertPlacements, insertTextInView } from '../../src/state/editor-placement-edits';
import { selectSelectedPlacement } from '../../src/state/editor-selectors';
import { selectLongPressTarget, selectTapTarget } from '../../src/state/editor-targets';
import { buildPlacement } from '../../test-utils/builders';
import { buildLargeForm } from '../../test-utils/large-form';
import { launchWithDocument } from '../../test-utils/launch-store';

const language = 'en';
const DETECTED_POINT = { x: 410, y: 410 };

let file;

beforeAll(async () => {
  file = await buildLargeForm({ pageCount: 1 });
});

/** Opens a form with a notes field, rows of SSN boxes and one detected field. */
async function openForm() {
  const { store } = await launchWithDocument(file);
  const listInputs = () => selectTextInputs(store.getState(), language);
  const [{ pageId }] = listInputs()[0].locations;
  const detected = { kind: 'detected', fieldType: 'text', label: 'Unit', content: '' };
  store.dispatch(insertPlacements([buildPlacement({ ...detected, pageId, x: 400, y: 400 })]));
  return {
    getState: store.getState,
    listInputs,
    pageId,
    detectedInput: listInputs().find(input => input.placementId),
    typeText: (input, text) => store.dispatch(typeInputText({ input, text, language })),
  };
}

describe('typing', () => {
  it('continues in the next segment once one is full', async () => {
    const { listInputs, typeText } = await openForm();
    const [, area, group] = listInputs();

    expect([typeText(area, '01').id, typeText(area, '012').id]).toEqual([area.id, group.id]);
  });

  it('stops at the end of a row of combs', async () => {
    const { listInputs, typeText } = await openForm();
    const [, area, , serial] = listInputs();

    expect(typeText(area, '012-34-5678').id).toBe(serial.id);
  });

  it('fills a detected field', async () => {
    const { getState, detectedInput, typeText } = await openForm();

    typeText(detectedInput, '4B');

    expect(selectInputValue(getState(), detectedInput)).toBe('4B');
  });

  it('leaves the list of inputs as it is, so that no other field renders', async () => {
    const { listInputs, detectedInput, typeText } = await openForm();
    const inputs = listInputs();

    typeText(inputs[0], 'A');
    typeText(detectedInput, 'B');

    expect(listInputs()).toBe(inputs);
  });
});

describe('a touch', () => {
  it('goes to the nearest field after a near miss', async () => {
    const { getState, pageId } = await openForm();

    const target = selectTapTarget(getState(), {
      point: { pageId, x: 107, y: 65 },
      tolerance: 30,
      language,
    });

    expect(target.input.field.name).toBe('p0r0c1');
  });

  it('hits nothing far from every field', async () => {
    const { getState, pageId } = await openForm();

    expect(
      selectTapTarget(getState(), { point: { pageId, x: 500, y: 700 }, tolerance: 30, language }),
    ).toBeNull();
  });

  it.each([
    ['fills a detected field if it is a tap', selectTapTarget, 'input'],
    ['selects a detected field if it is a long press', selectLongPressTarget, 'placement'],
  ])('%s', async (_description, selectTarget, expectedType) => {
    const { getState, pageId } = await openForm();
    const touch = { point: { pageId, ...DETECTED_POINT }, tolerance: 0, language };

    expect(selectTarget(getState(), touch).type).toBe(expectedType);
  });
});

it('inserts a detail as text before the viewport has settled', async () => {
  const { store } = await launchWithDocument(file);

  store.dispatch(insertTextInView('Ana Rivera'));

  expect(selectSelectedPlacement(store.getState())).toMatchObject({ content: 'Ana Rivera' });
});
