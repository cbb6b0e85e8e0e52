import type {SqlDatabase} from '../services/types';
import {annotateText} from '../text/engine/annotateText';
import {findWordParts} from '../text/engine/findWordParts';
import {createLexicon} from '../text/engine/lexicon';
import {normalizeWithoutWhitespace} from '../text/engine/normalizeText';
import {getEntries, listSources} from './entryQueries';
import {readEngineTables, readPages} from './lexiconQueries';
import type {Dictionary} from './types';

async function readVersion(database: SqlDatabase): Promise<string> {
  const rows = await database.queryRows<{value: string}>(
    'SELECT value FROM metadata WHERE key = ?',
    ['version'],
  );
  if (rows.length === 0) {
    throw new Error('The metadata table has no row with key=version');
  }
  return rows[0].value;
}

/** Rejects if `database` is not a built dictionary. The caller closes it. */
export async function openDictionary(
  database: SqlDatabase,
): Promise<Dictionary> {
  await database.queryRows('PRAGMA query_only = ON');
  const version = await readVersion(database);
  const lexicon = createLexicon(await readEngineTables(database), codeUnits =>
    readPages(database, codeUnits),
  );
  return {
    version,
    annotateText: (text, pronunciation) =>
      annotateText(lexicon, text, pronunciation),
    getEntries: (entryIds, script) => getEntries(database, entryIds, script),
    findWordParts: word => findWordParts(lexicon, word),
    createSearchKey: async text =>
      normalizeWithoutWhitespace(text, lexicon.characterMap).key.toLowerCase(),
    listSources: () => listSources(database),
  };
}
