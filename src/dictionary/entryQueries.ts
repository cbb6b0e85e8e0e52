import type {SqlDatabase} from '../services/types';
import type {Reading, Script} from '../text/types';
import {createMoeExcerpt} from './moeExcerpt';
import {
  decodeGloss,
  decodeList,
  decodeReading,
  selectScript,
  type StoredGloss,
} from './storedText';
import type {ChineseDefinition, DictEntry, DictionarySource} from './types';

const OWN_DEFINITION_LABEL = 'Headnote';
const CANTONESE_DEFINITION_LABEL = 'Headnote Cantonese';

interface EntryRow extends Reading {
  id: number;
  simplified: string;
  traditional: string;
  isCantonese: 0 | 1;
  freq: number;
  gloss: StoredGloss;
  senses: string | null;
  measureWords: string | null;
  definition: string | null;
  moeSourceName: string | null;
  moeSenses: string | null;
  moeSenseIndex: number;
}

const ENTRIES_QUERY = `
  SELECT entry.id, simplified, coalesce(traditional, simplified) AS traditional,
    pinyin, taiwan_pinyin AS taiwanPinyin, jyutping, is_cantonese AS isCantonese,
    freq, gloss, entry.senses,
    measure_words AS measureWords, definition, source.name AS moeSourceName,
    moe_definition.senses AS moeSenses, moe_sense_index AS moeSenseIndex
  FROM json_each(?) AS requested
  JOIN entry ON entry.id = requested.value
  LEFT JOIN moe_definition ON moe_definition.id = entry.moe_definition_id
  LEFT JOIN source ON source.id = moe_definition.source_id
  ORDER BY requested.key`;

const SOURCES_QUERY = `
  SELECT name, version, credit, licence_name AS licenceName,
    licence_text AS licenceText
  FROM source ORDER BY id`;

function createEntry(row: EntryRow, script: Script): DictEntry {
  const decodeTexts = (text: string | null): string[] =>
    decodeList(text).map(item => selectScript(item, script));
  const ownDefinition = row.definition && selectScript(row.definition, script);
  const gloss = decodeGloss(row.gloss, decodeList(row.senses));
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
  if (row.moeSourceName) {
    chineseDefinitions.push({
      sourceLabel: row.moeSourceName,
      senses: moeSenses,
    });
  }

  return {
    id: String(row.id),
    simplified: row.simplified,
    traditional: row.traditional,
    pinyin: decodeReading(row.pinyin),
    taiwanPinyin: decodeReading(row.taiwanPinyin),
    jyutping: decodeReading(row.jyutping),
    zhDef:
      ownDefinition ??
      (row.moeSourceName && createMoeExcerpt(moeSenses, row.moeSenseIndex)),
    chineseDefinitions,
    gloss: gloss && selectScript(gloss, script),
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
