/** Converts CC-CEDICT markup to display text. */
import {encodeScriptPair} from '../../../src/dictionary/storedText';
import {addToneMark} from '../../../src/text/pinyin';
import {listSyllables} from '../readings/syllables';

const HEADWORD = String.raw`[A-Za-z\dα-ω∼]*\p{Script=Han}[\p{Script=Han}A-Za-z\d，、·…]*`;

/** A cited word, such as 裡|里[li3]. Groups: traditional, simplified, pinyin. */
export const CITATION = String.raw`(${HEADWORD})(?:\|(${HEADWORD}))?(?: ?\[([^\]]*)\])?`;

const CITATIONS = new RegExp(CITATION, 'gu');
const HAS_MARKUP = /[[|]/;
const MEASURE_WORDS = / ?\(?CL: ?([^)]*)\)?/g;
const TAIWAN_READING = /^Taiwan pr\. \[([^\]]*)\]$/;

function formatPinyin(sourcePinyin: string): string {
  const syllables = listSyllables(sourcePinyin);
  // Other romanisations, such as Tâi-lô, have no tone numbers.
  return syllables.length > 0
    ? syllables.map(addToneMark).join(' ')
    : sourcePinyin;
}

/** Returns `sense` without measure words and with its citations formatted: 里 lǐ. */
export function formatSense(sense: string): string {
  if (!HAS_MARKUP.test(sense)) {
    return sense;
  }
  return sense
    .replace(MEASURE_WORDS, '')
    .replace(CITATIONS, (_, traditional, simplified = traditional, pinyin) => {
      const spelling = encodeScriptPair(traditional, simplified);
      return pinyin ? `${spelling} ${formatPinyin(pinyin)}` : spelling;
    })
    .replace(/\[([^\]]*)\]/g, (_, pinyin) => formatPinyin(pinyin))
    .trim();
}

/** Returns each measure word of `senses` once, formatted: 本 běn. */
export function listMeasureWords(senses: readonly string[]): string[] {
  const measureWords = senses
    .flatMap(sense => [...sense.matchAll(MEASURE_WORDS)])
    .flatMap(([, citations]) => citations.match(CITATIONS) ?? [])
    .map(formatSense);
  return [...new Set(measureWords)];
}

/** Returns the Taiwan reading if `senses` give one for the whole entry. */
export function findTaiwanReading(senses: readonly string[]): string | null {
  return (
    senses.map(sense => TAIWAN_READING.exec(sense)?.[1]).find(Boolean) ?? null
  );
}
