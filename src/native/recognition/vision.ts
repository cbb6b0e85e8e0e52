import type {OcrLine} from '../../services/types';
import {getImageSize} from '../imageSize';
import {getVisionModule} from '../specs/NativeVisionTextRecognizer';
import {getBoundingBox, getTiltAngle} from './geometry';

export async function recognizeWithVision(
  imageUri: string,
): Promise<OcrLine[]> {
  const {width, height} = await getImageSize(imageUri);
  const lines = await getVisionModule().recognizeText(imageUri);
  return lines.map(({text, confidence, corners}) => {
    const pixelCorners = corners.map(({x, y}) => ({
      x: x * width,
      y: (1 - y) * height,
    }));
    return {
      text,
      confidence,
      box: getBoundingBox(pixelCorners),
      angle: getTiltAngle(pixelCorners),
    };
  });
}
