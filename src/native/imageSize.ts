import {Image} from 'react-native';
import type {ImageSize} from '../services/types';

/**
 * `Image.getSize` reads the file's header without downsampling and applies the
 * EXIF orientation on both platforms.
 */
export async function getImageSize(imageUri: string): Promise<ImageSize> {
  const {width, height} = await Image.getSize(imageUri);
  // Android rejects a file that is not an image; iOS resolves with 0 by 0.
  if (width === 0 || height === 0) {
    throw new Error(`imageUri=${imageUri} is not a decodable image`);
  }
  return {width, height};
}
