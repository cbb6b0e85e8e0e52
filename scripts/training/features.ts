import {
  TEMPLATES,
  type FeatureVisitor,
} from '../../src/text/engine/contextModel';
import type {Feature} from './softmax';

/** Chosen on the development splits. */
const STRENGTHS: Record<keyof typeof TEMPLATES, number> = {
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
  register: 0.7,
  ownTag: 3.5,
};

const STRENGTHS_BY_INDEX = Object.fromEntries(
  Object.entries(STRENGTHS).map(([name, strength]) => [
    TEMPLATES[name as keyof typeof TEMPLATES],
    strength,
  ]),
);

export function listFeatures<Context>(
  context: Context,
  extractFeatures: (context: Context, visitFeature: FeatureVisitor) => void,
): Feature[] {
  const features: Feature[] = [];
  extractFeatures(context, (template, value, amount) =>
    features.push({
      template,
      value,
      amount,
      strength: STRENGTHS_BY_INDEX[template],
    }),
  );
  return features;
}
