// Runs autolinking and codegen for both platforms. Neither needs an SDK.
import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeScript } from './runCommand.mjs';

const OUTPUT_DIRECTORY = 'build/codegen';

function readPackageJson(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

const nativePackageNames = Object.keys(
  readPackageJson('.').dependencies,
).filter(name => existsSync(`node_modules/${name}/android`));

function checkAutolinking(platform) {
  const { project, dependencies } = JSON.parse(
    runReactNativeScript('cli.js', ['config', `--platform=${platform}`]),
  );
  assert(project[platform], `${platform}: the CLI finds no native project`);
  for (const name of nativePackageNames) {
    assert(
      dependencies[name]?.platforms[platform],
      `${platform}: ${name} is not autolinked`,
    );
  }
  console.log(`${platform}: ${nativePackageNames.length} packages autolinked`);
}

function checkCodegen(platform) {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedNames = readdirSync(outputDirectory, { recursive: true }).map(
    generatedPath => path.basename(generatedPath),
  );
  const specNames = nativePackageNames.flatMap(
    name => readPackageJson(`node_modules/${name}`).codegenConfig?.name ?? [],
  );
  for (const specName of specNames) {
    assert(
      generatedNames.includes(specName),
      `${platform}: codegen produced nothing for ${specName}`,
    );
  }
  console.log(`${platform}: ${specNames.length} codegen specs generated`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
for (const platform of ['android', 'ios']) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
