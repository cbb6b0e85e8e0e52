import type {Notation} from '../../../text/readingFormat';

/** All values are in points. An x coordinate counts from the edge of the page. */
export interface LineMetrics {
  pageWidth: number;
  /** Text stays inside this margin; annotations may extend into it. */
  pageMargin: number;
  fontSize: number;
  cellWidth: number;
  wordGap: number;
  textHeight: number;
  lineGap: number;
  paragraphGap: number;
  rubyFontSize: number;
  rubyHeight: number;
  definitionFontSize: number;
  definitionLineHeight: number;
}

/** A jyutping syllable ends in a digit, and a zhuyin one has up to three full-width symbols. */
const CELL_WIDTH_EM: Record<Notation, number> = {
  pinyin: 1.08,
  jyutping: 1.25,
  zhuyin: 1.4,
};
const RUBY_FONT_SIZE_EM: Record<Notation, number> = {
  pinyin: 0.5,
  jyutping: 0.5,
  zhuyin: 0.42,
};
const MIN_RUBY_FONT_SIZE = 10;
const MIN_DEFINITION_FONT_SIZE = 13;
const ANNOTATION_LINE_HEIGHT_EM = 1.4;

export function computeLineMetrics(
  pageWidth: number,
  fontSize: number,
  notation: Notation,
): LineMetrics {
  const rubyFontSize = Math.max(
    MIN_RUBY_FONT_SIZE,
    RUBY_FONT_SIZE_EM[notation] * fontSize,
  );
  const definitionFontSize = Math.max(
    MIN_DEFINITION_FONT_SIZE,
    Math.round(5 + 0.375 * fontSize),
  );
  return {
    pageWidth,
    pageMargin: 20,
    fontSize,
    cellWidth: CELL_WIDTH_EM[notation] * fontSize,
    wordGap: 0.2 * fontSize,
    textHeight: Math.round(1.42 * fontSize),
    lineGap: Math.round(0.25 * fontSize),
    paragraphGap: Math.round(0.35 * fontSize),
    rubyFontSize,
    rubyHeight: Math.round(ANNOTATION_LINE_HEIGHT_EM * rubyFontSize),
    definitionFontSize,
    definitionLineHeight: Math.round(
      ANNOTATION_LINE_HEIGHT_EM * definitionFontSize,
    ),
  };
}
