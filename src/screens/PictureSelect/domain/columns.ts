import {containsHan} from '../../../text/passageText';
import {computeMedian, groupConsecutive, matchesAtLeastHalf} from './arrays';
import {findGutters} from './gutters';
import {areSideBySide, getMaxLength, type LayoutLine} from './layoutLine';
import {
  endsWithPrice,
  endsWithPunctuation,
  hasProsePunctuation,
} from './lineText';

/** The lines between two adjacent gutters: a text column or a table column. */
type Strip = LayoutLine[];

const MIN_COLUMN_LENGTH_EM = 5;
/** Tables are rare in vertical text, so a tier may be shorter than a column. */
const MIN_TIER_LENGTH_EM = 3;
/** Table cells are rarely this long, so such lines need no other evidence. */
const LONG_LINE_LENGTH_EM = 9;
/** Lengths whose ratio is at least this count as equal. */
const MIN_EQUAL_LENGTH_RATIO = 0.7;

function splitIntoStrips(lines: readonly LayoutLine[]): Strip[] {
  const starts = [-Infinity, ...findGutters(lines).map(gutter => gutter.right)];
  return starts.map((start, index) => {
    const end = starts[index + 1] ?? Infinity;
    return lines.filter(line => line.centerX >= start && line.centerX < end);
  });
}

/** False for the two sides of a chat, which take turns down the page. */
function areStripsSideBySide(left: Strip, right: Strip): boolean {
  const [shorter, longer] =
    left.length < right.length ? [left, right] : [right, left];
  return matchesAtLeastHalf(shorter, line =>
    longer.some(other => areSideBySide(line, other)),
  );
}

function isPriceStrip(strip: Strip): boolean {
  return matchesAtLeastHalf(strip, line => endsWithPrice(line.text));
}

/** True if the lines of `strip` are typically about `columnLength` em long. */
function fillsColumn(strip: Strip, columnLength: number): boolean {
  const minLength = Math.max(
    strip[0]?.isOnVerticalPage ? MIN_TIER_LENGTH_EM : MIN_COLUMN_LENGTH_EM,
    MIN_EQUAL_LENGTH_RATIO * columnLength,
  );
  return matchesAtLeastHalf(strip, line => line.lengthInEm >= minLength);
}

/** True if sentences run on from one line of `strip` to the next. */
function isProseStrip(strip: Strip): boolean {
  return (
    strip.length > 1 &&
    fillsColumn(strip, getMaxLength(strip)) &&
    strip.some(line => hasProsePunctuation(line.text)) &&
    strip.some(line => !endsWithPunctuation(line.text))
  );
}

function isChineseStrip(strip: Strip): boolean {
  return matchesAtLeastHalf(strip, line => containsHan(line.text));
}

function hasLongLines(strip: Strip): boolean {
  return (
    computeMedian(strip.map(line => line.lengthInEm)) >= LONG_LINE_LENGTH_EM
  );
}

/** True if all of `left` is read before `right`; false if rows read across. */
function isColumnBoundary(left: Strip, right: Strip): boolean {
  if (!areStripsSideBySide(left, right)) {
    return false;
  }
  if (isPriceStrip(right) && !isPriceStrip(left)) {
    // A single number beside prose is a page number.
    return right.length === 1 && isProseStrip(left);
  }
  if (isProseStrip(left)) {
    return true;
  }
  if (isChineseStrip(left) !== isChineseStrip(right)) {
    // Each line is beside its pinyin or its translation.
    return false;
  }
  const strips = [left, right];
  const columnLength = getMaxLength(strips.flat());
  return (
    left.length > 1 &&
    (strips.every(hasLongLines) ||
      strips.every(strip => fillsColumn(strip, columnLength)))
  );
}

/** True for a menu set as name, price, name, price. */
function isMultiColumnMenu(strips: Strip[]): boolean {
  return (
    strips.length > 2 &&
    strips.length % 2 === 0 &&
    strips.every((strip, index) => isPriceStrip(strip) === (index % 2 === 1))
  );
}

/**
 * Splits `lines` into the columns that are read one after another. A table or
 * a chat is one column, although gutters run through it.
 */
export function splitIntoColumns(lines: readonly LayoutLine[]): LayoutLine[][] {
  const strips = splitIntoStrips(lines);
  const columns = isMultiColumnMenu(strips)
    ? groupConsecutive(strips, (_, right) => isPriceStrip(right))
    : groupConsecutive(strips, (left, right) => !isColumnBoundary(left, right));
  return columns.map(column => column.flat());
}
