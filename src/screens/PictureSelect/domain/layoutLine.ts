import type {OcrLine} from '../../../services/types';

export type PositionedLine = Pick<OcrLine, 'text' | 'box' | 'angle'>;

/**
 * A line in layout coordinates, where characters advance along x and lines
 * along y. A vertical page is turned a quarter anticlockwise, so its columns
 * become rows and its tiers become columns, and one algorithm reads both.
 */
export interface LayoutLine {
  /** Index of the line in the caller's array. */
  index: number;
  text: string;
  lengthInEm: number;
  isOnVerticalPage: boolean;
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

export interface Interval {
  left: number;
  right: number;
}

/** Recognisers pad their boxes, and typesetters space their characters. */
export const MIN_HEIGHT_EM = 0.85;
export const MAX_HEIGHT_EM = 1.4;
const MAX_SAME_FONT_RATIO = 1.16;
/** Padding and box errors dominate the size of a line this short. */
const SHORT_LINE_LENGTH_EM = 3;
const MAX_SHORT_LINE_SAME_FONT_RATIO = 1.35;
/** In line heights. Covers columns whose baselines are half a line apart. */
const MAX_SIDE_BY_SIDE_OFFSET = 1.1;
const MAX_INDENT_EM = 2.6;

export function getLeft(line: LayoutLine): number {
  return line.centerX - line.width / 2;
}

export function getRight(line: LayoutLine): number {
  return line.centerX + line.width / 2;
}

export function overlapHorizontally(
  first: LayoutLine,
  second: LayoutLine,
): boolean {
  return getLeft(first) < getRight(second) && getLeft(second) < getRight(first);
}

export function getExtent(lines: readonly LayoutLine[]): Interval {
  return {
    left: Math.min(...lines.map(getLeft)),
    right: Math.max(...lines.map(getRight)),
  };
}

/** Returns the length in em of the longest text. */
export function getMaxLength(lines: readonly LayoutLine[]): number {
  return Math.max(...lines.map(line => line.lengthInEm));
}

/** Returns the pixels that each em of the line's text takes up. */
export function getAdvance(line: LayoutLine): number {
  return line.width / line.lengthInEm;
}

/** Returns the size of 1 em in pixels. */
export function getFontSize(line: LayoutLine): number {
  return Math.min(
    Math.max(getAdvance(line), line.height / MAX_HEIGHT_EM),
    line.height / MIN_HEIGHT_EM,
  );
}

/** Height and advance are both noisy, so a difference must show in both. */
export function hasSameFontSize(
  first: LayoutLine,
  second: LayoutLine,
): boolean {
  const ratios = [
    first.height / second.height,
    getAdvance(first) / getAdvance(second),
  ];
  const maxRatio =
    Math.min(first.lengthInEm, second.lengthInEm) <= SHORT_LINE_LENGTH_EM
      ? MAX_SHORT_LINE_SAME_FONT_RATIO
      : MAX_SAME_FONT_RATIO;
  return Math.min(...ratios) <= maxRatio && Math.max(...ratios) >= 1 / maxRatio;
}

/** True if two lines are at about the same height, one beside the other. */
export function areSideBySide(first: LayoutLine, second: LayoutLine): boolean {
  const maxOffset =
    MAX_SIDE_BY_SIDE_OFFSET * Math.min(first.height, second.height);
  return (
    Math.abs(first.centerY - second.centerY) <= maxOffset &&
    !overlapHorizontally(first, second)
  );
}

/** True if two lines share a font size and, but for an indent, a left margin. */
export function areInSameColumn(
  first: LayoutLine,
  second: LayoutLine,
): boolean {
  const indent = Math.abs(getLeft(first) - getLeft(second));
  return (
    indent <= MAX_INDENT_EM * getFontSize(first) &&
    hasSameFontSize(first, second)
  );
}
