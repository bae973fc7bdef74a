// Builds the release bundle of each platform and compiles it to Hermes bytecode.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {relative, sep} from 'node:path';

const TOOLING_DIRECTORIES = ['bench', 'dev', 'e2e', 'test'];
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_ANDROID_MEGABYTES = 5.5;

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  {darwin: 'osx', linux: 'linux64', win32: 'win64'}[process.platform]
}-bin/hermesc`;

/** Uses the Metro and hermesc options of the Gradle release build. */
function buildBytecode(platform) {
  const bundlePath = `build/${platform}.js`;
  const metroArguments = [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  const hermesArguments = [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=build/${platform}.hbc`,
    bundlePath,
  ];
  execFileSync(process.execPath, metroArguments, {stdio: 'inherit'});
  execFileSync(HERMESC_PATH, hermesArguments, {stdio: 'inherit'});
}

function findToolingModules(platform) {
  const {sources} = JSON.parse(readFileSync(`build/${platform}.js.map`));
  return sources
    .map(source => relative('.', source))
    .filter(path => TOOLING_DIRECTORIES.includes(path.split(sep)[0]));
}

function getBytecodeMegabytes(platform) {
  return statSync(`build/${platform}.hbc`).size / BYTES_PER_MEGABYTE;
}

mkdirSync('build', {recursive: true});

for (const platform of ['android', 'ios']) {
  buildBytecode(platform);
  const megabytes = getBytecodeMegabytes(platform);
  console.log(`build/${platform}.hbc: ${megabytes.toFixed(2)} MB`);

  const toolingModules = findToolingModules(platform);
  assert.ok(
    toolingModules.length === 0,
    `The ${platform} bundle contains tooling modules: ${toolingModules.join(', ')}`,
  );
}

assert.ok(
  getBytecodeMegabytes('android') <= MAX_ANDROID_MEGABYTES,
  `build/android.hbc exceeds the limit of ${MAX_ANDROID_MEGABYTES} MB.`,
);
