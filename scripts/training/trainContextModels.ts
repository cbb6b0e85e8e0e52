import {groupBy} from 'lodash';
import {
  extractWordFeatures,
  type WordContext,
} from '../../src/text/engine/contextModel';
import type {ContextModel, TransitionTable} from '../../src/text/engine/types';
import {listFeatures} from './features';
import type {LabelChoice, Labeller} from './labellers';
import {fitSoftmax, type FitOptions} from './softmax';
import {segmentWithLabels, type ConstrainedSample} from './trainSegmentation';

const FIT_OPTIONS: FitOptions = {
  epochCount: 15,
  learningRate: 0.2,
  l1Penalty: 0.09,
  l2Penalty: 0.2,
};

export interface LabelledSource {
  samples: readonly ConstrainedSample[];
  weight: number;
  labelWord: Labeller;
}

/** An occurrence of a word whose labels rule out some choices but not all. */
export interface Occurrence extends LabelChoice {
  key: string;
  context: WordContext;
  weight: number;
}

export function listOccurrences(
  {samples, weight, labelWord}: LabelledSource,
  transitions: TransitionTable,
  tagModel: ContextModel,
): Occurrence[] {
  return samples.flatMap(sample =>
    segmentWithLabels(sample, transitions).flatMap(
      ({word}, index, segments) => {
        if (word.entries.length === 0) {
          return [];
        }
        const context = {text: sample.text, segments, index, tagModel};
        const choice = labelWord(sample, context);
        const expectedCount = choice.expectedLabels.length;
        return expectedCount > 0 && expectedCount < choice.allowedLabels.length
          ? {...choice, key: word.key, context, weight}
          : [];
      },
    ),
  );
}

function isDefaultWrong({allowedLabels, expectedLabels}: LabelChoice): boolean {
  return !expectedLabels.includes(allowedLabels[0]);
}

/** Trains a model for each word whose default label is sometimes wrong. */
export function trainContextModels(
  occurrences: readonly Occurrence[],
): [key: string, model: ContextModel][] {
  const occurrencesByKey = groupBy(occurrences, 'key');
  return Object.keys(occurrencesByKey)
    .filter(key => occurrencesByKey[key].some(isDefaultWrong))
    .sort()
    .map(key => {
      const examples = occurrencesByKey[key].map(occurrence => ({
        ...occurrence,
        features: listFeatures(occurrence.context, extractWordFeatures),
      }));
      return [key, fitSoftmax(examples, FIT_OPTIONS)];
    });
}
