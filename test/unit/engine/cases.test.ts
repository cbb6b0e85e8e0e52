import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describeTokens} from '../../../scripts/engine/describeTokens';
import type {Dictionary} from '../../../src/dictionary/types';
import {countHanCharacters} from '../../../src/text/engine/characterRanges';
import type {Pronunciation} from '../../../src/text/types';
import {openBuiltDictionary} from '../../support/dictionary';

/** Checks the token at `offset`. `gloss` is a case-insensitive pattern. */
interface LanguageCase {
  kind: string;
  text: string;
  pronunciation: Pronunciation;
  offset: number;
  syllable?: string;
  word?: string;
  gloss?: string;
}

const cases: LanguageCase[] = readFileSync(
  join(__dirname, '../../fixtures/cases.jsonl'),
  'utf8',
)
  .trimEnd()
  .split('\n')
  .map(line => JSON.parse(line));

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBuiltDictionary();
});

async function describeWordAt({text, pronunciation, offset}: LanguageCase) {
  const tokens = await describeTokens(dictionary, text, pronunciation);
  const [{start, end, isWord, syllables, gloss}] = tokens.filter(
    token => offset < token.end,
  );
  const syllable = syllables[countHanCharacters(text.slice(start, offset))];
  return {isWord, syllable, word: text.slice(start, end), gloss};
}

test.each(cases)('$kind: $text', async languageCase => {
  const {syllable, word, gloss} = languageCase;

  expect(await describeWordAt(languageCase)).toMatchObject({
    isWord: true,
    ...(syllable && {syllable}),
    ...(word && {word}),
    ...(gloss && {gloss: expect.stringMatching(new RegExp(gloss, 'i'))}),
  });
});
