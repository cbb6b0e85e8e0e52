import {getCodePoint} from './characterRanges';
import type {CharacterForm, CharacterMap, TransitionTable} from './types';

export type CharacterRow = [
  character: string,
  spelling: string,
  key: string,
  script: CharacterForm['script'],
];

/** A word class and the cost of each class that may follow it. */
export type TransitionRow = [className: string, costs: number[]];

/** The small tables that the engine keeps in memory, as they are stored. */
export interface EngineTables {
  characterRows: CharacterRow[];
  transitionRows: TransitionRow[];
  tagModel: string;
}

export function createCharacterMap(
  rows: readonly CharacterRow[],
): CharacterMap {
  return new Map(
    rows.map(([character, spelling, key, script]) => [
      getCodePoint(character, 0),
      {spelling, key, script},
    ]),
  );
}

export function createTransitionTable(
  rows: readonly TransitionRow[],
): TransitionTable {
  return {
    classNames: rows.map(([className]) => className),
    classIndexes: new Map(rows.map(([className], index) => [className, index])),
    costs: rows.map(([, costs]) => costs),
  };
}
