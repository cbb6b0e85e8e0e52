import type {Token} from '../../../text/types';
import type {LineMetrics} from './lineMetrics';
import {createTokenBoxes, type TextBox, type TokenBox} from './tokenBoxes';

/** A box at its position in the text. */
export interface Fragment {
  tokenIndex: number;
  box: TextBox;
  /** The distance from the previous fragment, or the indentation of a paragraph. */
  gapBefore: number;
  /** True for each part after the first of a box that was split. */
  isContinuation: boolean;
}

export interface Paragraph {
  fragments: Fragment[];
  marginTop: number;
}

/** Any run of blank lines is drawn like one blank line. */
const MAX_NEWLINE_COUNT = 2;
/** The conventional indentation of a Chinese paragraph. */
const MAX_SPACE_CELL_COUNT = 2;

export function createParagraphs(
  tokens: readonly Token[],
  metrics: LineMetrics,
): Paragraph[] {
  const boxesBySurface = new Map<string, TokenBox[]>();
  const maxSpaceWidth = MAX_SPACE_CELL_COUNT * metrics.cellWidth;
  const paragraphs: Paragraph[] = [];
  let fragments: Fragment[] = [];
  let newlineCount = 0;
  let spaceWidth = 0;

  function getBoxes(token: Token): TokenBox[] {
    let boxes = boxesBySurface.get(token.surface);
    if (!boxes) {
      boxes = createTokenBoxes(token, metrics);
      boxesBySurface.set(token.surface, boxes);
    }
    return boxes;
  }

  function addFragment(tokenIndex: number, box: TextBox): void {
    if (newlineCount > 0 || paragraphs.length === 0) {
      fragments = [];
      paragraphs.push({
        fragments,
        marginTop:
          Math.min(newlineCount, MAX_NEWLINE_COUNT) * metrics.paragraphGap,
      });
    }
    const previous = fragments.at(-1);
    const isWordBoundary =
      previous &&
      previous.tokenIndex !== tokenIndex &&
      previous.box.canEndLine &&
      box.canStartLine;
    fragments.push({
      tokenIndex,
      box,
      gapBefore: Math.max(spaceWidth, isWordBoundary ? metrics.wordGap : 0),
      isContinuation: false,
    });
    newlineCount = 0;
    spaceWidth = 0;
  }

  tokens.forEach((token, tokenIndex) => {
    if (token.isCollapsed) {
      return;
    }
    for (const box of getBoxes(token)) {
      if (box.type === 'text') {
        addFragment(tokenIndex, box);
      } else if (box.type === 'space') {
        spaceWidth = Math.min(maxSpaceWidth, spaceWidth + box.width);
      } else {
        newlineCount += 1;
        spaceWidth = 0;
      }
    }
  });
  return paragraphs;
}
