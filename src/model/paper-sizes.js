const PAPER_SIZES_POINTS = {
  letter: { width: 612, height: 792 },
  legal: { width: 612, height: 1008 },
  a4: { width: 595.28, height: 841.89 },
};
const SIZE_TOLERANCE_POINTS = 3;

// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_COUNTRY_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the portrait `{ width, height }`, in points, of the paper that a region uses. */
export function getRegionPaperSize({ countryCode }) {
  return PAPER_SIZES_POINTS[LETTER_COUNTRY_CODES.includes(countryCode) ? 'letter' : 'a4'];
}

/** Returns 'letter', 'legal' or 'a4' for a page of that size in either orientation, or undefined. */
export function findPaperName({ width, height }) {
  return Object.keys(PAPER_SIZES_POINTS).find(
    name =>
      Math.abs(PAPER_SIZES_POINTS[name].width - Math.min(width, height)) <= SIZE_TOLERANCE_POINTS &&
      Math.abs(PAPER_SIZES_POINTS[name].height - Math.max(width, height)) <= SIZE_TOLERANCE_POINTS,
  );
}
