import {mapKeys} from 'lodash';
import {FULL_AMOUNT, TEMPLATES} from '../../src/text/engine/contextModel';
import {combineHashes} from '../../src/text/engine/featureHash';
import type {FeatureCollector} from '../../src/text/engine/weightTable';
import type {Feature} from './softmax';

type TemplateName = keyof typeof TEMPLATES;

/** Chosen on the development splits. */
const STRENGTHS: Record<TemplateName, number> = {
  bias: 3,
  previousWord: 1,
  nextWord: 1,
  previousTag: 0.8,
  nextTag: 0.8,
  surroundingTags: 0.6,
  previousTags: 0.6,
  nextTags: 0.6,
  previousCharacter: 1.4,
  nextCharacter: 1.4,
  nearbyCharacter: 0.5,
  isShortSentence: 0.7,
  ownTag: 3.5,
  ownSpelling: 2,
};

const STRENGTHS_BY_TEMPLATE = mapKeys(
  STRENGTHS,
  (_, name) => TEMPLATES[name as TemplateName],
);

/** Returns the features that `addFeatures` passes to its collector. */
export function listFeatures(
  addFeatures: (collector: FeatureCollector) => void,
): Feature[] {
  const features: Feature[] = [];
  addFeatures({
    addFeature: (template, value, amount) =>
      features.push({
        id: combineHashes(template, value),
        amount: amount / FULL_AMOUNT,
        strength: STRENGTHS_BY_TEMPLATE[template],
      }),
  });
  return features;
}
