import {pinyin} from 'pinyin-pro';
import {convertToNumberedSyllable} from './syllables';

/** Returns pinyin-pro's reading of a lone character, or null if it has none. */
export function getDefaultPinyin(character: string): string | null {
  const markedSyllable = pinyin(character, {nonZh: 'removed'});
  return /^[\p{Script=Latin}\p{Mark}]+$/u.test(markedSyllable)
    ? convertToNumberedSyllable(markedSyllable)
    : null;
}
