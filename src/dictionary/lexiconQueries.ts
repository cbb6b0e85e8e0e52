import type {SqlDatabase} from '../services/types';
import {
  createCharacterMap,
  createTransitionTable,
  type EngineTables,
} from '../text/engine/engineTables';
import {createWordFinder, type Lexicon} from '../text/engine/lexicon';
import {parseModel} from '../text/engine/lexiconFormat';

const RECORD_SEPARATOR = '\x1e';

/** One row of joined text is much cheaper to read than a row for each id. */
const SELECT_RECORDS = `
  SELECT group_concat(
    ifnull((SELECT record FROM lexicon WHERE id = value), ''), ? ORDER BY key
  ) AS records FROM json_each(?)`;

async function loadRecords(
  database: SqlDatabase,
  recordIds: number[],
): Promise<string[]> {
  const [{records}] = await database.queryRows<{records: string}>(
    SELECT_RECORDS,
    [RECORD_SEPARATOR, JSON.stringify(recordIds)],
  );
  return records.split(RECORD_SEPARATOR);
}

export async function openLexicon(database: SqlDatabase): Promise<Lexicon> {
  const [{json}] = await database.queryRows<{json: string}>(
    'SELECT json FROM engine_tables',
  );
  const tables: EngineTables = JSON.parse(json);
  const transitions = createTransitionTable(tables.transitionRows);
  return {
    characterMap: createCharacterMap(tables.characterRows),
    transitions,
    tagModel: parseModel(tables.tagModel),
    findWords: createWordFinder(transitions, recordIds =>
      loadRecords(database, recordIds),
    ),
  };
}
