import {isHan} from './characterRanges';
import {PUNCTUATION_WORD} from './fallbackWords';
import {combineHashes} from './featureHash';
import type {ContextModel, LexiconWord, NormalizedText, Segment} from './types';
import {LabelScorer, WEIGHT_SCALE, type FeatureCollector} from './weightTable';

/** One occurrence of a word: `segments[index]`. */
export interface WordPosition {
  segments: readonly Segment[];
  index: number;
}

export interface WordContext extends WordPosition {
  text: NormalizedText;
  tagModel: ContextModel;
}

/** The committed weights depend on the features, so a change needs retraining. */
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
  isShortSentence: 11,
  ownTag: 12,
  ownSpelling: 13,
} as const;

/** Feature amounts are integer percentages. */
export const FULL_AMOUNT = 100;
/** The score that multiplies a label's odds by e. */
const SCORE_SCALE = FULL_AMOUNT * WEIGHT_SCALE;
/** With this lead from the adjacent words, the wider context is not read. */
const DECISIVE_LEAD = 4 * SCORE_SCALE;
/** How many characters on each side count as being near a word. */
const WINDOW_LENGTH = 6;
/** Longer sentences are seldom conversation. */
const MAX_SHORT_SENTENCE_LENGTH = 16;
/** Subtracted so that the tag features average zero and can be left out. */
const MEAN_ROOT_PROBABILITY = 0.25;

function getNeighbor(
  {segments, index}: WordPosition,
  distance: number,
): LexiconWord {
  const neighborIndex = index + distance;
  return neighborIndex >= 0 && neighborIndex < segments.length
    ? segments[neighborIndex].word
    : PUNCTUATION_WORD;
}

function addCharacters(
  collector: FeatureCollector,
  template: number,
  key: string,
  start: number,
  end: number,
): void {
  for (let offset = start; offset < end; offset++) {
    const codeUnit = key.charCodeAt(offset);
    if (isHan(codeUnit)) {
      collector.addFeature(template, codeUnit, FULL_AMOUNT);
    }
  }
}

export function computeSoftmax(
  scores: readonly number[],
  scale: number,
): number[] {
  const maxScore = Math.max(...scores);
  const probabilities: number[] = [];
  let total = 0;
  for (let index = 0; index < scores.length; index++) {
    probabilities[index] = Math.exp((scores[index] - maxScore) / scale);
    total += probabilities[index];
  }
  for (let index = 0; index < scores.length; index++) {
    probabilities[index] /= total;
  }
  return probabilities;
}

/** The features that show which part of speech fits a position. */
export function addSyntaxFeatures(
  position: WordPosition,
  collector: FeatureCollector,
): void {
  const previous = getNeighbor(position, -1);
  const next = getNeighbor(position, 1);
  const beforePrevious = getNeighbor(position, -2);
  const afterNext = getNeighbor(position, 2);
  collector.addFeature(TEMPLATES.bias, 0, FULL_AMOUNT);
  collector.addFeature(TEMPLATES.previousWord, previous.keyHash, FULL_AMOUNT);
  collector.addFeature(TEMPLATES.nextWord, next.keyHash, FULL_AMOUNT);
  collector.addFeature(TEMPLATES.previousTag, previous.tagHash, FULL_AMOUNT);
  collector.addFeature(TEMPLATES.nextTag, next.tagHash, FULL_AMOUNT);
  collector.addFeature(
    TEMPLATES.surroundingTags,
    combineHashes(previous.tagHash, next.tagHash),
    FULL_AMOUNT,
  );
  collector.addFeature(
    TEMPLATES.previousTags,
    combineHashes(beforePrevious.tagHash, previous.tagHash),
    FULL_AMOUNT,
  );
  collector.addFeature(
    TEMPLATES.nextTags,
    combineHashes(next.tagHash, afterNext.tagHash),
    FULL_AMOUNT,
  );
}

export function addAdjacentFeatures(
  context: WordContext,
  collector: FeatureCollector,
): void {
  const {text, segments, index} = context;
  const {start, end} = segments[index];
  const sentenceLength = segments[segments.length - 1].end - segments[0].start;
  const spellingUnit = text.spelling.charCodeAt(start);
  if (spellingUnit !== text.key.charCodeAt(start)) {
    collector.addFeature(TEMPLATES.ownSpelling, spellingUnit, FULL_AMOUNT);
  }
  addSyntaxFeatures(context, collector);
  if (index > 0) {
    addCharacters(
      collector,
      TEMPLATES.previousCharacter,
      text.key,
      start - 1,
      start,
    );
  }
  if (index < segments.length - 1) {
    addCharacters(collector, TEMPLATES.nextCharacter, text.key, end, end + 1);
  }
  collector.addFeature(
    TEMPLATES.isShortSentence,
    sentenceLength <= MAX_SHORT_SENTENCE_LENGTH ? 1 : 0,
    FULL_AMOUNT,
  );
}

/**
 * The nearby characters, and the parts of speech that fit. The shared tag model
 * passes on what all words teach about syntax: 种 is zhong4 where a verb fits.
 */
export function addWiderFeatures(
  context: WordContext,
  collector: FeatureCollector,
): void {
  const {text, segments, index} = context;
  const {start, end} = segments[index];
  const windowStart = Math.max(start - WINDOW_LENGTH, segments[0].start);
  const windowEnd = Math.min(
    end + WINDOW_LENGTH,
    segments[segments.length - 1].end,
  );
  addCharacters(
    collector,
    TEMPLATES.nearbyCharacter,
    text.key,
    windowStart,
    start,
  );
  addCharacters(collector, TEMPLATES.nearbyCharacter, text.key, end, windowEnd);
  const tagScorer = new LabelScorer(context.tagModel);
  addSyntaxFeatures(context, tagScorer);
  computeSoftmax(tagScorer.scores, SCORE_SCALE).forEach(
    (probability, tagIndex) => {
      const amount = Math.sqrt(probability) - MEAN_ROOT_PROBABILITY;
      collector.addFeature(
        TEMPLATES.ownTag,
        tagIndex,
        Math.floor(FULL_AMOUNT * amount),
      );
    },
  );
}

/** Returns the index of the highest score but that at `excludedIndex`, or -1. */
function findBestIndex(
  scores: readonly number[],
  excludedIndex: number,
): number {
  let bestIndex = -1;
  for (let index = 0; index < scores.length; index++) {
    if (
      index !== excludedIndex &&
      (bestIndex < 0 || scores[index] > scores[bestIndex])
    ) {
      bestIndex = index;
    }
  }
  return bestIndex;
}

/** Returns the best label that `isAllowed` accepts, or null if there is none. */
export function predictLabel(
  model: ContextModel,
  context: WordContext,
  isAllowed: (label: string) => boolean,
): string | null {
  const {labels} = model;
  const scorer = new LabelScorer(model);
  const {scores} = scorer;
  addAdjacentFeatures(context, scorer);
  const firstIndex = findBestIndex(scores, -1);
  const secondIndex = findBestIndex(scores, firstIndex);
  const isDecisive =
    secondIndex < 0 ||
    scores[firstIndex] - scores[secondIndex] >= DECISIVE_LEAD;
  if (isDecisive && isAllowed(labels[firstIndex])) {
    return labels[firstIndex];
  }

  addWiderFeatures(context, scorer);
  let bestLabel: string | null = null;
  let bestScore = -Infinity;
  for (let index = 0; index < labels.length; index++) {
    if (scores[index] > bestScore && isAllowed(labels[index])) {
      bestLabel = labels[index];
      bestScore = scores[index];
    }
  }
  return bestLabel;
}
