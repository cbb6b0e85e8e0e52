import type {Script} from '../types';
import {predictLabel, type WordContext} from './contextModel';
import type {LexiconEntry, Variety} from './types';

type Entries = readonly LexiconEntry[];

/** Returns the entries that satisfy `isPreferred`, or all if none does. */
export function preferEntries(
  entries: Entries,
  isPreferred: (entry: LexiconEntry) => boolean,
): Entries {
  if (entries.length === 1) {
    return entries;
  }
  const preferredEntries = entries.filter(isPreferred);
  return preferredEntries.length > 0 ? preferredEntries : entries;
}

/** 麵 is noodles in any text; 面 cannot be noodles in traditional text. */
export function preferSpelling(
  entries: Entries,
  spelling: string,
  script: Script | null,
): Entries {
  const spelledEntries = preferEntries(
    entries,
    entry => entry.simplified === spelling || entry.traditional === spelling,
  );
  return script === 'simplified' || script === 'traditional'
    ? preferEntries(spelledEntries, entry => entry[script] === spelling)
    : spelledEntries;
}

/** Returns the entries from which the context models choose. */
export function listCandidates(
  {text, segments, index}: WordContext,
  variety: Variety,
  script: Script | null,
): Entries {
  const {start, end, word} = segments[index];
  const entries =
    variety === 'mandarin'
      ? preferEntries(word.entries, entry => !entry.isCantonese)
      : word.entries;
  return preferSpelling(entries, text.spelling.slice(start, end), script);
}

/**
 * A Cantonese reading needs no entry of its own, as with a changed tone, but
 * must not belong to another spelling only.
 */
export function isJyutpingAllowed(
  jyutping: string,
  candidates: Entries,
  entries: Entries,
): boolean {
  const hasJyutping = (entry: LexiconEntry): boolean =>
    entry.jyutping === jyutping;
  return candidates.some(hasJyutping) || !entries.some(hasJyutping);
}

function preferPrediction(
  candidates: Entries,
  kind: 'pinyin' | 'traditional',
  context: WordContext,
): Entries {
  const model = context.segments[context.index].word.models[kind];
  if (
    !model ||
    candidates.every(entry => entry[kind] === candidates[0][kind])
  ) {
    return candidates;
  }
  const prediction = predictLabel(model, context, label =>
    candidates.some(entry => entry[kind] === label),
  );
  return preferEntries(candidates, entry => entry[kind] === prediction);
}

function selectByContext(
  candidates: Entries,
  context: WordContext,
): LexiconEntry {
  const homophones = preferPrediction(candidates, 'pinyin', context);
  return preferPrediction(homophones, 'traditional', context)[0];
}

function selectCantoneseEntry(
  candidates: Entries,
  context: WordContext,
): LexiconEntry {
  const {entries, models} = context.segments[context.index].word;
  const jyutping =
    models.jyutping &&
    predictLabel(models.jyutping, context, label =>
      isJyutpingAllowed(label, candidates, entries),
    );
  const homophones = jyutping
    ? preferEntries(candidates, entry => entry.jyutping === jyutping)
    : candidates;
  const entry =
    homophones.find(({isCantonese}) => isCantonese) ??
    selectByContext(homophones, context);
  return jyutping ? {...entry, jyutping} : entry;
}

/** Returns the entry in use, or undefined for a word without entries. */
export function selectEntry(
  context: WordContext,
  variety: Variety,
  script: Script | null,
): LexiconEntry | undefined {
  const {entries, models} = context.segments[context.index].word;
  if (entries.length <= 1 && !models.jyutping) {
    return entries[0];
  }
  const candidates = listCandidates(context, variety, script);
  return variety === 'cantonese'
    ? selectCantoneseEntry(candidates, context)
    : selectByContext(candidates, context);
}
