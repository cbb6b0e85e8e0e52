/**
 * ImageCropPicker.java and the patched ImageCropPicker.mm. A cropped file holds
 * its size as text, such as "3000x900".
 */
import {randomUUID} from 'node:crypto';
import {
  CACHE_DIRECTORY,
  createFile,
  EXTERNAL_CACHE_DIRECTORY,
  EXTERNAL_DIRECTORY,
} from './fileSystem';
import {createNativeError, isAndroid} from './platform';

interface PickerOptions {
  cropping?: boolean;
  freeStyleCropEnabled?: boolean;
  width?: number;
  height?: number;
}

interface PickerScenario {
  photoExtension?: string;
  /** Rejects before a picture is chosen. */
  pickErrorCode?: string;
  /** Rejects after a picture is chosen. */
  cropErrorCode?: string;
}

/** The area that the user selects in a free crop. */
export const SELECTED_CROP_SIZE = '3000x900';

let scenario: PickerScenario = {};

export function setPickerScenario(newScenario: PickerScenario): void {
  scenario = newScenario;
}

beforeEach(() => setPickerScenario({}));

function getCropSize(options: PickerOptions): string {
  const defaultLength = isAndroid() ? 0 : 200;
  const {width = defaultLength, height = defaultLength} = options;
  if (width > 0 && height > 0) {
    return `${width}x${height}`;
  }
  return options.freeStyleCropEnabled ? SELECTED_CROP_SIZE : '3000x4000';
}

function cropImage(sourcePath: string, options: PickerOptions): {path: string} {
  const path = createFile(
    `${CACHE_DIRECTORY}/react-native-image-crop-picker/${randomUUID()}.jpg`,
    getCropSize(options),
  );
  if (scenario.cropErrorCode) {
    throw createNativeError(scenario.cropErrorCode);
  }
  // uCrop's native decoder reads only JPEG and PNG.
  if (isAndroid() && !/\.(jpg|png)$/.test(sourcePath)) {
    throw createNativeError('E_NO_IMAGE_DATA_FOUND');
  }
  return {path: isAndroid() ? `file://${path}` : path};
}

function chooseImage(androidPath: string): string {
  if (scenario.pickErrorCode) {
    throw createNativeError(scenario.pickErrorCode);
  }
  return isAndroid() ? createFile(androidPath, 'original') : '';
}

export const imagePickerModule = {
  openCamera: async (options: PickerOptions) =>
    cropImage(chooseImage(`${EXTERNAL_DIRECTORY}/Pictures/image.jpg`), options),

  openCropper: async (options: PickerOptions & {path: string}) =>
    cropImage(options.path, options),

  async openPicker(options: PickerOptions) {
    const {photoExtension = 'jpg'} = scenario;
    const copyPath = chooseImage(
      `${EXTERNAL_CACHE_DIRECTORY}/temp/copy.${photoExtension}`,
    );
    if (options.cropping) {
      return cropImage(copyPath, options);
    }
    const path = ['jpg', 'png'].includes(photoExtension)
      ? copyPath
      : createFile(`${EXTERNAL_DIRECTORY}/Pictures/converted.jpg`, 'original');
    return {path: `file://${path}`};
  },
};
