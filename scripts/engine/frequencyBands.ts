import {sortBy, sum} from 'lodash';
import type {FrequencyBand} from '../../src/text/types';
import type {BuiltWord} from './builtWord';
import {readModelFile} from './modelFiles';
import {convertCostToCount, TOTAL_WORD_COUNT} from './wordFrequencies';

/** The frequency rank at which each band but the last ends. */
const BAND_END_RANKS = [500, 2000, 5000];

/**
 * Ranks words as a learner meets them: news and everyday sentences count
 * equally, and a Cantonese word is as frequent as it is in Cantonese text.
 */
export function assignFrequencyBands(words: readonly BuiltWord[]): void {
  const everydayCounts = readModelFile('everyday-counts', Number);
  const everydayScale = TOTAL_WORD_COUNT / sum([...everydayCounts.values()]);
  const countInMandarin = ({key, costs}: BuiltWord): number =>
    (convertCostToCount(costs.mandarin) +
      (everydayCounts.get(key) ?? 0) * everydayScale) /
    2;
  const rankedCounts = sortBy(words.map(countInMandarin)).reverse();
  for (const word of words) {
    const isCantonese = word.entries.some(entry => entry.isCantonese);
    const count = Math.max(
      countInMandarin(word),
      isCantonese ? convertCostToCount(word.costs.cantonese) : 0,
    );
    word.frequencyBand = BAND_END_RANKS.filter(
      rank => count <= rankedCounts[rank],
    ).length as FrequencyBand;
  }
}
