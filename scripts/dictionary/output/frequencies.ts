import {groupBy, minBy} from 'lodash';
import {loadWordFrequencies} from '../../engine/wordFrequencies';
import {loadMergedEntryKeys} from '../sources/projectData';
import type {BuiltEntry} from '../types';

/**
 * Returns `DictEntry.freq` by entry id. Words are counted by simplified spelling.
 * The count goes to the best standard entry of each reading and to the entries
 * of data/merged-entries.tsv; `getWordMeaning` treats the others as rare.
 */
export function assignFrequencies(
  entries: readonly BuiltEntry[],
): Map<number, number> {
  const wordFrequencies = loadWordFrequencies();
  const mergedKeys = new Set(
    loadMergedEntryKeys().map(key => key.traditional + key.pinyin),
  );
  const homophoneGroups = groupBy(
    entries.filter(entry => entry.variety === 'standard'),
    entry => entry.simplified + entry.pinyin,
  );
  const commonEntries = Object.values(homophoneGroups).flatMap(homophones => {
    const bestEntry = minBy(homophones, entry => entry.rank);
    return homophones.filter(
      entry =>
        entry === bestEntry ||
        (!entry.isProperNoun &&
          mergedKeys.has(entry.traditional + entry.pinyin)),
    );
  });
  return new Map(
    commonEntries.map(entry => [
      entry.id,
      Math.ceil(wordFrequencies.get(entry.simplified) ?? 0),
    ]),
  );
}
