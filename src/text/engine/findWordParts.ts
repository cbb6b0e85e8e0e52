import type {Token} from '../types';
import {countHanCharacters, getCodePoint, isHan} from './characterRanges';
import {detectScript} from './detectScript';
import {UNKNOWN_HAN_WORD} from './fallbackWords';
import type {Lexicon} from './lexicon';
import {getOriginalSpan, normalizeWithoutWhitespace} from './normalizeText';
import {preferEntries, preferSpelling} from './selectEntry';
import {createWordToken} from './tokenList';
import type {LexiconEntry, Segment, Span, WordLattice} from './types';

/** Lists the shorter words in `key` and then its Han characters. */
function listParts(key: string, lattice: WordLattice): Segment[] {
  const shorterWords: Segment[] = [];
  const characters: Segment[] = [];
  let start = 0;
  for (const character of key) {
    let characterWord = UNKNOWN_HAN_WORD;
    for (const word of lattice[start]) {
      if (word.key === character) {
        characterWord = word;
      } else if (word.key !== key && word.entries.length > 0) {
        shorterWords.push({start, end: start + word.key.length, word});
      }
    }
    const end = start + character.length;
    if (character !== key && isHan(getCodePoint(character, 0))) {
      characters.push({start, end, word: characterWord});
    }
    start = end;
  }
  return [...shorterWords, ...characters];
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

function removeTones(reading: string | null): string | undefined {
  return reading?.replace(/\d/g, '');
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
  const lattice = await lexicon.findWords(key, {start: 0, end: key.length});
  const wholeEntry = lattice[0]
    ?.flatMap(word => word.entries)
    .find(entry => entry.id === token.entryIds[0]);

  return listParts(key, lattice).map(part => {
    const {start, end, word} = part;
    const pinyin = sliceReading(token.pinyin, key, part);
    const jyutping = sliceReading(token.jyutping, key, part);
    const preferences: ((entry: LexiconEntry) => boolean)[] = [
      entry => entry.isCantonese === Boolean(wholeEntry?.isCantonese),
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
