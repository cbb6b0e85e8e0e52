import {groupBy, keyBy} from 'lodash';
import {findTaiwanReading} from '../english/senseMarkup';
import type {JyutpingComposer} from '../readings/jyutping';
import {alignReading} from '../readings/syllables';
import {pairSimplifiedDefinition} from '../scriptConversion';
import {
  formatCedictKey,
  loadCedictRows,
  type CedictRow,
} from '../sources/cedict';
import {
  loadDefinitionRows,
  loadPinyinCorrectionRows,
  loadSenseOrderRows,
  type SenseOrderRow,
} from '../sources/projectData';
import type {SourceEntry} from '../types';

/** CC-CEDICT capitalises a proper noun's pinyin. A lone capital is a Latin letter. */
const CAPITALISED_SYLLABLE = /^[A-Z][a-z:]*[1-5]/;

function moveSensesFirst(row: CedictRow, leadingSenses: string): string[] {
  const movedSenses = leadingSenses.split(',').map(senseNumber => {
    const sense = row.senses[Number(senseNumber) - 1];
    if (sense === undefined) {
      throw new Error(
        `data/sense-order.tsv: leadingSenses=${leadingSenses} is out of range for ${formatCedictKey(row)} with senseCount=${row.senses.length}`,
      );
    }
    return sense;
  });
  return [...new Set([...movedSenses, ...row.senses])];
}

/** Returns CC-CEDICT with the project's definitions and corrections applied. */
export function createCedictEntries(
  composeJyutping: JyutpingComposer,
): SourceEntry[] {
  const rows = loadCedictRows();
  const homographs = groupBy(rows, row => row.traditional);
  const definitions = keyBy(loadDefinitionRows(), formatCedictKey);
  const corrections = keyBy(loadSenseOrderRows(), formatCedictKey);
  const pinyinCorrections = keyBy(loadPinyinCorrectionRows(), formatCedictKey);

  function getPinyin(row: CedictRow): string | null {
    const correction = pinyinCorrections[formatCedictKey(row)];
    return alignReading(
      row.traditional,
      correction?.correctedPinyin ?? row.pinyin,
    );
  }

  return rows.map(row => {
    const {simplified, traditional} = row;
    const key = formatCedictKey(row);
    const correction: Partial<SenseOrderRow> = corrections[key] ?? {};
    const pinyin = getPinyin(row);
    const taiwanPinyin = alignReading(
      traditional,
      findTaiwanReading(row.senses) ?? '',
    );
    const homographReadings = homographs[traditional].flatMap(
      homograph => getPinyin(homograph) ?? [],
    );
    return {
      simplified,
      traditional,
      pinyin,
      taiwanPinyin: taiwanPinyin === pinyin ? null : taiwanPinyin,
      jyutping: composeJyutping(traditional, pinyin, homographReadings),
      origin: 'cedict',
      isProperNoun: CAPITALISED_SYLLABLE.test(row.pinyin),
      definition: definitions[key]
        ? pairSimplifiedDefinition(definitions[key].definition)
        : null,
      sourceSenses: correction.leadingSenses
        ? moveSensesFirst(row, correction.leadingSenses)
        : row.senses,
      ownGloss: correction.gloss || undefined,
      ownRank: correction.rank ? Number(correction.rank) : undefined,
    };
  });
}
