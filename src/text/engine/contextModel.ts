import {PUNCTUATION_WORD} from './fallbackWords';
import type {ContextModel, LexiconWord, NormalizedText, Segment} from './types';

/** One occurrence of a word: `segments[index]`. */
export interface WordContext {
  text: NormalizedText;
  segments: readonly Segment[];
  index: number;
}

/** How many characters on each side count as being near a word. */
const WINDOW_LENGTH = 8;

function getNeighbor(
  {segments, index}: WordContext,
  distance: number,
): LexiconWord {
  const neighborIndex = index + distance;
  return neighborIndex >= 0 && neighborIndex < segments.length
    ? segments[neighborIndex].word
    : PUNCTUATION_WORD;
}

/**
 * Calls `visitFeature` for each feature of a word's context. The committed
 * weights refer to the template numbers, so a change here needs retraining.
 */
export function forEachFeature(
  context: WordContext,
  visitFeature: (template: number, value: string) => void,
): void {
  const {text, segments, index} = context;
  const {start, end} = segments[index];
  const previous = getNeighbor(context, -1);
  const next = getNeighbor(context, 1);
  const beforePrevious = getNeighbor(context, -2);
  const afterNext = getNeighbor(context, 2);
  const windowStart = Math.max(segments[0].start, start - WINDOW_LENGTH);
  const windowEnd = Math.min(
    segments[segments.length - 1].end,
    end + WINDOW_LENGTH,
  );

  visitFeature(0, '');
  visitFeature(1, previous.entries.length > 0 ? text.key[start - 1] : '');
  visitFeature(2, next.entries.length > 0 ? text.key[end] : '');
  visitFeature(3, previous.key);
  visitFeature(4, next.key);
  visitFeature(5, previous.tag);
  visitFeature(6, next.tag);
  visitFeature(7, `${previous.tag}+${next.tag}`);
  visitFeature(8, `${beforePrevious.tag}+${previous.tag}`);
  visitFeature(9, `${next.tag}+${afterNext.tag}`);
  visitFeature(10, beforePrevious.key);
  visitFeature(11, afterNext.key);
  for (let offset = windowStart; offset < windowEnd; offset++) {
    const codeUnit = text.key.charCodeAt(offset);
    if (
      (offset < start || offset >= end) &&
      codeUnit >= 0x4e00 &&
      codeUnit <= 0x9fff
    ) {
      visitFeature(12, text.key[offset]);
    }
  }
}

/** Returns the best label that `isAllowed` accepts, or null if there is none. */
export function predictLabel(
  model: ContextModel,
  context: WordContext,
  isAllowed: (label: string) => boolean,
): string | null {
  const {labels, weights} = model;
  const scores = labels.map(label => (isAllowed(label) ? 0 : -Infinity));
  forEachFeature(context, (template, value) => {
    const labelWeights = weights[template]?.get(value);
    if (labelWeights) {
      for (let index = 0; index < scores.length; index++) {
        scores[index] += labelWeights[index];
      }
    }
  });
  const bestScore = Math.max(...scores);
  return bestScore === -Infinity ? null : labels[scores.indexOf(bestScore)];
}
