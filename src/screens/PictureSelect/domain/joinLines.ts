import {groupConsecutive} from './arrays';
import type {PositionedLine} from './layoutLine';
import {getWrapSeparator} from './lineText';
import {findWrappedLineIndexes} from './lineWraps';

/**
 * Returns the text of the selected lines, with each wrapped paragraph on one
 * line. `orderedLines` holds all of the picture's lines in reading order, since
 * the unselected ones show where the margins are.
 */
export function joinSelectedLines(
  orderedLines: readonly PositionedLine[],
  selectedIndexes: ReadonlySet<number>,
): string {
  const wrappedIndexes = findWrappedLineIndexes(orderedLines);
  const selectedLines = orderedLines
    .map((line, index) => ({index, text: line.text.trim()}))
    .filter(({index, text}) => selectedIndexes.has(index) && text !== '');
  const paragraphs = groupConsecutive(
    selectedLines,
    (line, next) =>
      next.index === line.index + 1 && wrappedIndexes.has(line.index),
  );
  return paragraphs
    .map(paragraph =>
      paragraph.reduce(
        (joined, {text}) => joined + getWrapSeparator(joined, text) + text,
        '',
      ),
    )
    .join('\n');
}
