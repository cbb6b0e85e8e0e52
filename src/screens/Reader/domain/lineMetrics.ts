import type {Pronunciation} from '../../../text/types';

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

/** Jyutping syllables are longer, since each ends in a tone number. */
const CELL_WIDTH_EM: Record<Pronunciation, number> = {
  mandarin: 1.08,
  cantonese: 1.25,
};
const MIN_RUBY_FONT_SIZE = 10;
const MIN_DEFINITION_FONT_SIZE = 13;
const ANNOTATION_LINE_HEIGHT_EM = 1.4;

export function computeLineMetrics(
  pageWidth: number,
  fontSize: number,
  pronunciation: Pronunciation,
): LineMetrics {
  const rubyFontSize = Math.max(MIN_RUBY_FONT_SIZE, 0.5 * fontSize);
  const definitionFontSize = Math.max(
    MIN_DEFINITION_FONT_SIZE,
    Math.round(5 + 0.375 * fontSize),
  );
  return {
    pageWidth,
    pageMargin: 20,
    fontSize,
    cellWidth: CELL_WIDTH_EM[pronunciation] * fontSize,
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
