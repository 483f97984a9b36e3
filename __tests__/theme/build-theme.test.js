import { colord } from 'colord';
import fc from 'fast-check';
import { buildTheme } from '../../src/theme/build-theme';
import { COLOR_THEMES } from '../../src/theme/color-themes';
import { computeContrast, MIN_TEXT_CONTRAST } from '../../src/theme/correct-contrast';

const COLOR_SCHEMES = ['light', 'dark'];
const THEME_IDS = Object.keys(COLOR_THEMES);
const BACKGROUNDS_BY_TEXT_COLOR = {
  textPrimary: ['background', 'surface', 'surfaceSelected', 'border'],
  textSecondary: ['background', 'surface', 'surfaceSelected'],
  accent: ['background', 'surface'],
  danger: ['background', 'surface', 'dangerSurface'],
  success: ['successSurface'],
  warning: ['warningSurface'],
  onPrimary: ['primary'],
  onHeaderSecondary: ['header'],
  headerAccent: ['header'],
};

function findUnreadablePairs({ colors }) {
  return Object.entries(BACKGROUNDS_BY_TEXT_COLOR)
    .flatMap(([textColor, backgrounds]) => backgrounds.map(background => [textColor, background]))
    .filter(
      ([textColor, background]) =>
        computeContrast(colors[textColor], colors[background]) < MIN_TEXT_CONTRAST,
    );
}

describe.each(COLOR_SCHEMES)('in %s mode', colorScheme => {
  it.each(THEME_IDS)('keeps all text of the %s theme readable', themeId => {
    expect(findUnreadablePairs(buildTheme({ colorScheme, themeId }))).toEqual([]);
  });

  it('keeps all text readable with any accent', () => {
    const property = fc.property(
      fc.constantFrom(...THEME_IDS),
      fc.stringMatching(/^#[0-9a-f]{6}$/),
      (themeId, accentColor) => {
        expect(findUnreadablePairs(buildTheme({ colorScheme, themeId, accentColor }))).toEqual([]);
      },
    );
    fc.assert(property, {
      seed: 1,
      examples: [
        ['plum', '#ffffff'],
        ['clay', '#000000'],
      ],
    });
  });
});

it('keeps the hue of an accent that it corrects', () => {
  const { colors } = buildTheme({ colorScheme: 'light', accentColor: '#ffff00' });

  expect(colord(colors.accent).hue()).toBe(60);
});

it('leaves a readable accent unchanged', () => {
  expect(buildTheme({ colorScheme: 'light', accentColor: '#8b0000' }).colors.accent).toBe(
    '#8b0000',
  );
});
