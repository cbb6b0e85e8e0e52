import initSqlJs from 'sql.js';
import {writeEngineTables} from '../../engine/writeEngineTables';
import {wrapSqlJsDatabase} from '../../lib/sqlJsDatabase';
import {findInvalidFiles, listSourceFiles} from '../downloads/manifest';
import {loadEntries} from '../loadEntries';
import {matchMoeRows} from '../moe/matchMoeRows';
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

function verifyDownloads(downloadsDirectory: string): void {
  const [invalidFile] = findInvalidFiles(downloadsDirectory, listSourceFiles());
  if (invalidFile) {
    throw new Error(
      `Checksum mismatch for ${invalidFile.path} in ${downloadsDirectory}. Run "npm run dictionary:download" to replace it.`,
    );
  }
}

export async function buildDatabase(
  version: string,
  downloadsDirectory: string | null,
): Promise<BuiltDatabase> {
  if (downloadsDirectory) {
    verifyDownloads(downloadsDirectory);
  }
  const entries = loadEntries(downloadsDirectory);
  const frequencies = assignFrequencies(entries);
  const moeMatches = downloadsDirectory
    ? matchMoeRows(entries, loadMoeRows(downloadsDirectory))
    : new Map();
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
    connection.run('VACUUM');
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
