import {join} from 'node:path';
import {
  DATABASE_FILE_NAME,
  OUTPUT_DIRECTORY,
} from '../../scripts/dictionary/paths';
import {openDictionaryFile} from '../../scripts/engine/openDictionaryFile';
import type {Dictionary} from '../../src/dictionary/types';

export const BUILT_DICTIONARY_PATH = join(OUTPUT_DIRECTORY, DATABASE_FILE_NAME);

/** Opens the output of `npm run dictionary:build`. */
export function openBuiltDictionary(): Promise<Dictionary> {
  return openDictionaryFile(BUILT_DICTIONARY_PATH);
}
