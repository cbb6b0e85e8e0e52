import {sortBy} from 'lodash';
import {countHanCharacters} from '../../src/text/engine/characterRanges';
import {detectScript} from '../../src/text/engine/detectScript';
import {UNKNOWN_HAN_WORD} from '../../src/text/engine/fallbackWords';
import {hashText} from '../../src/text/engine/featureHash';
import {WORD_KINDS} from '../../src/text/engine/lexiconPage';
import {normalizeWithoutWhitespace} from '../../src/text/engine/normalizeText';
import {isSpelledAt} from '../../src/text/engine/spelling';
import type {CharacterMap, LexiconEntry} from '../../src/text/engine/types';
import type {BuiltEntry} from '../dictionary/types';
import type {BuiltWord} from './builtWord';
import {addCount, findKeysAbove} from './counting';
import {loadJiebaWords} from './jiebaWords';
import {createTagger} from './partOfSpeech';
import {convertCountToCost} from './wordFrequencies';

const MAX_KEY_LENGTH = 8;
/** The count of a word that jieba lacks. */
const DEFAULT_COUNT = 8;
/** The least count in Cantonese text of a word in the glossary. */
const MIN_GLOSSARY_COUNT = 3000;
/** Low, because CC-Canto also lists phrases whose parts are usually meant (行得). */
const CC_CANTO_COUNT = 1;
const COMPOUND_KEY = /^\p{Script=Han}{2,5}$/u;
const MIN_COMPOUND_COUNT = 5;
/** Makes up for the cheap transitions that a compound's parts get. */
const COMPOUND_COUNT_FACTOR = 5;

interface IndexedEntry {
  source: BuiltEntry;
  entry: LexiconEntry;
}

/** Orders the entries of `key`: standard before Cantonese, each best first. */
function sortEntries(key: string, entries: IndexedEntry[]): IndexedEntry[] {
  return sortBy(entries, [
    ({source}) => source.variety === 'cantonese',
    ({source}) => source.origin === 'character',
    ({source}) => source.simplified !== key,
    ({source}) => source.rank,
  ]);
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
      // A stray 於 in simplified text is 于, not the surname that keeps its form.
      simplified:
        detectScript(source.simplified, characterMap) === 'traditional'
          ? simplified.key
          : simplified.spelling,
      traditional: traditional.spelling,
      pinyin: source.pinyin,
      taiwanPinyin: source.taiwanPinyin,
      jyutping: source.jyutping,
      isCantonese: source.variety === 'cantonese',
    };
    for (const key of new Set([simplified.key, traditional.key])) {
      if ([...key].length <= MAX_KEY_LENGTH && countHanCharacters(key) > 0) {
        entriesByKey.set(key, [
          ...(entriesByKey.get(key) ?? []),
          {source, entry},
        ]);
      }
    }
  }
  return entriesByKey;
}

/** Returns the characters that stand for several traditional ones, as 发 does. */
function findMergedKeys(characterMap: CharacterMap): Set<string> {
  const extraSpellingCounts = new Map<string, number>();
  characterMap.forEach((form, codePoint) => {
    if (form?.spelling === String.fromCodePoint(codePoint)) {
      // A simplified-only character is not a traditional spelling of itself.
      addCount(
        extraSpellingCounts,
        form.key,
        form.script === 'simplified' ? -1 : 1,
      );
    }
  });
  return findKeysAbove(extraSpellingCounts, 0);
}

function findWordKind(
  key: string,
  entries: readonly LexiconEntry[],
  mergedKeys: ReadonlySet<string>,
): number {
  const characters = [...key];
  if (
    characters.length === 1 ||
    !characters.some(character => mergedKeys.has(character))
  ) {
    return WORD_KINDS.plain;
  }
  return entries.some(entry => isSpelledAt(entry, key, 0))
    ? WORD_KINDS.spellingDependent
    : WORD_KINDS.convertedOnly;
}

/** Builds the words of the lexicon from the entries and jieba, untrained. */
export function buildWords(
  sources: readonly BuiltEntry[],
  characterMap: CharacterMap,
): BuiltWord[] {
  const jiebaWords = loadJiebaWords();
  const findTag = createTagger();
  const mergedKeys = findMergedKeys(characterMap);
  return [...groupEntriesByKey(sources, characterMap)].map(
    ([key, unsortedGroup]) => {
      const group = sortEntries(key, unsortedGroup);
      const bestSource = group[0].source;
      const jiebaWord = jiebaWords.get(bestSource.simplified);
      const count =
        jiebaWord?.count ??
        (bestSource.origin === 'cc-canto' ? CC_CANTO_COUNT : DEFAULT_COUNT);
      const isInGlossary = group.some(
        ({source}) => source.origin === 'glossary',
      );
      const cantoneseCount = isInGlossary
        ? Math.max(count, MIN_GLOSSARY_COUNT)
        : count;
      const isCantoneseOnly =
        [...key].length > 1 && bestSource.variety === 'cantonese';
      const entries = group.map(({entry}) => entry);
      const tag = findTag(key, bestSource, jiebaWord?.tag);
      return {
        ...UNKNOWN_HAN_WORD,
        key,
        costs: {
          mandarin: isCantoneseOnly ? Infinity : convertCountToCost(count),
          cantonese: convertCountToCost(cantoneseCount),
        },
        keyHash: hashText(key),
        tag,
        tagHash: hashText(tag),
        kind: findWordKind(key, entries, mergedKeys),
        entries,
      };
    },
  );
}

/**
 * Returns `words` and the compounds: jieba's words that the dictionary lacks in
 * Mandarin, such as 公安部门. They only show where a word ends.
 */
export function addCompounds(
  words: readonly BuiltWord[],
  characterMap: CharacterMap,
): BuiltWord[] {
  const wordsByKey = new Map(words.map(word => [word.key, word]));
  for (const [key, {count}] of loadJiebaWords()) {
    if (
      count < MIN_COMPOUND_COUNT ||
      !COMPOUND_KEY.test(key) ||
      normalizeWithoutWhitespace(key, characterMap).key !== key
    ) {
      continue;
    }
    const cost = convertCountToCost(count * COMPOUND_COUNT_FACTOR);
    const word = wordsByKey.get(key);
    if (!word || word.costs.mandarin === Infinity) {
      wordsByKey.set(key, {
        ...(word ?? UNKNOWN_HAN_WORD),
        key,
        tag: 'noun',
        kind: word ? WORD_KINDS.cantoneseOrCompound : WORD_KINDS.compound,
        costs: {mandarin: cost, cantonese: word?.costs.cantonese ?? cost},
      });
    }
  }
  return [...wordsByKey.values()];
}
