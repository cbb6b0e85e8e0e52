import {clamp} from 'lodash';
import type {
  LexiconWord,
  TransitionCosts,
  Variety,
} from '../../src/text/engine/types';
import {
  isTrainingWord,
  segmentSample,
  type Sample,
  type TrainingWord,
} from './samples';
import {shuffleItems} from './shuffle';
import {
  getClassIndex,
  segmentWithLabels,
  type ConstrainedSample,
} from './trainSegmentation';

const EPOCH_COUNT = 10;
/** A wrong word must lose by this much, or the costs are corrected. */
const WORD_MARGIN = 30;
const CHARACTER_MARGIN = 10;
const WORD_STEP = 6;
const CHARACTER_STEP = 2;
/** A character's cost also competes with every word that contains it. */
const MAX_CHARACTER_CHANGE = 15;
const TRANSITION_STEP = 1;
/** A common word must beat its parts by this much, to stay whole in context. */
const COMMON_WORD_MARGIN = 20;

/** A dictionary word that must stay whole when it stands alone. */
export interface Headword extends Sample {
  isCommon: boolean;
}

/** Returns the best split after each wrong word is made cheaper by its margin. */
function segmentWithMargin(
  sample: ConstrainedSample,
  transitions: TransitionCosts,
): LexiconWord[] {
  const {sentence, lattice, allowedLattice} = sample;
  const originalsByCopy = new Map<LexiconWord, TrainingWord>();
  function discountWord(word: TrainingWord): TrainingWord {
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
  return segmentSample(sample, discountedLattice, transitions).map(
    ({word}) => originalsByCopy.get(word) ?? word,
  );
}

/** Lowers the cost of each headword until its parts no longer beat it. */
function keepHeadwordsWhole(
  headwords: readonly Headword[],
  transitions: TransitionCosts,
): void {
  for (const sample of headwords) {
    const {text, sentence, lattice} = sample;
    const word = lattice[0].find(({key}) => key === text.key);
    const {variety} = sentence;
    if (!word || word.key.length === 1 || word.costs[variety] === Infinity) {
      continue;
    }
    const margin = sample.isCommon ? COMMON_WORD_MARGIN : 0;
    word.costs[variety] += margin;
    while (segmentSample(sample, lattice, transitions).length > 1) {
      word.costs[variety] -= WORD_STEP;
    }
    word.costs[variety] -= margin;
  }
}

/**
 * Large-margin perceptron training: wherever the best split contradicts the
 * labels, its words and transitions become dearer and those of the labelled
 * split cheaper. Changes the word costs and returns the new transitions.
 */
export function correctSplitErrors(
  samples: readonly ConstrainedSample[],
  headwords: readonly Headword[],
  initialTransitions: TransitionCosts,
): TransitionCosts {
  const transitions = initialTransitions.map(row => [...row]);
  const initialCostsByWord = new Map<TrainingWord, TrainingWord['costs']>();

  function addWordCost(
    word: TrainingWord,
    variety: Variety,
    stepScale: number,
  ): void {
    if (word.key.length > 1) {
      word.costs[variety] += stepScale * WORD_STEP;
      return;
    }
    const initialCosts = initialCostsByWord.get(word) ?? {...word.costs};
    initialCostsByWord.set(word, initialCosts);
    word.costs[variety] = clamp(
      word.costs[variety] + stepScale * CHARACTER_STEP,
      initialCosts[variety] - MAX_CHARACTER_CHANGE,
      initialCosts[variety] + MAX_CHARACTER_CHANGE,
    );
  }

  function addCost(
    {sentence: {variety}}: Sample,
    words: readonly LexiconWord[],
    stepScale: number,
  ): void {
    words
      .filter(isTrainingWord)
      .forEach(word => addWordCost(word, variety, stepScale));
    if (variety === 'mandarin') {
      const classIndexes = words.map(getClassIndex);
      classIndexes.slice(1).forEach((classIndex, index) => {
        transitions[classIndexes[index]][classIndex] +=
          stepScale * TRANSITION_STEP;
      });
    }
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
  return transitions.map(row => row.map(Math.round));
}
