// Collects the licences of the packages that ship in the app, for the About screen.
const { existsSync, readdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

// What these packages depend on runs only at build time.
const PACKAGES_WITH_BUILD_TOOLS =
  /^(react-native$|react-native-worklets|react-native-blob-util|@react-native-vector-icons)/;
const outputPath = path.join(__dirname, '../src/screens/about/licenses.json');

function readLicenseText(packageDirectory) {
  return readdirSync(packageDirectory)
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .map(fileName => readFileSync(path.join(packageDirectory, fileName), 'utf8').trim())
    .join('\n\n');
}

const licenses = [];
const packageNames = new Set(Object.keys(dependencies));
for (const name of packageNames) {
  const packageDirectory = path.join(__dirname, '../node_modules', name);
  if (name.startsWith('@types/') || !existsSync(packageDirectory)) {
    continue;
  }
  const manifest = JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
  licenses.push({ name, license: manifest.license, text: readLicenseText(packageDirectory) });
  if (!PACKAGES_WITH_BUILD_TOOLS.test(name)) {
    Object.keys(manifest.dependencies ?? {}).forEach(dependencyName =>
      packageNames.add(dependencyName),
    );
  }
}
licenses.sort((first, second) => first.name.localeCompare(second.name));
writeFileSync(outputPath, JSON.stringify(licenses));
