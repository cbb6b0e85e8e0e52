import {containsHan} from '../../../text/passageText';
import type {Token} from '../../../text/types';
import type {LineMetrics} from './lineMetrics';
import {
  estimateGraphemeWidth,
  isEmoji,
  isFullWidth,
  splitGraphemes,
} from './textWidth';

export interface Cell {
  text: string;
  width: number;
  /** UTF-16 offset in the token's surface. */
  offset: number;
  /** The index of this character's syllable in the word's reading, if it has one. */
  syllableIndex: number | null;
}

/** A word, a Latin run or one full-width symbol. It is split only if no line can hold it. */
export interface TextBox {
  type: 'text';
  cells: Cell[];
  width: number;
  canStartLine: boolean;
  canEndLine: boolean;
}

export type TokenBox =
  TextBox | {type: 'space'; width: number} | {type: 'newline'};

const CLOSING_PATTERN =
  /^[，。、！？；：」』）】》〉〕］｝〗”’…‥．％～﹐﹑﹒,.!?;:)\]}%]/;
const OPENING_PATTERN = /^[「『（【《〈〔［｛〖“‘([{]/;
const BASIC_HAN_PATTERN = /^[\u4e00-\u9fff]+$/;
const NEWLINE_PATTERN = /^[\n\v\f\r\u0085\u2028\u2029]/;
const WHITESPACE_PATTERN = /^\s/;
/** Control and format characters, and a mark with no base character. */
const INVISIBLE_PATTERN = /^[\p{Cc}\p{Cf}\p{M}]/u;

export function createTextBox(cells: Cell[]): TextBox {
  return {
    type: 'text',
    cells,
    width: cells.reduce((width, cell) => width + cell.width, 0),
    canStartLine: !CLOSING_PATTERN.test(cells[0].text),
    canEndLine: !OPENING_PATTERN.test(cells[cells.length - 1].text),
  };
}

function createCells({surface, isWord}: Token, metrics: LineMetrics): Cell[] {
  let offset = 0;
  let syllableCount = 0;
  return splitGraphemes(surface).map(text => {
    const cell = {
      text,
      width: isFullWidth(text)
        ? metrics.cellWidth
        : estimateGraphemeWidth(text, metrics.fontSize),
      offset,
      syllableIndex: isWord && containsHan(text) ? syllableCount++ : null,
    };
    offset += text.length;
    return cell;
  });
}

function isVisible({text, syllableIndex}: Cell): boolean {
  return (
    syllableIndex !== null ||
    !(WHITESPACE_PATTERN.test(text) || INVISIBLE_PATTERN.test(text))
  );
}

function splitPlainText(surface: string, cells: Cell[]): TokenBox[] {
  const boxes: TokenBox[] = [];
  let runCells: Cell[] = [];

  function finishRun(): void {
    if (runCells.length > 0) {
      boxes.push(createTextBox(runCells));
      runCells = [];
    }
  }

  for (const cell of cells) {
    if (surface.startsWith('\r\n', cell.offset)) {
      continue;
    }
    if (NEWLINE_PATTERN.test(cell.text)) {
      finishRun();
      boxes.push({type: 'newline'});
    } else if (WHITESPACE_PATTERN.test(cell.text)) {
      finishRun();
      boxes.push({type: 'space', width: cell.width});
    } else if (isFullWidth(cell.text) || isEmoji(cell.text)) {
      finishRun();
      boxes.push(createTextBox([cell]));
    } else if (isVisible(cell)) {
      runCells.push(cell);
    }
  }
  finishRun();
  return boxes;
}

export function createTokenBoxes(
  token: Token,
  metrics: LineMetrics,
): TokenBox[] {
  // Nearly every word takes this path, which avoids the slow Unicode patterns on Hermes.
  if (token.isWord && BASIC_HAN_PATTERN.test(token.surface)) {
    return [
      createTextBox(
        token.surface.split('').map((text, offset) => ({
          text,
          width: metrics.cellWidth,
          offset,
          syllableIndex: offset,
        })),
      ),
    ];
  }
  const cells = createCells(token, metrics);
  return token.isWord
    ? [createTextBox(cells.filter(isVisible))]
    : splitPlainText(token.surface, cells);
}

/** Returns a word without the spaces, line breaks and invisible characters inside it. */
export function getVisibleSurface({surface}: Token): string {
  return surface.replace(/[\s\p{Cc}\p{Cf}]/gu, '');
}
