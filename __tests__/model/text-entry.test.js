import { fitInputText, isFieldFull } from '../../src/model/text-entry';
import { buildField, buildForm } from '../../test-utils/input-builders';

function fitIntoField(overrides, text) {
  const { draft, inputs } = buildForm([buildField({ name: 'field', ...overrides })]);
  return fitInputText(draft, inputs[0], text)?.values.field ?? null;
}

/** Enters text into one of several adjacent boxes. maxLengths is keyed by field name. */
function fitIntoSegments(maxLengths, { segmentIndex = 0, text, values = [] }) {
  const { draft, inputs } = buildForm(
    Object.entries(maxLengths).map(([name, maxLength], index) =>
      buildField({ name, x: index * 50, maxLength, value: values[index] ?? '' }),
    ),
  );
  return fitInputText(draft, inputs[segmentIndex], text)?.values ?? null;
}

const fitIntoSsn = (segmentIndex, text, values) =>
  fitIntoSegments({ area: 3, group: 2, serial: 4 }, { segmentIndex, text, values });

const fitIntoDate = text => fitIntoSegments({ month: 2, day: 2, year: 4 }, { text });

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

  it.each(['\t', '\u202f', '\u3000', '\v'])('keeps words apart that %j separates', separator => {
    expect(fitIntoField({}, `Ana${separator}Rivera`)).toBe('Ana Rivera');
  });

  it('trims pasted text that needs the room', () => {
    expect(fitIntoField({ maxLength: 2 }, ' TX\n')).toBe('TX');
  });

  it('pads the day and month of a date that loses its separators', () => {
    expect(fitIntoField({ maxLength: 8 }, '12/4/2027')).toBe('12042027');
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

  it('is not full while its number has separators', () => {
    expect(isFieldFull({ maxLength: 9 }, '012-34-56')).toBe(false);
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

  it('replaces an earlier digit when pasted before it', () => {
    expect(fitIntoSsn(0, '012-34-56783', ['3'])).toEqual(expectedValues);
  });

  it('refuses a paste that could be on either side of an earlier digit', () => {
    expect(fitIntoSsn(0, '0123456780', ['0'])).toBeNull();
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

describe('a date split across boxes', () => {
  it.each(['03/04/2027', '3/4/2027', '03042027'])('fills every box from %p', text => {
    expect(fitIntoDate(text)).toEqual({ month: '03', day: '04', year: '2027' });
  });

  it('completes a one-digit month when its slash is typed', () => {
    expect(fitIntoDate('3/')).toEqual({ month: '03' });
  });
});
