import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {uniq} from 'lodash';
import type {Database, SqlValue} from 'sql.js';
import {
  encodeGloss,
  encodeList,
  encodeReading,
} from '../../../src/dictionary/storedText';
import type {DictionarySource} from '../../../src/dictionary/types';
import type {MoeMatch} from '../moe/matchMoeRows';
import type {BuiltEntry} from '../types';

export interface DictionaryContent {
  version: string;
  sources: readonly DictionarySource[];
  entries: readonly BuiltEntry[];
  /** By entry id. */
  frequencies: ReadonlyMap<number, number>;
  /** By entry id. */
  moeMatches: ReadonlyMap<number, MoeMatch>;
}

function insertRows(
  connection: Database,
  sql: string,
  rows: SqlValue[][],
): void {
  const statement = connection.prepare(sql);
  rows.forEach(row => statement.run(row));
  statement.free();
}

/** Creates and fills every table except those of the text engine. */
export function writeTables(
  connection: Database,
  {version, sources, entries, frequencies, moeMatches}: DictionaryContent,
): void {
  connection.run(readFileSync(join(__dirname, 'schema.sql'), 'utf8'));
  connection.run('INSERT INTO metadata VALUES (?, ?)', ['version', version]);
  insertRows(
    connection,
    'INSERT INTO source VALUES (NULL, ?, ?, ?, ?, ?)',
    sources.map(source => [
      source.name,
      source.version,
      source.credit,
      source.licenceName,
      source.licenceText,
    ]),
  );

  const moeRows = uniq([...moeMatches.values()].map(match => match.row));
  const moeIds = new Map(moeRows.map((row, index) => [row, index + 1]));
  insertRows(
    connection,
    'INSERT INTO moe_definition VALUES (?, ?, ?)',
    [...moeIds].map(([row, id]) => [
      id,
      sources.findIndex(source => source.name === row.sourceName) + 1,
      encodeList(row.senses),
    ]),
  );

  insertRows(
    connection,
    'INSERT INTO entry VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
    entries.map(entry => {
      const moeMatch = moeMatches.get(entry.id);
      return [
        entry.id,
        entry.simplified,
        entry.traditional === entry.simplified ? null : entry.traditional,
        encodeReading(entry.pinyin),
        encodeReading(entry.taiwanPinyin),
        encodeReading(entry.jyutping),
        Number(entry.variety === 'cantonese'),
        frequencies.get(entry.id) ?? 0,
        encodeGloss(entry.gloss, entry.senses),
        encodeList(entry.senses),
        encodeList(entry.measureWords),
        entry.definition,
        (moeMatch && moeIds.get(moeMatch.row)) ?? null,
        moeMatch?.senseIndex ?? 0,
      ];
    }),
  );
}
