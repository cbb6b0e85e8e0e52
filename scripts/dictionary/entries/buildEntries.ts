import {groupBy} from 'lodash';
import {
  createEnglishContent,
  findEquivalentEntry,
} from '../english/englishContent';
import {createReferenceResolver} from '../english/references';
import type {BuiltEntry, SourceEntry} from '../types';
import {addComposedPinyin} from './composedPinyin';
import {computeRank, getVariety, isMinorEntry} from './ranking';

/**
 * True for a row that CC-CEDICT repeats for two traditional spellings (台灣, 臺灣),
 * and for a glossary row with the meaning that CC-CEDICT gives (腸粉).
 */
function isSameWord(entry: SourceEntry, other: SourceEntry): boolean {
  if (other === entry || entry.origin !== 'cedict') {
    return false;
  }
  const [sense] = entry.sourceSenses;
  const [otherSense] = other.sourceSenses;
  return other.origin === 'glossary'
    ? other.traditional === entry.traditional && sense.includes(otherSense)
    : other.pinyin === entry.pinyin && sense === otherSense;
}

/** Fills in a missing definition or jyutping from the equivalent entries. */
function inheritFromEquivalents(entries: readonly BuiltEntry[]): BuiltEntry[] {
  return entries.map(entry => {
    if (entry.equivalentIds.length === 0) {
      return entry;
    }
    const equivalents = entry.equivalentIds.map(id => entries[id - 1]);
    const definitionSource = [entry, ...equivalents].find(
      other => other.definition !== null,
    );
    // to-jyutping knows words in their main spelling only, so a variant is read as that.
    const mainSpelling = equivalents.find(
      other => other.pinyin === entry.pinyin && !other.isMinor,
    );
    const isSpellingVariant =
      entry.isMinor && mainSpelling?.simplified === entry.simplified;
    const readingSource =
      isSpellingVariant || entry.jyutping === null ? mainSpelling : undefined;
    return {
      ...entry,
      definition: definitionSource?.definition ?? null,
      jyutping: readingSource?.jyutping ?? entry.jyutping,
      taiwanPinyin: entry.taiwanPinyin ?? readingSource?.taiwanPinyin ?? null,
    };
  });
}

/** Numbers, ranks and glosses `sourceEntries`, and resolves their references. */
export function buildEntries(
  sourceEntries: readonly SourceEntry[],
): BuiltEntry[] {
  const ids = new Map(sourceEntries.map((entry, index) => [entry, index + 1]));
  const bySimplified = groupBy(sourceEntries, entry => entry.simplified);
  const resolver = createReferenceResolver(
    sourceEntries.filter(entry => getVariety(entry) === 'standard'),
  );

  const entries = sourceEntries.map((entry, index): BuiltEntry => {
    const homographs = bySimplified[entry.simplified];
    const equivalents = [
      findEquivalentEntry(entry, resolver),
      ...homographs.filter(other => isSameWord(entry, other)),
    ];
    return {
      id: index + 1,
      simplified: entry.simplified,
      traditional: entry.traditional,
      pinyin: entry.pinyin,
      taiwanPinyin: entry.taiwanPinyin,
      jyutping: entry.jyutping,
      origin: entry.origin,
      variety: getVariety(entry),
      isProperNoun: entry.isProperNoun,
      isMinor: isMinorEntry(entry),
      rank: computeRank(entry, homographs),
      definition: entry.definition,
      equivalentIds: equivalents.flatMap(
        other => (other && ids.get(other)) ?? [],
      ),
      ...createEnglishContent(entry, resolver),
    };
  });
  return addComposedPinyin(inheritFromEquivalents(entries));
}
