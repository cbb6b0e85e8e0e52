import './doubles/install';
import {randomUUID} from 'node:crypto';
import {setImmediate as flushPromises} from 'node:timers/promises';
import {openDatabase} from '../../src/native/database';
import {fileStore} from '../../src/native/fileStore';
import type {SqlDatabase, SqlStatement} from '../../src/services/types';
import {PLATFORMS, setPlatform} from './doubles/platform';
import {
  inaccessibleNames,
  loadSqlite,
  openPathsByName,
  sqliteHybridObject,
} from './doubles/sqlite';

const SELECT_WORDS = 'SELECT surface FROM word';

function createInsert(surface: string): SqlStatement {
  return {sql: 'INSERT INTO word VALUES (?)', params: [surface]};
}

beforeAll(loadSqlite);

describe.each(PLATFORMS)('on %s', platform => {
  let fileName: string;
  let database: SqlDatabase;

  setPlatform(platform);
  beforeEach(async () => {
    fileName = `${randomUUID()}.sqlite`;
    database = await openDatabase(fileName);
    await database.executeTransaction([
      {sql: 'CREATE TABLE word (surface TEXT UNIQUE)'},
    ]);
  });

  test('opens the file in the directory of the file store', () => {
    expect(`file://${openPathsByName.get(fileName)}`).toBe(
      fileStore.getUri(fileName),
    );
  });

  test('runs a query after an earlier write that was not awaited', async () => {
    database.executeTransaction([createInsert('喜欢')]);

    expect(await database.queryRows(SELECT_WORDS)).toEqual([{surface: '喜欢'}]);
  });

  test('binds the parameters of a query', async () => {
    expect(await database.queryRows('SELECT ? AS surface', ['𠮷'])).toEqual([
      {surface: '𠮷'},
    ]);
  });

  test('applies no statement of a transaction that fails', async () => {
    const statements = [createInsert('书'), createInsert('书')];

    await expect(database.executeTransaction(statements)).rejects.toThrow(
      'UNIQUE',
    );
    expect(await database.queryRows(SELECT_WORDS)).toEqual([]);
  });

  test('accepts a transaction without statements', async () => {
    await expect(database.executeTransaction([])).resolves.toBeUndefined();
  });

  test('runs a statement whose params array is empty', async () => {
    await database.executeTransaction([
      createInsert('书'),
      {sql: 'DELETE FROM word', params: []},
    ]);

    expect(await database.queryRows(SELECT_WORDS)).toEqual([]);
  });

  test('releases the native connection on close', async () => {
    database.close();
    await flushPromises();

    expect(openPathsByName.has(fileName)).toBe(false);
  });

  test('finishes a pending write before it closes', async () => {
    database.executeTransaction([createInsert('书')]);
    database.close();
    const reopenedDatabase = await openDatabase(fileName);

    expect(await reopenedDatabase.queryRows(SELECT_WORDS)).toEqual([
      {surface: '书'},
    ]);
  });

  test('opens a file that is still open in this runtime', async () => {
    const reopenedDatabase = await openDatabase(fileName);

    expect(await reopenedDatabase.queryRows(SELECT_WORDS)).toEqual([]);
  });

  test('keeps a newer connection open when the older one is closed', async () => {
    const reopenedDatabase = await openDatabase(fileName);
    database.close();

    expect(await reopenedDatabase.queryRows(SELECT_WORDS)).toEqual([]);
  });

  test('opens a file whose native connection outlived a JavaScript reload', async () => {
    sqliteHybridObject.open(`reloaded-${fileName}`, 'headnote');
    const reloadedDatabase = await openDatabase(`reloaded-${fileName}`);

    expect(await reloadedDatabase.queryRows('SELECT 1 AS value')).toEqual([
      {value: 1},
    ]);
  });

  test('rejects when SQLite cannot open the file', async () => {
    inaccessibleNames.add('inaccessible.sqlite');

    await expect(openDatabase('inaccessible.sqlite')).rejects.toThrow(
      'unable to open database file',
    );
  });
});
