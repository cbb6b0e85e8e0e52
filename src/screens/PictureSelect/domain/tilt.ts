import {computeMedian, computeSum, sortByKey} from './arrays';
import {
  getAdvance,
  getLeft,
  getRight,
  MAX_HEIGHT_EM,
  MIN_HEIGHT_EM,
  overlapHorizontally,
  type LayoutLine,
} from './layoutLine';

const DEGREE = Math.PI / 180;
const MAX_INFERRED_TILT = 25 * DEGREE;
const COARSE_TILT_STEP = DEGREE;
const FINE_TILT_STEP = 0.2 * DEGREE;
/** Near 45° a bounding box no longer determines the rectangle inside it. */
const MAX_INVERTIBLE_TILT = 40 * DEGREE;
/** Lines sampled at each end of the page, where a tilt moves the margins most. */
const EDGE_SAMPLE_COUNT = 12;
const ALIGNMENT_TOLERANCE_EM = 0.5;
/** Rows line up by coincidence more often than margins do. */
const ROW_ALIGNMENT_WEIGHT = 0.5;
const SHAPE_ERROR_WEIGHT = 2;
/** Bounds the effect of one line with leader dots or unrecognised characters. */
const MAX_SHAPE_PENALTY = 1;
/** Resolves ties in favour of the smaller tilt. */
const PENALTY_PER_RADIAN = 0.5;

/**
 * Returns the upright rectangle that has `line` as its bounding box when turned
 * by `tilt`. Its height is negative if the box is too flat for that tilt.
 */
function invertRotation(line: LayoutLine, tilt: number): LayoutLine {
  const magnitude = Math.min(Math.abs(tilt), MAX_INVERTIBLE_TILT);
  const cos = Math.cos(magnitude);
  const sin = Math.sin(magnitude);
  const determinant = cos * cos - sin * sin;
  return {
    ...line,
    centerX: line.centerX * Math.cos(tilt) + line.centerY * Math.sin(tilt),
    centerY: line.centerY * Math.cos(tilt) - line.centerX * Math.sin(tilt),
    width: Math.max((line.width * cos - line.height * sin) / determinant, 1),
    height: (line.height * cos - line.width * sin) / determinant,
  };
}

/** Returns `line` as it would be on the page without the clockwise `tilt`. */
export function removeTilt(line: LayoutLine, tilt: number): LayoutLine {
  const upright = invertRotation(line, tilt);
  const minHeight = Math.min(line.height, MIN_HEIGHT_EM * getAdvance(upright));
  return {...upright, height: Math.max(upright.height, minHeight)};
}

/** Counts the `others` aligned with `line`, weighting each by its proximity. */
function countAligned(
  line: LayoutLine,
  others: LayoutLine[],
  getCoordinate: (line: LayoutLine) => number,
  tolerance: number,
): number {
  const coordinate = getCoordinate(line);
  return others.reduce((count, other) => {
    const offset = (getCoordinate(other) - coordinate) / tolerance;
    return offset > -1 && offset < 1 ? count + 1 - offset * offset : count;
  }, 0);
}

/** Rewards lines that share a margin, a centre line or a row with others. */
function scoreAlignment(lines: LayoutLine[], tolerance: number): number {
  const scores = lines.map(line => {
    const others = lines.filter(other => other !== line);
    const marginCount = Math.max(
      countAligned(line, others, getLeft, tolerance),
      countAligned(line, others, getRight, tolerance),
      countAligned(line, others, ({centerX}) => centerX, tolerance),
    );
    const rowCandidates = others.filter(
      other => !overlapHorizontally(line, other),
    );
    const rowCount = countAligned(
      line,
      rowCandidates,
      ({centerY}) => centerY,
      tolerance,
    );
    return (
      Math.log1p(marginCount) + ROW_ALIGNMENT_WEIGHT * Math.log1p(rowCount)
    );
  });
  return computeSum(scores);
}

/** Counts the lines that would be printed on top of another line. */
function countCollisions(lines: LayoutLine[]): number {
  return lines.filter(line =>
    lines.some(
      other =>
        other !== line &&
        Math.abs(other.centerY - line.centerY) <
          Math.min(line.height, other.height, getAdvance(line)) &&
        overlapHorizontally(line, other),
    ),
  ).length;
}

/** Penalises heights that suit neither the line's text nor the other lines. */
function computeShapePenalty(lines: LayoutLine[]): number {
  const heightsInEm = lines.map(line => line.height / getAdvance(line));
  const expectedHeight = Math.min(
    Math.max(computeMedian(heightsInEm), MIN_HEIGHT_EM),
    MAX_HEIGHT_EM,
  );
  return computeSum(
    heightsInEm.map(height =>
      Math.min(
        SHAPE_ERROR_WEIGHT * Math.abs(height - expectedHeight),
        MAX_SHAPE_PENALTY,
      ),
    ),
  );
}

function scoreTilt(lines: LayoutLine[], tilt: number): number {
  const fontSize = computeMedian(
    lines.map(line => Math.min(line.height, getAdvance(line))),
  );
  const uprightLines = lines.map(line => invertRotation(line, tilt));
  return (
    scoreAlignment(uprightLines, ALIGNMENT_TOLERANCE_EM * fontSize) -
    computeShapePenalty(uprightLines) -
    countCollisions(uprightLines) -
    PENALTY_PER_RADIAN * Math.abs(tilt)
  );
}

/** Returns the best-scoring tilt within `radius` of `center`. */
function searchTilt(
  lines: LayoutLine[],
  center: number,
  radius: number,
  step: number,
): number {
  const stepCount = Math.round(radius / step);
  let best = {tilt: center, score: -Infinity};
  for (let index = -stepCount; index <= stepCount; index++) {
    const tilt = center + index * step;
    const score = scoreTilt(lines, tilt);
    if (score > best.score) {
      best = {tilt, score};
    }
  }
  return best.tilt;
}

/**
 * Infers the page's clockwise tilt from axis-aligned boxes. A tilted line's box
 * is taller than its text needs, which gives the magnitude; margins and rows
 * line up only at the true angle, which gives the sign and the precision.
 */
export function inferTilt(lines: readonly LayoutLine[]): number {
  const sample = sortByKey(lines, line => line.centerY).filter(
    (_, index) =>
      index < EDGE_SAMPLE_COUNT || index >= lines.length - EDGE_SAMPLE_COUNT,
  );
  const coarseTilt = searchTilt(sample, 0, MAX_INFERRED_TILT, COARSE_TILT_STEP);
  return searchTilt(sample, coarseTilt, COARSE_TILT_STEP, FINE_TILT_STEP);
}
