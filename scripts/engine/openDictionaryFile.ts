import {readFileSync} from 'node:fs';
import initSqlJs from 'sql.js';
import {openDictionary} from '../../src/dictionary/openDictionary';
import type {Dictionary} from '../../src/dictionary/types';
import type {SqlDatabase} from '../../src/services/types';
import {wrapSqlJsDatabase} from '../lib/sqlJsDatabase';

export async function openDatabaseFile(path: string): Promise<SqlDatabase> {
  const {Database} = await initSqlJs();
  return wrapSqlJsDatabase(new Database(readFileSync(path)));
}

export async function openDictionaryFile(path: string): Promise<Dictionary> {
  return openDictionary(await openDatabaseFile(path));
}
