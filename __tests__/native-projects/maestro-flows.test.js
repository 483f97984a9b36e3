import escapeRegExp from 'lodash/escapeRegExp';
import path from 'node:path';
import { parseAllDocuments } from 'yaml';
import englishStrings from '../../src/i18n/en';
import taxFormCatalog from '../../src/tax-forms/catalog.json';
import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
} from '../../test-utils/native/project-files';

const LABEL_KEYS = ['tapOn', 'assertVisible', 'visible', 'notVisible', 'text', 'element', 'LABEL'];

/** Returns the strings at any depth of value whose key is one of keys, or all of them without keys. */
function collectStrings(value, keys) {
  return Object.entries(value).flatMap(([key, child]) => {
    if (typeof child !== 'string') {
      return collectStrings(child, keys);
    }
    return !keys || keys.includes(key) ? child : [];
  });
}

/** Each `{{name}}` or `${name}` in template stands for one word. */
function buildTemplatePattern(template) {
  const literalParts = template.split(/\{\{\w+\}\}|\$\{[^}]+\}/);
  return new RegExp(`^${literalParts.map(escapeRegExp).join('[\\w-]+')}$`);
}

const appSource = listProjectFiles('src', /\.js$/).map(readProjectFile).join('\n');
const testIdPatterns = listCaptures(appSource, /[tT]estID=\{?["`]([^"`]+)/g).map(
  buildTemplatePattern,
);
const labelPatterns = [
  ...collectStrings(englishStrings),
  ...listCaptures(appSource, /\ben: '([^']+)'/g),
  ...taxFormCatalog.map(({ code }) => code),
].map(buildTemplatePattern);

const listUnmatched = (values, patterns) =>
  values.filter(value => !patterns.some(pattern => pattern.test(value)));

const flowPaths = listProjectFiles('.maestro', /\.yaml$/);

describe.each(flowPaths)('%s', flowPath => {
  const documents = parseAllDocuments(readProjectFile(flowPath));
  const commands = documents[1].toJS();

  it('is valid YAML', () => {
    expect(documents.flatMap(({ errors }) => errors)).toEqual([]);
  });

  it('runs only flows that exist', () => {
    const nestedPaths = collectStrings(commands, ['runFlow', 'file']).map(relativePath =>
      path.posix.join(flowPath, '..', relativePath),
    );

    expect(flowPaths).toEqual(expect.arrayContaining(nestedPaths));
  });

  it("uses only the app's test IDs", () => {
    expect(listUnmatched(collectStrings(commands, ['id']), testIdPatterns)).toEqual([]);
  });

  it("uses only the app's labels and text that it typed", () => {
    const typedPatterns = collectStrings(commands, ['inputText']).map(buildTemplatePattern);
    // A Maestro label is a regular expression.
    const labels = collectStrings(commands, LABEL_KEYS)
      .filter(label => !label.startsWith('$'))
      .map(label => label.replace(/\.\*|\\/g, ''));

    expect(listUnmatched(labels, [...labelPatterns, ...typedPatterns])).toEqual([]);
  });
});
