import {computeSum, sortByKey} from './arrays';
import {getLeft, getRight, type LayoutLine} from './layoutLine';

/** Lines that stand side by side, from left to right. */
export type Row = LayoutLine[];

/** Both are fractions of the height of the smaller of two adjacent lines. */
const MAX_VERTICAL_OFFSET = 0.8;
const MAX_HORIZONTAL_OVERLAP = 0.6;

/** Lines of different sizes align either at their centres or at their tops. */
function getVerticalOffset(first: LayoutLine, second: LayoutLine): number {
  const centerOffset = first.centerY - second.centerY;
  const topOffset = centerOffset - (first.height - second.height) / 2;
  return Math.min(Math.abs(centerOffset), Math.abs(topOffset));
}

/** Compares with each row's last line only, so a row may drift or curve. */
function findRowToExtend(rows: Row[], line: LayoutLine): Row | undefined {
  let nearestRow: Row | undefined;
  let nearestOffset = MAX_VERTICAL_OFFSET;
  for (const row of rows) {
    const lastLine = row[row.length - 1];
    const height = Math.min(lastLine.height, line.height);
    const overlap = (getRight(lastLine) - getLeft(line)) / height;
    if (overlap <= MAX_HORIZONTAL_OVERLAP) {
      const offset = getVerticalOffset(lastLine, line) / height;
      if (offset < nearestOffset) {
        nearestRow = row;
        nearestOffset = offset;
      }
    }
  }
  return nearestRow;
}

/** Groups `lines` into rows, from top to bottom. */
export function groupIntoRows(lines: readonly LayoutLine[]): Row[] {
  const rows: Row[] = [];
  for (const line of sortByKey(lines, getLeft)) {
    const row = findRowToExtend(rows, line);
    if (row) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return sortByKey(
    rows,
    row => computeSum(row.map(line => line.centerY)) / row.length,
  );
}
