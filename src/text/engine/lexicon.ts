import {countCodeUnits, getCodePoint} from './characterRanges';
import {
  computeRecordId,
  LINE_SEPARATOR,
  parseWord,
  parseKeySuffix,
} from './lexiconFormat';
import type {
  CharacterMap,
  ContextModel,
  LexiconWord,
  Span,
  TransitionTable,
  WordLattice,
} from './types';

/** Roughly the vocabulary of four long passages. */
const MAX_CACHED_RECORD_COUNT = 16_000;

/** The engine's view of the dictionary. It knows no storage. */
export interface Lexicon {
  characterMap: CharacterMap;
  transitions: TransitionTable;
  /** Predicts which part of speech fits a position in a sentence. */
  tagModel: ContextModel;
  /** Returns the words that start at each offset of `span` in `key`. */
  findWords(key: string, span: Span): Promise<WordLattice>;
}

/** Returns one record for each id, in order; an empty one if it is missing. */
export type RecordLoader = (recordIds: number[]) => Promise<string[]>;

interface StoredWord {
  keySuffix: string;
  line: string;
  word: LexiconWord | null;
}

interface CharacterNode {
  /** The character as a word of its own, if it is one. */
  words: readonly LexiconWord[];
  /** The second characters of the words that start with this one. */
  followers: string;
  /** The longer words loaded so far, by second code point. */
  longerWords: Map<number, StoredWord[]>;
}

interface RecordCache {
  nodes: Map<number, CharacterNode>;
  recordCount: number;
}

type CodePointPair = readonly [first: number, second: number];

/** Lists the records that `span` needs, each character before its pairs. */
function listMissingRecords(
  {nodes}: RecordCache,
  key: string,
  {start, end}: Span,
): Map<number, CodePointPair> {
  const pairsById = new Map<number, CodePointPair>();
  for (let offset = start; offset < end; offset++) {
    const first = getCodePoint(key, offset);
    const second = getCodePoint(key, offset + countCodeUnits(first));
    const node = nodes.get(first);
    if (!node) {
      pairsById.set(computeRecordId(first, 0), [first, 0]);
    }
    // The pair of an unseen character is requested too, which saves a query.
    if (
      !node ||
      (!node.longerWords.has(second) &&
        node.followers.includes(String.fromCodePoint(second)))
    ) {
      pairsById.set(computeRecordId(first, second), [first, second]);
    }
  }
  return pairsById;
}

export function createWordFinder(
  transitions: TransitionTable,
  loadRecords: RecordLoader,
): Lexicon['findWords'] {
  let currentCache: RecordCache = {nodes: new Map(), recordCount: 0};

  function storeRecord(
    cache: RecordCache,
    [first, second]: CodePointPair,
    record: string,
  ): void {
    const lines = record.split(LINE_SEPARATOR);
    if (second === 0 && !cache.nodes.has(first)) {
      cache.recordCount++;
      cache.nodes.set(first, {
        followers: lines[0],
        words: lines
          .slice(1)
          .map(line =>
            parseWord(String.fromCodePoint(first), line, transitions),
          ),
        longerWords: new Map(),
      });
    } else if (second !== 0 && record !== '') {
      cache.recordCount++;
      cache.nodes.get(first)?.longerWords.set(
        second,
        lines.map(line => ({
          keySuffix: parseKeySuffix(line),
          line,
          word: null,
        })),
      );
    }
  }

  function matchWords(
    {nodes}: RecordCache,
    key: string,
    offset: number,
  ): readonly LexiconWord[] {
    const first = getCodePoint(key, offset);
    const second = getCodePoint(key, offset + countCodeUnits(first));
    const node = nodes.get(first);
    let words = node?.words ?? [];
    node?.longerWords.get(second)?.forEach(storedWord => {
      const suffixStart =
        offset + countCodeUnits(first) + countCodeUnits(second);
      if (key.startsWith(storedWord.keySuffix, suffixStart)) {
        storedWord.word ??= parseWord(
          String.fromCodePoint(first, second) + storedWord.keySuffix,
          storedWord.line,
          transitions,
        );
        words = [...words, storedWord.word];
      }
    });
    return words;
  }

  async function findWords(key: string, span: Span): Promise<WordLattice> {
    // A full cache is replaced, not cleared: another call may be using it.
    if (currentCache.recordCount > MAX_CACHED_RECORD_COUNT) {
      currentCache = {nodes: new Map(), recordCount: 0};
    }
    const cache = currentCache;
    const pairsById = listMissingRecords(cache, key, span);
    if (pairsById.size > 0) {
      const records = await loadRecords([...pairsById.keys()]);
      [...pairsById.values()].forEach((pair, index) =>
        storeRecord(cache, pair, records[index]),
      );
    }
    const lattice: (readonly LexiconWord[])[] = [];
    for (let offset = span.start; offset < span.end; offset++) {
      lattice.push(matchWords(cache, key, offset));
    }
    return lattice;
  }

  return findWords;
}
