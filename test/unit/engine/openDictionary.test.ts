import initSqlJs from 'sql.js';
import {openDatabaseFile} from '../../../scripts/engine/openDictionaryFile';
import {wrapSqlJsDatabase} from '../../../scripts/lib/sqlJsDatabase';
import {openDictionary} from '../../../src/dictionary/openDictionary';
import type {Dictionary} from '../../../src/dictionary/types';
import {
  BUILT_DICTIONARY_PATH,
  openBuiltDictionary,
} from '../../support/dictionary';

describe('opening', () => {
  test('rejects an empty database', async () => {
    const {Database} = await initSqlJs();

    await expect(
      openDictionary(wrapSqlJsDatabase(new Database())),
    ).rejects.toThrow('no such table');
  });

  test('rejects a file that is not a database', async () => {
    await expect(
      openDictionary(await openDatabaseFile(__filename)),
    ).rejects.toThrow('not a database');
  });

  test('rejects a dictionary without a version', async () => {
    const database = await openDatabaseFile(BUILT_DICTIONARY_PATH);
    await database.executeTransaction([{sql: 'DELETE FROM metadata'}]);

    await expect(openDictionary(database)).rejects.toThrow('key=version');
  });

  test('makes the database read-only', async () => {
    const database = await openDatabaseFile(BUILT_DICTIONARY_PATH);

    await openDictionary(database);

    await expect(database.queryRows('DELETE FROM metadata')).rejects.toThrow(
      'readonly',
    );
  });
});

describe('queries', () => {
  async function openWithQuerySpy() {
    const database = await openDatabaseFile(BUILT_DICTIONARY_PATH);
    const dictionary = await openDictionary(database);
    return {dictionary, querySpy: jest.spyOn(database, 'queryRows')};
  }

  test('loads only the characters of the text, in one query', async () => {
    const {dictionary, querySpy} = await openWithQuerySpy();

    await dictionary.annotateText('看看书', 'mandarin');

    expect(querySpy.mock.calls).toEqual([
      [expect.any(String), [JSON.stringify([0x770b, 0x4e66])]],
    ]);
  });

  test('does not load a character twice', async () => {
    const {dictionary, querySpy} = await openWithQuerySpy();
    await dictionary.annotateText('我喜欢看书', 'mandarin');

    await dictionary.annotateText('看我', 'mandarin');

    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  test('drops its cache after thousands of different characters', async () => {
    const {dictionary, querySpy} = await openWithQuerySpy();
    const characters = Array.from({length: 12_000}, (_, index) =>
      String.fromCharCode(0x4e00 + index),
    );
    await dictionary.annotateText(characters.join(''), 'mandarin');
    querySpy.mockClear();

    await dictionary.annotateText(characters[0], 'mandarin');

    expect(querySpy).toHaveBeenCalledTimes(1);
  });

  test('recovers after a failed query', async () => {
    const {dictionary, querySpy} = await openWithQuerySpy();
    querySpy.mockRejectedValueOnce(new Error('disk I/O error'));
    await expect(dictionary.annotateText('银行', 'mandarin')).rejects.toThrow(
      'disk I/O error',
    );

    const {tokens} = await dictionary.annotateText('银行', 'mandarin');

    expect(tokens).toMatchObject([{pinyin: 'yin2 hang2'}]);
  });
});

describe('lookups', () => {
  let dictionary: Dictionary;

  beforeAll(async () => {
    dictionary = await openBuiltDictionary();
  });

  async function findParts(word: string) {
    const {tokens} = await dictionary.annotateText(word, 'mandarin');
    return dictionary.findWordParts(tokens[0]);
  }

  test('lists the shorter words of a word and then its characters', async () => {
    const parts = await findParts('大学生');

    expect(parts.map(part => part.surface)).toEqual([
      '大学',
      '学生',
      '大',
      '学',
      '生',
    ]);
  });

  test('gives a part the reading that it has in the word', async () => {
    expect(await findParts('银行')).toMatchObject([
      {pinyin: 'yin2'},
      {pinyin: 'hang2'},
    ]);
  });

  test('gives a part the character that it stands for in the word', async () => {
    const [, part] = await findParts('皇后');

    const [entry] = await dictionary.getEntries(part.entryIds, 'simplified');

    expect(entry.traditional).toBe('后');
  });

  test('gives parts their offsets in a spaced surface', async () => {
    expect(await findParts('银 行')).toMatchObject([
      {start: 0, end: 1},
      {start: 2, end: 3},
    ]);
  });

  test.each(['书', '𨋢'])(
    'finds no parts in the single character %s',
    async word => {
      expect(await findParts(word)).toEqual([]);
    },
  );

  test.each([
    ['script', '喜歡看書', '喜欢看书'],
    ['variants', '裏面的⼈', '里面的人'],
    ['width and case', 'ＷｉFi É', 'wifié'],
    ['whitespace', '银 行\n卡', '银行卡'],
  ])('folds %s in a search key', async (_, text, expected) => {
    expect(await dictionary.createSearchKey(text)).toBe(expected);
  });
});
