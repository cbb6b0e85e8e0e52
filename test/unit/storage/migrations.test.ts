import {migrateDatabase, MIGRATIONS} from '../../../src/storage/migrations';
import {PASSAGE_DATABASE_FILE_NAME} from '../../../src/storage/passageDatabase';
import {createRuntime} from '../../../src/stores/runtime';
import {createTestDevice} from '../../support/testDevice';
import {
  describeAnnotations,
  getTitles,
  openReader,
  queryStoredRows,
} from '../../support/testRuntime';

const VERSION_1_STATEMENTS = [
  ...MIGRATIONS[0],
  "INSERT INTO passage VALUES ('p1', '旧文章', '我喜欢看书', 'typed', NULL, 'mandarin', 0, 0, 1, 2, 3)",
  "INSERT INTO passage_text VALUES ('p1', '我喜欢看书')",
  "INSERT INTO tap_state VALUES ('p1', 1, 1)",
  'PRAGMA user_version = 1',
];

async function createDeviceWithDatabase(statements) {
  const device = await createTestDevice();
  const database = await device.services.openDatabase(
    PASSAGE_DATABASE_FILE_NAME,
  );
  await database.executeTransaction(statements.map(sql => ({sql})));
  return device;
}

describe('a version 1 database', () => {
  async function openVersion1() {
    return createRuntime(
      (await createDeviceWithDatabase(VERSION_1_STATEMENTS)).services,
    );
  }

  test('keeps its passages whole', async () => {
    const {passages} = await openVersion1();

    expect(await passages.getPassage('p1')).toEqual({
      id: 'p1',
      title: '旧文章',
      text: '我喜欢看书',
      source: 'typed',
      imageFileName: null,
      pronunciation: 'mandarin',
      readingOffset: 0,
      progress: 0,
      createdAt: 1,
      openedAt: 2,
      updatedAt: 3,
    });
  });

  test('keeps its annotations', async () => {
    const runtime = await openVersion1();

    expect(describeAnnotations(runtime, await openReader(runtime))).toEqual([
      '喜欢 xǐ huan',
    ]);
  });

  test('becomes searchable', async () => {
    const runtime = await openVersion1();

    await runtime.libraryStore.getState().setQuery('看書');

    expect(getTitles(runtime)).toEqual(['旧文章']);
  });
});

test('a migration that fails partway changes nothing', async () => {
  const conflictingTable = 'CREATE TABLE passage_search (id)';
  const device = await createDeviceWithDatabase([
    ...VERSION_1_STATEMENTS,
    conflictingTable,
  ]);
  const database = await device.services.openDatabase(
    PASSAGE_DATABASE_FILE_NAME,
  );
  const schemaBefore = await queryStoredRows(
    device,
    'SELECT sql FROM sqlite_schema',
  );

  await expect(migrateDatabase(database)).rejects.toThrow('already exists');

  expect(await database.queryRows('SELECT sql FROM sqlite_schema')).toEqual(
    schemaBefore,
  );
});

test('a database from a newer app is rejected', async () => {
  const device = await createDeviceWithDatabase(['PRAGMA user_version = 99']);

  await expect(createRuntime(device.services)).rejects.toThrow(
    'user_version=99',
  );
});

test('an unreadable database and its images are kept', async () => {
  const device = await createTestDevice();
  device.files.set(PASSAGE_DATABASE_FILE_NAME, new Uint8Array(1024).fill(7));
  device.files.set('image-1.jpg', new Uint8Array(8));
  const filesBefore = new Map(device.files);

  await expect(createRuntime(device.services)).rejects.toThrow(
    'not a database',
  );

  expect(device.files).toEqual(filesBefore);
});
