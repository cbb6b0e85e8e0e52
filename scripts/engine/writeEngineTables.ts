import type {Database} from 'sql.js';
import {
  createCharacterMap,
  type EngineTables,
} from '../../src/text/engine/engineTables';
import type {BuiltEntry} from '../dictionary/types';
import {addCompounds, buildWords} from './buildWords';
import type {BuiltWord} from './builtWord';
import {buildCharacterRows} from './characterRows';
import {assignFrequencyBands} from './frequencyBands';
import {readModelFile, readWeights} from './modelFiles';
import {listSyllablesByCount, packPages} from './packPages';
import {convertCountToCost} from './wordFrequencies';

function applyTrainedCounts(words: readonly BuiltWord[]): void {
  for (const variety of ['mandarin', 'cantonese'] as const) {
    const counts = readModelFile(`${variety}-counts`, Number);
    for (const {key, costs} of words) {
      const count = counts.get(key);
      if (count !== undefined && costs[variety] !== Infinity) {
        costs[variety] = convertCountToCost(count);
      }
    }
  }
}

function attachContextModels(words: readonly BuiltWord[]): void {
  const pinyinModels = readWeights('pinyin');
  const jyutpingModels = readWeights('jyutping');
  const traditionalModels = readWeights('traditional');
  for (const word of words) {
    word.models = {
      pinyin: pinyinModels.get(word.key) ?? null,
      jyutping: jyutpingModels.get(word.key) ?? null,
      traditional: traditionalModels.get(word.key) ?? null,
    };
  }
}

/** Creates the tables that src/dictionary/lexiconQueries.ts reads. */
export function writeEngineTables(
  connection: Database,
  entries: readonly BuiltEntry[],
): void {
  const characterRows = buildCharacterRows(entries);
  const characterMap = createCharacterMap(characterRows);
  const words = buildWords(entries, characterMap);
  applyTrainedCounts(words);
  attachContextModels(words);
  assignFrequencyBands(words);

  const transitions = readModelFile('transitions', text =>
    text.split(' ').map(Number),
  );
  const [tagModel] = readWeights('tag').values();
  const tables: EngineTables = {
    characterRows,
    transitionCosts: [...transitions.values()],
    tagModel,
    classNames: [...transitions.keys()],
    syllables: listSyllablesByCount(words),
  };
  connection.run('CREATE TABLE engine_tables (json TEXT NOT NULL)');
  connection.run('INSERT INTO engine_tables VALUES (?)', [
    JSON.stringify(tables),
  ]);

  connection.run(
    'CREATE TABLE lexicon (code_unit INTEGER PRIMARY KEY, page TEXT NOT NULL)',
  );
  const statement = connection.prepare('INSERT INTO lexicon VALUES (?, ?)');
  for (const {codeUnit, page} of packPages(
    addCompounds(words, characterMap),
    tables,
  )) {
    statement.run([codeUnit, page]);
  }
  statement.free();
}
