// Writes the page font's advance widths, so that the app measures text without parsing the font.
// Run it after changing the page font: node scripts/generate-font-metrics.js
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const fontkit = require('@pdf-lib/fontkit');
const fontCatalog = require('../src/fonts/font-catalog.json');

const UNITS_PER_EM = 1000;
const FIRST_PRINTABLE_CODE_POINT = 0x20;
const outputPath = path.join(__dirname, '../src/fonts/page-font-widths.json');

const font = fontkit.create(
  readFileSync(require.resolve(`@expo-google-fonts/${fontCatalog.page.regular.source}`)),
);
const codePointsByWidth = {};
for (const codePoint of font.characterSet) {
  if (codePoint >= FIRST_PRINTABLE_CODE_POINT && font.hasGlyphForCodePoint(codePoint)) {
    const width = Math.round(
      (font.glyphForCodePoint(codePoint).advanceWidth * UNITS_PER_EM) / font.unitsPerEm,
    );
    (codePointsByWidth[width] ??= []).push(codePoint);
  }
}
writeFileSync(outputPath, `${JSON.stringify(codePointsByWidth)}\n`);
