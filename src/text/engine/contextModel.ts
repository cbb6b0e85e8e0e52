import {isHan} from './characterRanges';
import {PUNCTUATION_WORD} from './fallbackWords';
import type {ContextModel, LexiconWord, NormalizedText, Segment} from './types';

/** One occurrence of a word: `segments[index]`. */
export interface WordPosition {
  segments: readonly Segment[];
  index: number;
}

export interface WordContext extends WordPosition {
  text: NormalizedText;
  tagModel: ContextModel;
}

/** The committed weights use these indexes, so a change needs retraining. */
export const TEMPLATES = {
  bias: 0,
  previousWord: 1,
  nextWord: 2,
  previousTag: 3,
  nextTag: 4,
  surroundingTags: 5,
  previousTags: 6,
  nextTags: 7,
  previousCharacter: 8,
  nextCharacter: 9,
  nearbyCharacter: 10,
  register: 11,
  ownTag: 12,
} as const;

/** How many characters on each side count as being near a word. */
const WINDOW_LENGTH = 6;
/** Longer sentences are seldom conversation. */
const MAX_SHORT_SENTENCE_LENGTH = 16;

export type FeatureVisitor = (
  template: number,
  value: string,
  amount: number,
) => void;
type FeatureExtractor = (
  context: WordContext,
  visitFeature: FeatureVisitor,
) => void;

function getNeighbor(
  {segments, index}: WordPosition,
  distance: number,
): LexiconWord {
  const neighborIndex = index + distance;
  return neighborIndex >= 0 && neighborIndex < segments.length
    ? segments[neighborIndex].word
    : PUNCTUATION_WORD;
}

function computeScores(
  {labels, weights}: ContextModel,
  context: WordContext,
  extractFeatures: FeatureExtractor,
): number[] {
  const scores = labels.map(() => 0);
  extractFeatures(context, (template, value, amount) => {
    const labelWeights = weights[template]?.get(value);
    if (labelWeights) {
      for (let index = 0; index < scores.length; index++) {
        scores[index] += amount * labelWeights[index];
      }
    }
  });
  return scores;
}

/** Weights are integers, in units of 1 / WEIGHT_SCALE. */
export const WEIGHT_SCALE = 8;

export function computeSoftmax(scores: readonly number[]): number[] {
  const maxScore = Math.max(...scores);
  const powers = scores.map(score => Math.exp(score - maxScore));
  const total = powers.reduce((sum, power) => sum + power, 0);
  return powers.map(power => power / total);
}

/** The features that show which part of speech fits a position. */
export function extractSyntaxFeatures(
  context: WordPosition,
  visitFeature: FeatureVisitor,
): void {
  const previous = getNeighbor(context, -1);
  const next = getNeighbor(context, 1);
  visitFeature(TEMPLATES.bias, '', 1);
  visitFeature(TEMPLATES.previousWord, previous.key, 1);
  visitFeature(TEMPLATES.nextWord, next.key, 1);
  visitFeature(TEMPLATES.previousTag, previous.tag, 1);
  visitFeature(TEMPLATES.nextTag, next.tag, 1);
  visitFeature(TEMPLATES.surroundingTags, `${previous.tag}+${next.tag}`, 1);
  visitFeature(
    TEMPLATES.previousTags,
    `${getNeighbor(context, -2).tag}+${previous.tag}`,
    1,
  );
  visitFeature(
    TEMPLATES.nextTags,
    `${next.tag}+${getNeighbor(context, 2).tag}`,
    1,
  );
}

/**
 * The features of a word's own model. The shared tag model passes on what all
 * words teach about syntax: 种 is zhong4 wherever a verb fits.
 */
export function extractWordFeatures(
  context: WordContext,
  visitFeature: FeatureVisitor,
): void {
  const {
    text: {key},
    segments,
    index,
    tagModel,
  } = context;
  const {start, end} = segments[index];
  const sentenceStart = segments[0].start;
  const sentenceEnd = segments[segments.length - 1].end;
  const visitCharacter = (template: number, offset: number): void => {
    if (
      offset >= sentenceStart &&
      offset < sentenceEnd &&
      isHan(key.charCodeAt(offset))
    ) {
      visitFeature(template, key[offset], 1);
    }
  };

  extractSyntaxFeatures(context, visitFeature);
  visitCharacter(TEMPLATES.previousCharacter, start - 1);
  visitCharacter(TEMPLATES.nextCharacter, end);
  for (let distance = 0; distance < WINDOW_LENGTH; distance++) {
    visitCharacter(TEMPLATES.nearbyCharacter, start - 1 - distance);
    visitCharacter(TEMPLATES.nearbyCharacter, end + distance);
  }
  const isShort = sentenceEnd - sentenceStart <= MAX_SHORT_SENTENCE_LENGTH;
  visitFeature(TEMPLATES.register, isShort ? 'short' : 'long', 1);
  const tagScores = computeScores(tagModel, context, extractSyntaxFeatures);
  computeSoftmax(tagScores.map(score => score / WEIGHT_SCALE)).forEach(
    (probability, tagIndex) =>
      visitFeature(
        TEMPLATES.ownTag,
        tagModel.labels[tagIndex],
        Math.sqrt(probability),
      ),
  );
}

/** Returns the best label that `isAllowed` accepts, or null if there is none. */
export function predictLabel(
  model: ContextModel,
  context: WordContext,
  isAllowed: (label: string) => boolean,
): string | null {
  const scores = computeScores(model, context, extractWordFeatures);
  let bestLabel: string | null = null;
  let bestScore = -Infinity;
  model.labels.forEach((label, index) => {
    if (scores[index] > bestScore && isAllowed(label)) {
      bestLabel = label;
      bestScore = scores[index];
    }
  });
  return bestLabel;
}
