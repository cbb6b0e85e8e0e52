import {
  countCodeUnits,
  getCodePoint,
  isAlphanumeric,
  isDigit,
  isHan,
} from './characterRanges';
import {hashText} from './featureHash';
import {NO_MODELS, WORD_KINDS} from './lexiconPage';
import type {LexiconWord, WordMatch} from './types';

/** The classes of text that the dictionary does not have. They come first. */
export const FALLBACK_TAGS = ['unknown', 'punct', 'digits', 'latin'];
const FALLBACK_COSTS = [200, 20, 40, 100];

const UNKNOWN_HAN_CLASS = FALLBACK_TAGS.indexOf('unknown');
export const PUNCTUATION_CLASS = FALLBACK_TAGS.indexOf('punct');
const DIGITS_CLASS = FALLBACK_TAGS.indexOf('digits');
const LATIN_CLASS = FALLBACK_TAGS.indexOf('latin');

const FALLBACK_WORDS = FALLBACK_TAGS.map((tag): LexiconWord => ({
  key: tag,
  keyHash: hashText(tag),
  // To its neighbours, 3 is a numeral like 三.
  tagHash: hashText(tag === 'digits' ? 'num' : tag),
  frequencyBand: 3,
  entries: [],
  entryIds: [],
  models: NO_MODELS,
  cachedCandidates: null,
}));

export const UNKNOWN_HAN_WORD = FALLBACK_WORDS[UNKNOWN_HAN_CLASS];
export const PUNCTUATION_WORD = FALLBACK_WORDS[PUNCTUATION_CLASS];

/**
 * Unless `matches` has the code unit at `start` as a word, adds a match for its
 * character, Latin word or number. A known astral character still costs less.
 */
export function addFallbackMatch(
  matches: WordMatch | null,
  key: string,
  start: number,
  maxEnd: number,
): WordMatch {
  let shortestMatch = matches;
  while (shortestMatch?.nextMatch) {
    shortestMatch = shortestMatch.nextMatch;
  }
  if (matches && shortestMatch?.end === start + 1) {
    return matches;
  }
  const codePoint = getCodePoint(key, start);
  let end = Math.min(start + countCodeUnits(codePoint), maxEnd);
  let classIndex = isHan(codePoint) ? UNKNOWN_HAN_CLASS : PUNCTUATION_CLASS;
  if (isAlphanumeric(codePoint)) {
    classIndex = isDigit(codePoint) ? DIGITS_CLASS : LATIN_CLASS;
    while (end < maxEnd && isAlphanumeric(key.charCodeAt(end))) {
      end++;
    }
  }
  return {
    end,
    wordId: 0,
    kind: WORD_KINDS.plain,
    classIndex,
    cost: FALLBACK_COSTS[classIndex],
    nextMatch: matches,
  };
}

/** Returns null if `match` is a word of the lexicon. */
export function getFallbackWord({classIndex}: WordMatch): LexiconWord | null {
  return classIndex < FALLBACK_WORDS.length ? FALLBACK_WORDS[classIndex] : null;
}

export function isChineseWord(word: LexiconWord): boolean {
  return word.entries.length > 0 || word === UNKNOWN_HAN_WORD;
}
