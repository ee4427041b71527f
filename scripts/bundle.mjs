// Builds both release bundles as Hermes bytecode and checks what they contain.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand, runReactNativeScript } from './runCommand.mjs';

const OUTPUT_DIRECTORY = 'build/bundles';
const MAX_ANDROID_BYTE_COUNT = 2_750_000;
const FORBIDDEN_SOURCE =
  /^(dev|test)\/|\.test\.tsx?$|node_modules\/(sql\.js|react-native-web)\//;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return { sourceMapPath, byteCount: statSync(bytecodePath).size };
}

function listForbiddenSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => FORBIDDEN_SOURCE.test(source));
}

function formatByteCount(byteCount) {
  return `${byteCount.toLocaleString('en-US')} bytes`;
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const { sourceMapPath, byteCount } = buildBundle(platform);
  console.log(`${platform}: ${formatByteCount(byteCount)} of Hermes bytecode`);
  for (const source of listForbiddenSources(sourceMapPath)) {
    reportFailure(`${platform}: the release bundle contains ${source}`);
  }
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTE_COUNT) {
    reportFailure(
      `android: the bytecode exceeds ${formatByteCount(MAX_ANDROID_BYTE_COUNT)}`,
    );
  }
}
