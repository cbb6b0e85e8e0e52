import {countHanCharacters} from '../../src/text/engine/characterRanges';
import {UNKNOWN_HAN_WORD} from '../../src/text/engine/fallbackWords';
import {normalizeWithoutWhitespace} from '../../src/text/engine/normalizeText';
import type {
  CharacterMap,
  LexiconEntry,
  LexiconWord,
} from '../../src/text/engine/types';
import type {BuiltEntry} from '../dictionary/types';
import {addToGroup} from './counting';
import {loadJiebaWords} from './jiebaWords';
import {createTagger} from './partOfSpeech';
import {convertCountToCost} from './wordFrequencies';

const MAX_KEY_LENGTH = 8;
/** The count of a word that jieba lacks. */
const DEFAULT_COUNT = 8;
/** The least count in Cantonese text of a word with a Cantonese entry. */
const MIN_CANTONESE_COUNTS: Partial<Record<BuiltEntry['origin'], number>> = {
  glossary: 3000,
  'cc-canto': 20,
};

interface IndexedEntry {
  source: BuiltEntry;
  entry: LexiconEntry;
}

/** Orders the entries of `key`: standard before Cantonese, each best first. */
function sortEntries(key: string, entries: IndexedEntry[]): IndexedEntry[] {
  const compareBy =
    (getValue: (source: BuiltEntry) => number | boolean) =>
    (first: IndexedEntry, second: IndexedEntry): number =>
      Number(getValue(first.source)) - Number(getValue(second.source));
  return entries
    .sort(compareBy(source => source.rank))
    .sort(compareBy(source => source.simplified !== key))
    .sort(compareBy(source => source.origin === 'character'))
    .sort(compareBy(source => source.variety === 'cantonese'));
}

/** Indexes each entry under the keys of both of its spellings. */
function groupEntriesByKey(
  sources: readonly BuiltEntry[],
  characterMap: CharacterMap,
): Map<string, IndexedEntry[]> {
  const entriesByKey = new Map<string, IndexedEntry[]>();
  for (const source of sources) {
    const simplified = normalizeWithoutWhitespace(
      source.simplified,
      characterMap,
    );
    const traditional = normalizeWithoutWhitespace(
      source.traditional,
      characterMap,
    );
    const entry: LexiconEntry = {
      id: String(source.id),
      simplified: simplified.spelling,
      traditional: traditional.spelling,
      pinyin: source.pinyin,
      taiwanPinyin: source.taiwanPinyin,
      jyutping: source.jyutping,
      isCantonese: source.variety === 'cantonese',
    };
    for (const key of new Set([simplified.key, traditional.key])) {
      if ([...key].length <= MAX_KEY_LENGTH && countHanCharacters(key) > 0) {
        addToGroup(entriesByKey, key, {source, entry});
      }
    }
  }
  return entriesByKey;
}

/** Builds the words of the lexicon from the entries and jieba, untrained. */
export function buildWords(
  sources: readonly BuiltEntry[],
  characterMap: CharacterMap,
): LexiconWord[] {
  const jiebaWords = loadJiebaWords();
  const findTag = createTagger();
  return [...groupEntriesByKey(sources, characterMap)].map(([key, group]) => {
    const [{source: bestSource}] = sortEntries(key, group);
    const jiebaWord = jiebaWords.get(bestSource.simplified);
    const count = jiebaWord?.count ?? DEFAULT_COUNT;
    const cantoneseCount = Math.max(
      count,
      ...group.map(({source}) => MIN_CANTONESE_COUNTS[source.origin] ?? 0),
    );
    const isCantoneseOnly =
      bestSource.variety === 'cantonese' && [...key].length > 1;
    return {
      ...UNKNOWN_HAN_WORD,
      key,
      costs: {
        mandarin: isCantoneseOnly ? Infinity : convertCountToCost(count),
        cantonese: convertCountToCost(cantoneseCount),
      },
      tag: findTag(key, bestSource, jiebaWord?.tag),
      entries: group.map(({entry}) => entry),
      models: {},
    };
  });
}
