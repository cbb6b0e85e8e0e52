import type {SqlDatabase, SqlStatement} from '../services/types';
import type {PassageSummary, SearchKeyEncoder} from './types';

/** Bounds the number of whole texts in memory while keys are computed. */
const INDEX_BATCH_SIZE = 25;

const SUMMARY_COLUMNS = `id, title, excerpt, source, progress,
  image_file_name AS imageFileName, opened_at AS openedAt`;
const SUMMARY_ORDER = 'ORDER BY created_at DESC, passage.rowid DESC';

export function listSummaries(
  database: SqlDatabase,
  searchKey: string,
  rowLimit: number,
): Promise<PassageSummary[]> {
  if (searchKey === '') {
    return database.queryRows(
      `SELECT ${SUMMARY_COLUMNS} FROM passage WHERE is_deleted = 0 ${SUMMARY_ORDER} LIMIT ?`,
      [rowLimit],
    );
  }
  // Unlike LIKE, instr has no wildcard characters.
  return database.queryRows(
    `SELECT ${SUMMARY_COLUMNS} FROM passage JOIN passage_search ON passage_id = id
     WHERE is_deleted = 0 AND instr(search_key, ?) > 0 ${SUMMARY_ORDER} LIMIT ?`,
    [searchKey, rowLimit],
  );
}

async function indexPassages(
  database: SqlDatabase,
  encoder: SearchKeyEncoder,
  passageIds: string[],
): Promise<void> {
  const passages = await database.queryRows<{
    id: string;
    title: string;
    text: string;
  }>(
    `SELECT id, title, text FROM passage JOIN passage_text ON passage_id = id
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(passageIds)],
  );
  const statements: SqlStatement[] = [];
  for (const {id, title, text} of passages) {
    // No key contains whitespace, so no match spans the title and the text.
    const searchKey = `${await encoder.createSearchKey(title)}\n${await encoder.createSearchKey(text)}`;
    // The condition skips a passage that was edited or purged in the meantime.
    statements.push({
      sql: `INSERT OR REPLACE INTO passage_search (passage_id, version, search_key)
            SELECT id, ?, ? FROM passage JOIN passage_text ON passage_id = id
            WHERE id = ? AND title = ? AND text = ?`,
      params: [encoder.version, searchKey, id, title, text],
    });
  }
  await database.executeTransaction(statements);
}

export async function updateSearchKeys(
  database: SqlDatabase,
  encoder: SearchKeyEncoder,
): Promise<void> {
  const staleRows = await database.queryRows<{id: string}>(
    `SELECT id FROM passage
     WHERE NOT EXISTS (SELECT 1 FROM passage_search WHERE passage_id = id AND version = ?)`,
    [encoder.version],
  );
  const passageIds = staleRows.map(row => row.id);
  for (let index = 0; index < passageIds.length; index += INDEX_BATCH_SIZE) {
    await indexPassages(
      database,
      encoder,
      passageIds.slice(index, index + INDEX_BATCH_SIZE),
    );
  }
}
