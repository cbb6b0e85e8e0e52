import type {SqlDatabase} from '../services/types';

/** Returns a version 4 UUID. Hermes has no `crypto`, so SQLite supplies the random bytes. */
export async function generateUuid(database: SqlDatabase): Promise<string> {
  const [{hex}] = await database.queryRows<{hex: string}>(
    'SELECT lower(hex(randomblob(15))) AS hex',
  );
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
