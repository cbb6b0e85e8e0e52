import type {Dictionary} from '../../../dictionary/types';
import type {Script, Token} from '../../../text/types';
import {getVisibleSurface} from './tokenBoxes';
import {createLookup, type WordLookup} from './wordState';

export interface WordPart extends WordLookup {
  surface: string;
}

/** Looks up the shorter words and the characters inside `word`. */
export async function loadWordParts(
  dictionary: Dictionary,
  word: Token,
  script: Script,
): Promise<WordPart[]> {
  const parts = await dictionary.findWordParts(word);
  return Promise.all(
    parts.map(async part => ({
      ...createLookup(part, await dictionary.getEntries(part.entryIds, script)),
      surface: getVisibleSurface(part),
    })),
  );
}
