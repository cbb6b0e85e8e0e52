import type {Services, SqlDatabase} from '../services/types';
import {migrateDatabase} from './migrations';

export const PASSAGE_DATABASE_FILE_NAME = 'passages.sqlite';

/** A file that cannot be opened or migrated is left as it is. */
export async function openPassageDatabase(
  services: Pick<Services, 'openDatabase'>,
): Promise<SqlDatabase> {
  const database = await services.openDatabase(PASSAGE_DATABASE_FILE_NAME);
  try {
    await database.queryRows('PRAGMA foreign_keys = ON');
    // Overwrites deleted text, which would otherwise stay in free pages.
    await database.queryRows('PRAGMA secure_delete = ON');
    await migrateDatabase(database);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}
