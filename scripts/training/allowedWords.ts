import type {LexiconEntry, Segment} from '../../src/text/engine/types';
import {addCount, findKeysAbove} from '../engine/counting';
import {
  agreesWithLabels,
  type Sample,
  type TrainingWord,
  type WordLattice,
} from './samples';
import {
  isCrossing,
  isEqualOrNeutral,
  isEqualSpan,
  isEqualSyllable,
  isOverlapping,
  type SyllableComparison,
} from './scoring';

/** How the labels of a set rule words out. */
export interface SplitRules {
  /** A word is wrong unless one of its readings agrees with the labels. */
  isEqual: SyllableComparison;
  /** True if `word` is acceptable where the gold data has several words. */
  mayJoinGoldWords: (word: TrainingWord) => boolean;
}

interface TrainingSegment extends Segment {
  word: TrainingWord;
}

type GoldRelation = 'equal' | 'crossing' | 'joining' | 'inside';

function compareWithGoldWords(sample: Sample, segment: Segment): GoldRelation {
  const goldWords = sample.goldWords.filter(gold =>
    isOverlapping(gold, segment),
  );
  if (goldWords.some(gold => isCrossing(gold, segment))) {
    return 'crossing';
  }
  if (goldWords.length > 1) {
    return 'joining';
  }
  return goldWords.some(gold => isEqualSpan(gold, segment))
    ? 'equal'
    : 'inside';
}

function createSegment(word: TrainingWord, start: number): TrainingSegment {
  return {start, end: start + word.key.length, word};
}

/**
 * Returns the words that `samples` mostly keep whole. Where they split one
 * (三 个 人), the match is a coincidence. A word that they mostly split (博物 馆)
 * only shows their convention, and a reader is better served by the whole word.
 */
export function findUsuallyWholeWords(
  samples: readonly Sample[],
): Set<TrainingWord> {
  const balances = new Map<TrainingWord, number>();
  for (const sample of samples) {
    sample.lattice.forEach((words, start) => {
      for (const word of words) {
        const relation = compareWithGoldWords(
          sample,
          createSegment(word, start),
        );
        addCount(
          balances,
          word,
          Number(relation === 'equal') - Number(relation === 'joining'),
        );
      }
    });
  }
  return findKeysAbove(balances, 0);
}

/** Removes from the lattice of `sample` the words that its labels rule out. */
export function findAllowedWords(
  sample: Sample,
  rules: SplitRules,
): WordLattice {
  const {variety} = sample.sentence;
  const isReadAs = (
    entry: LexiconEntry,
    segment: Segment,
    isEqual: SyllableComparison,
  ): boolean =>
    agreesWithLabels(
      sample,
      segment,
      variety === 'mandarin' ? entry.pinyin : entry.jyutping,
      isEqual,
    );

  function isLongerWordAllowed(segment: TrainingSegment): boolean {
    const {word} = segment;
    const relation = compareWithGoldWords(sample, segment);
    return (
      word.costs[variety] !== Infinity &&
      relation !== 'crossing' &&
      (relation !== 'joining' || rules.mayJoinGoldWords(word)) &&
      word.entries.some(entry => isReadAs(entry, segment, rules.isEqual))
    );
  }

  /** 的 labelled di4 after 目 shows that the word is 目的. */
  function isCharacterAllowed(segment: Segment): boolean {
    return (
      isReadAs(segment.word.entries[0], segment, isEqualOrNeutral) ||
      ![segment.start - 1, segment.start].some(start =>
        sample.lattice[start]?.some(
          word =>
            word.key.length === 2 &&
            word !== segment.word &&
            word.costs[variety] !== Infinity &&
            isReadAs(
              word.entries[0],
              createSegment(word, start),
              isEqualSyllable,
            ),
        ),
      )
    );
  }

  return sample.lattice.map((words, start) => {
    const segments = words
      .map(word => createSegment(word, start))
      .filter(segment =>
        [...segment.word.key].length === 1
          ? isCharacterAllowed(segment)
          : isLongerWordAllowed(segment),
      );
    const goldSegment = segments.find(
      segment => compareWithGoldWords(sample, segment) === 'equal',
    );
    return segments
      .filter(({end}) => end >= (goldSegment?.end ?? 0))
      .map(({word}) => word);
  });
}
