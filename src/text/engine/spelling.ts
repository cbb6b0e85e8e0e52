import type {LexiconEntry, NormalizedText} from './types';

/**
 * True if `spelling` has the characters of `entry` at `start`. Each may be in
 * either script, as in Hong Kong's 温柔鄉.
 */
export function isSpelledAt(
  {simplified, traditional}: LexiconEntry,
  spelling: string,
  start: number,
): boolean {
  for (let index = 0; index < traditional.length; index++) {
    const codeUnit = spelling.charCodeAt(start + index);
    if (
      codeUnit !== simplified.charCodeAt(index) &&
      codeUnit !== traditional.charCodeAt(index)
    ) {
      return false;
    }
  }
  return true;
}

/** True if the spelling from `start` to `end` differs from its key. */
export function isConverted(
  {spelling, key}: NormalizedText,
  start: number,
  end: number,
): boolean {
  for (let offset = start; offset < end; offset++) {
    if (spelling.charCodeAt(offset) !== key.charCodeAt(offset)) {
      return true;
    }
  }
  return false;
}
