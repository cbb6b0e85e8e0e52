/** nitro-sqlite's operations.cpp and sqliteExecuteBatch.cpp, on sql.js. */
import initSqlJs from 'sql.js';
import type {SqlJsStatic} from 'sql.js';
import {wrapSqlJsDatabase} from '../../../scripts/lib/sqlJsDatabase';
import type {SqlDatabase, SqlValue} from '../../../src/services/types';
import {DOCUMENT_DIRECTORY} from './fileSystem';

let sqlJs: SqlJsStatic;
const databasesByPath = new Map<string, SqlDatabase>();
export const openPathsByName = new Map<string, string>();
/** `open` fails for these. */
export const inaccessibleNames = new Set<string>();

export async function loadSqlite(): Promise<void> {
  sqlJs = await initSqlJs();
}

function getOpenDatabase(name: string): SqlDatabase {
  const database = databasesByPath.get(openPathsByName.get(name) ?? '');
  if (!database) {
    throw new Error(`${name} is not open`);
  }
  return database;
}

export const sqliteHybridObject = {
  open(name: string, location: string) {
    if (openPathsByName.has(name)) {
      throw new Error(`Database ${name} is already open.`);
    }
    if (inaccessibleNames.has(name)) {
      throw new Error('unable to open database file');
    }
    const path = `${DOCUMENT_DIRECTORY}/${location}/${name}`;
    if (!databasesByPath.has(path)) {
      databasesByPath.set(path, wrapSqlJsDatabase(new sqlJs.Database()));
    }
    openPathsByName.set(name, path);
  },

  close(name: string) {
    if (!openPathsByName.delete(name)) {
      throw new Error(`${name} is not open`);
    }
  },

  executeAsync: async (name: string, query: string, params?: SqlValue[]) => ({
    results: await getOpenDatabase(name).queryRows(query, params),
  }),

  async executeBatchAsync(
    name: string,
    commands: {query: string; params?: SqlValue[]}[],
  ) {
    // An empty `params` converts to the nested variant, with no parameter sets.
    const statements = commands
      .filter(({params}) => params?.length !== 0)
      .map(({query, params}) => ({sql: query, params}));
    if (statements.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    await getOpenDatabase(name).executeTransaction(statements);
  },
};
