/** A further sense is shown only while the excerpt stays within this length. */
const MAX_EXCERPT_LENGTH = 32;
const MAX_SENSE_COUNT = 2;
const MAX_SENSE_LENGTH = 44;
/** Anything shorter is only a category, such as 植物名。 */
const MIN_SENSE_LENGTH = 9;

const SENSE_NUMBER = /^\d+\.\s*/;
/** Examples, synonyms (△), picture marks (◎), etymology (§) and cross-references. */
const TRAILING_MATERIAL =
  /(\[例\]|[△◎§→]|如：「|參?見「[^」]*」[^。]*條|也作「|(?:也|或|亦)稱為「).*$/s;
/** A sentence that cites a work and quotes it: 唐．李白〈…〉：「…」 */
const QUOTATION = /[^。」]*[《〈][^。「]*：「[^」]*」。?/g;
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

/** Cuts `text` after the last sentence that fits, or else after the last clause. */
function clampSense(text: string): string {
  if (text.length <= MAX_SENSE_LENGTH) {
    return text;
  }
  const head = text.slice(0, MAX_SENSE_LENGTH);
  const sentenceEnd = head.lastIndexOf('。') + 1;
  if (sentenceEnd >= MIN_SENSE_LENGTH) {
    return head.slice(0, sentenceEnd);
  }
  const clauseEnd = head.lastIndexOf('，');
  return clauseEnd >= MIN_SENSE_LENGTH ? `${head.slice(0, clauseEnd)}…` : text;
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
  let excerpt = clampSense(leadingText);
  for (const text of otherTexts) {
    if (excerpt.length + text.length > MAX_EXCERPT_LENGTH) {
      break;
    }
    excerpt += text;
  }
  return excerpt;
}
