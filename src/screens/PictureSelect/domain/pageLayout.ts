import type {Box} from '../../../services/types';
import {computeMedian, computeSum} from './arrays';
import type {LayoutLine, PositionedLine} from './layoutLine';
import {measureInEm} from './lineText';
import {inferTilt, removeTilt} from './tilt';

type Direction = 'horizontal' | 'vertical' | 'unknown';

/** A shorter or squarer line, such as one character, fits either direction. */
const MIN_DIRECTED_LENGTH_EM = 2;
const MIN_DIRECTED_ASPECT_RATIO = 1.15;
const MIN_LENGTH_EM = 0.5;

/** Replaces non-finite values and gives the box a positive size. */
export function normalizeBox(box: Box): Box {
  const [x, y, w, h] = [box.x, box.y, box.w, box.h].map(value =>
    Number.isFinite(value) ? value : 0,
  );
  return {x, y, w: Math.max(w, 1), h: Math.max(h, 1)};
}

function createLayoutLine(line: PositionedLine, index: number): LayoutLine {
  const {x, y, w, h} = normalizeBox(line.box);
  const text = line.text.trim();
  return {
    index,
    text,
    lengthInEm: Math.max(measureInEm(text), MIN_LENGTH_EM),
    isOnVerticalPage: false,
    centerX: x + w / 2,
    centerY: y + h / 2,
    width: w,
    height: h,
  };
}

function getDirection({lengthInEm, width, height}: LayoutLine): Direction {
  const aspectRatio = Math.max(width / height, height / width);
  if (
    lengthInEm < MIN_DIRECTED_LENGTH_EM ||
    aspectRatio < MIN_DIRECTED_ASPECT_RATIO
  ) {
    return 'unknown';
  }
  return height > width ? 'vertical' : 'horizontal';
}

function measureDirection(lines: LayoutLine[], direction: Direction): number {
  return computeSum(
    lines
      .filter(line => getDirection(line) === direction)
      .map(line => line.lengthInEm),
  );
}

function rotateAnticlockwise(line: LayoutLine): LayoutLine {
  return {
    ...line,
    isOnVerticalPage: true,
    centerX: line.centerY,
    centerY: -line.centerX,
    width: line.height,
    height: line.width,
  };
}

/**
 * Converts the lines written in the page's main direction to upright layout
 * coordinates, in the order given. Lines in the other direction are omitted.
 */
export function computeBodyLayout(
  lines: readonly PositionedLine[],
): LayoutLine[] {
  if (lines.length === 0) {
    return [];
  }
  const allLines = lines.map(createLayoutLine);
  const isVertical =
    measureDirection(allLines, 'vertical') >
    measureDirection(allLines, 'horizontal');
  const bodyLines = isVertical
    ? allLines
        .filter(line => getDirection(line) !== 'horizontal')
        .map(rotateAnticlockwise)
    : allLines.filter(line => getDirection(line) !== 'vertical');

  const angles = bodyLines
    .map(line => lines[line.index].angle)
    .filter((angle): angle is number => Number.isFinite(angle));
  const tilt = angles.length > 0 ? computeMedian(angles) : inferTilt(bodyLines);
  return bodyLines.map(line => removeTilt(line, tilt));
}
