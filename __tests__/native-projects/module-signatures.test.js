import {
  adapterCalls,
  adapterKeys,
  externModules,
  kotlinModules,
  swiftModules,
} from '../../test-utils/native/module-declarations';
import {
  listCaptures,
  listProjectFiles,
  readProjectFile,
} from '../../test-utils/native/project-files';
import { listSyntaxErrors, parseSource } from '../../test-utils/native/syntax-trees';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/inkfield';
const IOS_ONLY_MODULES = ['CameraPermissionModule', 'DocumentScannerModule'];

const isPromiseParameter = ({ type }) => type === 'resolve' || type === 'reject';

describe('syntax', () => {
  it.each([
    ...listProjectFiles('ios/Inkfield', /\.swift$/),
    ...listProjectFiles(KOTLIN_DIRECTORY, /\.kt$/),
  ])('%s parses', filePath => {
    expect(listSyntaxErrors(parseSource(filePath))).toEqual([]);
  });

  it.each(['Broken.swift', 'Broken.kt'])('an unclosed brace in %s is an error', filePath => {
    expect(listSyntaxErrors(parseSource(filePath, 'class Broken {'))).not.toEqual([]);
  });
});

describe('signatures', () => {
  it('registers each Swift method with its own selector and parameter types', () => {
    expect(externModules).toEqual(swiftModules.map(({ name, methods }) => ({ name, methods })));
  });

  it('declares the same methods in Kotlin as in Swift', () => {
    const sharedModules = externModules.filter(({ name }) => !IOS_ONLY_MODULES.includes(name));

    expect(sharedModules).toMatchObject(
      kotlinModules.map(({ name, methods }) => ({ name, methods })),
    );
  });

  it('calls exactly the declared methods from JavaScript, with their argument counts', () => {
    const declaredCalls = externModules.flatMap(({ name: moduleName, methods }) =>
      methods.map(({ name: methodName, parameters }) => ({
        moduleName,
        methodName,
        argumentCount: parameters.filter(parameter => !isPromiseParameter(parameter)).length,
      })),
    );

    const methodCalls = adapterCalls.filter(({ methodName }) => methodName !== 'getConstants');

    expect(new Set(methodCalls)).toEqual(new Set(declaredCalls));
  });

  it.each(adapterKeys)('$moduleName has the event or constant $key', ({ moduleName, key }) => {
    const modules = [...swiftModules, ...kotlinModules].filter(({ name }) => name === moduleName);

    expect(modules.filter(({ source }) => source.includes(`"${key}"`))).toHaveLength(
      IOS_ONLY_MODULES.includes(moduleName) ? 1 : 2,
    );
  });

  // React Native refuses to load a module whose asynchronous method returns a value.
  it('gives each Kotlin @ReactMethod a block body and no return type', () => {
    const declarations = kotlinModules.flatMap(({ methodNodes }) =>
      methodNodes.map(node => node.text()),
    );

    expect(declarations.filter(text => !/^@ReactMethod\s+fun \w+\([^)]*\) \{/.test(text))).toEqual(
      [],
    );
  });
});

describe('Android registration', () => {
  it('constructs each module under its own name', () => {
    const packageSource = readProjectFile(`${KOTLIN_DIRECTORY}/modules/InkfieldPackage.kt`);

    expect(listCaptures(packageSource, /"(\w+)" to ::\1,/g)).toEqual(
      kotlinModules.map(({ name }) => name),
    );
  });

  it('adds the package to the application', () => {
    expect(readProjectFile(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
      'add(InkfieldPackage())',
    );
  });
});
