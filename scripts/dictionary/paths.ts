import {join, resolve} from 'node:path';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const DATA_DIRECTORY = join(PROJECT_DIRECTORY, 'data');
export const DOWNLOADS_DIRECTORY = join(DATA_DIRECTORY, 'downloads');
/** Both native projects package the database and the version file from here. */
export const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/dictionary');

export const DATABASE_FILE_NAME = 'dictionary.sqlite';
export const VERSION_FILE_NAME = 'dictionary.version';
