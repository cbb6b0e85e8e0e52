import {groupBy, sumBy} from 'lodash';
import {
  addAdjacentFeatures,
  addWiderFeatures,
  type WordContext,
} from '../../src/text/engine/contextModel';
import type {
  ContextModel,
  Segment,
  TransitionCosts,
} from '../../src/text/engine/types';
import type {TrainedModel} from '../../src/text/engine/weightTable';
import {listFeatures} from './features';
import type {LabelChoice, Labeller} from './labellers';
import {segmentSample} from './samples';
import {fitSoftmax, type FitOptions} from './softmax';
import type {ConstrainedSample} from './trainSegmentation';

const FIT_OPTIONS: FitOptions = {
  epochCount: 15,
  learningRate: 0.2,
  l1Penalty: 0.09,
  l2Penalty: 0.2,
};

/** For a word such as 的, a model costs time and adds as many errors as it fixes. */
const MIN_EXCEPTION_SHARE = 0.005;

export interface LabelledSource {
  samples: readonly ConstrainedSample[];
  weight: number;
  labelWord: Labeller;
  /** True if the spelling is the label, so the features must not show it. */
  isSpellingHidden?: boolean;
}

/** An occurrence of a word whose labels rule out some choices but not all. */
export interface Occurrence extends LabelChoice {
  key: string;
  context: WordContext;
  weight: number;
}

/**
 * Rules out wrong words but no single character. The app sometimes splits a
 * word such as 目的, and its characters must then be read correctly too.
 */
function segmentForReadings(
  sample: ConstrainedSample,
  transitions: TransitionCosts,
): Segment[] {
  const lattice = sample.lattice.map((words, start) =>
    words.filter(
      word =>
        word.key.length === 1 || sample.allowedLattice[start].includes(word),
    ),
  );
  return segmentSample(sample, lattice, transitions);
}

export function listOccurrences(
  {samples, weight, labelWord, isSpellingHidden}: LabelledSource,
  transitions: TransitionCosts,
  tagModel: ContextModel,
): Occurrence[] {
  return samples.flatMap(sample =>
    segmentForReadings(sample, transitions).flatMap(
      ({word}, index, segments) => {
        if (word.entries.length === 0) {
          return [];
        }
        const text = isSpellingHidden
          ? {...sample.text, spelling: sample.text.key}
          : sample.text;
        const context = {text, segments, index, tagModel};
        const choice = labelWord(sample, context);
        const expectedCount = choice.expectedLabels.length;
        return expectedCount > 0 && expectedCount < choice.allowedLabels.length
          ? {...choice, key: word.key, context, weight}
          : [];
      },
    ),
  );
}

function needsModel(occurrences: readonly Occurrence[]): boolean {
  const exceptions = occurrences.filter(
    ({allowedLabels, expectedLabels}) =>
      !expectedLabels.includes(allowedLabels[0]),
  );
  return (
    sumBy(exceptions, 'weight') >
    MIN_EXCEPTION_SHARE * sumBy(occurrences, 'weight')
  );
}

/** Trains a model for each word whose default label is sometimes wrong. */
export function trainContextModels(
  occurrences: readonly Occurrence[],
): [key: string, model: TrainedModel][] {
  const occurrencesByKey = groupBy(occurrences, 'key');
  return Object.keys(occurrencesByKey)
    .filter(key => needsModel(occurrencesByKey[key]))
    .sort()
    .map(key => {
      const examples = occurrencesByKey[key].map(occurrence => ({
        ...occurrence,
        features: listFeatures(collector => {
          addAdjacentFeatures(occurrence.context, collector);
          addWiderFeatures(occurrence.context, collector);
        }),
      }));
      return [key, fitSoftmax(examples, FIT_OPTIONS)];
    });
}
