import type {Script} from '../types';
import {getCodePoint} from './characterRanges';
import type {CharacterMap} from './types';

/** A stray character or a quoted name does not make a text mixed. */
const MAX_MINORITY_SHARE = 0.1;

/** Returns null when both scripts use every character of `text`. */
export function detectScript(
  text: string,
  characterMap: CharacterMap,
): Script | null {
  let simplifiedCount = 0;
  let traditionalCount = 0;
  for (let offset = 0; offset < text.length; offset++) {
    const script = characterMap[getCodePoint(text, offset)]?.script;
    if (script === 'simplified') {
      simplifiedCount++;
    } else if (script === 'traditional') {
      traditionalCount++;
    }
  }
  const totalCount = simplifiedCount + traditionalCount;
  if (totalCount === 0) {
    return null;
  }
  if (traditionalCount <= totalCount * MAX_MINORITY_SHARE) {
    return 'simplified';
  }
  return simplifiedCount <= totalCount * MAX_MINORITY_SHARE
    ? 'traditional'
    : 'mixed';
}
