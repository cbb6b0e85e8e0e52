import {groupBy, uniq} from 'lodash';
import {
  CANTONESE_NOTE_PREFIX,
  getSenseKind,
  isMinorSense,
} from '../english/senseKinds';
import {
  convertToSimplified,
  pairTraditionalDefinition,
} from '../scriptConversion';
import type {CcCantoRow} from '../sources/ccCanto';
import {loadGlossaryRows} from '../sources/projectData';
import type {SourceEntry} from '../types';

/** `addComposedPinyin` fills in the pinyin once the standard entries are ranked. */
const CANTONESE_DEFAULTS = {
  pinyin: null,
  taiwanPinyin: null,
  isProperNoun: false,
};

export function createGlossaryEntries(): SourceEntry[] {
  return loadGlossaryRows().map(row => ({
    ...CANTONESE_DEFAULTS,
    simplified: row.simplified,
    traditional: row.traditional,
    jyutping: row.jyutping,
    origin: 'glossary',
    definition: pairTraditionalDefinition(row.definition),
    sourceSenses: [row.gloss],
    ownGloss: row.gloss,
  }));
}

function isDefiningSense(sense: string): boolean {
  return !isMinorSense(sense) || getSenseKind(sense) === 'variant';
}

function listEnglishWords(text: string): string[] {
  return text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
}

/** Appends the senses of `rows` that use an English word that `entry` lacks. */
function appendNewSenses(
  entry: SourceEntry,
  rows: readonly CcCantoRow[],
): SourceEntry {
  const knownWords = new Set(entry.sourceSenses.flatMap(listEnglishWords));
  const newSenses = uniq(rows.flatMap(row => row.senses)).filter(
    sense =>
      !isMinorSense(sense) &&
      listEnglishWords(sense).some(word => !knownWords.has(word)),
  );
  const note = `${CANTONESE_NOTE_PREFIX}${newSenses.join('; ')}`;
  return newSenses.length > 0
    ? {...entry, sourceSenses: [...entry.sourceSenses, note]}
    : entry;
}

/**
 * Returns `entries` with CC-Canto added. A word that they already define only
 * gains a note, because CC-Canto often lists just its rarer senses (公司: "shops").
 */
export function addCcCantoRows(
  entries: readonly SourceEntry[],
  rows: readonly CcCantoRow[],
): SourceEntry[] {
  const getKey = (word: CcCantoRow | SourceEntry): string =>
    `${word.traditional} ${word.jyutping}`;
  const rowGroups = groupBy(rows, getKey);
  const definedSpellings = new Set(
    entries
      .filter(entry => entry.sourceSenses.some(isDefiningSense))
      .flatMap(entry => [entry.traditional, entry.simplified]),
  );

  const extendedEntries = entries.map(entry => {
    const group = entry.origin === 'cedict' && rowGroups[getKey(entry)];
    return group && definedSpellings.has(entry.traditional)
      ? appendNewSenses(entry, group)
      : entry;
  });
  const newEntries = Object.values(rowGroups)
    .map((group): SourceEntry => ({
      ...CANTONESE_DEFAULTS,
      simplified: convertToSimplified(group[0].traditional),
      traditional: group[0].traditional,
      jyutping: group[0].jyutping,
      origin: 'cc-canto',
      definition: null,
      sourceSenses: uniq(group.flatMap(row => row.senses)),
    }))
    .filter(
      entry =>
        !definedSpellings.has(entry.traditional) &&
        !definedSpellings.has(entry.simplified),
    );
  return [...extendedEntries, ...newEntries];
}
