import type {Span} from '../../src/text/engine/types';
import type {LabelledText} from './corpus';

/** What a system under evaluation says about one text. */
export interface Prediction {
  words: Span[];
  syllablesByOffset: Map<number, string>;
}

export type SyllableComparison = (actual: string, expected: string) => boolean;

export const isEqualSyllable: SyllableComparison = (actual, expected) =>
  actual === expected;

/** For pinyin: speakers differ in which syllables they reduce to tone 5. */
export const isEqualOrNeutral: SyllableComparison = (actual, expected) =>
  actual === expected ||
  (actual.slice(0, -1) === expected.slice(0, -1) &&
    (actual.endsWith('5') || expected.endsWith('5')));

export function containsSpan(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function isEqualSpan(first: Span, second: Span): boolean {
  return first.start === second.start && first.end === second.end;
}

export function isOverlapping(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

/** True if the spans overlap and neither contains the other. */
export function isCrossing(first: Span, second: Span): boolean {
  return (
    isOverlapping(first, second) &&
    !containsSpan(first, second) &&
    !containsSpan(second, first)
  );
}

export function listGoldWords({words = []}: LabelledText): Span[] {
  return words.map(([start, end]) => ({start, end}));
}

/** Returns the share of labelled syllables that `predictions` have right. */
export function scoreReadings(
  rows: readonly LabelledText[],
  predictions: readonly Prediction[],
  isCorrect: SyllableComparison,
): number {
  const results = rows.flatMap(({readings = []}, index) =>
    readings.map(({offset, expected}) =>
      isCorrect(
        predictions[index].syllablesByOffset.get(offset) ?? '',
        expected,
      ),
    ),
  );
  return results.filter(Boolean).length / results.length;
}

/** Scores the predicted words that overlap a gold word. */
export function scoreWords(
  rows: readonly LabelledText[],
  predictions: readonly Prediction[],
): {f1: number; crossingRate: number} {
  let goldCount = 0;
  let predictedCount = 0;
  let correctCount = 0;
  let crossingCount = 0;
  rows.forEach((row, index) => {
    const goldWords = listGoldWords(row);
    goldCount += goldWords.length;
    for (const word of predictions[index].words) {
      predictedCount += Number(
        goldWords.some(gold => isOverlapping(gold, word)),
      );
      correctCount += Number(goldWords.some(gold => isEqualSpan(gold, word)));
      crossingCount += Number(goldWords.some(gold => isCrossing(gold, word)));
    }
  });
  return {
    f1: (2 * correctCount) / (goldCount + predictedCount),
    crossingRate: crossingCount / predictedCount,
  };
}
