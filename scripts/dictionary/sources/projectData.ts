/** Readers for the project's own TSV files in data/. */
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse} from 'csv-parse/sync';
import {DATA_DIRECTORY} from '../paths';
import type {CedictKey} from './cedict';

export interface DefinitionRow extends CedictKey {
  /** In simplified characters. */
  definition: string;
}

/** An empty column leaves that part of the entry as it is. */
export interface SenseOrderRow extends CedictKey {
  /** 1-based, among the entries with this simplified spelling. */
  rank: string;
  /** Comma-separated 1-based indexes of the senses to move first. */
  leadingSenses: string;
  gloss: string;
}

export interface PinyinCorrectionRow extends CedictKey {
  correctedPinyin: string;
}

export interface GlossaryRow {
  traditional: string;
  simplified: string;
  jyutping: string;
  /** In traditional characters. */
  definition: string;
  gloss: string;
}

export interface CharacterJyutpingRow {
  traditional: string;
  pinyin: string;
  /** The usual syllable, then any other that words with this reading use. */
  jyutping: string;
}

export interface TraditionalPhraseRow {
  simplified: string;
  traditional: string;
}

/** Reads a TSV file with a header line. `path` is relative to data/. */
export function readTable<Row>(path: string): Row[] {
  try {
    return parse(readFileSync(join(DATA_DIRECTORY, path)), {
      columns: true,
      delimiter: '\t',
      quote: false,
      skipEmptyLines: true,
    });
  } catch (error) {
    throw new Error(`Cannot read data/${path}: ${(error as Error).message}`);
  }
}

export function listDefinitionPaths(): string[] {
  return readdirSync(join(DATA_DIRECTORY, 'definitions'))
    .filter(fileName => fileName.endsWith('.tsv'))
    .sort()
    .map(fileName => `definitions/${fileName}`);
}

export function loadDefinitionRows(): DefinitionRow[] {
  return listDefinitionPaths().flatMap(path => readTable<DefinitionRow>(path));
}

export function loadSenseOrderRows(): SenseOrderRow[] {
  return readTable('sense-order.tsv');
}

export function loadPinyinCorrectionRows(): PinyinCorrectionRow[] {
  return readTable('pinyin-corrections.tsv');
}

export function loadGlossaryRows(): GlossaryRow[] {
  return readTable('cantonese-glossary.tsv');
}

export function loadCharacterJyutpingRows(): CharacterJyutpingRow[] {
  return readTable('character-jyutping.tsv');
}

/** Phrases of the project's definitions that OpenCC converts wrongly. */
export function loadTraditionalPhraseRows(): TraditionalPhraseRow[] {
  return readTable('traditional-phrases.tsv');
}

/** Common entries that share a simplified spelling and a reading with a commoner one. */
export function loadMergedEntryKeys(): CedictKey[] {
  return readTable('merged-entries.tsv');
}
