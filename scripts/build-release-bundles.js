// Builds each phone's release bundle and compiles it to Hermes bytecode, as Xcode and Gradle do.
// It needs no platform SDK. Arguments, such as --max-workers 2, go to `react-native bundle`.
const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const {
  buildBundle,
  HAS_HERMES_BINARIES,
  HERMES_COMPILER_PATH,
  ROOT_DIRECTORY,
} = require('./hermes/toolchain');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/release-bundles');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test-utils', '__tests__', 'e2e', 'benchmarks', 'scripts'];

function assertNoDevelopmentSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources
    .map(source => path.relative(ROOT_DIRECTORY, source))
    .filter(source => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]));
  if (developmentSources.length > 0) {
    throw new Error(`the release bundle contains ${developmentSources.join(', ')}`);
  }
}

function buildReleaseBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildBundle({
    entryPath: 'index.js',
    platform,
    bundlePath,
    extraArguments: [`--sourcemap-output=${sourceMapPath}`, ...process.argv.slice(2)],
  });
  assertNoDevelopmentSources(sourceMapPath);
  if (!HAS_HERMES_BINARIES) {
    console.warn(`${platform}: bundled but not compiled: hermesc does not run on ${process.arch}`);
    return;
  }
  execFileSync(
    HERMES_COMPILER_PATH,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  console.log(`${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(buildReleaseBundle);
