import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {
  INFO_PLIST_PATH,
  listBuildPhasePaths,
  listBuildSettings,
  listXcodeObjects,
  readPlist,
  readText,
  resolvePath,
  XCODE_PROJECT_PATH,
  xcodeObjects,
} from './projectFiles';

/** Supplied by the SDK, CocoaPods or the build. */
const GENERATED_PATH = /^System\/|Pods-|^\.\.\/build\/|\.app$/;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

test('defines every object ID that it uses', () => {
  const usedIds = readText(XCODE_PROJECT_PATH).match(/\b[0-9A-F]{24}\b/g);

  expect(new Set(usedIds)).toEqual(new Set(Object.keys(xcodeObjects)));
});

test.each(
  listXcodeObjects('PBXFileReference')
    .map(({path}) => path)
    .filter(path => !GENERATED_PATH.test(path)),
)('has the referenced file %s', path => {
  expect(existsSync(resolvePath(`ios/${path}`))).toBe(true);
});

test('compiles every source file', () => {
  const sourcePaths = readdirSync(resolvePath('ios/Headnote'))
    .filter(fileName => /\.(swift|mm?)$/.test(fileName))
    .map(fileName => `Headnote/${fileName}`);

  expect(new Set(listBuildPhasePaths('PBXSourcesBuildPhase'))).toEqual(
    new Set(sourcePaths),
  );
});

test('builds the dictionary before it copies resources', () => {
  const expectedOrder = ['Build dictionary', 'PBXResourcesBuildPhase'];
  const [{buildPhases}] = listXcodeObjects('PBXNativeTarget');
  const phaseNames = buildPhases.map(
    id => xcodeObjects[id].name ?? xcodeObjects[id].isa,
  );

  expect(phaseNames.filter(name => expectedOrder.includes(name))).toEqual(
    expectedOrder,
  );
});

test('registers the icon font', () => {
  expect(readPlist(INFO_PLIST_PATH).UIAppFonts).toEqual(
    readdirSync(
      resolvePath(
        'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      ),
    ),
  );
});

test('registers the headnote URL scheme', () => {
  expect(readPlist(INFO_PLIST_PATH).CFBundleURLTypes).toMatchObject([
    {CFBundleURLSchemes: ['headnote']},
  ]);
});

test('targets iPhone and iPad', () => {
  expect(listBuildSettings('TARGETED_DEVICE_FAMILY')).toEqual(['1,2', '1,2']);
});

test('rotates on iPhone', () => {
  expect(readPlist(INFO_PLIST_PATH).UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('has an app icon without the alpha channel that the App Store rejects', () => {
  const png = readFileSync(
    resolvePath('ios/Headnote/Images.xcassets/AppIcon.appiconset/AppIcon.png'),
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
