import {computeMedian} from './arrays';
import type {PositionedLine} from './layoutLine';
import {computeBodyLayout, normalizeBox} from './pageLayout';
import {sortLayoutLines} from './sections';

/**
 * Returns `lines` in reading order: top to bottom and left to right, or right
 * to left for vertical text, finishing each column or tier before the next.
 */
export function sortInReadingOrder<Line extends PositionedLine>(
  lines: readonly Line[],
): Line[] {
  const bodyLayout = sortLayoutLines(computeBodyLayout(lines));
  const bodyLines = bodyLayout.map(({index}) => lines[index]);
  if (bodyLines.length === lines.length) {
    return bodyLines;
  }

  // Lines perpendicular to the body are titles, or captions if they start low.
  const bodyIndexes = new Set(bodyLayout.map(({index}) => index));
  const otherLines = sortInReadingOrder(
    lines.filter((_, index) => !bodyIndexes.has(index)),
  );
  const bodyCenterY = computeMedian(
    bodyLines.map(line => normalizeBox(line.box)).map(({y, h}) => y + h / 2),
  );
  const isTitle = (line: Line): boolean => line.box.y < bodyCenterY;
  return [
    ...otherLines.filter(isTitle),
    ...bodyLines,
    ...otherLines.filter(line => !isTitle(line)),
  ];
}
