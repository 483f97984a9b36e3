import { parse as parseXcodeProject } from '@bacons/xcode/json';
import fontkit from '@pdf-lib/fontkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { version } from '../../package.json';
import fontCatalog from '../../src/fonts/font-catalog.json';
import { LANGUAGES } from '../../src/i18n/create-i18n';
import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
  ROOT_DIRECTORY,
} from '../../test-utils/native/project-files';

const IMAGE_DIRECTORY = 'ios/Inkfield/Images.xcassets';
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // Never shown. App Store Connect requires it because libraries link the Photos framework.
  'NSPhotoLibraryUsageDescription',
];

const fontNames = Object.values(fontCatalog)
  .flatMap(Object.values)
  .map(({ name }) => name);
const infoPlist = plist.parse(readProjectFile('ios/Inkfield/Info.plist'));
const privacyManifest = plist.parse(readProjectFile('ios/Inkfield/PrivacyInfo.xcprivacy'));
const { objects, rootObject } = parseXcodeProject(
  readProjectFile('ios/Inkfield.xcodeproj/project.pbxproj'),
);
const target = objects[objects[rootObject].targets[0]];
const buildPhases = target.buildPhases.map(id => objects[id]);

/** Resolves a file reference through its groups, to a path relative to the repository. */
function resolveReferencePath(id) {
  const groupId = Object.keys(objects).find(key => objects[key].children?.includes(id));
  return groupId ? path.posix.join(resolveReferencePath(groupId), objects[id].path ?? '') : 'ios';
}

function listPhaseFiles(phaseType) {
  return buildPhases
    .find(({ isa }) => isa === phaseType)
    .files.map(id => objects[id].fileRef)
    .flatMap(id => objects[id].children ?? id)
    .map(resolveReferencePath)
    .sort();
}

describe('Xcode project', () => {
  it('refers only to objects that exist', () => {
    const ids = listCaptures(JSON.stringify(objects), /"([0-9A-F]{24})"/g);

    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  it('compiles every source file', () => {
    expect(listPhaseFiles('PBXSourcesBuildPhase')).toEqual(
      listProjectFiles('ios/Inkfield', /\.(swift|m)$/),
    );
  });

  it('bundles the fonts, the tax forms and every resource file', () => {
    expect(listPhaseFiles('PBXResourcesBuildPhase')).toEqual([
      'assets/fonts',
      'assets/tax-forms',
      ...listProjectFiles('ios/Inkfield', /\.(xcassets|storyboard|xcprivacy|strings)$/),
    ]);
  });

  it('verifies the assets before it compiles', () => {
    const sourcesIndex = buildPhases.findIndex(({ isa }) => isa === 'PBXSourcesBuildPhase');

    expect(buildPhases.slice(0, sourcesIndex).map(phase => phase.shellScript)).toContainEqual(
      expect.stringContaining('scripts/verify-native-assets.js'),
    );
  });

  it("has the app's bundle id and version in each configuration", () => {
    const { buildConfigurations } = objects[target.buildConfigurationList];
    const buildSettings = { PRODUCT_BUNDLE_IDENTIFIER: 'app.inkfield', MARKETING_VERSION: version };

    expect(buildConfigurations.map(id => objects[id])).toMatchObject([
      { name: 'Debug', buildSettings },
      { name: 'Release', buildSettings },
    ]);
  });
});

describe('Info.plist', () => {
  it('describes no usage beyond what the app needs', () => {
    expect(Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual(
      USAGE_DESCRIPTION_KEYS,
    );
  });

  it.each(LANGUAGES)('has each usage description in language %s', language => {
    const strings = readProjectFile(`ios/Inkfield/${language}.lproj/InfoPlist.strings`);

    expect(listCaptures(strings, /^"(NS\w+)" = "[^"]+";$/gm)).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  it("declares the app's languages, so that system menus are translated", () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  it("declares the catalog's fonts and the icon font", () => {
    expect(infoPlist.UIAppFonts).toEqual([
      ...fontNames.map(name => `fonts/${name}.ttf`),
      'MaterialDesignIcons.ttf',
    ]);
  });

  it('opens PDFs from other apps in place', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['com.adobe.pdf'] }],
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  it('hides the stored documents from the Files app', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
  });

  it('names a scene delegate that exists', () => {
    const [{ UISceneDelegateClassName }] =
      infoPlist.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readProjectFile(`ios/Inkfield/${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });
});

describe('privacy manifest', () => {
  it('declares no tracking and no collected data', () => {
    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'gives a reason for the %s APIs',
    category => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );
});

describe('assets', () => {
  it.each(fontNames)('%s is the PostScript name by which iOS finds the font', name => {
    const font = fontkit.create(readFileSync(`${ROOT_DIRECTORY}/assets/fonts/${name}.ttf`));

    expect(font.postscriptName).toBe(name);
  });

  it.each(listProjectFiles(IMAGE_DIRECTORY, /\.(appiconset|imageset)$/))(
    '%s has the images that it lists',
    directory => {
      const { images } = JSON.parse(readProjectFile(`${directory}/Contents.json`));
      const listedPaths = images.flatMap(({ filename }) =>
        filename ? `${directory}/${filename}` : [],
      );

      expect(listProjectFiles(directory, /\.png$/)).toEqual(listedPaths);
    },
  );

  it('has an app icon with no alpha channel', () => {
    const [COLOR_TYPE_OFFSET, COLOR_TYPE_RGB] = [25, 2];

    const png = readFileSync(
      `${ROOT_DIRECTORY}/${IMAGE_DIRECTORY}/AppIcon.appiconset/app-icon.png`,
    );

    expect(png[COLOR_TYPE_OFFSET]).toBe(COLOR_TYPE_RGB);
  });
});
