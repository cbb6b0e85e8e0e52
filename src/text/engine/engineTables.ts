import {getCodePoint} from './characterRanges';
import type {
  CharacterForm,
  CharacterMap,
  ContextModel,
  TransitionCosts,
} from './types';

/** Planes 0 to 2. A flat array of this length is much faster than a Map. */
const MAPPED_CODE_POINT_COUNT = 0x30000;

const REPLACEMENT_FORM: CharacterForm = {
  spelling: '\ufffd',
  key: '\ufffd',
  script: null,
};

export type CharacterRow = [
  character: string,
  spelling: string,
  key: string,
  script: CharacterForm['script'],
];

/** The small tables that the engine keeps in memory, as they are stored. */
export interface EngineTables {
  characterRows: CharacterRow[];
  transitionCosts: TransitionCosts;
  /** Predicts which part of speech fits a position in a sentence. */
  tagModel: ContextModel;
  /** Lexicon pages refer to these by index. */
  classNames: string[];
  syllables: string[];
}

export function createCharacterMap(
  rows: readonly CharacterRow[],
): CharacterMap {
  const characterMap = new Array<CharacterForm | undefined>(
    MAPPED_CODE_POINT_COUNT,
  ).fill(undefined);
  // Otherwise two lone surrogates could join once the text between is dropped.
  characterMap.fill(REPLACEMENT_FORM, 0xd800, 0xe000);
  for (const [character, spelling, key, script] of rows) {
    characterMap[getCodePoint(character, 0)] = {spelling, key, script};
  }
  return characterMap;
}
