import {clampValue} from './clampValue';
import type {LineMetrics} from './lineMetrics';
import {estimateLineCount, estimateTextWidth} from './textWidth';

export interface AnchoredDefinition {
  tokenIndex: number;
  surface: string;
  text: string;
  /** The centre of the word. */
  anchorX: number;
  tapSequence: number;
}

export interface PlacedDefinition extends AnchoredDefinition {
  /** True when the word is repeated before the text, to tell stacked definitions apart. */
  isLabelled: boolean;
  x: number;
  width: number;
  height: number;
  lineCount: number;
  /** The distance from the top of the pronunciation rows to the bottom edge. */
  elevation: number;
}

export const DEFINITION_PADDING_X = 8;
export const DEFINITION_PADDING_Y = 4;
/** The space beneath each row, which holds the pointers. */
export const POINTER_HEIGHT = 6;
const MAX_LINE_COUNT = 3;
const DEFINITION_GAP = 6;
const PAGE_EDGE_GAP = 12;

function measureDefinition(
  definition: AnchoredDefinition,
  isLabelled: boolean,
  metrics: LineMetrics,
): PlacedDefinition {
  const {pageWidth, definitionFontSize, definitionLineHeight} = metrics;
  const text = isLabelled
    ? `${definition.surface} ${definition.text}`
    : definition.text;
  const maxTextWidth = pageWidth - 2 * (PAGE_EDGE_GAP + DEFINITION_PADDING_X);
  // The extra point absorbs pixel rounding, which would wrap the last character.
  const textWidth = Math.min(
    maxTextWidth,
    Math.ceil(estimateTextWidth(text, definitionFontSize)) + 1,
  );
  const lineCount = Math.min(
    MAX_LINE_COUNT,
    estimateLineCount(text, definitionFontSize, textWidth),
  );
  const width = textWidth + 2 * DEFINITION_PADDING_X;
  return {
    ...definition,
    isLabelled,
    x: clampValue(
      definition.anchorX - width / 2,
      PAGE_EDGE_GAP,
      pageWidth - PAGE_EDGE_GAP - width,
    ),
    width,
    height: lineCount * definitionLineHeight + 2 * DEFINITION_PADDING_Y,
    lineCount,
    elevation: 0,
  };
}

function areColliding(
  first: PlacedDefinition,
  second: PlacedDefinition,
): boolean {
  return (
    first.x < second.x + second.width + DEFINITION_GAP &&
    second.x < first.x + first.width + DEFINITION_GAP
  );
}

function assignRows(definitions: PlacedDefinition[]): PlacedDefinition[][] {
  const rows: PlacedDefinition[][] = [];
  for (const definition of definitions) {
    const freeRow = rows.find(
      row => !row.some(other => areColliding(definition, other)),
    );
    if (freeRow) {
      freeRow.push(definition);
    } else {
      rows.push([definition]);
    }
  }
  return rows;
}

/**
 * Centres each definition over its word and stacks those that would collide.
 * The most recently tapped word gets the lowest row, next to the finger.
 */
export function placeDefinitions(
  definitions: AnchoredDefinition[],
  metrics: LineMetrics,
): PlacedDefinition[] {
  const newestFirst = [...definitions].sort(
    (first, second) => second.tapSequence - first.tapSequence,
  );
  const createRows = (isLabelled: boolean): PlacedDefinition[][] =>
    assignRows(
      newestFirst.map(definition =>
        measureDefinition(definition, isLabelled, metrics),
      ),
    );
  const unlabelledRows = createRows(false);
  const rows = unlabelledRows.length > 1 ? createRows(true) : unlabelledRows;

  let rowsHeight = 0;
  return rows.flatMap(row => {
    const elevation = rowsHeight + POINTER_HEIGHT;
    rowsHeight =
      elevation + Math.max(...row.map(definition => definition.height));
    return row.map(definition => ({...definition, elevation}));
  });
}
