/** Values that native files repeat because they cannot import TypeScript. */
import appConfig from '../../../app.json';
import {version} from '../../../package.json';
import {
  DATABASE_FILE_NAME,
  VERSION_FILE_NAME,
} from '../../../scripts/dictionary/paths';
import {THEMES} from '../../../src/design-system/themes';
import {MAX_IMAGE_MEGABYTES} from '../../../src/storage/imageFiles';
import {MAX_TEXT_LENGTH} from '../../../src/text/passageText';
import {listBuildPhasePaths, listBuildSettings, readText} from './projectFiles';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/headnote/reader';

describe('the version in package.json', () => {
  test('is the version in app.json', () => {
    expect(appConfig.version).toBe(version);
  });

  test('is the Android version', () => {
    expect(readText('android/app/build.gradle')).toContain(
      `versionName "${version}"`,
    );
  });

  test('is the iOS version in both configurations', () => {
    expect(listBuildSettings('MARKETING_VERSION')).toEqual([version, version]);
  });
});

test.each([
  `${KOTLIN_DIRECTORY}/MainActivity.kt`,
  'ios/Headnote/SceneDelegate.swift',
])('%s starts the component named in app.json', path => {
  expect(readText(path)).toContain(`"${appConfig.name}"`);
});

describe.each([DATABASE_FILE_NAME, VERSION_FILE_NAME])('%s', fileName => {
  test('is an Android asset', () => {
    expect(readText('android/app/dictionary.gradle')).toContain(
      `"${fileName}"`,
    );
  });

  test('is an iOS resource', () => {
    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(
      `../build/dictionary/${fileName}`,
    );
  });
});

describe.each([
  ['paper', 'values', 0],
  ['night', 'values-night', 1],
] as const)(
  'the background of the %s theme',
  (themeName, resourceDirectory, colorIndex) => {
    const {background} = THEMES[themeName].colors;

    test('is the Android launch colour', () => {
      expect(
        readText(`android/app/src/main/res/${resourceDirectory}/colors.xml`),
      ).toContain(`<color name="page_background">${background}</color>`);
    });

    test('is the iOS launch colour', () => {
      const {colors} = JSON.parse(
        readText(
          'ios/Headnote/Images.xcassets/PageBackground.colorset/Contents.json',
        ),
      );
      const {red, green, blue} = colors[colorIndex].color.components;

      expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(background);
    });
  },
);

test.each([
  `${KOTLIN_DIRECTORY}/ShareInbox.kt`,
  'patches/@react-native-clipboard+clipboard+1.17.1.patch',
])('%s has the image size limit of the app', path => {
  expect(readText(path)).toContain(`= ${MAX_IMAGE_MEGABYTES} * 1024 * 1024`);
});

test('ShareInbox.kt has the text length limit of the app', () => {
  const match = /MAX_TEXT_CODE_POINT_COUNT: Int = ([\d_]+)/.exec(
    readText(`${KOTLIN_DIRECTORY}/ShareInbox.kt`),
  );

  expect(Number(match?.[1].replaceAll('_', ''))).toBe(MAX_TEXT_LENGTH);
});
