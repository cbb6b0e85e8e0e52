import type {ImageContent} from '../../src/services/types';
import {
  SAMPLE_PICTURES,
  type SamplePicture,
  type SamplePictureName,
} from '../pictures/samplePictures';

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export function createPictureContent(
  pictureName: SamplePictureName,
): ImageContent {
  const bytes = new TextEncoder().encode(SAMPLE_PICTURES[pictureName].svg);
  return {type: 'imageData', base64: encodeBase64(bytes), extension: 'svg'};
}

export function findSamplePicture(
  bytes: Uint8Array | undefined,
): SamplePicture | undefined {
  const text = new TextDecoder().decode(bytes);
  return Object.values(SAMPLE_PICTURES).find(picture => picture.svg === text);
}
