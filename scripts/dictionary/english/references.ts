/** Follows "variant of", "see" and similar references between entries. */
import {groupBy, sortBy} from 'lodash';
import {alignReading} from '../readings/syllables';
import type {SourceEntry} from '../types';
import {
  getSenseKind,
  isMinorSense,
  parseReference,
  type Reference,
} from './senseKinds';

export interface ReferenceResolver {
  /** Returns the entry that `reference` cites, never `referrer` itself. */
  findTarget(
    reference: Reference,
    referrer: SourceEntry,
  ): SourceEntry | undefined;
  /** Returns the senses of `entry`, each reference replaced by its meaning. */
  resolveSenses(entry: SourceEntry): string[];
}

export function createReferenceResolver(
  entries: readonly SourceEntry[],
): ReferenceResolver {
  const byTraditional = groupBy(entries, entry => entry.traditional);
  const bySimplified = groupBy(entries, entry => entry.simplified);

  function findTarget(
    reference: Reference,
    referrer: SourceEntry,
  ): SourceEntry | undefined {
    const candidates =
      byTraditional[reference.traditional] ??
      bySimplified[reference.simplified] ??
      [];
    const pinyin = reference.pinyin
      ? alignReading(reference.traditional, reference.pinyin)
      : referrer.pinyin;
    const isProperNoun = reference.pinyin
      ? /^[A-Z]/.test(reference.pinyin)
      : referrer.isProperNoun;
    return sortBy(
      candidates.filter(entry => entry !== referrer),
      entry => entry.pinyin !== pinyin,
      entry => entry.isProperNoun !== isProperNoun,
      entry => entry.sourceSenses.every(isMinorSense),
    )[0];
  }

  /** `referrers` holds the entries being resolved, since references form cycles. */
  function resolveSenses(
    entry: SourceEntry,
    referrers: readonly SourceEntry[] = [],
  ): string[] {
    return entry.sourceSenses.flatMap(sense => {
      const kind = getSenseKind(sense);
      const reference =
        kind === 'variant' || kind === 'synonym' ? parseReference(sense) : null;
      if (!reference) {
        return [sense];
      }
      const target = findTarget(reference, entry);
      const targetSenses =
        target && !referrers.includes(target)
          ? resolveSenses(target, [...referrers, entry])
          : [sense];
      return reference.inlineMeaning ? [reference.inlineMeaning] : targetSenses;
    });
  }

  return {findTarget, resolveSenses};
}
