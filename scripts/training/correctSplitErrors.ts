import {clamp} from 'lodash';
import {
  createTransitionTable,
  type TransitionRow,
} from '../../src/text/engine/engineTables';
import {segmentSentence} from '../../src/text/engine/segmentSentence';
import type {LexiconWord, TransitionTable} from '../../src/text/engine/types';
import type {Sample} from './samples';
import {shuffleItems} from './shuffle';
import {segmentWithLabels, type ConstrainedSample} from './trainSegmentation';

const EPOCH_COUNT = 10;
/** A wrong word must lose by this much, or the costs are corrected. */
const WORD_MARGIN = 30;
const CHARACTER_MARGIN = 10;
const WORD_STEP = 6;
const CHARACTER_STEP = 2;
/** A character's cost also competes with every word that contains it. */
const MAX_CHARACTER_CHANGE = 15;
const TRANSITION_STEP = 1;

/** Returns the best split after each wrong word is made cheaper by its margin. */
function segmentWithMargin(
  {text, sentence, lattice, allowedLattice}: ConstrainedSample,
  transitions: TransitionTable,
): LexiconWord[] {
  const originalsByCopy = new Map<LexiconWord, LexiconWord>();
  function discountWord(word: LexiconWord): LexiconWord {
    const copy = {...word, costs: {...word.costs}};
    copy.costs[sentence.variety] -=
      word.key.length > 1 ? WORD_MARGIN : CHARACTER_MARGIN;
    originalsByCopy.set(copy, word);
    return copy;
  }
  const discountedLattice = lattice.map((words, start) =>
    words.map(word =>
      allowedLattice[start].includes(word) ? word : discountWord(word),
    ),
  );
  return segmentSentence(text, sentence, discountedLattice, transitions).map(
    ({word}) => originalsByCopy.get(word) ?? word,
  );
}

/** Lowers the cost of each headword until its parts no longer beat it. */
function keepHeadwordsWhole(
  headwords: readonly Sample[],
  transitions: TransitionTable,
): void {
  for (const {text, sentence, lattice} of headwords) {
    const word = lattice[0].find(({key}) => key === text.key);
    while (
      word &&
      word.costs[sentence.variety] !== Infinity &&
      segmentSentence(text, sentence, lattice, transitions).length > 1
    ) {
      word.costs[sentence.variety] -= 2 * WORD_STEP;
    }
  }
}

/**
 * Large-margin perceptron training: wherever the best split contradicts the
 * labels, its words and transitions become dearer and those of the labelled
 * split cheaper. Changes the word costs and returns the new transitions.
 */
export function correctSplitErrors(
  samples: readonly ConstrainedSample[],
  headwords: readonly Sample[],
  initialRows: TransitionRow[],
): TransitionRow[] {
  const rows = structuredClone(initialRows);
  const transitions = createTransitionTable(rows);
  const initialCostsByWord = new Map<LexiconWord, LexiconWord['costs']>();

  function addCost(
    {sentence: {variety}}: Sample,
    words: readonly LexiconWord[],
    stepScale: number,
  ): void {
    words.forEach((word, index) => {
      if (word.entries.length > 0 && word.key.length > 1) {
        word.costs[variety] += stepScale * WORD_STEP;
      } else if (word.entries.length > 0) {
        const initialCosts = initialCostsByWord.get(word) ?? {...word.costs};
        initialCostsByWord.set(word, initialCosts);
        word.costs[variety] = clamp(
          word.costs[variety] + stepScale * CHARACTER_STEP,
          initialCosts[variety] - MAX_CHARACTER_CHANGE,
          initialCosts[variety] + MAX_CHARACTER_CHANGE,
        );
      }
      if (index > 0 && variety === 'mandarin') {
        const [, costs] = rows[words[index - 1].classIndex];
        costs[word.classIndex] += stepScale * TRANSITION_STEP;
      }
    });
  }

  for (let epoch = 1; epoch <= EPOCH_COUNT; epoch++) {
    keepHeadwordsWhole(headwords, transitions);
    for (const sample of shuffleItems(samples, epoch)) {
      const actual = segmentWithMargin(sample, transitions);
      const expected = segmentWithLabels(sample, transitions).map(
        ({word}) => word,
      );
      if (actual.some((word, index) => word !== expected[index])) {
        addCost(sample, actual, 1 / Math.sqrt(epoch));
        addCost(sample, expected, -1 / Math.sqrt(epoch));
      }
    }
  }
  keepHeadwordsWhole(headwords, transitions);
  return rows.map(([className, costs]) => [className, costs.map(Math.round)]);
}
