// Describes our native modules as each language declares them, in one shape that tests can compare.
// A method is `{ name, parameters: [{ name, type }] }`. On iOS it also has its `selector`.
import { listCaptures, listProjectFiles, readProjectFile } from './project-files';
import { findNodes, listChildren, parseSource } from './syntax-trees';

// The parameter types that React Native's interop layer converts, by their name in each language.
const BRIDGED_TYPES = {
  'NSString *': 'string',
  String: 'string',
  BOOL: 'boolean',
  Bool: 'boolean',
  Boolean: 'boolean',
  'NSDictionary *': 'object',
  NSDictionary: 'object',
  ReadableMap: 'object',
  RCTPromiseResolveBlock: 'resolve',
  RCTPromiseRejectBlock: 'reject',
};

const PROMISE_PARAMETERS = ['resolve', 'reject'].map(name => ({ name, type: name }));

const listIdentifiers = node => listChildren(node, 'simple_identifier').map(child => child.text());

function describeParameter(name, nativeType) {
  if (!BRIDGED_TYPES[nativeType]) {
    throw new TypeError(`parameter '${name}' has type '${nativeType}', which is not bridged`);
  }
  return { name, type: BRIDGED_TYPES[nativeType] };
}

function describeParameterNode(node) {
  const nativeType = node.children().at(-1).text();
  return nativeType === 'Promise'
    ? PROMISE_PARAMETERS
    : describeParameter(listIdentifiers(node).at(-1), nativeType);
}

function describeSwiftMethod(node) {
  const [name] = listIdentifiers(node);
  const parameterNodes = listChildren(node, 'parameter');
  const labels = parameterNodes.map(parameter => `${listIdentifiers(parameter)[0]}:`);
  return {
    name,
    selector: name + labels.join('').replace(/^_/, ''),
    parameters: parameterNodes.map(describeParameterNode),
  };
}

function describeKotlinMethod(node) {
  return {
    name: listIdentifiers(node)[0],
    parameters: findNodes(node, 'parameter').flatMap(describeParameterNode),
  };
}

function describeExternMethod(declaration) {
  const parts = [...declaration.matchAll(/(\w+):\(([^)]+)\)(\w+)/g)];
  return {
    name: parts[0][1],
    selector: parts.map(([, label]) => `${label}:`).join(''),
    parameters: parts.map(([, , nativeType, name]) => describeParameter(name, nativeType)),
  };
}

function readModule(filePath, { namePattern, methodPattern, describeMethod }) {
  const source = readProjectFile(filePath);
  const methodNodes = findNodes(parseSource(filePath), 'function_declaration').filter(node =>
    methodPattern.test(node.text()),
  );
  const name = namePattern.exec(source)[1];
  return { name, source, methodNodes, methods: methodNodes.map(describeMethod) };
}

export const swiftModules = listProjectFiles('ios/Inkfield', /Module\.swift$/).map(filePath =>
  readModule(filePath, {
    namePattern: /^@objc\((\w+)\)\nclass/m,
    methodPattern: /^@objc func (?!constantsToExport)/,
    describeMethod: describeSwiftMethod,
  }),
);

export const kotlinModules = listProjectFiles('android/app/src', /Module\.kt$/).map(filePath =>
  readModule(filePath, {
    namePattern: /fun getName\(\): String = "(\w+)"/,
    methodPattern: /^@ReactMethod/,
    describeMethod: describeKotlinMethod,
  }),
);

export const externModules = listCaptures(
  readProjectFile('ios/Inkfield/Modules/NativeModules.m'),
  /RCT_EXTERN_MODULE\(([^@]+)@end/g,
).map(declaration => {
  const [header, ...methodDeclarations] = declaration.split('RCT_EXTERN_METHOD');
  return { name: header.split(',')[0], methods: methodDeclarations.map(describeExternMethod) };
});

function findAdapterNodes(pattern) {
  return listProjectFiles('src/native', /\.js$/).flatMap(filePath => [
    ...parseSource(filePath).findAll({
      rule: { pattern },
      constraints: { MODULE: { regex: '^[A-Z]\\w+Module$' } },
    }),
  ]);
}

export const adapterCalls = findAdapterNodes('$MODULE.$METHOD($$$ARGUMENTS)').map(node => ({
  moduleName: node.getMatch('MODULE').text(),
  methodName: node.getMatch('METHOD').text(),
  argumentCount: node.getMultipleMatches('ARGUMENTS').filter(match => match.isNamed()).length,
}));

/** The event names and constant names that the adapters expect. */
export const adapterKeys = [
  ...findAdapterNodes("subscribeToEvent($MODULE, '$KEY', $LISTENER)"),
  ...findAdapterNodes('const { $KEY } = $MODULE.getConstants()'),
  ...findAdapterNodes('$MODULE.getConstants().$KEY'),
].map(node => ({ moduleName: node.getMatch('MODULE').text(), key: node.getMatch('KEY').text() }));
