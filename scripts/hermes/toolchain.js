const { execFileSync } = require('node:child_process');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PACKAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HOST = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[process.platform];

const HERMES_COMPILER_PATH = path.join(
  PACKAGE_DIRECTORY,
  `hermes-compiler/hermesc/${HOST}/hermesc`,
);
const HERMES_VM_PATH = path.join(PACKAGE_DIRECTORY, `hermes-engine-cli/${HOST}/hermes`);

/** Neither package has a binary for Linux on Arm. */
const HAS_HERMES_BINARIES = process.platform !== 'linux' || process.arch === 'x64';

/** Runs Metro in release mode. Minifying is left to the Hermes compiler. */
function buildBundle({ entryPath, platform, bundlePath, extraArguments }) {
  execFileSync(
    process.execPath,
    [
      path.join(PACKAGE_DIRECTORY, 'react-native/cli.js'),
      'bundle',
      '--dev=false',
      '--minify=false',
      `--entry-file=${entryPath}`,
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--assets-dest=${path.dirname(bundlePath)}`,
      ...extraArguments,
    ],
    { cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

module.exports = {
  buildBundle,
  HAS_HERMES_BINARIES,
  HERMES_COMPILER_PATH,
  HERMES_VM_PATH,
  ROOT_DIRECTORY,
};
