import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import initSqlJs from 'sql.js';
import {createFakeDevice} from '../../dev/device/fakeDevice';
import {seedDevice} from '../../dev/scenarios/seedDevice';
import type {Seed} from '../../dev/scenarios/types';
import {OUTPUT_DIRECTORY} from '../../scripts/dictionary/paths';

const openDatabases = [];

/** sql.js keeps a database in memory until it is closed. */
export function closeDatabases() {
  openDatabases.splice(0).forEach(database => database.close());
}

beforeEach(closeDatabases);

/** A stand-in phone with real SQL and the built dictionary in its package. */
export async function createTestDevice(seed: Seed = {}) {
  const device = createFakeDevice({
    sqlJs: await initSqlJs(),
    files: new Map(),
    readAsset: async assetName =>
      readFileSync(join(OUTPUT_DIRECTORY, assetName)),
    getUri: fileName => `file:///data/${fileName}`,
  });
  const {openDatabase} = device.services;
  device.services.openDatabase = async fileName => {
    const database = await openDatabase(fileName);
    openDatabases.push(database);
    return database;
  };
  device.onSystemRequest = jest.fn();
  await seedDevice(device, seed);
  return device;
}

export function listFileNames(device, prefix) {
  return [...device.files.keys()].filter(fileName =>
    fileName.startsWith(prefix),
  );
}

export function removeDictionaryAsset(device) {
  return jest
    .spyOn(device.services.fileStore, 'readAssetText')
    .mockRejectedValue(new Error('ENOENT'));
}
