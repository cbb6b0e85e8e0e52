import {computeMedian, sortByKey} from './arrays';
import {
  getExtent,
  getFontSize,
  getLeft,
  getRight,
  type Interval,
  type LayoutLine,
} from './layoutLine';

const MIN_GUTTER_WIDTH_EM = 0.3;

/** Returns the parts of `gutters` that `lines` leave blank, from left to right. */
export function narrowGutters(
  gutters: Interval[],
  lines: readonly LayoutLine[],
): Interval[] {
  const minWidth = MIN_GUTTER_WIDTH_EM * computeMedian(lines.map(getFontSize));
  const sortedLines = sortByKey(lines, getLeft);
  return gutters.flatMap(gutter => {
    const parts: Interval[] = [];
    let left = gutter.left;
    for (const line of sortedLines) {
      if (getRight(line) > left && getLeft(line) < gutter.right) {
        parts.push({left, right: getLeft(line)});
        left = getRight(line);
      }
    }
    parts.push({left, right: gutter.right});
    return parts.filter(part => part.right - part.left >= minWidth);
  });
}

/** Returns the blank vertical bands that have some of `lines` on each side. */
export function findGutters(lines: readonly LayoutLine[]): Interval[] {
  return narrowGutters([getExtent(lines)], lines);
}
