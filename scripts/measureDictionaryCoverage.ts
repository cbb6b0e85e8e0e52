/**
 * Prints a dictionary's contents and, given a corpus directory, the share of
 * running words that have a meaning. Fails if the file is too large or lacks a
 * downloaded source, unless --report-only is given.
 * Usage: measureDictionaryCoverage.ts [--dictionary FILE] [--corpus DIR] [--report-only]
 */
import {statSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {openDictionary} from '../src/dictionary/openDictionary';
import type {Dictionary, WordMeaning} from '../src/dictionary/types';
import type {Pronunciation} from '../src/text/types';
import {
  findReleaseProblems,
  formatInventory,
  readInventory,
} from './dictionary/output/inventory';
import {
  computeTextCoverage,
  type TextCoverage,
} from './dictionary/textCoverage';
import {describeTokens} from './engine/describeTokens';
import {openDatabaseFile} from './engine/openDictionaryFile';
import {prepareDictionary} from './engine/prepareDictionary';
import {runScript} from './lib/runScript';
import {readCorpus} from './training/corpus';

const CORPUS_PRONUNCIATIONS: Record<string, Pronunciation> = {
  'ud-gsdsimp': 'mandarin',
  'ud-gsd': 'mandarin',
  'ud-zh-hk': 'mandarin',
  'ud-yue-hk': 'cantonese',
  hkcancor: 'cantonese',
};

async function measureCorpora(
  dictionary: Dictionary,
  corpusDirectory: string,
): Promise<Record<string, TextCoverage>> {
  const coverageByCorpus: Record<string, TextCoverage> = {};
  for (const [name, pronunciation] of Object.entries(CORPUS_PRONUNCIATIONS)) {
    const meanings: WordMeaning[] = [];
    for (const {text} of readCorpus(corpusDirectory, name)) {
      const tokens = await describeTokens(dictionary, text, pronunciation);
      meanings.push(...tokens.filter(token => token.isWord));
    }
    coverageByCorpus[name] = computeTextCoverage(meanings);
  }
  return coverageByCorpus;
}

runScript(async () => {
  const {values} = parseArgs({
    options: {
      'report-only': {type: 'boolean', default: false},
      dictionary: {type: 'string'},
      corpus: {type: 'string'},
    },
  });
  const path = values.dictionary ?? (await prepareDictionary());
  const database = await openDatabaseFile(path);
  const inventory = await readInventory(database, statSync(path).size);
  console.log(formatInventory(inventory));
  if (values.corpus) {
    const dictionary = await openDictionary(database);
    console.table(await measureCorpora(dictionary, values.corpus));
  }
  const problems = values['report-only'] ? [] : findReleaseProblems(inventory);
  if (problems.length > 0) {
    throw new Error(`${path} cannot be released:\n${problems.join('\n')}`);
  }
});
