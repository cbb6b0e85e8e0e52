import {computeMedian, getWindow, groupConsecutive} from './arrays';
import {
  areInSameColumn,
  getFontSize,
  getLeft,
  getMaxLength,
  getRight,
  hasSameFontSize,
  type Interval,
  type LayoutLine,
} from './layoutLine';

/** Consecutive lines of one font size, each directly under the previous one. */
type Block = LayoutLine[];

/** A line and its position in its block. */
export interface FlowLine {
  index: number;
  text: string;
  /** The length of the longest text in the block. */
  blockLengthInEm: number;
  indentInEm: number;
  /** The blank space between the line and its block's right margin. */
  slackInEm: number;
  hasExtraSpaceAbove: boolean;
}

const MIN_LINE_PITCH_EM = 0.6;
/** Consecutive chat bubbles are further apart than this. */
const MAX_LINE_PITCH_EM = 2.2;
/** A line this long is wider than a chat bubble, so it may be double-spaced. */
const PAGE_LINE_LENGTH_EM = 19;
const MAX_PAGE_LINE_PITCH_EM = 3;
const MIN_PARAGRAPH_SPACING_EM = 0.45;
const MARGIN_WINDOW_RADIUS = 20;
const MAX_MARGIN_SLOPE = 0.04;

function isNextInBlock(line: LayoutLine, next: LayoutLine): boolean {
  const fontSize = getFontSize(line);
  const pitchInEm = (next.centerY - line.centerY) / fontSize;
  const maxPitchInEm =
    line.lengthInEm >= PAGE_LINE_LENGTH_EM
      ? MAX_PAGE_LINE_PITCH_EM
      : MAX_LINE_PITCH_EM;
  return (
    pitchInEm >= MIN_LINE_PITCH_EM &&
    pitchInEm <= maxPitchInEm &&
    areInSameColumn(line, next)
  );
}

/** True if `nextBlock` is at the top of the column after `block`. */
function isNextColumn(block: Block, [next]: Block): boolean {
  const lastLine = block[block.length - 1];
  return (
    block.length > 1 &&
    getLeft(next) > getRight(lastLine) &&
    next.centerY < lastLine.centerY - lastLine.height / 2 &&
    hasSameFontSize(lastLine, next)
  );
}

/** Separates a column from the full-width lines directly above it. */
function splitOffSpanningLines(block: Block, nextBlock?: Block): Block[] {
  if (!nextBlock || !isNextColumn(block, nextBlock)) {
    return [block];
  }
  const spansColumns = (line: LayoutLine): boolean =>
    getRight(line) > getLeft(nextBlock[0]);
  return groupConsecutive(
    block,
    (line, next) => spansColumns(line) === spansColumns(next),
  );
}

/** Distant lines set the margins less strictly, since perspective slants them. */
function getMarginsAt(block: Block, index: number): Interval {
  const nearbyLines = getWindow(block, index, MARGIN_WINDOW_RADIUS);
  const getDrift = (line: LayoutLine): number =>
    MAX_MARGIN_SLOPE * Math.abs(line.centerY - block[index].centerY);
  return {
    left: Math.min(...nearbyLines.map(line => getLeft(line) + getDrift(line))),
    right: Math.max(
      ...nearbyLines.map(line => getRight(line) - getDrift(line)),
    ),
  };
}

function measureBlock(block: Block): FlowLine[] {
  const fontSize = computeMedian(block.map(getFontSize));
  const blockLengthInEm = getMaxLength(block);
  const pitches = block
    .slice(1)
    .map((line, index) => line.centerY - block[index].centerY);
  const maxPitch =
    pitches.length > 0
      ? computeMedian(pitches) + MIN_PARAGRAPH_SPACING_EM * fontSize
      : 0;
  return block.map((line, index) => {
    const {left, right} = getMarginsAt(block, index);
    return {
      index: line.index,
      text: line.text,
      blockLengthInEm,
      indentInEm: (getLeft(line) - left) / fontSize,
      slackInEm: (right - getRight(line)) / fontSize,
      hasExtraSpaceAbove: index > 0 && pitches[index - 1] > maxPitch,
    };
  });
}

/**
 * Groups `orderedLines` into flows: the runs of lines through which one text
 * could wrap, down a block and on into the next column.
 */
export function groupIntoFlows(
  orderedLines: readonly LayoutLine[],
): FlowLine[][] {
  const blocks = groupConsecutive(orderedLines, isNextInBlock).flatMap(
    (block, index, allBlocks) =>
      splitOffSpanningLines(block, allBlocks[index + 1]),
  );
  return groupConsecutive(blocks, isNextColumn).map(flow =>
    flow.flatMap(measureBlock),
  );
}
