import {addSyntaxFeatures} from '../../src/text/engine/contextModel';
import type {TransitionCosts} from '../../src/text/engine/types';
import type {TrainedModel} from '../../src/text/engine/weightTable';
import {addCount} from '../engine/counting';
import {listFeatures} from './features';
import {isTrainingWord} from './samples';
import {shuffleItems} from './shuffle';
import {fitSoftmax, type Example, type FitOptions} from './softmax';
import {segmentWithLabels, type ConstrainedSample} from './trainSegmentation';

const FIT_OPTIONS: FitOptions = {
  epochCount: 4,
  learningRate: 0.3,
  l1Penalty: 4,
  l2Penalty: 1,
};

/** The parts of speech that tell readings apart, by tag. */
const LABELS_BY_TAG: Record<string, string> = {
  verb: 'verb',
  noun: 'noun',
  human: 'noun',
  adj: 'adj',
  measure: 'measure',
  adv: 'adv',
  degree: 'adv',
  modal: 'adv',
  prep: 'prep',
  direction: 'complement',
  result: 'complement',
  surname: 'surname',
  phonetic: 'phonetic',
  suffix: 'suffix',
};

/** Polyphones are single characters, so longer words count for less. */
const CHARACTER_SAMPLING = {maxCount: 100, weight: 1};
const LONGER_WORD_SAMPLING = {maxCount: 3, weight: 0.3};

function listExamples(
  samples: readonly ConstrainedSample[],
  sourceWeight: number,
  transitions: TransitionCosts,
): Example[] {
  const allowedLabels = [...new Set(Object.values(LABELS_BY_TAG))];
  const occurrenceCounts = new Map<string, number>();
  return shuffleItems(samples, 1).flatMap(sample =>
    segmentWithLabels(sample, transitions).flatMap(
      ({word}, index, segments) => {
        if (!isTrainingWord(word)) {
          return [];
        }
        const {key, tag} = word;
        const {maxCount, weight} =
          key.length === 1 ? CHARACTER_SAMPLING : LONGER_WORD_SAMPLING;
        if (!(tag in LABELS_BY_TAG) || occurrenceCounts.get(key) === maxCount) {
          return [];
        }
        addCount(occurrenceCounts, key);
        return {
          features: listFeatures(collector =>
            addSyntaxFeatures({segments, index}, collector),
          ),
          allowedLabels,
          expectedLabels: [LABELS_BY_TAG[tag]],
          weight: sourceWeight * weight,
        };
      },
    ),
  );
}

/** Learns to predict a word's part of speech from its neighbours alone. */
export function trainTagModel(
  sources: readonly {samples: readonly ConstrainedSample[]; weight: number}[],
  transitions: TransitionCosts,
): TrainedModel {
  return fitSoftmax(
    sources.flatMap(({samples, weight}) =>
      listExamples(samples, weight, transitions),
    ),
    FIT_OPTIONS,
  );
}
