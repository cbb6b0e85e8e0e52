import fc from 'fast-check';
import type {PositionedLine} from '../../../../src/screens/PictureSelect/domain/layoutLine';
import {generateNumber, type Layout} from './layouts';
import {FONT_SIZE, rotateLine} from './typesetting';

interface CaptureConditions {
  maxTiltDegrees: number;
  isAngleReported: boolean;
}

/** A layout as a recogniser reports it. */
interface Capture extends Layout {
  shuffledLines: PositionedLine[];
}

const DEGREE = Math.PI / 180;
const MAX_JITTER = 0.07 * FONT_SIZE;
const MAX_PADDING = 0.14 * FONT_SIZE;
const MAX_ANGLE_ERROR = 0.5 * DEGREE;

export const CAPTURE_CONDITIONS: [string, CaptureConditions][] = [
  ['upright', {maxTiltDegrees: 0, isAngleReported: false}],
  ['tilted, without angles', {maxTiltDegrees: 15, isAngleReported: false}],
  ['tilted, with angles', {maxTiltDegrees: 30, isAngleReported: true}],
];

function generateJitteredLine(
  {text, box}: PositionedLine,
  padding: number,
): fc.Arbitrary<PositionedLine> {
  const generateNear = (value: number) =>
    generateNumber(value - MAX_JITTER, value + MAX_JITTER);
  return fc.record({
    text: fc.constant(text),
    box: fc.record({
      x: generateNear(box.x - padding),
      y: generateNear(box.y - padding),
      w: generateNear(box.w + 2 * padding),
      h: generateNear(box.h + 2 * padding),
    }),
  });
}

/** Pads, jitters, tilts and shuffles the lines of each layout. */
export function generateCapture(
  layouts: fc.Arbitrary<Layout>,
  {maxTiltDegrees, isAngleReported}: CaptureConditions,
): fc.Arbitrary<Capture> {
  const tilts = generateNumber(
    -maxTiltDegrees * DEGREE,
    maxTiltDegrees * DEGREE,
  );
  const angleErrors = generateNumber(-MAX_ANGLE_ERROR, MAX_ANGLE_ERROR);
  const captures = fc
    .tuple(layouts, tilts, generateNumber(0, MAX_PADDING))
    .chain(([layout, tilt, padding]) => {
      const capturedLines = layout.lines.map(line =>
        fc
          .tuple(generateJitteredLine(line, padding), angleErrors)
          .map(([jitteredLine, angleError]) => ({
            ...rotateLine(jitteredLine, tilt),
            angle: isAngleReported ? tilt + angleError : undefined,
          })),
      );
      return fc
        .tuple(...capturedLines)
        .chain(lines =>
          fc
            .shuffledSubarray(lines, {minLength: lines.length})
            .map(shuffledLines => ({...layout, lines, shuffledLines})),
        );
    });
  return fc.noBias(captures);
}
