import type {TextLine} from '@react-native-ml-kit/text-recognition';
import type {VisionLine} from '../../../src/native/specs/NativeVisionTextRecognizer';

export const mlKitModule = {
  recognize: jest.fn<
    Promise<{blocks: {lines: Partial<TextLine>[]}[]}>,
    [imageUri: string, script: string]
  >(),
};

export const visionModule = {
  recognizeText: jest.fn<Promise<VisionLine[]>, [imageUri: string]>(),
};

beforeEach(() => {
  mlKitModule.recognize.mockReset();
  visionModule.recognizeText.mockReset();
});
