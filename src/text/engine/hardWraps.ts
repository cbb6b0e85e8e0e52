import type {Span} from './types';

/** In full-width characters. Shorter lines are list items, headings or verse. */
const MIN_WRAP_WIDTH = 10;
/** Lines this wide are wrapped prose even when no sentence ends in them. */
const MIN_UNPUNCTUATED_WRAP_WIDTH = 20;
/** Proportional fonts and line-breaking rules leave full lines uneven. */
const MIN_FULL_WIDTH_RATIO = 0.8;
/** In a chat or a list, only the odd line is as wide as the widest. */
const MIN_FULL_LINE_SHARE = 0.4;

const LINE = /([^\r\n]*)(?:\r\n|\r|\n|$)/g;
const HALF_WIDTH_RUN = /[ -\u024f]+/g;
const SENTENCE_MARK = /[。！？!?]/;
const NON_PUNCTUATION = /[^，。！？；、,!?;\s]/g;
const SENTENCE_END = /[。！？；：…!?;:.][”’」』）)"]*$/;
const CLAUSE_END = /[，、,]$/;
/** A bullet, an item number, or a label such as the name of a speaker. */
const ITEM_START =
  /^(?:[-*•·●○■□◆◇▪★☆※①-⒛]|[（(]?[\d一二三四五六七八九十a-z]{1,3}[.．、)）](?!\d)|第.{1,4}[章节節条條]\s)/i;
const LABEL_START = /^[^，。！？：:]{1,8}[：:]/;

/** A line without its leading and trailing whitespace. */
interface Line extends Span {
  content: string;
  indentLength: number;
}

/** Splits `text` into runs of lines that are not blank. */
function splitBlocks(text: string): Line[][] {
  const blocks: Line[][] = [];
  let block: Line[] = [];
  for (const match of text.matchAll(LINE)) {
    const content = match[1].trim();
    if (content !== '') {
      const indentLength = match[1].indexOf(content[0]);
      const start = match.index + indentLength;
      block.push({content, indentLength, start, end: start + content.length});
    } else if (block.length > 0) {
      blocks.push(block);
      block = [];
    }
  }
  return blocks;
}

function measureWidth({content}: Line): number {
  return (content.length + content.replace(HALF_WIDTH_RUN, '').length) / 2;
}

/** Metrical verse has the same clause lengths on every line. */
function isMetrical(lines: readonly Line[]): boolean {
  const shapes = lines.map(({content}) =>
    content.replace(NON_PUNCTUATION, 'x').replace(/[^x]/g, ' ').trim(),
  );
  return shapes[0].includes(' ') && shapes.every(shape => shape === shapes[0]);
}

function canContinue(line: Line, nextLine: Line): boolean {
  return (
    !SENTENCE_END.test(line.content) &&
    nextLine.indentLength <= line.indentLength &&
    !ITEM_START.test(nextLine.content) &&
    !(LABEL_START.test(line.content) && LABEL_START.test(nextLine.content))
  );
}

function findWrapsInBlock(lines: readonly Line[]): Span[] {
  if (lines.length < 2) {
    return [];
  }
  const widths = lines.map(measureWidth);
  const wrapWidth = widths.reduce((maximum, width) => Math.max(maximum, width));
  const minWidth = lines.some(({content}) => SENTENCE_MARK.test(content))
    ? MIN_WRAP_WIDTH
    : MIN_UNPUNCTUATED_WRAP_WIDTH;
  if (wrapWidth < minWidth || isMetrical(lines)) {
    return [];
  }
  const fullLinePairs = lines
    .slice(1)
    .map((nextLine, index) => ({line: lines[index], nextLine}))
    .filter((_, index) => widths[index] >= wrapWidth * MIN_FULL_WIDTH_RATIO);
  const wrappedPairs = fullLinePairs.filter(({line, nextLine}) =>
    canContinue(line, nextLine),
  );
  const isProse =
    fullLinePairs.length >= (lines.length - 1) * MIN_FULL_LINE_SHARE &&
    wrappedPairs.some(({line}) => !CLAUSE_END.test(line.content));
  return isProse
    ? wrappedPairs.map(({line, nextLine}) => ({
        start: line.end,
        end: nextLine.start,
      }))
    : [];
}

/** Some PDF readers put a blank line after each line of a paragraph. */
function findDoubleSpacedWraps(blocks: readonly Line[][]): Span[] {
  const runs: Line[][] = [[]];
  for (const lines of blocks) {
    if (lines.length === 1) {
      runs[runs.length - 1].push(lines[0]);
    } else {
      runs.push([]);
    }
  }
  // A single candidate is more likely a heading.
  return runs
    .map(findWrapsInBlock)
    .filter(wraps => wraps.length > 1)
    .flat();
}

/** Finds the line breaks that a fixed page width put inside paragraphs. */
export function findHardWraps(text: string): Span[] {
  const blocks = splitBlocks(text);
  return [
    ...blocks.flatMap(findWrapsInBlock),
    ...findDoubleSpacedWraps(blocks),
  ];
}
