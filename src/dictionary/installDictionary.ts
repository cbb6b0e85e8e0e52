import type {FileStore, Services} from '../services/types';
import {openDictionary} from './openDictionary';
import type {Dictionary} from './types';

type InstallServices = Pick<Services, 'fileStore' | 'openDatabase'>;

const FILE_NAME_PREFIX = 'dictionary-';
const TEMPORARY_FILE_NAME = `${FILE_NAME_PREFIX}copy.tmp`;

function getFileName(version: string): string {
  return `${FILE_NAME_PREFIX}${version}.sqlite`;
}

/** Older and partial copies are deleted first, to make room on a full phone. */
async function copyDictionary(
  fileStore: FileStore,
  version: string,
): Promise<void> {
  for (const fileName of await fileStore.listFiles()) {
    if (fileName.startsWith(FILE_NAME_PREFIX)) {
      await fileStore.deleteFile(fileName);
    }
  }
  try {
    await fileStore.copyAsset('dictionary.sqlite', TEMPORARY_FILE_NAME);
    await fileStore.renameFile(TEMPORARY_FILE_NAME, getFileName(version));
  } finally {
    await fileStore.deleteFile(TEMPORARY_FILE_NAME);
  }
}

async function openCopy(
  services: InstallServices,
  version: string,
): Promise<Dictionary> {
  const database = await services.openDatabase(getFileName(version));
  try {
    const dictionary = await openDictionary(database);
    if (dictionary.version !== version) {
      throw new Error(
        `The dictionary has version=${dictionary.version}, expected=${version}`,
      );
    }
    return dictionary;
  } catch (error) {
    database.close();
    throw error;
  }
}

/**
 * Opens the dictionary. SQLite cannot open an asset, so the packaged file is
 * first copied to the data directory unless a valid copy is already there.
 */
export async function installDictionary(
  services: InstallServices,
): Promise<Dictionary> {
  const {fileStore} = services;
  const version = (await fileStore.readAssetText('dictionary.version')).trim();
  const hasCopy = (await fileStore.listFiles()).includes(getFileName(version));
  const dictionary = hasCopy
    ? await openCopy(services, version).catch(() => null)
    : null;
  if (dictionary) {
    return dictionary;
  }
  await copyDictionary(fileStore, version);
  return openCopy(services, version);
}
