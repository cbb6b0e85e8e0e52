import type {Pronunciation} from '../types';
import {countHanCharacters} from './characterRanges';
import type {Sentence, Variety} from './types';
import {CANTONESE_MARKER, MANDARIN_MARKER} from './varietyMarkers';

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

/** Returns the count of Cantonese markers minus the count of Mandarin ones. */
function measureCantoneseLead(key: string): number {
  const cantoneseCount = key.match(CANTONESE_MARKER)?.length ?? 0;
  return cantoneseCount - (key.match(MANDARIN_MARKER)?.length ?? 0);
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
  const sentenceKeys = key.match(SENTENCE)?.filter(Boolean) ?? [];
  const leads = sentenceKeys.map(measureCantoneseLead);
  const totalLead = leads.reduce((sum, lead) => sum + lead, 0);
  const textVariety = detectTextVariety(key, totalLead);
  let end = 0;
  const sentences = sentenceKeys.map((sentenceKey, index) => {
    const start = end;
    end += sentenceKey.length;
    const variety =
      detectSentenceVariety(leads[index]) ?? textVariety ?? pronunciation;
    return {start, end, variety};
  });
  return {sentences, assumedPronunciation: textVariety ? null : pronunciation};
}
