import initSqlJs from 'sql.js';
import {writeEngineTables} from '../../engine/writeEngineTables';
import {wrapSqlJsDatabase} from '../../lib/sqlJsDatabase';
import {loadEntries} from '../loadEntries';
import {matchMoeRows, type MoeMatch} from '../moe/matchMoeRows';
import {loadMoeRows} from '../sources/moe';
import {loadCredits} from './credits';
import {assignFrequencies} from './frequencies';
import {formatInventory, readInventory} from './inventory';
import {writeTables} from './writeTables';

export interface BuiltDatabase {
  /** The SQLite file. */
  content: Uint8Array;
  summary: string;
}

export async function buildDatabase(
  version: string,
  downloadsDirectory: string | null,
): Promise<BuiltDatabase> {
  const entries = loadEntries(downloadsDirectory);
  const frequencies = assignFrequencies(entries);
  const spellings = new Set(entries.map(entry => entry.traditional));
  const moeMatches = downloadsDirectory
    ? matchMoeRows(entries, loadMoeRows(downloadsDirectory, spellings))
    : new Map<number, MoeMatch>();
  const sources = await loadCredits(downloadsDirectory);

  const {Database} = await initSqlJs();
  const connection = new Database();
  try {
    // Larger pages leave less unused space between rows.
    connection.run('PRAGMA page_size = 16384');
    connection.run('BEGIN');
    writeTables(connection, {
      version,
      sources,
      entries,
      frequencies,
      moeMatches,
    });
    writeEngineTables(connection, entries);
    connection.run('COMMIT');
    const content = connection.export();
    const inventory = await readInventory(
      wrapSqlJsDatabase(connection),
      content.length,
    );
    return {content, summary: formatInventory(inventory)};
  } finally {
    connection.close();
  }
}
