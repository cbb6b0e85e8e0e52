import {readFileSync} from 'node:fs';
import {once} from 'lodash';

export interface JiebaWord {
  count: number;
  tag: string;
}

/** Returns jieba's word list by simplified spelling. */
export const loadJiebaWords = once((): ReadonlyMap<string, JiebaWord> => {
  const text = readFileSync(require.resolve('@node-rs/jieba/dict.txt'), 'utf8');
  const words = new Map<string, JiebaWord>();
  for (const [, spelling, count, tag] of text.matchAll(
    /^(\S+) (\d+) (\w+)/gm,
  )) {
    words.set(spelling, {count: Number(count), tag});
  }
  return words;
});
