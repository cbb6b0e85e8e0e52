import type {Database} from 'sql.js';
import {getCodePoint} from '../../src/text/engine/characterRanges';
import {
  createCharacterMap,
  createTransitionTable,
  type CharacterRow,
  type EngineTables,
} from '../../src/text/engine/engineTables';
import {
  computeRecordId,
  formatWord,
  LINE_SEPARATOR,
  MODEL_KINDS,
  parseModel,
} from '../../src/text/engine/lexiconFormat';
import type {LexiconWord, TransitionTable} from '../../src/text/engine/types';
import type {BuiltEntry} from '../dictionary/types';
import {buildCompounds, buildWords} from './buildWords';
import {buildCharacterRows} from './characterRows';
import {addToGroup} from './counting';
import {assignFrequencyBands} from './frequencyBands';
import {readModelFile} from './modelFiles';
import {convertCountToCost} from './wordFrequencies';

function applyTrainedModel(words: readonly LexiconWord[]): void {
  for (const variety of ['mandarin', 'cantonese'] as const) {
    const counts = readModelFile(`${variety}-counts`, Number);
    for (const {key, costs} of words) {
      const count = counts.get(key);
      if (count !== undefined) {
        costs[variety] = convertCountToCost(count);
      }
    }
  }
  for (const kind of MODEL_KINDS) {
    const modelsByKey = readModelFile(`${kind}-weights`, parseModel);
    for (const {key, models} of words) {
      models[kind] = modelsByKey.get(key);
    }
  }
}

/** Saves space: a spelling matters only where a key has several. */
function removeRedundantSpellings(
  words: readonly LexiconWord[],
  characterRows: readonly CharacterRow[],
): void {
  const simplifiedOnlyKeys = new Set<string>();
  const spellingsByKey = new Map<string, string[]>();
  for (const [character, spelling, key, script] of characterRows) {
    if (script === 'simplified') {
      simplifiedOnlyKeys.add(key);
    } else if (character === spelling) {
      addToGroup(spellingsByKey, key, spelling);
    }
  }
  const isMerged = (key: string): boolean =>
    (spellingsByKey.get(key)?.length ?? 0) >
    Number(simplifiedOnlyKeys.has(key));
  for (const word of words) {
    if (word.entries.length === 1 && ![...word.key].some(isMerged)) {
      word.entries = [{...word.entries[0], traditional: ''}];
    }
  }
}

/** Groups `words` into the records that lexiconFormat.ts describes, by id. */
export function formatRecords(
  words: readonly LexiconWord[],
  transitions: TransitionTable,
): [number, string][] {
  const linesById = new Map<number, string[]>();
  for (const word of words) {
    const [first, second = ''] = word.key;
    const firstCodePoint = getCodePoint(first, 0);
    const characterId = computeRecordId(firstCodePoint, 0);
    const recordId = computeRecordId(firstCodePoint, getCodePoint(second, 0));
    const characterLines = linesById.get(characterId) ?? [''];
    linesById.set(characterId, characterLines);
    if (!linesById.has(recordId)) {
      characterLines[0] += second;
    }
    addToGroup(linesById, recordId, formatWord(word, transitions));
  }
  return [...linesById]
    .sort((first, second) => first[0] - second[0])
    .map(([recordId, lines]) => [recordId, lines.join(LINE_SEPARATOR)]);
}

/** Creates the tables that src/dictionary/lexiconQueries.ts reads. */
export function writeEngineTables(
  connection: Database,
  entries: readonly BuiltEntry[],
): void {
  const tables: EngineTables = {
    characterRows: buildCharacterRows(entries),
    transitionRows: [
      ...readModelFile('transitions', text => text.split(' ').map(Number)),
    ],
    tagModel: readModelFile('tag-weights', String).get('tag') ?? '',
  };
  const characterMap = createCharacterMap(tables.characterRows);
  const words = buildWords(entries, characterMap);
  applyTrainedModel(words);
  assignFrequencyBands(words);
  removeRedundantSpellings(words, tables.characterRows);

  connection.run('CREATE TABLE engine_tables (json TEXT NOT NULL)');
  connection.run('INSERT INTO engine_tables VALUES (?)', [
    JSON.stringify(tables),
  ]);
  connection.run(
    'CREATE TABLE lexicon (id INTEGER PRIMARY KEY, record TEXT NOT NULL)',
  );
  const statement = connection.prepare('INSERT INTO lexicon VALUES (?, ?)');
  for (const row of formatRecords(
    [...words, ...buildCompounds(words, characterMap)],
    createTransitionTable(tables.transitionRows),
  )) {
    statement.run(row);
  }
  statement.free();
}
