/** A further sense is shown only while the excerpt stays within this length. */
const MAX_EXCERPT_LENGTH = 32;
const MAX_SENSE_COUNT = 3;

const SENSE_NUMBER = /^\d+\.\s*/;
/** Examples, synonyms (△), picture marks (◎), etymology (§) and cross-references. */
const TRAILING_MATERIAL =
  /(\[例\]|[△◎§→]|如：「|參?見「[^」]*」[^。]*條|也作「|(?:也|或|亦)稱為「).*$/s;
/** A sentence that cites a work and quotes it: 唐．李白〈…〉：「…」 */
const QUOTATION = /[^。」]*[《〈][^。「]*：「[^」]*」。?/g;
const SENTENCE = /[^。]+。?[」）)]?/g;
/** A whole line in brackets is a usage note, not a sense. */
const USAGE_NOTE = /^[（(][^）)]*([）)]。?)?$/;

/** Returns the defining text of an MOE sense: empty for a bare cross-reference. */
export function getDefiningText(sense: string): string {
  const text = sense
    .replace(SENSE_NUMBER, '')
    .replace(TRAILING_MATERIAL, '')
    .replace(QUOTATION, '')
    .replace(/[，、\s]+$/, '')
    .trim();
  return USAGE_NOTE.test(text) ? '' : text;
}

/** Keeps whole sentences of `text` until they reach half of `MAX_EXCERPT_LENGTH`. */
function takeLeadingSentences(text: string): string {
  let excerpt = '';
  for (const sentence of text.match(SENTENCE) ?? []) {
    if (
      excerpt.length >= MAX_EXCERPT_LENGTH / 2 &&
      excerpt.length + sentence.length > MAX_EXCERPT_LENGTH * 1.5
    ) {
      break;
    }
    excerpt += sentence;
  }
  return excerpt;
}

/**
 * Clamps verbatim Ministry of Education senses to what fits above a word,
 * starting with `senses[leadingIndex]`. It omits text and never rewrites it.
 */
export function createMoeExcerpt(
  senses: readonly string[],
  leadingIndex: number,
): string | null {
  const [leadingText, ...otherTexts] = [
    senses[leadingIndex],
    ...senses.filter((_, index) => index !== leadingIndex),
  ]
    .map(getDefiningText)
    .filter(text => text !== '')
    .slice(0, MAX_SENSE_COUNT);
  if (leadingText === undefined) {
    return null;
  }
  let excerpt = takeLeadingSentences(leadingText);
  for (const text of otherTexts) {
    if (excerpt.length + text.length > MAX_EXCERPT_LENGTH) {
      break;
    }
    excerpt += text;
  }
  return excerpt;
}
