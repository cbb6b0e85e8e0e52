import {
  createTransitionTable,
  type TransitionRow,
} from '../../src/text/engine/engineTables';
import {PUNCTUATION_WORD} from '../../src/text/engine/fallbackWords';
import {segmentSentence} from '../../src/text/engine/segmentSentence';
import type {
  LexiconWord,
  Segment,
  WordLattice,
} from '../../src/text/engine/types';
import {addCount} from '../engine/counting';
import {shuffleItems} from './shuffle';
import type {ConstrainedSample} from './trainSegmentation';

const EPOCH_COUNT = 12;
/** A wrong word must lose by this much, or the costs are corrected. */
const MARGIN = 30;
const WORD_STEP = 6;
const TRANSITION_STEP = 1.5;

/**
 * Large-margin perceptron training: wherever the best split contradicts the
 * labels, its words and transitions become dearer and those of the labelled
 * split cheaper. Changes the costs of the words in `samples` and of `rows`.
 */
export function correctSplitErrors(
  samples: readonly ConstrainedSample[],
  initialRows: TransitionRow[],
): TransitionRow[] {
  const rows = structuredClone(initialRows);
  const transitions = createTransitionTable(rows);
  for (let epoch = 1; epoch <= EPOCH_COUNT; epoch++) {
    for (const {text, sentence, lattice, allowedLattice} of shuffleItems(
      samples,
      epoch,
    )) {
      const {variety} = sentence;
      const wrongWords = new Map<LexiconWord, LexiconWord>();
      const marginLattice: WordLattice = lattice.map((words, start) =>
        words.map(word => {
          if (allowedLattice[start].includes(word) || word.key.length === 1) {
            return word;
          }
          const copy = {
            ...word,
            costs: {...word.costs, [variety]: word.costs[variety] - MARGIN},
          };
          wrongWords.set(copy, word);
          return copy;
        }),
      );
      const actual = segmentSentence(
        text,
        sentence,
        marginLattice,
        transitions,
      );
      const expected = segmentSentence(
        text,
        sentence,
        allowedLattice,
        transitions,
      );
      const steps = new Map<LexiconWord, number>();
      const addCost = (segments: Segment[], sign: number): void => {
        let previous = PUNCTUATION_WORD;
        for (const word of [
          ...segments.map(segment => segment.word),
          PUNCTUATION_WORD,
        ]) {
          addCount(steps, wrongWords.get(word) ?? word, sign);
          if (variety === 'mandarin') {
            rows[previous.classIndex][1][word.classIndex] +=
              (sign * TRANSITION_STEP) / Math.sqrt(epoch);
          }
          previous = word;
        }
      };
      addCost(actual, 1);
      addCost(expected, -1);
      for (const [word, step] of steps) {
        if (word.entries.length > 0) {
          word.costs[variety] += (step * WORD_STEP) / Math.sqrt(epoch);
        }
      }
    }
  }
  return rows.map(([className, costs]) => [className, costs.map(Math.round)]);
}
