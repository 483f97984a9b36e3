// Copies the catalog's fonts into the asset directory that both phone builds bundle. Each file is
// named after its PostScript name, because iOS finds a font by that name and Android by file name.
const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');
const fontCatalog = require('../src/fonts/font-catalog.json');

const outputDirectory = path.join(__dirname, '../assets/fonts');

mkdirSync(outputDirectory, { recursive: true });
for (const { name, source } of Object.values(fontCatalog).flatMap(Object.values)) {
  copyFileSync(
    require.resolve(`@expo-google-fonts/${source}`),
    path.join(outputDirectory, `${name}.ttf`),
  );
}
