import {removeTones} from '../pinyin';
import type {Token} from '../types';
import {countHanCharacters, getCodePoint, isHan} from './characterRanges';
import {detectScript} from './detectScript';
import {UNKNOWN_HAN_WORD} from './fallbackWords';
import type {Lexicon} from './lexicon';
import {WORD_KINDS} from './lexiconPage';
import {getOriginalSpan, normalizeWithoutWhitespace} from './normalizeText';
import {preferEntries, preferSpelling} from './selectEntry';
import {createWordToken} from './tokenList';
import type {LexiconEntry, Segment, Span, WordIndex} from './types';

/** Lists every word in `key`, and each Han character that is not one. */
function listSegments(key: string, wordIndex: WordIndex): Segment[] {
  // Cantonese has every word that Mandarin has.
  const sentence = {start: 0, end: key.length, variety: 'cantonese'} as const;
  return [...key.matchAll(/./gu)].flatMap(({0: character, index: start}) => {
    const end = start + character.length;
    const segments: Segment[] = [];
    for (
      let match = wordIndex.matchWords(key, start, sentence);
      match;
      match = match.nextMatch
    ) {
      if (match.kind !== WORD_KINDS.compound) {
        segments.unshift({
          start,
          end: match.end,
          word: wordIndex.getWord(key, start, match),
        });
      }
    }
    return segments[0]?.end !== end && isHan(getCodePoint(key, start))
      ? [{start, end, word: UNKNOWN_HAN_WORD}, ...segments]
      : segments;
  });
}

/** Returns the syllables that `span` of `key` has in `reading`. */
function sliceReading(reading: string | null, key: string, span: Span): string {
  return (reading ?? '')
    .split(' ')
    .slice(
      countHanCharacters(key.slice(0, span.start)),
      countHanCharacters(key.slice(0, span.end)),
    )
    .join(' ');
}

/**
 * Returns the shorter words and then the characters inside `token`. Each leads
 * with the entry that agrees with the whole word: 行 is hang2 in 银行.
 */
export async function findWordParts(
  lexicon: Lexicon,
  token: Token,
): Promise<Token[]> {
  const {surface} = token;
  const text = normalizeWithoutWhitespace(surface, lexicon.characterMap);
  const {key, spelling} = text;
  const script = detectScript(surface, lexicon.characterMap);
  const wordIndex = await lexicon.loadWordIndex(key, {
    start: 0,
    end: key.length,
  });
  const segments = listSegments(key, wordIndex);
  const wholeEntry = segments
    .flatMap(({word}) => word.entries)
    .find(entry => entry.id === token.entryIds[0]);
  const isCantonese = wholeEntry?.isCantonese ?? false;
  const parts = segments.filter(({start, end}) => end - start < key.length);
  const characters = parts.filter(
    ({start, end}) => [...key.slice(start, end)].length === 1,
  );
  const shorterWords = parts.filter(
    part =>
      !characters.includes(part) &&
      (isCantonese || !part.word.entries[0].isCantonese),
  );

  return [...shorterWords, ...characters].map(part => {
    const {start, end, word} = part;
    const pinyin = sliceReading(token.pinyin, key, part);
    const jyutping = sliceReading(token.jyutping, key, part);
    const preferences: ((entry: LexiconEntry) => boolean)[] = [
      entry => entry.isCantonese === isCantonese,
      entry => entry.pinyin === pinyin,
      entry => removeTones(entry.pinyin) === removeTones(pinyin),
      entry => entry.traditional === wholeEntry?.traditional.slice(start, end),
      entry => entry.isCantonese && entry.jyutping === jyutping,
    ];
    const [entry] = preferences.reduce(
      preferEntries,
      preferSpelling(word.entries, spelling.slice(start, end), script),
    );
    return createWordToken(surface, getOriginalSpan(text, part), word, entry);
  });
}
