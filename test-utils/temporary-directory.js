import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() =>
  directories.forEach(directory => rmSync(directory, { recursive: true, force: true })),
);

/** Creates a directory that is removed after the test file has run. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'inkfield-test-'));
  directories.push(directory);
  return directory;
}
