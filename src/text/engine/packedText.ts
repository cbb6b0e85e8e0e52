/*
 * The lexicon is stored as strings that the engine reads in place, with one
 * number in each code unit. A string crosses from SQLite in one piece and needs
 * no parsing. Stored text cannot hold NUL or a lone surrogate.
 */

const FIRST_SURROGATE = 0xd800;
const SURROGATE_COUNT = 0x800;

/** A packed number is less than this. */
export const PACKED_NUMBER_LIMIT = FIRST_SURROGATE - 1;

export function packNumber(value: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= PACKED_NUMBER_LIMIT) {
    throw new RangeError(`value=${value} does not fit in one code unit`);
  }
  return String.fromCharCode(value + 1);
}

export function readNumber(packedText: string, offset: number): number {
  return packedText.charCodeAt(offset) - 1;
}

/** Moves a surrogate to the Private Use Area, so that it can be stored alone. */
export function escapeCodeUnit(codeUnit: number): number {
  return codeUnit >= FIRST_SURROGATE &&
    codeUnit < FIRST_SURROGATE + SURROGATE_COUNT
    ? codeUnit + SURROGATE_COUNT
    : codeUnit;
}
