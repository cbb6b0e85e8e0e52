import type {
  LexiconWord,
  Segment,
  WordLattice,
} from '../../src/text/engine/types';
import {agreesWithLabels, type Sample} from './samples';
import {isCrossing, isOverlapping, type SyllableComparison} from './scoring';

/**
 * The corpora split more finely than a dictionary does (博物|馆), and a reader is
 * better served by the whole word. A match is a coincidence, though, when it
 * takes one of these grammatical words from its neighbour (中|的, 到|了).
 */
const PARTICLE = /^[的了地得着在是和与都也将会把被]$/;

export const isEqualWithoutTone: SyllableComparison = (actual, expected) =>
  actual.slice(0, -1) === expected.slice(0, -1);

function agreesWithGoldWords(sample: Sample, segment: Segment): boolean {
  const goldWords = sample.goldWords.filter(gold =>
    isOverlapping(gold, segment),
  );
  const takesParticle =
    goldWords.length > 1 &&
    segment.word.key.length === 2 &&
    goldWords.some(({start, end}) =>
      PARTICLE.test(sample.text.key.slice(start, end)),
    );
  return !takesParticle && !goldWords.some(gold => isCrossing(gold, segment));
}

/** Removes from the lattice of `sample` the words that its labels rule out. */
export function findAllowedWords(
  sample: Sample,
  isEqual: SyllableComparison,
): WordLattice {
  const readingField =
    sample.sentence.variety === 'mandarin' ? 'pinyin' : 'jyutping';
  function isAllowed(word: LexiconWord, start: number): boolean {
    const segment = {start, end: start + word.key.length, word};
    return (
      [...word.key].length === 1 ||
      (agreesWithGoldWords(sample, segment) &&
        word.entries.some(entry =>
          agreesWithLabels(sample, segment, entry[readingField], isEqual),
        ))
    );
  }
  const lattice = sample.lattice.map((words, start) =>
    words.filter(word => isAllowed(word, start)),
  );
  for (const {start, end} of sample.goldWords) {
    const goldWord = lattice[start].find(
      ({key, costs}) =>
        key.length === end - start &&
        key.length > 1 &&
        costs[sample.sentence.variety] !== Infinity,
    );
    if (goldWord) {
      lattice[start] = lattice[start].filter(
        ({key}) => key.length >= goldWord.key.length,
      );
    }
  }
  return lattice;
}
