import {sortBy, uniqBy} from 'lodash';
import {GLOSS_SEPARATOR} from '../../../src/dictionary/storedText';
import {listGlossPhrases, TARGET_GLOSS_LENGTH} from './glossPhrases';
import {getSenseKind} from './senseKinds';

const MAX_PHRASE_COUNT = 3;
/** In the order of selection, one step to a synonym counts as this many senses. */
const SYNONYM_COST = 1.5;

/** A sense that belongs to one region, register or science. */
const RESTRICTED_SENSE =
  /\((?:literary|(?:\w+ )?(?:dialect|slang)|vulgar|Tw|HK|Cantonese|old|archaic|chemistry|TCM|Buddhism)\b/;
/** One short phrase without markup: a third of all entries, which saves build time. */
const PLAIN_SENSE = /^[a-z' -]{1,40}$/i;
/** The word-for-word translation of an idiom. */
const LITERAL_PHRASE = /^\(?lit\./;

interface Phrase {
  text: string;
  senseIndex: number;
  /** The index among the synonyms of its sense. */
  phraseIndex: number;
}

/** Returns the `items` that satisfy `predicate`, or all of them if none does. */
function filterOrKeepAll<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => boolean,
): readonly Item[] {
  const matches = items.filter(predicate);
  return matches.length > 0 ? matches : items;
}

function selectSenses(senses: readonly string[]): readonly string[] {
  const meanings = filterOrKeepAll(
    filterOrKeepAll(senses, sense => getSenseKind(sense) !== 'note'),
    sense => getSenseKind(sense) === 'meaning',
  );
  return meanings.filter(
    (sense, index) => index === 0 || !RESTRICTED_SENSE.test(sense),
  );
}

/**
 * Returns up to three phrases in about 40 characters. The second sense comes before
 * a synonym of the first, and that before the third sense, which is often rare.
 */
export function createGloss(
  senses: readonly string[],
  isProperNoun: boolean,
): string | null {
  if (senses.length === 1 && PLAIN_SENSE.test(senses[0])) {
    return senses[0];
  }
  const phrases = selectSenses(senses).flatMap((sense, senseIndex) =>
    filterOrKeepAll(
      listGlossPhrases(sense, isProperNoun),
      text => !LITERAL_PHRASE.test(text),
    ).map((text, phraseIndex): Phrase => ({text, senseIndex, phraseIndex})),
  );
  const distinctPhrases = uniqBy(
    filterOrKeepAll(phrases, phrase => !LITERAL_PHRASE.test(phrase.text)),
    phrase => phrase.text.toLowerCase().replace(/ ?\(.*?\) ?/g, ''),
  );

  const selected: Phrase[] = [];
  let length = 0;
  const candidates = sortBy(
    distinctPhrases,
    phrase => phrase.senseIndex + phrase.phraseIndex * SYNONYM_COST,
  );
  for (const phrase of candidates.slice(0, MAX_PHRASE_COUNT)) {
    if (length === 0 || length + phrase.text.length <= TARGET_GLOSS_LENGTH) {
      selected.push(phrase);
      length += phrase.text.length + GLOSS_SEPARATOR.length;
    }
  }
  const texts = sortBy(selected, phrase => phrase.senseIndex).map(
    phrase => phrase.text,
  );
  return texts.length > 0 ? texts.join(GLOSS_SEPARATOR) : null;
}
