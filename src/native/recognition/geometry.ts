import type {Box} from '../../services/types';

/** In pixels, with the origin at the top left. */
interface Point {
  x: number;
  y: number;
}

const RIGHT_ANGLE = Math.PI / 2;

export function getBoundingBox(corners: readonly Point[]): Box {
  const xValues = corners.map(corner => corner.x);
  const yValues = corners.map(corner => corner.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y};
}

/**
 * Returns the clockwise angle from the nearest axis to a rectangle's first
 * edge, so a row and a column on the same page have the same tilt.
 */
export function getTiltAngle([start, end]: readonly Point[]): number {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return angle - Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE;
}
