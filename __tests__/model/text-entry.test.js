import { fitInputText } from '../../src/model/text-entry';
import { buildField, buildForm } from '../../test-utils/input-builders';

function fitIntoField(overrides, text) {
  const { draft, inputs } = buildForm([buildField({ name: 'field', ...overrides })]);
  return fitInputText(draft, inputs[0], text)?.values.field ?? null;
}

/** Enters text into one of three adjacent boxes of 3, 2 and 4 characters. */
function fitIntoSsn(segmentIndex, text, values = ['', '', '']) {
  const { draft, inputs } = buildForm(
    ['area', 'group', 'serial'].map((name, index) =>
      buildField({ name, x: index * 50, maxLength: [3, 2, 4][index], value: values[index] }),
    ),
  );
  return fitInputText(draft, inputs[segmentIndex], text)?.values ?? null;
}

describe('one field', () => {
  it('composes accents and drops invisible marks', () => {
    expect(fitIntoField({}, '\u202aJose\u0301 ')).toBe('José ');
  });

  it('joins pasted lines in a one-line field', () => {
    expect(fitIntoField({}, '12 Oak St\r\nAustin')).toBe('12 Oak St Austin');
  });

  it('keeps line breaks in a multiline field', () => {
    expect(fitIntoField({ isMultiline: true }, 'a\r\nb')).toBe('a\nb');
  });

  it('drops the separators of a number that needs the room', () => {
    expect(fitIntoField({ maxLength: 9 }, '012–34 5678')).toBe('012345678');
  });

  it('keeps the separators of a number that fits', () => {
    expect(fitIntoField({ maxLength: 11 }, '012-34-5678')).toBe('012-34-5678');
  });

  it.each(['Too long', '-1234', '12.50'])('refuses %p rather than changing its meaning', text => {
    expect(fitIntoField({ maxLength: 4 }, text)).toBeNull();
  });

  it('lets the user shorten a value that arrived over the limit', () => {
    expect(fitIntoField({ maxLength: 2, value: 'Texas' }, 'Texa')).toBe('Texa');
  });
});

describe('a number split across boxes', () => {
  const expectedValues = { area: '012', group: '34', serial: '5678' };

  it.each([0, 1, 2])('fills every box when pasted into box %i', segmentIndex => {
    expect(fitIntoSsn(segmentIndex, '012-34-5678')).toEqual(expectedValues);
  });

  it('replaces an earlier number when pasted after it', () => {
    expect(fitIntoSsn(0, '999012-34-5678', ['999', '99', '9999'])).toEqual(expectedValues);
  });

  it('ignores a typed dash', () => {
    expect(fitIntoSsn(1, '-')).toEqual({ group: '' });
  });

  it('carries an extra digit into the next box', () => {
    expect(fitIntoSsn(0, '0123', ['012', '', ''])).toMatchObject({ area: '012', group: '3' });
  });

  it('does not overwrite the next box with an extra digit', () => {
    expect(fitIntoSsn(0, '0129', ['012', '34', '5678'])).toBeNull();
  });
});
