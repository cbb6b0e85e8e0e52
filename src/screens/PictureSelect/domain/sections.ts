import {computeMedian, getWindow, groupConsecutive} from './arrays';
import {splitIntoColumns} from './columns';
import {findGutters, narrowGutters} from './gutters';
import {
  areInSameColumn,
  areSideBySide,
  type Interval,
  type LayoutLine,
} from './layoutLine';
import {isPageNumber} from './lineText';
import {groupIntoRows, type Row} from './rows';

/** The rows from `start` up to, but excluding, `end`. */
interface RowRange {
  start: number;
  end: number;
}

/** A line further than this many typical line pitches from its column is detached. */
const MAX_ATTACHED_PITCH_RATIO = 1.6;
/** With staggered baselines, a column's next line is several rows away. */
const NEIGHBOR_ROW_COUNT = 3;

/** Returns the gutters of one row, or of two rows with staggered baselines. */
function findInitialGutters(row: Row, nextRow: Row = []): Interval[] {
  const staggeredLines =
    row.length === 1 ? nextRow.filter(line => areSideBySide(row[0], line)) : [];
  return findGutters([...row, ...staggeredLines]);
}

/** Finds the rows around `rowIndex` through which one gutter runs unbroken. */
function findGutterRange(
  rows: Row[],
  rowIndex: number,
  minStart: number,
): RowRange {
  let gutters = findInitialGutters(rows[rowIndex], rows[rowIndex + 1]);
  const extendThrough = (row: Row): boolean => {
    const remainingGutters = narrowGutters(gutters, row);
    if (remainingGutters.length > 0) {
      gutters = remainingGutters;
    }
    return remainingGutters.length > 0;
  };

  const range = {start: rowIndex, end: rowIndex + 1};
  while (range.end < rows.length && extendThrough(rows[range.end])) {
    range.end++;
  }
  while (range.start > minStart && extendThrough(rows[range.start - 1])) {
    range.start--;
  }
  return range;
}

/** Returns the distance from a row to the nearest line of one of its columns. */
function getNearestPitch(rows: Row[], rowIndex: number): number {
  const row = rows[rowIndex];
  const neighbors = getWindow(rows, rowIndex, NEIGHBOR_ROW_COUNT)
    .filter(otherRow => otherRow !== row)
    .flat();
  return Math.min(
    ...row.flatMap(line =>
      neighbors
        .filter(neighbor => areInSameColumn(line, neighbor))
        .map(neighbor => Math.abs(neighbor.centerY - line.centerY)),
    ),
  );
}

/**
 * Splits `rows` around headings, running headers and page numbers that belong
 * to no column, but are too short to cross the gutter.
 */
function splitAtDetachedRows(rows: Row[]): Row[][] {
  const pitches = rows.map((_, index) => getNearestPitch(rows, index));
  const maxPitch = MAX_ATTACHED_PITCH_RATIO * computeMedian(pitches);
  const detachedRows = new Set(
    rows.filter(
      (row, index) =>
        pitches[index] > maxPitch &&
        (row.length === 1 || row.some(line => isPageNumber(line.text))),
    ),
  );
  return groupConsecutive(
    rows,
    (previous, next) => !detachedRows.has(previous) && !detachedRows.has(next),
  );
}

/** Finds the rows that could be set in the same columns as row `rowIndex`. */
function findSection(
  rows: Row[],
  rowIndex: number,
  minStart: number,
): RowRange {
  const range = findGutterRange(rows, rowIndex, minStart);
  const [section] = splitAtDetachedRows(
    rows.slice(range.start, range.end),
  ).filter(part => part.includes(rows[rowIndex]));
  const start = rowIndex - section.indexOf(rows[rowIndex]);
  return {start, end: start + section.length};
}

/**
 * Orders `lines` row by row, except in sections that are set in columns: there
 * each column is ordered in turn, by the same rule.
 */
export function sortLayoutLines(lines: readonly LayoutLine[]): LayoutLine[] {
  const rows = groupIntoRows(lines);
  const sortedParts: LayoutLine[][] = [];
  let sortedRowCount = 0;
  let rowIndex = 0;
  while (rowIndex < rows.length) {
    const {start, end} = findSection(rows, rowIndex, sortedRowCount);
    const columns = splitIntoColumns(rows.slice(start, end).flat());
    if (columns.length > 1) {
      sortedParts.push(
        ...rows.slice(sortedRowCount, start),
        ...columns.map(sortLayoutLines),
      );
      sortedRowCount = end;
    }
    rowIndex = end;
  }
  return [...sortedParts, ...rows.slice(sortedRowCount)].flat();
}
