import { XMLParser, XMLValidator } from 'fast-xml-parser';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { existsSync } from 'node:fs';
import { dependencies, version } from '../../package.json';
import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
  ROOT_DIRECTORY,
} from '../../test-utils/native/project-files';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = 'android/app/src/main/res';

// Each element is parsed as an array, and attributes lose their namespace.
const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, elementPath, isLeaf, isAttribute) => !isAttribute,
});
const readRootElement = (filePath, name) => xmlParser.parse(readProjectFile(filePath))[name][0];
const listNames = (elements = []) => elements.map(({ name }) => name);

const xmlFiles = listProjectFiles('android/app/src', /\.xml$/);
const [application] = readRootElement(MAIN_MANIFEST, 'manifest').application;
const [mainActivity] = application.activity;
const buildScript = readProjectFile('android/app/build.gradle');

/** Returns the `type/name` of each resource that filePath defines. */
function listDefinedResources(filePath) {
  const [, type, name] = /\/res\/([a-z]+)[^/]*\/(\w+)\.xml$/.exec(filePath);
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  return Object.entries(readRootElement(filePath, 'resources')).flatMap(([valueType, elements]) =>
    listNames(elements).map(valueName => `${valueType}/${valueName}`),
  );
}

describe('resources', () => {
  it.each(xmlFiles)('%s is well-formed', filePath => {
    expect(XMLValidator.validate(readProjectFile(filePath))).toBe(true);
  });

  it('defines each resource that is referenced', () => {
    const definitions = listProjectFiles(RESOURCE_DIRECTORY, /\.xml$/).flatMap(
      listDefinedResources,
    );

    // AppCompat defines the names that start with abc_.
    const references = xmlFiles.flatMap(filePath =>
      listCaptures(readProjectFile(filePath), /[">]@([a-z]+\/(?!abc_)\w+)/g),
    );

    expect(difference(references, definitions)).toEqual([]);
  });

  it('translates each string into Spanish', () => {
    const readStrings = directory =>
      readRootElement(`${RESOURCE_DIRECTORY}/${directory}/strings.xml`, 'resources').string;

    expect(listNames(readStrings('values-es'))).toEqual(
      listNames(readStrings('values').filter(({ translatable }) => translatable !== 'false')),
    );
  });

  it('has an adaptive icon with a monochrome layer', () => {
    const iconPath = `${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`;

    expect(Object.keys(readRootElement(iconPath, 'adaptive-icon'))).toEqual([
      'background',
      'foreground',
      'monochrome',
    ]);
  });
});

describe('manifest', () => {
  it('keeps only the needed permissions of the app and its npm libraries in a release', () => {
    const libraryManifests = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(filePath => existsSync(`${ROOT_DIRECTORY}/${filePath}`));
    const permissions = [RELEASE_MANIFEST, MAIN_MANIFEST, ...libraryManifests].flatMap(
      filePath => readRootElement(filePath, 'manifest')['uses-permission'] ?? [],
    );
    const removals = permissions.filter(({ node }) => node === 'remove');

    expect(difference(uniq(listNames(permissions)), listNames(removals)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('turns backup off', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all stored data from %s', channel => {
    const rulesPath = `${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`;

    const [rules] = readRootElement(rulesPath, 'data-extraction-rules')[channel];

    expect(rules).toEqual({
      exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
        domain,
        path: '.',
      })),
    });
  });

  it.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])('receives PDFs through the %s action', action => {
    const intentFilter = mainActivity['intent-filter'].find(filter =>
      listNames(filter.action).includes(`android.intent.action.${action}`),
    );

    expect(intentFilter.data).toContainEqual({ mimeType: 'application/pdf' });
  });

  it('delivers an incoming file to the running activity', () => {
    expect(mainActivity.launchMode).toBe('singleTask');
  });
});

describe('build script', () => {
  it("has the app's id and version", () => {
    expect(listCaptures(buildScript, /(?:applicationId|versionName) "(.+)"/g)).toEqual([
      'app.inkfield',
      version,
    ]);
  });

  it('bundles the asset directory', () => {
    expect(buildScript).toContain('assets.srcDir "../../assets"');
  });

  it('verifies the assets before it builds', () => {
    expect(buildScript).toMatch(/"preBuild".*dependsOn verifyNativeAssets/);
  });

  it("holds no password but the debug keystore's", () => {
    expect(listCaptures(buildScript, /Password ["'](.+)["']/g)).toEqual(['android', 'android']);
  });
});
