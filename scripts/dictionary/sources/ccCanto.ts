import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {alignReading} from '../readings/syllables';

/** A CC-Canto row without its pinyin and simplified columns, which are unreliable. */
export interface CcCantoRow {
  traditional: string;
  jyutping: string;
  senses: string[];
}

/** Rows whose headword has punctuation are patterns or sayings, not words. */
const ROW = /^([\p{Script=Han}A-Za-z]+) \S+ \[.*?\] \{(.*?)\} \/(.*)\//gmu;
/** A slash between spaces or in brackets joins alternatives within one sense. */
const SENSE_SEPARATOR =
  /(?:(?<! )\/|\/(?! ))(?![^(]*[a-z]\))|(?:^|[;\s)])\s*\(?\d{1,2}[.)](?!\d)/;
const PART_OF_SPEECH =
  /\((?:noun|verb|adjective|adverb|pronoun|conjunction|preposition|phrase|phrasal verb|n|v|adj|adv|Cant|Cantonese|spoken)\.?(?: ?\/ ?\w+)*\)|^(?:noun|verb|adjective|adverb|pronoun);/gi;
/** "[colloquial]", or the simplified spelling after a cited word. */
const BRACKETED_NOTE = / ?\[[^\]]*\]/g;
const MEASURE_WORDS = / ?\bM: .*/;
const PINYIN_AFTER_WORD = /(?<=\p{Script=Han})\p{Script=Latin}+/gu;
const PRONUNCIATION_NOTE = /\bpr\./;

function parseSenses(text: string): string[] {
  return text
    .replace(PART_OF_SPEECH, ' ')
    .replace(BRACKETED_NOTE, '')
    .split(SENSE_SEPARATOR)
    .filter(sense => !PRONUNCIATION_NOTE.test(sense))
    .map(sense =>
      sense
        .replace(MEASURE_WORDS, '')
        .replace(PINYIN_AFTER_WORD, '')
        .replace(/\s*[;|]\s*/g, '; ')
        .replace(/\s+/g, ' ')
        .replace(/^[\s;,]+|[\s;,]+$|(?<=[a-z])\.$/g, ''),
    )
    .filter(sense => /[a-z]/i.test(sense));
}

export function parseCcCanto(text: string): CcCantoRow[] {
  return [...text.matchAll(ROW)].flatMap(
    ([, traditional, sourceJyutping, senseText]) => {
      // Alternatives follow a slash or stand in brackets; "si4*2" is si2.
      const firstReading = sourceJyutping
        .replace(/\/.*|\(.*?\)/g, '')
        .replace(/\d\*/g, '');
      const jyutping = alignReading(traditional, firstReading);
      const senses = parseSenses(senseText);
      return jyutping && senses.length > 0
        ? [{traditional, jyutping, senses}]
        : [];
    },
  );
}

export function loadCcCantoRows(downloadsDirectory: string): CcCantoRow[] {
  const path = join(downloadsDirectory, 'cc-canto/cccanto-webdist.txt');
  return parseCcCanto(readFileSync(path, 'utf8'));
}
