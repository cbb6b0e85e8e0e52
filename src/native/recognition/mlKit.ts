import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import type {OcrLine} from '../../services/types';
import {getTiltAngle} from './geometry';

/** Omits a line without a frame, since the user could not select it. */
export async function recognizeWithMlKit(imageUri: string): Promise<OcrLine[]> {
  const {blocks} = await TextRecognition.recognize(
    imageUri,
    TextRecognitionScript.CHINESE,
  );
  return blocks
    .flatMap(block => block.lines)
    .flatMap(({text, confidence, frame, cornerPoints}) => {
      if (!frame) {
        return [];
      }
      return {
        text,
        confidence,
        box: {x: frame.left, y: frame.top, w: frame.width, h: frame.height},
        angle: cornerPoints && getTiltAngle(cornerPoints),
      };
    });
}
