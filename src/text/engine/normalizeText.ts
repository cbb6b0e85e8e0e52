import {
  countCodeUnits,
  getCodePoint,
  isVariationSelector,
  isZeroWidth,
} from './characterRanges';
import {findHardWraps} from './hardWraps';
import {findLetterSpacing} from './letterSpacing';
import type {CharacterMap, NormalizedText, Span} from './types';

/** `ignoredSpans` must be disjoint and in text order. */
function foldCharacters(
  text: string,
  characterMap: CharacterMap,
  ignoredSpans: readonly Span[],
): NormalizedText {
  // A compatibility ideograph of one code unit can fold to a surrogate pair.
  const originalStarts = new Int32Array(2 * text.length);
  const originalEnds = new Int32Array(2 * text.length);
  let spelling = '';
  let key = '';
  let spanIndex = 0;
  let start = 0;
  while (start < text.length) {
    if (
      spanIndex < ignoredSpans.length &&
      ignoredSpans[spanIndex].start === start
    ) {
      start = ignoredSpans[spanIndex++].end;
      continue;
    }
    const codePoint = getCodePoint(text, start);
    const end = start + countCodeUnits(codePoint);
    if (isVariationSelector(codePoint)) {
      if (originalEnds[key.length - 1] === start) {
        originalEnds[key.length - 1] = end;
      }
    } else if (!isZeroWidth(codePoint)) {
      const form = characterMap.get(codePoint);
      const character = form?.spelling ?? text.slice(start, end);
      originalStarts[key.length] = start;
      spelling += character;
      key += form?.key ?? character;
      originalEnds[key.length - 1] = end;
    }
    start = end;
  }
  return {spelling, key, originalStarts, originalEnds};
}

/**
 * Folds each character to its lookup forms and drops invisible characters,
 * letter spacing and hard wraps. The result maps back to offsets in `text`.
 */
export function normalizeText(
  text: string,
  characterMap: CharacterMap,
): NormalizedText {
  const ignoredSpans = [...findLetterSpacing(text), ...findHardWraps(text)];
  ignoredSpans.sort((first, second) => first.start - second.start);
  return foldCharacters(text, characterMap, ignoredSpans);
}

/** Like `normalizeText`, but drops all whitespace. */
export function normalizeWithoutWhitespace(
  text: string,
  characterMap: CharacterMap,
): NormalizedText {
  const whitespaceSpans = [...text.matchAll(/\s+/g)].map(match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  return foldCharacters(text, characterMap, whitespaceSpans);
}

export function getOriginalSpan(text: NormalizedText, span: Span): Span {
  return {
    start: text.originalStarts[span.start],
    end: text.originalEnds[span.end - 1],
  };
}
