import {loadJiebaWords} from './jiebaWords';
import {readModelFile} from './modelFiles';

/** Counts are per this many running words, the size of jieba's corpus. */
export const TOTAL_WORD_COUNT = 60_000_000;
/** Costs are integers, in tenths of a natural logarithm. */
export const COST_SCALE = 10;

export function convertCountToCost(count: number): number {
  return Math.round(COST_SCALE * Math.log(TOTAL_WORD_COUNT / count));
}

export function convertCostToCount(cost: number): number {
  return TOTAL_WORD_COUNT * Math.exp(-cost / COST_SCALE);
}

/** Returns jieba's counts with the trained corrections, by simplified spelling. */
export function loadWordFrequencies(): Map<string, number> {
  const counts = readModelFile('mandarin-counts', Number);
  for (const [spelling, {count}] of loadJiebaWords()) {
    if (!counts.has(spelling)) {
      counts.set(spelling, count);
    }
  }
  return counts;
}
