import {groupBy, uniq} from 'lodash';
import {getSenseKind, isMinorSense} from '../english/senseKinds';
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

/**
 * Returns an entry for each spelling and reading in `rows` that `knownEntries`
 * do not define. For other words CC-Canto often lists only rare senses (公司: "shops").
 */
export function createCcCantoEntries(
  rows: readonly CcCantoRow[],
  knownEntries: readonly SourceEntry[],
): SourceEntry[] {
  const definedSpellings = new Set(
    knownEntries
      .filter(entry => entry.sourceSenses.some(isDefiningSense))
      .flatMap(entry => [entry.traditional, entry.simplified]),
  );
  return Object.values(groupBy(rows, row => row.traditional + row.jyutping))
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
}
