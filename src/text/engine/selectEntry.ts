import type {Script} from '../types';
import {predictLabel, type WordContext} from './contextModel';
import {isSpelledAt} from './spelling';
import type {LexiconEntry, Variety} from './types';

type Entries = readonly LexiconEntry[];

/** Returns the entries that satisfy `isPreferred`, or all if none does. */
export function preferEntries(
  entries: Entries,
  isPreferred: (entry: LexiconEntry) => boolean,
): Entries {
  const preferredEntries = entries.filter(isPreferred);
  return preferredEntries.length > 0 ? preferredEntries : entries;
}

/** 麵 is noodles in any text; 面 cannot be noodles in traditional text. */
export function preferSpelling(
  entries: Entries,
  spelling: string,
  script: Script | null,
): Entries {
  const spelledEntries = preferEntries(entries, entry =>
    isSpelledAt(entry, spelling, 0),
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
  const cached = word.cachedCandidates;
  if (
    cached &&
    cached.variety === variety &&
    cached.script === script &&
    text.spelling.startsWith(cached.spelling, start)
  ) {
    return cached.entries;
  }
  const spelling = text.spelling.slice(start, end);
  const entries = preferSpelling(
    preferEntries(
      word.entries,
      entry => variety === 'cantonese' || !entry.isCantonese,
    ),
    spelling,
    script,
  );
  word.cachedCandidates = {variety, script, spelling, entries};
  return entries;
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

/** Chooses the reading, and then among the characters that share it: 面 or 麵. */
function selectByContext(
  candidates: Entries,
  context: WordContext,
): LexiconEntry {
  const {models} = context.segments[context.index].word;
  let entry = candidates[0];
  if (models.pinyin && candidates.length > 1) {
    const pinyin = predictLabel(models.pinyin, context, label =>
      candidates.some(candidate => candidate.pinyin === label),
    );
    entry = candidates.find(candidate => candidate.pinyin === pinyin) ?? entry;
  }
  const homophones = models.traditional
    ? candidates.filter(({pinyin}) => pinyin === entry.pinyin)
    : [];
  if (models.traditional && homophones.length > 1) {
    const traditional = predictLabel(models.traditional, context, label =>
      homophones.some(homophone => homophone.traditional === label),
    );
    entry =
      homophones.find(homophone => homophone.traditional === traditional) ??
      entry;
  }
  return entry;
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
  return jyutping && jyutping !== entry.jyutping ? {...entry, jyutping} : entry;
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
