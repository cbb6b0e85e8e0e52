/** Han, kana, hangul, full-width forms and CJK punctuation: one em in every font. */
const FULL_WIDTH_PATTERN =
  /^[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe10-\ufe19\ufe30-\ufe6f\uff01-\uff60\uffe0-\uffe6\u{20000}-\u{3ffff}]/u;
const EMOJI_PATTERN = /\p{Extended_Pictographic}|[\u{1f1e6}-\u{1f1ff}]|\u20e3/u;

/** A flag, or one character with its combining marks, skin tone, tags and joined emoji. */
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d\p{Extended_Pictographic})*/gu;

const EMOJI_WIDTH_EM = 1.4;
const DEFAULT_WIDTH_EM = 1;

/** Widths in em, close to those of San Francisco and Roboto. The first match applies. */
const PROPORTIONAL_WIDTHS: [RegExp, number][] = [
  [/^[ ijlI.,:;!'|‘’·]/, 0.26],
  [/^[īíǐìfrt()[\]/\\]/, 0.37],
  [/^[-"“”*ˊˇˋ˙]/, 0.44],
  [/^[mwMW@%]/, 0.9],
  [/^[aceksvxyz?]/, 0.54],
  [/^[a-zà-ž\u01cd-\u01f9]/, 0.58],
  [/^[0-9]/, 0.6],
  [/^[!-~\u00a1-\u04ff]/, 0.7],
];

/** Hermes has no Intl.Segmenter. */
export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

export function isFullWidth(grapheme: string): boolean {
  return FULL_WIDTH_PATTERN.test(grapheme);
}

export function isEmoji(grapheme: string): boolean {
  return EMOJI_PATTERN.test(grapheme);
}

export function estimateGraphemeWidth(
  grapheme: string,
  fontSize: number,
): number {
  if (isFullWidth(grapheme)) {
    return fontSize;
  }
  if (isEmoji(grapheme)) {
    return EMOJI_WIDTH_EM * fontSize;
  }
  const match = PROPORTIONAL_WIDTHS.find(([pattern]) => pattern.test(grapheme));
  return (match?.[1] ?? DEFAULT_WIDTH_EM) * fontSize;
}

/** Layout uses estimates because measuring text on the phone is asynchronous. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return splitGraphemes(text).reduce(
    (width, grapheme) => width + estimateGraphemeWidth(grapheme, fontSize),
    0,
  );
}

/** Counts the lines of `text` when it wraps at spaces and between Han characters. */
export function estimateLineCount(
  text: string,
  fontSize: number,
  maxWidth: number,
): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const unit of text.match(/ ?(?:[!-\u04ff]+|[^])[，。；：、）」”]*/gu) ??
    []) {
    const unitWidth = estimateTextWidth(unit, fontSize);
    if (lineWidth > 0 && lineWidth + unitWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineWidth += unitWidth;
  }
  return lineCount;
}

/**
 * Returns a wider frame with the same centre, so that centred text neither
 * wraps nor clips in a font that is wider than the estimate.
 */
export function widenTextFrame(
  x: number,
  estimatedWidth: number,
  fontSize: number,
): {left: number; width: number} {
  const overhang = 0.15 * estimatedWidth + 0.5 * fontSize;
  return {left: x - overhang, width: estimatedWidth + 2 * overhang};
}
