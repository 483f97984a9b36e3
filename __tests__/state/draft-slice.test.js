import { setFieldValues } from '../../src/model/field-values';
import {
  editDraft,
  redoEdit,
  resetDraft,
  selectCanUndo,
  selectDraft,
  undoEdit,
  undoToDraft,
} from '../../src/state/draft-slice';
import { updateSettings } from '../../src/state/settings-slice';
import { createStore } from '../../src/state/store';
import { buildDraft, SOURCE_ID } from '../../test-utils/builders';
import { createTestDevice } from '../../test-utils/test-device';

let store;

beforeEach(() => {
  store = createStore(createTestDevice().createServices());
  store.dispatch(resetDraft(buildDraft()));
});

const setName = (name, options) =>
  store.dispatch(editDraft(draft => setFieldValues(draft, SOURCE_ID, { name }), options));
const getName = () => selectDraft(store.getState()).fieldValues[SOURCE_ID]?.name;

it('undoes the last edit', () => {
  setName('Ana');
  setName('Sam');

  store.dispatch(undoEdit());

  expect(getName()).toBe('Ana');
});

it('redoes an undone edit', () => {
  setName('Ana');
  store.dispatch(undoEdit());

  store.dispatch(redoEdit());

  expect(getName()).toBe('Ana');
});

it('undoes edits of one group as one step, also when other actions come between them', () => {
  setName('A', { undoGroup: 'name' });
  store.dispatch(updateSettings({ documentSort: 'title' }));
  setName('An', { undoGroup: 'name' });

  store.dispatch(undoEdit());

  expect(getName()).toBeUndefined();
});

it('keeps 100 undo steps', () => {
  for (let editNumber = 1; editNumber <= 120; editNumber++) {
    setName(String(editNumber));
  }

  while (selectCanUndo(store.getState())) {
    store.dispatch(undoEdit());
  }

  expect(getName()).toBe('20');
});

it('adds no undo step for an edit that changes nothing', () => {
  store.dispatch(editDraft(draft => draft));

  expect(selectCanUndo(store.getState())).toBe(false);
});

it('empties the history when the draft is reset', () => {
  setName('Ana');

  store.dispatch(resetDraft(buildDraft()));

  expect(selectCanUndo(store.getState())).toBe(false);
});

it('undoes back to an earlier draft through later edits', () => {
  setName('Ana');
  const earlierDraft = selectDraft(store.getState());
  setName('Sam');
  setName('Lee');

  store.dispatch(undoToDraft(earlierDraft));

  expect(getName()).toBe('Ana');
});

it('undoes nothing for a draft that is not in the history', () => {
  setName('Ana');

  store.dispatch(undoToDraft(buildDraft()));

  expect(getName()).toBe('Ana');
});
