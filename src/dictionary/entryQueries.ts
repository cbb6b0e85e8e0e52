import type {SqlDatabase} from '../services/types';
import type {Reading, Script} from '../text/types';
import {createMoeExcerpt} from './moeExcerpt';
import {decodeList, selectScript} from './storedText';
import type {ChineseDefinition, DictEntry, DictionarySource} from './types';

export type MoeEdition = 'concise' | 'revised';

const OWN_DEFINITION_LABEL = 'Headnote';
const CANTONESE_DEFINITION_LABEL = 'Headnote Cantonese';
const MOE_LABELS: Record<MoeEdition, string> = {
  concise: 'MOE Concised Dictionary',
  revised: 'MOE Revised Dictionary',
};

interface EntryRow extends Reading {
  id: number;
  simplified: string;
  traditional: string;
  isCantonese: 0 | 1;
  freq: number;
  gloss: string | null;
  senses: string | null;
  measureWords: string | null;
  definition: string | null;
  moeEdition: MoeEdition | null;
  moeSenses: string | null;
  moeSenseIndex: number;
}

const ENTRIES_QUERY = `
  SELECT entry.id, simplified, coalesce(traditional, simplified) AS traditional,
    pinyin, taiwan_pinyin AS taiwanPinyin, jyutping, is_cantonese AS isCantonese,
    freq, coalesce(gloss, entry.senses) AS gloss, entry.senses,
    measure_words AS measureWords, definition, edition AS moeEdition,
    moe_definition.senses AS moeSenses, moe_sense_index AS moeSenseIndex
  FROM json_each(?) AS requested
  JOIN entry ON entry.id = requested.value
  LEFT JOIN moe_definition ON moe_definition.id = entry.moe_definition_id
  ORDER BY requested.key`;

const SOURCES_QUERY = `
  SELECT name, version, credit, licence_name AS licenceName,
    licence_text AS licenceText
  FROM source ORDER BY id`;

function createEntry(row: EntryRow, script: Script): DictEntry {
  const decodeTexts = (text: string | null): string[] =>
    decodeList(text).map(item => selectScript(item, script));
  const ownDefinition = row.definition && selectScript(row.definition, script);
  const moeSenses = decodeList(row.moeSenses);

  const chineseDefinitions: ChineseDefinition[] = [];
  if (ownDefinition) {
    chineseDefinitions.push({
      sourceLabel: row.isCantonese
        ? CANTONESE_DEFINITION_LABEL
        : OWN_DEFINITION_LABEL,
      senses: [ownDefinition],
    });
  }
  if (row.moeEdition) {
    chineseDefinitions.push({
      sourceLabel: MOE_LABELS[row.moeEdition],
      senses: moeSenses,
    });
  }

  return {
    id: String(row.id),
    simplified: row.simplified,
    traditional: row.traditional,
    pinyin: row.pinyin,
    taiwanPinyin: row.taiwanPinyin,
    jyutping: row.jyutping,
    zhDef:
      ownDefinition ??
      (row.moeEdition && createMoeExcerpt(moeSenses, row.moeSenseIndex)),
    chineseDefinitions,
    gloss: row.gloss && selectScript(row.gloss, script),
    enDefs: decodeTexts(row.senses).map((sense, index) =>
      row.isCantonese && index === 0 ? `(Cantonese) ${sense}` : sense,
    ),
    measureWords: decodeTexts(row.measureWords),
    freq: row.freq,
  };
}

/** Returns the entries in the order of `entryIds`, omitting unknown ids. */
export async function getEntries(
  database: SqlDatabase,
  entryIds: readonly string[],
  script: Script,
): Promise<DictEntry[]> {
  const rows = await database.queryRows<EntryRow>(ENTRIES_QUERY, [
    JSON.stringify(entryIds.map(Number)),
  ]);
  return rows.map(row => createEntry(row, script));
}

export function listSources(
  database: SqlDatabase,
): Promise<DictionarySource[]> {
  return database.queryRows<DictionarySource>(SOURCES_QUERY);
}
