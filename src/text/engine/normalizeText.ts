import {
  countCodeUnits,
  getCodePoint,
  isVariationSelector,
  isZeroWidth,
} from './characterRanges';
import {findHardWraps} from './hardWraps';
import {findLetterSpacing} from './letterSpacing';
import {getMatchSpan} from './matchSpan';
import type {CharacterMap, NormalizedText, Span} from './types';

/** Well below any engine's limit on the arguments of a call. */
const MAX_ARGUMENT_COUNT = 4096;

function convertToString(codeUnits: Uint16Array): string {
  const chunks: string[] = [];
  for (let start = 0; start < codeUnits.length; start += MAX_ARGUMENT_COUNT) {
    chunks.push(
      Reflect.apply(
        String.fromCharCode,
        null,
        codeUnits.subarray(start, start + MAX_ARGUMENT_COUNT),
      ),
    );
  }
  return chunks.join('');
}

/** `ignoredSpans` must be disjoint and in text order. */
function foldCharacters(
  text: string,
  characterMap: CharacterMap,
  ignoredSpans: readonly Span[],
): NormalizedText {
  // The character map never makes a character longer.
  const spellingUnits = new Uint16Array(text.length);
  const keyUnits = new Uint16Array(text.length);
  const originalStarts = new Int32Array(text.length);
  const originalEnds = new Int32Array(text.length);
  let length = 0;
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
      if (originalEnds[length - 1] === start) {
        originalEnds[length - 1] = end;
      }
    } else if (!isZeroWidth(codePoint)) {
      const form = characterMap[codePoint];
      const formLength = form ? form.key.length : end - start;
      for (let index = 0; index < formLength; index++, length++) {
        const codeUnit = form
          ? form.spelling.charCodeAt(index)
          : text.charCodeAt(start + index);
        spellingUnits[length] = codeUnit;
        keyUnits[length] = form ? form.key.charCodeAt(index) : codeUnit;
        originalStarts[length] = start;
        originalEnds[length] = end;
      }
    }
    start = end;
  }
  return {
    spelling: convertToString(spellingUnits.subarray(0, length)),
    key: convertToString(keyUnits.subarray(0, length)),
    originalStarts,
    originalEnds,
  };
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
  const whitespaceSpans = [...text.matchAll(/\s+/g)].map(getMatchSpan);
  return foldCharacters(text, characterMap, whitespaceSpans);
}

export function getOriginalSpan(text: NormalizedText, span: Span): Span {
  return {
    start: text.originalStarts[span.start],
    end: text.originalEnds[span.end - 1],
  };
}
