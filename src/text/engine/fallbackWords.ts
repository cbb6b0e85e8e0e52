import type {LexiconWord} from './types';

/** The first classes of every transition table, in index order. */
export const FALLBACK_TAGS = ['unknown', 'punct', 'num', 'latin'] as const;

/** Creates the word that stands for text which the dictionary does not have. */
function createFallbackWord(
  tag: (typeof FALLBACK_TAGS)[number],
  cost: number,
): LexiconWord {
  return {
    key: tag,
    costs: {mandarin: cost, cantonese: cost},
    tag,
    classIndex: FALLBACK_TAGS.indexOf(tag),
    frequencyBand: 3,
    entries: [],
    entryIds: [],
    models: {},
  };
}

export const UNKNOWN_HAN_WORD = createFallbackWord('unknown', 180);
export const PUNCTUATION_WORD = createFallbackWord('punct', 20);
export const NUMBER_WORD = createFallbackWord('num', 40);
export const LATIN_WORD = createFallbackWord('latin', 100);

export function isChineseWord(word: LexiconWord): boolean {
  return word.entries.length > 0 || word === UNKNOWN_HAN_WORD;
}
