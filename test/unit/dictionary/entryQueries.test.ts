import initSqlJs from 'sql.js';
import {buildEntries} from '../../../scripts/dictionary/entries/buildEntries';
import {writeTables} from '../../../scripts/dictionary/output/writeTables';
import {wrapSqlJsDatabase} from '../../../scripts/lib/sqlJsDatabase';
import {getEntries, listSources} from '../../../src/dictionary/entryQueries';
import type {SqlDatabase} from '../../../src/services/types';
import {createMoeRow, createSourceEntry} from '../dictionaryBuild/fixtures';

const BOOK_ROW = createMoeRow('書', 'shu1', '1.寫。[例]書寫', '2.成冊的著作。');
const SOURCE = {
  name: BOOK_ROW.sourceName,
  version: '1',
  credit: 'A credit line',
  licenceName: 'A licence',
  licenceText: 'Its text',
};

let database: SqlDatabase;

beforeAll(async () => {
  const {Database} = await initSqlJs();
  const connection = new Database();
  writeTables(connection, {
    version: 'abc',
    sources: [SOURCE],
    entries: buildEntries([
      createSourceEntry('書 书 [shu1] /book/letter/CL:冊|册[ce4]/', {
        jyutping: 'syu1',
        definition: '{可以讀的本子。|可以读的本子。}',
      }),
      createSourceEntry('垃圾 垃圾 [la1 ji1] /(coll.) trash/', {
        taiwanPinyin: 'le4 se4',
      }),
      createSourceEntry('佢 佢 [qu2] /he/she/', {origin: 'glossary'}),
      createSourceEntry('㐄 㐄 [kua4] //', {sourceSenses: []}),
    ]),
    frequencies: new Map([[1, 700]]),
    moeMatches: new Map([
      [1, {row: BOOK_ROW, senseIndex: 1}],
      [
        2,
        {
          row: createMoeRow('垃圾', 'le4 se4', '廢物。[例]倒垃圾'),
          senseIndex: 0,
        },
      ],
    ]),
  });
  database = wrapSqlJsDatabase(connection);
});

afterAll(() => database.close());

test('returns an entry ready for display', async () => {
  expect(await getEntries(database, ['1'], 'simplified')).toEqual([
    {
      id: '1',
      simplified: '书',
      traditional: '書',
      pinyin: 'shu1',
      taiwanPinyin: null,
      jyutping: 'syu1',
      zhDef: '可以读的本子。',
      chineseDefinitions: [
        {sourceLabel: 'Headnote', senses: ['可以读的本子。']},
        {
          sourceLabel: SOURCE.name,
          senses: ['1.寫。[例]書寫', '2.成冊的著作。'],
        },
      ],
      gloss: 'book; letter',
      enDefs: ['book', 'letter'],
      measureWords: ['册 cè'],
      freq: 700,
    },
  ]);
});

test('gives own definitions and measure words in traditional script', async () => {
  const [entry] = await getEntries(database, ['1'], 'traditional');

  expect(entry).toMatchObject({
    zhDef: '可以讀的本子。',
    measureWords: ['冊 cè'],
  });
});

test('falls back to an MOE excerpt, which stays traditional', async () => {
  const [entry] = await getEntries(database, ['2'], 'simplified');

  expect(entry.zhDef).toBe('廢物。');
});

test('separates the syllables of stored readings', async () => {
  const [entry] = await getEntries(database, ['2'], 'simplified');

  expect(entry).toMatchObject({pinyin: 'la1 ji1', taiwanPinyin: 'le4 se4'});
});

test('returns a gloss that is not the start of the senses', async () => {
  const [entry] = await getEntries(database, ['2'], 'simplified');

  expect(entry.gloss).toBe('trash');
});

test('labels the senses of a Cantonese entry but not its gloss', async () => {
  const [entry] = await getEntries(database, ['3'], 'traditional');

  expect(entry).toMatchObject({
    gloss: 'he; she',
    enDefs: ['(Cantonese) he', 'she'],
  });
});

test('gives null meanings for a character that has only a reading', async () => {
  const [entry] = await getEntries(database, ['4'], 'simplified');

  expect(entry).toMatchObject({zhDef: null, gloss: null, enDefs: []});
});

test('keeps the order of entryIds and omits unknown ids', async () => {
  const entries = await getEntries(
    database,
    ['3', '99', "1' OR 1", '1'],
    'mixed',
  );

  expect(entries.map(entry => entry.id)).toEqual(['3', '1']);
});

test('lists the sources', async () => {
  expect(await listSources(database)).toEqual([SOURCE]);
});
