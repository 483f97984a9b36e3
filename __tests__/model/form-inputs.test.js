import { listSuggestions } from '../../src/model/input-suggestions';
import { getInputValue, listEmptyRequiredInputs, toggleWidget } from '../../src/model/input-values';
import { buildDetails, buildPlacement } from '../../test-utils/builders';
import { buildField, buildForm } from '../../test-utils/input-builders';

const listLabels = ({ inputs }) => inputs.map(input => input.label);
const toggleInput = (draft, input) => toggleWidget(draft, input, input.locations[0].widget);

function buildExclusivePair(hint) {
  return buildForm(
    [
      buildField({ name: 'yes', type: 'checkbox' }),
      buildField({ name: 'no', type: 'checkbox', x: 90 }),
    ],
    {
      hints: {
        yes: { exclusiveGroup: 'answer', ...hint },
        no: { exclusiveGroup: 'answer', ...hint },
      },
    },
  );
}

describe('the list of inputs', () => {
  it('reads rows from the left, even when a row is slightly uneven', () => {
    const form = buildForm([
      buildField({ name: 'c', y: 40 }),
      buildField({ name: 'b', x: 100, y: 18 }),
      buildField({ name: 'a', y: 20 }),
    ]);

    expect(listLabels(form)).toEqual(['A', 'B', 'C']);
  });

  it('keeps a taller field in the row whose bottom edge it shares', () => {
    const form = buildForm([
      buildField({ name: 'b', x: 100, y: 8, height: 24 }),
      buildField({ name: 'a', y: 20 }),
    ]);

    expect(listLabels(form)).toEqual(['A', 'B']);
  });

  it('follows the order of a known form', () => {
    const fields = [buildField({ name: 'a' }), buildField({ name: 'b', y: 40 })];

    expect(listLabels(buildForm(fields, { hints: { a: { order: 1 }, b: { order: 0 } } }))).toEqual([
      'B',
      'A',
    ]);
  });

  it('leaves out read-only, hidden and signature fields', () => {
    const form = buildForm([
      buildField({ name: 'total', isReadOnly: true }),
      buildField({ name: 'hidden', widgets: [] }),
      buildField({ name: 'signature', type: 'signature' }),
    ]);

    expect(form.inputs).toEqual([]);
  });

  it('puts a detected field among the real ones', () => {
    const placements = [
      buildPlacement({ kind: 'detected', fieldType: 'text', label: 'B', content: '' }),
    ];
    const fields = [buildField({ name: 'a' }), buildField({ name: 'c', y: 400 })];

    expect(listLabels(buildForm(fields, { placements }))).toEqual(['A', 'B', 'C']);
  });

  it('labels a field by its name when nothing is printed near it', () => {
    expect(listLabels(buildForm([buildField({ name: 'form[0].firstName[0]' })]))).toEqual([
      'First name',
    ]);
  });
});

describe('the short label of a field with a long tooltip', () => {
  const tooltip = 'Section 1: Identification information. 4. B. Enter first name.';
  const getShortLabel = nearbyLabel =>
    buildForm([buildField({ name: 'a', tooltip })], { nearbyLabels: { a: nearbyLabel } }).inputs[0]
      .shortLabel;

  it('is the printed label that agrees with the tooltip', () => {
    expect(getShortLabel('FIRST NAME')).toBe('FIRST NAME');
  });

  it("is the tooltip's end when the printed label belongs to another field", () => {
    expect(getShortLabel('SOCIAL SECURITY NUMBER')).toBe('First name.');
  });
});

describe('an exclusive group', () => {
  it('clears the other check box', () => {
    const { draft, inputs } = buildExclusivePair();

    const changedDraft = inputs.reduce(toggleInput, draft);

    expect(inputs.map(input => getInputValue(changedDraft, input))).toEqual(['Off', 'Yes']);
  });

  it('counts as one empty required field', () => {
    const { draft, inputs } = buildExclusivePair({ isRequired: true });

    expect(listEmptyRequiredInputs(draft, inputs)).toHaveLength(1);
  });

  it('is answered by either check box', () => {
    const { draft, inputs } = buildExclusivePair({ isRequired: true });

    expect(listEmptyRequiredInputs(toggleInput(draft, inputs[1]), inputs)).toEqual([]);
  });
});

describe('suggestions', () => {
  function listSuggestedValues(field, detailOverrides) {
    const [input] = buildForm([buildField(field)]).inputs;
    const context = { details: buildDetails(detailOverrides), today: '03/04/2027' };
    return listSuggestions(input, context).map(({ value }) => value);
  }

  it('offer today for a date', () => {
    expect(listSuggestedValues({ name: 'Fecha de firma' })).toEqual(['03/04/2027']);
  });

  it('do not offer today for a date of birth', () => {
    expect(listSuggestedValues({ name: 'Date of birth' }, { birthDate: '' })).toEqual([]);
  });

  it('leave out a detail that the field cannot hold', () => {
    expect(listSuggestedValues({ name: 'Full name', maxLength: 3 })).toEqual([]);
  });
});
