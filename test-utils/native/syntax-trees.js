import { readProjectFile } from './project-files';

// ast-grep is a native addon that accepts one registration a process, so Jest must not reload it.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
const { parse, registerDynamicLanguage } = nodeRequire('@ast-grep/napi');

registerDynamicLanguage({
  kotlin: nodeRequire('@ast-grep/lang-kotlin'),
  swift: nodeRequire('@ast-grep/lang-swift'),
});

const LANGUAGES_BY_EXTENSION = { js: 'JavaScript', kt: 'kotlin', swift: 'swift' };

export function parseSource(filePath, source = readProjectFile(filePath)) {
  return parse(LANGUAGES_BY_EXTENSION[filePath.split('.').at(-1)], source).root();
}

export function findNodes(node, kind) {
  return [...node.findAll({ rule: { kind } })];
}

export function listChildren(node, kind) {
  return [...node.children()].filter(child => child.kind() === kind);
}

/** The parser marks unexpected text as an ERROR node, and a missing token as an empty leaf. */
export function listSyntaxErrors(node) {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) {
    return [`line ${node.range().start.line + 1}: ${node.kind()}`];
  }
  return [...node.children()].flatMap(listSyntaxErrors);
}
