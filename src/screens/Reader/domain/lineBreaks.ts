import type {Token} from '../../../text/types';
import type {LineMetrics} from './lineMetrics';
import {createParagraphs, type Fragment} from './paragraphs';
import {type Cell, createTextBox} from './tokenBoxes';

export interface LineItem {
  tokenIndex: number;
  token: Token;
  cells: Cell[];
  x: number;
  width: number;
  /** True for the later parts of a word that is too wide for one line. */
  isContinuation: boolean;
}

export interface Line {
  /** UTF-16 offset of the line's first character in the passage. */
  start: number;
  marginTop: number;
  items: LineItem[];
}

/** Returns the index after the fragments that must share a line with `fragments[startIndex]`. */
function findGroupEnd(fragments: Fragment[], startIndex: number): number {
  let endIndex = startIndex + 1;
  while (
    endIndex < fragments.length &&
    !(
      fragments[endIndex - 1].box.canEndLine &&
      fragments[endIndex].box.canStartLine
    )
  ) {
    endIndex += 1;
  }
  return endIndex;
}

function measureGroup(group: Fragment[]): number {
  return group.reduce(
    (width, {gapBefore, box}) => width + gapBefore + box.width,
    -group[0].gapBefore,
  );
}

function splitIntoCells({tokenIndex, box, gapBefore}: Fragment): Fragment[] {
  return box.cells.map((cell, cellIndex) => ({
    tokenIndex,
    box: createTextBox([cell]),
    gapBefore: cellIndex === 0 ? gapBefore : 0,
    isContinuation: cellIndex > 0,
  }));
}

/** Tap states are not an input, so a tap cannot change a line break. */
export function computeLineBreaks(
  tokens: readonly Token[],
  metrics: LineMetrics,
): Line[] {
  const leftEdge = metrics.pageMargin;
  const rightEdge = metrics.pageWidth - metrics.pageMargin;
  const lines: Line[] = [];
  let items: LineItem[] = [];
  let marginTop = 0;
  let x = leftEdge;

  function breakLine(): void {
    items = [];
    x = leftEdge;
  }

  function addItem(
    {tokenIndex, box, isContinuation}: Fragment,
    gapBefore: number,
  ): void {
    const token = tokens[tokenIndex];
    const previousItem = items.at(-1);
    if (!previousItem) {
      lines.push({start: token.start + box.cells[0].offset, marginTop, items});
      marginTop = 0;
    }
    x += gapBefore;
    if (previousItem && isContinuation) {
      previousItem.cells = [...previousItem.cells, ...box.cells];
      previousItem.width += box.width;
    } else {
      items.push({
        tokenIndex,
        token,
        cells: box.cells,
        x,
        width: box.width,
        isContinuation,
      });
    }
    x += box.width;
  }

  function addGroup(group: Fragment[], groupWidth: number): void {
    const fitsCurrentLine = x + group[0].gapBefore + groupWidth <= rightEdge;
    if (!fitsCurrentLine) {
      breakLine();
    }
    group.forEach((fragment, index) =>
      addItem(fragment, fitsCurrentLine || index > 0 ? fragment.gapBefore : 0),
    );
  }

  function addFragments(fragments: Fragment[]): void {
    for (let index = 0; index < fragments.length;) {
      const group = fragments.slice(index, findGroupEnd(fragments, index));
      const groupWidth = measureGroup(group);
      if (groupWidth <= rightEdge - leftEdge) {
        addGroup(group, groupWidth);
      } else if (group.some(({box}) => box.cells.length > 1)) {
        addFragments(group.flatMap(splitIntoCells));
      } else {
        // More punctuation in a row than a line holds, so the punctuation rules yield.
        group.forEach(fragment => addGroup([fragment], fragment.box.width));
      }
      index += group.length;
    }
  }

  for (const paragraph of createParagraphs(tokens, metrics)) {
    breakLine();
    marginTop = paragraph.marginTop;
    addFragments(paragraph.fragments);
  }
  return lines;
}
