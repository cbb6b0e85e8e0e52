import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import ImageCropPicker from 'react-native-image-crop-picker';
import type {
  Image,
  Options,
  PickerErrorCode,
} from 'react-native-image-crop-picker';
import type {ImagePicker, PickerResult, PickerSource} from '../services/types';
import {deleteIfExists, listDirectory} from './fileSystem';

const CROP_OPTIONS = {
  mediaType: 'photo',
  cropping: true,
  freeStyleCropEnabled: true,
  // 0 keeps the crop's resolution and aspect ratio; iOS needs the patch for this.
  width: 0,
  height: 0,
  cropperToolbarTitle: 'Crop to the text',
  // Android only. The cropper is dark like Picture Select, which follows it.
  cropperToolbarColor: '#161311',
  cropperToolbarWidgetColor: '#F5EEE7',
  cropperActiveWidgetColor: '#E08B56',
  cropperStatusBarLight: false,
} satisfies Options;

const RESULTS_BY_ERROR_CODE: Partial<Record<PickerErrorCode, PickerResult>> = {
  E_PICKER_CANCELLED: {type: 'cancelled'},
  E_NO_CAMERA_PERMISSION: {type: 'denied'},
  E_NO_LIBRARY_PERMISSION: {type: 'denied'},
  E_CAMERA_IS_NOT_AVAILABLE: {type: 'noCamera'},
  E_CANNOT_LAUNCH_CAMERA: {type: 'noCamera'},
  E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR: {type: 'noCamera'},
};

async function pickAndCrop(source: PickerSource): Promise<Image> {
  if (source === 'camera') {
    return ImageCropPicker.openCamera(CROP_OPTIONS);
  }
  if (Platform.OS === 'ios') {
    return ImageCropPicker.openPicker(CROP_OPTIONS);
  }
  // Android's cropper fails on HEIC and WebP. Picking without it converts them to JPEG.
  const {path} = await ImageCropPicker.openPicker({mediaType: 'photo'});
  return ImageCropPicker.openCropper({...CROP_OPTIONS, path});
}

/** Android writes uncropped pictures to disk; iOS keeps them in memory. */
async function deleteOriginals(): Promise<void> {
  if (Platform.OS === 'android') {
    await deleteIfExists(`${RNFS.ExternalDirectoryPath}/Pictures`);
    await deleteIfExists(`${RNFS.ExternalCachesDirectoryPath}/temp`);
  }
}

async function deleteCrops(retainedPath?: string): Promise<void> {
  const files = await listDirectory(
    `${RNFS.TemporaryDirectoryPath}/react-native-image-crop-picker`,
  );
  await Promise.all(
    files
      .filter(({name}) => !retainedPath?.endsWith(`/${name}`))
      .map(({path}) => deleteIfExists(path)),
  );
}

/**
 * The library's `clean` skips the originals and asks for the storage permission
 * on Android 10. A file that cannot be deleted is left for the next call.
 */
async function deletePickerFiles(retainedPath?: string): Promise<void> {
  await Promise.allSettled([deleteOriginals(), deleteCrops(retainedPath)]);
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    try {
      const {path} = await pickAndCrop(source);
      await deletePickerFiles(path);
      return {
        type: 'imageFile',
        uri: Platform.OS === 'ios' ? `file://${path}` : path,
      };
    } catch (error) {
      await deletePickerFiles();
      const {code} = error as {code: PickerErrorCode};
      const result = RESULTS_BY_ERROR_CODE[code];
      if (!result) {
        throw error;
      }
      return result;
    }
  },

  deleteTemporaryFiles: () => deletePickerFiles(),
};
