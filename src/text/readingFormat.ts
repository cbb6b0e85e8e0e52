import {addToneMark, parseSyllable} from './pinyin';
import type {Pronunciation, Reading} from './types';
import {convertToZhuyin} from './zhuyin';

export type Notation = 'pinyin' | 'zhuyin' | 'jyutping';

export interface ReadingOptions {
  pronunciation: Pronunciation;
  mandarinNotation: 'pinyin' | 'zhuyin';
  toneStyle: 'marks' | 'numbers';
  taiwanReadings: boolean;
}

export interface FormattedSyllable {
  text: string;
  /** From 1 to 6, or 0 for the neutral tone and for a missing reading. */
  tone: number;
}

export interface FormattedReading {
  /** The whole reading: "xǐ huan". */
  text: string;
  /** One for each Han character, or a single dash for a missing reading. */
  syllables: FormattedSyllable[];
}

export const PRONUNCIATION_LABELS: Record<Pronunciation, string> = {
  mandarin: 'Mandarin',
  cantonese: 'Cantonese',
};

const MISSING_READING: FormattedReading = {
  text: '—',
  syllables: [{text: '—', tone: 0}],
};
const NEUTRAL_TONE = 5;
const ERHUA_SUFFIX = 'r5';

function spellMandarinSyllable(
  syllable: string,
  options: ReadingOptions,
): string {
  if (options.mandarinNotation === 'zhuyin') {
    return convertToZhuyin(syllable);
  }
  return options.toneStyle === 'marks' || syllable === ERHUA_SUFFIX
    ? addToneMark(syllable)
    : syllable.replace('v', 'ü');
}

function formatSyllable(
  syllable: string,
  options: ReadingOptions,
): FormattedSyllable {
  const {tone} = parseSyllable(syllable);
  if (options.pronunciation === 'cantonese') {
    return {text: syllable, tone};
  }
  return {
    text: spellMandarinSyllable(syllable, options),
    tone: tone === NEUTRAL_TONE ? 0 : tone,
  };
}

function selectNumberedReading(
  reading: Reading,
  options: ReadingOptions,
): string | null {
  if (options.pronunciation === 'cantonese') {
    return reading.jyutping;
  }
  return options.taiwanReadings
    ? (reading.taiwanPinyin ?? reading.pinyin)
    : reading.pinyin;
}

export function formatReading(
  reading: Reading,
  options: ReadingOptions,
): FormattedReading {
  const numberedReading = selectNumberedReading(reading, options);
  if (!numberedReading) {
    return MISSING_READING;
  }
  const syllables = numberedReading
    .split(' ')
    .map(syllable => formatSyllable(syllable, options));
  // The erhua suffix is written as part of the syllable before it: "nǎr".
  const text = syllables
    .map(syllable => syllable.text)
    .join(' ')
    .replace(/ r(?= |$)/g, 'r');
  return {text, syllables};
}

export function getNotationName(options: ReadingOptions): Notation {
  return options.pronunciation === 'cantonese'
    ? 'jyutping'
    : options.mandarinNotation;
}

export function getOtherPronunciation(
  pronunciation: Pronunciation,
): Pronunciation {
  return pronunciation === 'mandarin' ? 'cantonese' : 'mandarin';
}
