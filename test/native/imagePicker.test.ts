import './doubles/install';
import assert from 'node:assert';
import {imagePicker} from '../../src/native/imagePicker';
import type {PickerSource} from '../../src/services/types';
import {
  EXTERNAL_DIRECTORY,
  listAllFileUris,
  lockedPaths,
  readUri,
} from './doubles/fileSystem';
import {
  imagePickerModule,
  SELECTED_CROP_SIZE,
  setPickerScenario,
} from './doubles/imagePicker';
import {PLATFORMS, setPlatform} from './doubles/platform';

async function pickImageUri(source: PickerSource): Promise<string> {
  const result = await imagePicker.pickImage(source);
  assert(result.type === 'imageFile');
  return result.uri;
}

describe.each(PLATFORMS)('on %s', platform => {
  setPlatform(platform);

  describe.each(['camera', 'photo'] as const)('from the source %s', source => {
    test('returns the file URI of a free crop at full resolution', async () => {
      expect(readUri(await pickImageUri(source))).toBe(SELECTED_CROP_SIZE);
    });

    test('leaves no file except the crop', async () => {
      const uri = await pickImageUri(source);

      expect(listAllFileUris()).toEqual([uri]);
    });

    test('leaves no file when the crop is cancelled', async () => {
      setPickerScenario({cropErrorCode: 'E_PICKER_CANCELLED'});

      expect(await imagePicker.pickImage(source)).toEqual({type: 'cancelled'});
      expect(listAllFileUris()).toEqual([]);
    });

    test('rejects a corrupt image and leaves no file', async () => {
      setPickerScenario({cropErrorCode: 'E_NO_IMAGE_DATA_FOUND'});

      await expect(imagePicker.pickImage(source)).rejects.toThrow(
        'E_NO_IMAGE_DATA_FOUND',
      );
      expect(listAllFileUris()).toEqual([]);
    });
  });

  test.each(['heic', 'webp'])('crops a %s photo', async photoExtension => {
    setPickerScenario({photoExtension});

    expect(readUri(await pickImageUri('photo'))).toBe(SELECTED_CROP_SIZE);
  });

  test.each([
    ['photo', 'E_PICKER_CANCELLED', 'cancelled'],
    ['photo', 'E_NO_LIBRARY_PERMISSION', 'denied'],
    ['camera', 'E_NO_CAMERA_PERMISSION', 'denied'],
    ['camera', 'E_CAMERA_IS_NOT_AVAILABLE', 'noCamera'],
    ['camera', 'E_CANNOT_LAUNCH_CAMERA', 'noCamera'],
    ['camera', 'E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'noCamera'],
  ] as const)(
    'maps the %s error %s to %s',
    async (source, pickErrorCode, type) => {
      setPickerScenario({pickErrorCode});

      expect(await imagePicker.pickImage(source)).toEqual({type});
    },
  );

  test('returns the crop when the camera original cannot be deleted', async () => {
    lockedPaths.add(`${EXTERNAL_DIRECTORY}/Pictures`);

    expect(readUri(await pickImageUri('camera'))).toBe(SELECTED_CROP_SIZE);
  });

  test('deletes the files of an interrupted pick', async () => {
    await imagePickerModule.openCamera({cropping: true});
    await imagePicker.deleteTemporaryFiles();

    expect(listAllFileUris()).toEqual([]);
  });
});
