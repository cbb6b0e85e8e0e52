import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import type {BuiltEntry} from '../dictionary/types';

const WORD_CLASSES_PATH = join(__dirname, '../../data/word-classes.tsv');

/** jieba's tags that are reliable. It calls many common words names, or nothing. */
const JIEBA_TAGS: Record<string, string> = {
  adj: 'a ad ag an b z',
  adv: 'd df dg',
  conj: 'c',
  idiom: 'i l',
  loc: 'f s',
  measure: 'q',
  noun: 'n ng',
  particle: 'e o u y',
  prep: 'p',
  pron: 'r rr rz',
  quantity: 'm mq',
  time: 't tg',
  verb: 'v vd vg vi vq',
  gerund: 'vn',
};

function invertLists(lists: Iterable<string[]>): Map<string, string> {
  return new Map(
    [...lists].flatMap(([name, list]) =>
      list.split(' ').map(item => [item, name] as const),
    ),
  );
}

function inferTagFromSenses({isProperNoun, senses}: BuiltEntry): string {
  if (isProperNoun) {
    return 'name';
  }
  return senses[0]?.startsWith('to ') ? 'verb' : 'noun';
}

export type Tagger = (
  key: string,
  entry: BuiltEntry,
  jiebaTag: string | undefined,
) => string;

/** A word's part of speech comes from data/, else jieba, else its first sense. */
export function createTagger(): Tagger {
  const rows = readFileSync(WORD_CLASSES_PATH, 'utf8').matchAll(
    /^(\w+)\t(.+)$/gm,
  );
  const tagsByKey = invertLists([...rows].map(row => row.slice(1)));
  const tagsByJiebaTag = invertLists(Object.entries(JIEBA_TAGS));
  return (key, entry, jiebaTag = '') => {
    const tag = tagsByJiebaTag.get(jiebaTag) ?? inferTagFromSenses(entry);
    // An unlisted character is more often part of a name than a word.
    return tagsByKey.get(key) ?? ([...key].length === 1 ? `${tag}1` : tag);
  };
}
