import {groupBy, sortBy} from 'lodash';
import {joinSyllables, listHanCharacters} from '../readings/syllables';
import type {BuiltEntry} from '../types';

/**
 * Gives each Cantonese entry the pinyin of the standard word with its spelling,
 * or else of its characters. A polyphone takes the reading that has its jyutping.
 */
export function addComposedPinyin(
  entries: readonly BuiltEntry[],
): BuiltEntry[] {
  const standardEntries = sortBy(
    entries.filter(entry => entry.variety === 'standard'),
    entry => entry.rank,
  );
  const byTraditional = groupBy(standardEntries, entry => entry.traditional);
  const bySimplified = groupBy(standardEntries, entry => entry.simplified);

  function findPinyin(spelling: string, jyutping: string): string | null {
    const candidates = byTraditional[spelling] ?? bySimplified[spelling] ?? [];
    const match = candidates.find(entry => entry.jyutping === jyutping);
    return (match ?? candidates[0])?.pinyin ?? null;
  }

  return entries.map(entry => {
    if (entry.variety === 'standard' || entry.jyutping === null) {
      return entry;
    }
    const syllables = entry.jyutping.split(' ');
    const pinyin =
      findPinyin(entry.traditional, entry.jyutping) ??
      joinSyllables(
        listHanCharacters(entry.traditional).map((character, index) =>
          findPinyin(character, syllables[index]),
        ),
      );
    return {...entry, pinyin};
  });
}
