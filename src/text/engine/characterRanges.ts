const HAN_CHARACTER = /\p{Script=Han}/u;
const FIRST_HAN_CODE_POINT = 0x2e80;

export function isHan(codePoint: number): boolean {
  // CJK Unified Ideographs hold nearly all running text.
  if (codePoint >= 0x4e00 && codePoint <= 0x9fff) {
    return true;
  }
  return (
    codePoint >= FIRST_HAN_CODE_POINT &&
    HAN_CHARACTER.test(String.fromCodePoint(codePoint))
  );
}

/** A variation selector chooses a glyph for the character before it. */
export function isVariationSelector(codePoint: number): boolean {
  return (
    (codePoint >= 0xfe00 && codePoint <= 0xfe0f) ||
    (codePoint >= 0xe0100 && codePoint <= 0xe01ef)
  );
}

/** Format characters that web pages and editors leave inside words. */
export function isZeroWidth(codePoint: number): boolean {
  return (
    codePoint === 0x00ad || // Soft hyphen
    (codePoint >= 0x200b && codePoint <= 0x200f) || // Space, joiners, marks
    (codePoint >= 0x202a && codePoint <= 0x202e) || // Directional embedding
    (codePoint >= 0x2060 && codePoint <= 0x2069) || // Word joiner, isolates
    codePoint === 0xfeff // Byte order mark
  );
}

export function isDigit(codePoint: number): boolean {
  return codePoint >= 0x30 && codePoint <= 0x39;
}

/** For normalised text, in which Latin letters are ASCII and lower case. */
export function isAlphanumeric(codePoint: number): boolean {
  return isDigit(codePoint) || (codePoint >= 0x61 && codePoint <= 0x7a);
}

/** Returns 0 when `offset` is outside `text`. */
export function getCodePoint(text: string, offset: number): number {
  return text.codePointAt(offset) ?? 0;
}

export function countCodeUnits(codePoint: number): number {
  return codePoint > 0xffff ? 2 : 1;
}

export function countHanCharacters(text: string): number {
  return text.match(/\p{Script=Han}/gu)?.length ?? 0;
}
