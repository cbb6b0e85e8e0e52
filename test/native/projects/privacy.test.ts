import {dependencies} from '../../../react-native.config';
import {
  INFO_PLIST_PATH,
  listAttributes,
  listBuildPhasePaths,
  MAIN_MANIFEST_PATH,
  readPlist,
  readXml,
} from './projectFiles';

describe('the Android project', () => {
  const manifest = readXml(MAIN_MANIFEST_PATH);

  test('removes INTERNET from release builds', () => {
    const releaseManifest = readXml(
      'android/app/src/release/AndroidManifest.xml',
    );

    expect(listAttributes(releaseManifest, 'uses-permission')).toEqual([
      {name: 'android.permission.INTERNET', node: 'remove'},
    ]);
  });

  test('declares only the camera permission, and storage up to Android 10', () => {
    const storageLimit = {maxSdkVersion: '29', node: 'replace'};

    expect(listAttributes(manifest, 'uses-permission')).toEqual([
      {name: 'android.permission.CAMERA'},
      {name: 'android.permission.READ_EXTERNAL_STORAGE', ...storageLimit},
      {name: 'android.permission.WRITE_EXTERNAL_STORAGE', ...storageLimit},
    ]);
  });

  test('turns backup off', () => {
    expect(listAttributes(manifest, 'application')).toMatchObject([
      {allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules'},
    ]);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes all app storage from %s',
    tagName => {
      const rules = readXml(
        'android/app/src/main/res/xml/data_extraction_rules.xml',
      );

      expect(
        listAttributes(rules.getElementsByTagName(tagName)[0], 'exclude'),
      ).toEqual(
        ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
          domain,
          path: '.',
        })),
      );
    },
  );
});

describe('the iOS project', () => {
  const infoPlist = readPlist(INFO_PLIST_PATH);

  test('does not link ML Kit', () => {
    expect(
      dependencies['@react-native-ml-kit/text-recognition'].platforms,
    ).toEqual({ios: null});
  });

  test('asks only for the camera and photos, and says why', () => {
    const usageDescriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Chinese text'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('Chinese text'),
    });
  });

  test.each([
    'RCTAsyncStorageExcludeFromBackup',
    'RNNitroSQLite_DatabaseLocation',
    'UIFileSharingEnabled',
  ])('keeps data private and out of backups by not setting %s', key => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  test('declares no tracking and no collected data', () => {
    expect(readPlist('ios/Headnote/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
    });
  });

  test('packages the privacy manifest', () => {
    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(
      'Headnote/PrivacyInfo.xcprivacy',
    );
  });
});
