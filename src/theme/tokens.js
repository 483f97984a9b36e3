export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { small: 6, card: 12, sheet: 20, pill: 999 };

export const MIN_TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 50;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;
export const BUSY_DELAY_MS = 500;

/** Bars have a fixed share of the screen, so their text scales less than content does. */
export const MAX_BAR_FONT_SCALE = 1.25;

export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 26, lineHeight: 32, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 17, lineHeight: 23, fontFamily: FONT_FAMILIES.regular },
  detail: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
};

export const SHADOWS = {
  card: '0 1px 2px rgba(11, 20, 36, 0.08)',
  floating: '0 4px 16px rgba(11, 20, 36, 0.24)',
};
