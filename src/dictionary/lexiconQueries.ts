import type {SqlDatabase} from '../services/types';
import type {EngineTables} from '../text/engine/engineTables';
import type {PageRow} from '../text/engine/lexicon';

const PAGES_QUERY = `
  SELECT code_unit AS codeUnit, page
  FROM json_each(?) JOIN lexicon ON code_unit = value`;

export async function readEngineTables(
  database: SqlDatabase,
): Promise<EngineTables> {
  const [{json}] = await database.queryRows<{json: string}>(
    'SELECT json FROM engine_tables',
  );
  return JSON.parse(json);
}

export function readPages(
  database: SqlDatabase,
  codeUnits: readonly number[],
): Promise<PageRow[]> {
  return database.queryRows<PageRow>(PAGES_QUERY, [JSON.stringify(codeUnits)]);
}
