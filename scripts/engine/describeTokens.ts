import type {Dictionary, WordMeaning} from '../../src/dictionary/types';
import {getWordMeaning} from '../../src/dictionary/wordMeaning';
import type {Pronunciation} from '../../src/text/types';

/** A token with what each of the Reader's three layers shows for it. */
export interface TokenDescription extends WordMeaning {
  start: number;
  end: number;
  isWord: boolean;
  syllables: string[];
}

export async function describeTokens(
  dictionary: Dictionary,
  text: string,
  pronunciation: Pronunciation,
): Promise<TokenDescription[]> {
  const {tokens, script} = await dictionary.annotateText(text, pronunciation);
  const entryIds = new Set(tokens.flatMap(token => token.entryIds));
  const entries = await dictionary.getEntries([...entryIds], script);
  const entriesById = new Map(entries.map(entry => [entry.id, entry]));
  return tokens.map(token => {
    const reading =
      pronunciation === 'mandarin' ? token.pinyin : token.jyutping;
    const tokenEntries = token.entryIds.flatMap(
      id => entriesById.get(id) ?? [],
    );
    return {
      start: token.start,
      end: token.end,
      isWord: token.isWord,
      syllables: reading?.split(' ') ?? [],
      ...getWordMeaning(token.surface, tokenEntries),
    };
  });
}
