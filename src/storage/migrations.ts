import type {SqlDatabase} from '../services/types';

/** Item N upgrades schema version N to N + 1. A released migration is never edited. */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE passage (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      excerpt TEXT NOT NULL,
      source TEXT NOT NULL,
      image_file_name TEXT,
      pronunciation TEXT NOT NULL,
      is_all_revealed INTEGER NOT NULL DEFAULT 0,
      is_deleted INTEGER NOT NULL DEFAULT 0,
      created_at INTEGER NOT NULL,
      opened_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL
    )`,
    'CREATE INDEX passage_by_creation ON passage (is_deleted, created_at)',
    `CREATE TABLE passage_text (
      passage_id TEXT PRIMARY KEY REFERENCES passage ON DELETE CASCADE,
      text TEXT NOT NULL
    )`,
    `CREATE TABLE token_cache (
      passage_id TEXT PRIMARY KEY REFERENCES passage ON DELETE CASCADE,
      version TEXT NOT NULL,
      encoded_tokens TEXT NOT NULL
    )`,
    `CREATE TABLE tap_state (
      passage_id TEXT NOT NULL REFERENCES passage ON DELETE CASCADE,
      start INTEGER NOT NULL,
      layer INTEGER NOT NULL,
      PRIMARY KEY (passage_id, start)
    ) WITHOUT ROWID`,
  ],
  [
    'ALTER TABLE passage ADD COLUMN reading_offset INTEGER NOT NULL DEFAULT 0',
    'ALTER TABLE passage ADD COLUMN progress REAL NOT NULL DEFAULT 0',
    `CREATE TABLE reading_choice (
      passage_id TEXT NOT NULL REFERENCES passage ON DELETE CASCADE,
      start INTEGER NOT NULL,
      traditional TEXT NOT NULL,
      pinyin TEXT,
      jyutping TEXT,
      gloss TEXT,
      PRIMARY KEY (passage_id, start)
    ) WITHOUT ROWID`,
    `CREATE TABLE passage_search (
      passage_id TEXT PRIMARY KEY REFERENCES passage ON DELETE CASCADE,
      version TEXT NOT NULL,
      search_key TEXT NOT NULL
    )`,
    `CREATE TABLE editor_draft (
      passage_id TEXT UNIQUE REFERENCES passage ON DELETE CASCADE,
      title TEXT NOT NULL,
      text TEXT NOT NULL
    )`,
  ],
];

/** Each migration commits together with its version number, or not at all. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  const [{user_version: storedVersion}] = await database.queryRows<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `user_version=${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    const statements = [
      ...MIGRATIONS[version],
      `PRAGMA user_version = ${version + 1}`,
    ];
    await database.executeTransaction(statements.map(sql => ({sql})));
  }
}
