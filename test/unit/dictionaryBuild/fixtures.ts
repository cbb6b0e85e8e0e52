import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import type {MoeRow} from '../../../scripts/dictionary/sources/moe';
import type {SourceEntry} from '../../../scripts/dictionary/types';

/** Creates an entry from a line in CC-CEDICT format. */
export function createSourceEntry(
  line: string,
  overrides: Partial<SourceEntry> = {},
): SourceEntry {
  const [traditional, simplified] = line.split(' ');
  const pinyin = line.slice(line.indexOf('[') + 1, line.indexOf(']'));
  return {
    simplified,
    traditional,
    pinyin: pinyin.toLowerCase(),
    taiwanPinyin: null,
    jyutping: null,
    origin: 'cedict',
    isProperNoun: pinyin !== pinyin.toLowerCase(),
    definition: null,
    sourceSenses: line.split('/').slice(1, -1),
    ...overrides,
  };
}

export function createMoeRow(
  traditional: string,
  pinyin: string,
  ...senses: string[]
): MoeRow {
  return {sourceName: 'MOE Concised Dictionary', traditional, pinyin, senses};
}

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, {recursive: true});
  }
});

/** Creates a directory with `files`, keyed by relative path, for the current test. */
export function createTemporaryDirectory(
  files: Record<string, string> = {},
): string {
  const directory = mkdtempSync(join(tmpdir(), 'headnote-'));
  temporaryDirectories.push(directory);
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, path)), {recursive: true});
    writeFileSync(join(directory, path), content);
  }
  return directory;
}
