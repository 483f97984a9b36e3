// Reads the files of the two phone projects. Paths are relative to the repository.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export function readProjectFile(filePath) {
  return readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
}

export function listProjectFiles(directory, namePattern) {
  return [...readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })]
    .filter(name => namePattern.test(name))
    .map(name => `${directory}/${name}`)
    .sort();
}

/** Returns the first capture group of each match of the global pattern. */
export function listCaptures(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
