import './doubles/install';
import type {TextLine} from '@react-native-ml-kit/text-recognition';
import {Image} from 'react-native';
import {getTiltAngle} from '../../src/native/recognition/geometry';
import {textRecognizer} from '../../src/native/recognition/textRecognizer';
import type {OcrLine} from '../../src/services/types';
import {setPlatform} from './doubles/platform';
import {mlKitModule, visionModule} from './doubles/recognizers';

const IMAGE_URI = 'file:///data/image.jpg';

describe('with ML Kit on Android', () => {
  const frame = {left: 10, top: 20, width: 300, height: 40};

  function recognizeBlocks(
    ...blocks: Partial<TextLine>[][]
  ): Promise<OcrLine[]> {
    mlKitModule.recognize.mockResolvedValue({
      blocks: blocks.map(lines => ({lines})),
    });
    return textRecognizer.recognise(IMAGE_URI);
  }

  setPlatform('android');

  test('requests the Chinese model', async () => {
    await recognizeBlocks();

    expect(mlKitModule.recognize).toHaveBeenCalledWith(IMAGE_URI, 'Chinese');
  });

  test('returns the text, box and confidence of a line', async () => {
    expect(
      await recognizeBlocks([{text: '面馆', confidence: 0.4, frame}]),
    ).toEqual([
      {text: '面馆', confidence: 0.4, box: {x: 10, y: 20, w: 300, h: 40}},
    ]);
  });

  test('returns the lines of every block', async () => {
    const lines = await recognizeBlocks(
      [
        {text: '一', frame},
        {text: '二', frame},
      ],
      [{text: '三', frame}],
    );

    expect(lines.map(line => line.text)).toEqual(['一', '二', '三']);
  });

  test('omits a line without a frame', async () => {
    expect(await recognizeBlocks([{text: '面馆'}])).toEqual([]);
  });

  test('takes the angle from the corner points', async () => {
    const cornerPoints = [
      {x: 4, y: 0},
      {x: 104, y: 10},
      {x: 100, y: 50},
      {x: 0, y: 40},
    ] as const;
    const [line] = await recognizeBlocks([{frame, cornerPoints}]);

    expect(line.angle).toBeCloseTo(0.0997, 4);
  });

  test('rejects when ML Kit fails', async () => {
    mlKitModule.recognize.mockRejectedValue(
      new Error('Text recognition failed'),
    );

    await expect(textRecognizer.recognise(IMAGE_URI)).rejects.toThrow(
      'Text recognition failed',
    );
  });
});

describe('with Vision on iOS, for an image of 800 by 400 pixels', () => {
  function recognizeCorners(
    ...corners: [x: number, y: number][]
  ): Promise<OcrLine[]> {
    visionModule.recognizeText.mockResolvedValue([
      {
        text: '麵館',
        confidence: 0.5,
        corners: corners.map(([x, y]) => ({x, y})),
      },
    ]);
    return textRecognizer.recognise(IMAGE_URI);
  }

  setPlatform('ios');
  beforeEach(() => {
    jest
      .spyOn(Image, 'getSize')
      .mockImplementation(async () => ({width: 800, height: 400}));
  });

  test('converts normalised corners to pixels from the top left', async () => {
    expect(
      await recognizeCorners(
        [0.25, 0.875],
        [0.75, 0.875],
        [0.75, 0.75],
        [0.25, 0.75],
      ),
    ).toEqual([
      {
        text: '麵館',
        confidence: 0.5,
        box: {x: 200, y: 50, w: 400, h: 50},
        angle: 0,
      },
    ]);
  });

  describe('with a line that descends to the right', () => {
    let line: OcrLine;

    beforeEach(async () => {
      [line] = await recognizeCorners(
        [0.25, 0.875],
        [0.75, 0.75],
        [0.625, 0.5],
        [0.125, 0.625],
      );
    });

    test('encloses all four corners in the box', () => {
      expect(line.box).toEqual({x: 100, y: 50, w: 500, h: 150});
    });

    test('measures a clockwise angle in pixel coordinates', () => {
      expect(line.angle).toBeCloseTo(0.1244, 4);
    });
  });

  test('rejects when Vision fails', async () => {
    visionModule.recognizeText.mockRejectedValue(new Error('E_INVALID_IMAGE'));

    await expect(textRecognizer.recognise(IMAGE_URI)).rejects.toThrow(
      'E_INVALID_IMAGE',
    );
  });
});

test.each([
  ['a row tilted anticlockwise', {x: 100, y: -10}, -0.0997],
  ['an upright column', {x: 0, y: 100}, 0],
  ['a column tilted clockwise', {x: -10, y: 100}, 0.0997],
  ['an upside-down row tilted clockwise', {x: -100, y: -10}, 0.0997],
])(
  'measures the tilt of %s from the nearest axis',
  (_name, end, expectedAngle) => {
    expect(getTiltAngle([{x: 0, y: 0}, end])).toBeCloseTo(expectedAngle, 4);
  },
);
