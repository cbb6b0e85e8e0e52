import {sortBy} from 'lodash';
import {isMinorSense} from '../english/senseKinds';
import {getDefaultPinyin} from '../readings/pinyin';
import type {BuiltEntry, SourceEntry} from '../types';

export function getVariety(entry: SourceEntry): BuiltEntry['variety'] {
  const isCantonese =
    entry.origin === 'glossary' || entry.origin === 'cc-canto';
  return isCantonese ? 'cantonese' : 'standard';
}

export function isMinorEntry(entry: SourceEntry): boolean {
  return entry.sourceSenses.every(isMinorSense);
}

/** The most significant key first. False sorts before true. */
const STANDARD_SORT_KEYS: ((entry: SourceEntry) => number | boolean)[] = [
  entry => entry.ownRank ?? Infinity,
  isMinorEntry,
  // The project defines the entries that learners meet.
  entry => entry.definition === null,
  entry => entry.isProperNoun,
  entry => entry.pinyin !== getDefaultPinyin(entry.simplified),
  // Of two readings of a word, the one with a neutral tone is the everyday one.
  entry => !/ \w+5/.test(entry.pinyin ?? ''),
  entry => -entry.sourceSenses.length,
];

/**
 * Returns the 0-based rank of `entry` among the `homographs` of its variety.
 * Cantonese entries keep the order of their sources.
 */
export function computeRank(
  entry: SourceEntry,
  homographs: readonly SourceEntry[],
): number {
  const variety = getVariety(entry);
  const peers = homographs.filter(other => getVariety(other) === variety);
  const needsSorting = variety === 'standard' && peers.length > 1;
  return (needsSorting ? sortBy(peers, STANDARD_SORT_KEYS) : peers).indexOf(
    entry,
  );
}
