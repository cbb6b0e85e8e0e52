/** Reduces one sense to the short phrases that a gloss is made of. */
import {truncate} from 'lodash';
import {splitPhrases} from '../../../src/dictionary/storedText';
import {CITATION, formatSense} from './senseMarkup';

export const TARGET_GLOSS_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 55;
/** A phrase that cannot be shortened in any other way is cut at this length. */
const MAX_PHRASE_LENGTH = 90;

/** A term of up to four words, then a comma: "pipa, a Chinese lute". */
const DESCRIBED_TERM = /^(?:[^\s,]+ ){0,3}[^\s,]+, (?!and |but |then )/;
/** A comma outside brackets. */
const CLAUSE_SEPARATOR = /, (?![^(]*\))/;

const BRACKETS = / ?\((?:[^()]|\([^()]*\))*\)/g;
/** Bracketed text about the word rather than its meaning. */
const EDITORIAL_NOTE =
  /\p{Script=Han}|\bpr\.|^ ?\((?:bound form|idiom|saying|proverb|coll\.|bird species of China|(?:lit\. and )?fig\.)\)|^ ?\((?:Note|loanword|abbr\.|idiom,|from |orthographic|neologism)/u;
/** The Chinese for the English name just before it: "Hubei 湖北[Hu2 bei3]". */
const CITATION_AFTER_NAME = new RegExp(
  String.raw`(?<=[\p{Script=Latin})"])(?<!\b(?:of|in|for|to|with|as|and|or|by|after|before|from|see|than|like|character)) ${CITATION}`,
  'gu',
);
const BRACKETED_PINYIN = /(?<=\p{Script=Han}) ?\[[^\]]*\]/gu;

function normaliseSpacing(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/^[\s,;:]+|[\s,;:]+$/g, '');
}

/** Keeps the first clause, and further clauses while they fit `maxLength`. */
function takeLeadingClauses(phrase: string, maxLength: number): string {
  const [firstClause, ...otherClauses] = phrase.split(CLAUSE_SEPARATOR);
  let text = firstClause;
  for (const clause of otherClauses) {
    if (text.length + clause.length > maxLength) {
      break;
    }
    text += `, ${clause}`;
  }
  return text;
}

function shortenPhrase(phrase: string, isProperNoun: boolean): string {
  if (phrase.length <= TARGET_GLOSS_LENGTH) {
    return phrase;
  }
  // A grammar note is bracketed as a whole: "(used after a verb)".
  const text =
    normaliseSpacing(phrase.replace(BRACKETS, '')) ||
    phrase.replace(/[()]/g, '');
  // Clauses that describe a name or a term can go. Others may be half of a proverb.
  const isDescription = isProperNoun || DESCRIBED_TERM.test(text);
  return takeLeadingClauses(
    text,
    isDescription ? MAX_DESCRIPTION_LENGTH : MAX_PHRASE_LENGTH,
  );
}

/** Returns the semicolon-separated phrases of `sense`, without notes or markup. */
export function listGlossPhrases(
  sense: string,
  isProperNoun: boolean,
): string[] {
  const withoutNotes = sense.replace(BRACKETS, brackets =>
    EDITORIAL_NOTE.test(brackets) ? '' : brackets,
  );
  const text = (withoutNotes.trim() || sense)
    .replace(CITATION_AFTER_NAME, '')
    .replace(BRACKETED_PINYIN, '');
  return splitPhrases(text)
    .map(phrase => normaliseSpacing(phrase).replace(/^fig\.,? /, ''))
    .filter(phrase => phrase !== '')
    .map(phrase =>
      formatSense(
        truncate(shortenPhrase(phrase, isProperNoun), {
          length: MAX_PHRASE_LENGTH,
          separator: /,? /,
          omission: '…',
        }),
      ),
    );
}
