import type {Pronunciation} from '../types';
import {countHanCharacters} from './characterRanges';
import {getMatchSpan} from './matchSpan';
import type {Sentence, Variety} from './types';
import {measureCantoneseLead} from './varietyMarkers';

/** Written Cantonese does not run this long without a marker. */
const MAX_AMBIGUOUS_HAN_COUNT = 40;
/** The lead in markers by which a sentence overrules the rest of its text. */
const MIN_LEAD: Record<Variety, number> = {cantonese: 1, mandarin: 2};

/** A quotation counts as a sentence of its own. */
const SENTENCE = /[「『“]*[^。!?\n「『“」』”]*[。!?\n」』”]*/g;

export interface VarietyDetection {
  /** Covers the whole text, in order. */
  sentences: Sentence[];
  assumedPronunciation: Pronunciation | null;
}

function detectTextVariety(key: string, cantoneseLead: number): Variety | null {
  if (cantoneseLead > 0) {
    return 'cantonese';
  }
  return cantoneseLead < 0 || countHanCharacters(key) > MAX_AMBIGUOUS_HAN_COUNT
    ? 'mandarin'
    : null;
}

function detectSentenceVariety(cantoneseLead: number): Variety | null {
  if (cantoneseLead >= MIN_LEAD.cantonese) {
    return 'cantonese';
  }
  return -cantoneseLead >= MIN_LEAD.mandarin ? 'mandarin' : null;
}

/**
 * Splits the normalised `key` into sentences and decides whether each is
 * Mandarin or written Cantonese: by its own markers, else by those of the whole
 * text, else by `pronunciation`.
 */
export function detectVariety(
  key: string,
  pronunciation: Pronunciation,
): VarietyDetection {
  const spans = [...key.matchAll(SENTENCE)]
    .map(getMatchSpan)
    .filter(({start, end}) => start < end);
  const leads = spans.map(span => measureCantoneseLead(key, span));
  const totalLead = leads.reduce((sum, lead) => sum + lead, 0);
  const textVariety = detectTextVariety(key, totalLead);
  const sentences = spans.map(({start, end}, index) => {
    const variety =
      detectSentenceVariety(leads[index]) ?? textVariety ?? pronunciation;
    return {start, end, variety};
  });
  return {sentences, assumedPronunciation: textVariety ? null : pronunciation};
}
