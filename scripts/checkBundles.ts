/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join, relative} from 'node:path';
import {PROJECT_DIRECTORY} from './dictionary/paths';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/bundles');
const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';
const DEVELOPMENT_SOURCE = /^(dev|test|scripts|node_modules\/sql\.js)\//;

const HERMESC_PATH = join(
  PROJECT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runReactNative(
  command: string,
  options: Record<string, string> = {},
): string {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return execFileSync('npx', ['react-native', command, ...flags], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

function checkBundle(platform: Platform): void {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': join(OUTPUT_DIRECTORY, `${platform}-assets`),
  });

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sources.map(source =>
    relative(PROJECT_DIRECTORY, source),
  );
  assert(
    sourcePaths.includes('App.tsx'),
    `The source map for platform=${platform} does not list App.tsx`,
  );
  const developmentPaths = sourcePaths.filter(path =>
    DEVELOPMENT_SOURCE.test(path),
  );
  assert(
    developmentPaths.length === 0,
    `The bundle for platform=${platform} contains development code: ${developmentPaths.join(', ')}`,
  );

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1024 / 1024).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} modules, ${megabytes} MB of Hermes bytecode`,
  );
}

function checkAutolinking(): void {
  const {dependencies}: AutolinkingConfig = JSON.parse(
    runReactNative('config'),
  );
  assert(ML_KIT_PACKAGE in dependencies, `${ML_KIT_PACKAGE} is not autolinked`);
  for (const [packageName, {platforms}] of Object.entries(dependencies)) {
    const linkedPlatforms = PLATFORMS.filter(platform => platforms[platform]);
    const expectedPlatforms =
      packageName === ML_KIT_PACKAGE ? ['android'] : PLATFORMS;
    assert.deepEqual(
      linkedPlatforms,
      expectedPlatforms,
      `${packageName} is autolinked on [${linkedPlatforms}], expected [${expectedPlatforms}]`,
    );
  }
  console.log(
    `autolinking: ${Object.keys(dependencies).length} libraries, ML Kit on Android only`,
  );
}

function readWithoutWhitespace(path: string): string {
  return readFileSync(path, 'utf8').replace(/\s/g, '');
}

function checkCodegen(): void {
  const outputPath = join(OUTPUT_DIRECTORY, 'codegen');
  runReactNative('codegen', {platform: 'all', outputPath});

  const header = readWithoutWhitespace(
    join(
      outputPath,
      'build/generated/ios/ReactCodegen/HeadnoteSpec/HeadnoteSpec.h',
    ),
  );
  const implementation = readWithoutWhitespace(
    join(PROJECT_DIRECTORY, 'ios/Headnote/VisionTextRecognizer.mm'),
  );
  const signature = /-\(void\)recognizeText:[^;]+/.exec(header)?.[0];
  assert(
    signature && implementation.includes(signature),
    `VisionTextRecognizer.mm does not implement the generated signature=${signature}`,
  );
  console.log(
    'codegen: VisionTextRecognizer.mm matches its generated protocol',
  );
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
checkAutolinking();
checkCodegen();
PLATFORMS.forEach(checkBundle);
