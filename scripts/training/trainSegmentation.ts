import {sum, unzip} from 'lodash';
import {FALLBACK_TAGS} from '../../src/text/engine/fallbackWords';
import type {
  LexiconWord,
  Segment,
  TransitionCosts,
  Variety,
} from '../../src/text/engine/types';
import type {BuiltWord} from '../engine/builtWord';
import {addCount} from '../engine/counting';
import {
  convertCostToCount,
  convertCountToCost,
  COST_SCALE,
  TOTAL_WORD_COUNT,
} from '../engine/wordFrequencies';
import {
  isTrainingWord,
  listLabels,
  segmentSample,
  type Sample,
  type TrainingWord,
  type WordLattice,
} from './samples';

/** This many of the most frequent words are each a class of their own. */
const WORD_CLASS_COUNT = 80;
/** Smaller corrections are not worth storing. */
const MIN_COST_CHANGE = 5;
const MIN_COUNT_DIFFERENCE = 5;
/** Added to observed and expected counts, so that rare pairs cost nothing. */
const TRANSITION_SMOOTHING = 5;
const TRANSITION_WEIGHT = 0.7;

export interface ConstrainedSample extends Sample {
  allowedLattice: WordLattice;
  /** True if the text was collected for its labelled word, which skews counts. */
  isSelectedForLabel: boolean;
}

/** Returns the best split that agrees with the labels of `sample`. */
export function segmentWithLabels(
  sample: ConstrainedSample,
  transitions: TransitionCosts,
): Segment[] {
  return segmentSample(sample, sample.allowedLattice, transitions);
}

export function listClassNames(words: readonly BuiltWord[]): string[] {
  const frequentWords = words
    .toSorted((first, second) => first.costs.mandarin - second.costs.mandarin)
    .slice(0, WORD_CLASS_COUNT);
  const tags = new Set(words.map(word => word.tag).sort());
  return [...FALLBACK_TAGS, ...tags, ...frequentWords.map(word => word.key)];
}

export function getClassIndex(word: LexiconWord): number {
  return isTrainingWord(word)
    ? word.classIndex
    : FALLBACK_TAGS.indexOf(word.key);
}

export function countWords(
  samples: readonly ConstrainedSample[],
  transitions: TransitionCosts,
): Map<TrainingWord, number> {
  const counts = new Map<TrainingWord, number>();
  for (const sample of samples) {
    for (const segment of segmentWithLabels(sample, transitions)) {
      const isSkewed =
        sample.isSelectedForLabel && listLabels(sample, segment).length > 0;
      if (isTrainingWord(segment.word) && !isSkewed) {
        addCount(counts, segment.word);
      }
    }
  }
  return counts;
}

/** Moves the cost of each word towards its frequency in `samples`. */
export function correctWordCosts(
  words: readonly TrainingWord[],
  samples: readonly ConstrainedSample[],
  variety: Variety,
  transitions: TransitionCosts,
): void {
  const counts = countWords(samples, transitions);
  const scale = TOTAL_WORD_COUNT / sum([...counts.values()]);
  for (const word of words) {
    const observed = counts.get(word) ?? 0;
    const expected = convertCostToCount(word.costs[variety]) / scale;
    const estimate =
      observed > expected
        ? (observed + expected) / 2
        : Math.sqrt((observed + 1) * expected);
    const cost = convertCountToCost(estimate * scale);
    if (
      Math.abs(observed - expected) >= MIN_COUNT_DIFFERENCE &&
      Math.abs(cost - word.costs[variety]) >= MIN_COST_CHANGE
    ) {
      word.costs[variety] = cost;
    }
  }
}

/** A transition costs the negative pointwise mutual information of its classes. */
export function estimateTransitions(
  samples: readonly ConstrainedSample[],
  transitions: TransitionCosts,
): TransitionCosts {
  const pairCounts = transitions.map(row => row.map(() => 0));
  for (const sample of samples) {
    const segments = segmentWithLabels(sample, transitions);
    segments.slice(1).forEach(({word}, index) => {
      pairCounts[getClassIndex(segments[index].word)][getClassIndex(word)]++;
    });
  }
  const rowCounts = pairCounts.map(sum);
  const columnCounts = unzip(pairCounts).map(sum);
  const totalCount = sum(rowCounts);
  return pairCounts.map((counts, row) =>
    counts.map((observed, column) => {
      const expected = (rowCounts[row] * columnCounts[column]) / totalCount;
      const ratio =
        (expected + TRANSITION_SMOOTHING) / (observed + TRANSITION_SMOOTHING);
      return Math.round(TRANSITION_WEIGHT * COST_SCALE * Math.log(ratio));
    }),
  );
}
