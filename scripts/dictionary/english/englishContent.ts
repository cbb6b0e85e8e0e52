import {sortBy, uniq} from 'lodash';
import {encodeScriptPair} from '../../../src/dictionary/storedText';
import type {BuiltEntry, SourceEntry} from '../types';
import {createGloss} from './gloss';
import type {ReferenceResolver} from './references';
import {getSenseKind, isMinorSense, parseReference} from './senseKinds';
import {formatSense, listMeasureWords} from './senseMarkup';

type EnglishContent = Pick<BuiltEntry, 'senses' | 'gloss' | 'measureWords'>;

function isMeaning(sense: string): boolean {
  return getSenseKind(sense) === 'meaning';
}

/** Returns the entry of which `entry` is only another spelling or name. */
export function findEquivalentEntry(
  entry: SourceEntry,
  resolver: ReferenceResolver,
): SourceEntry | undefined {
  const [firstSense = ''] = entry.sourceSenses;
  const reference = parseReference(firstSense);
  return reference && getSenseKind(firstSense) !== 'component'
    ? resolver.findTarget(reference, entry)
    : undefined;
}

/** Glosses a character that only occurs in one word: "grape (in 葡萄)". */
function createComponentGloss(
  entry: SourceEntry,
  senses: readonly string[],
  resolver: ReferenceResolver,
): string | undefined {
  const componentSense = senses.some(isMeaning)
    ? undefined
    : senses.find(sense => getSenseKind(sense) === 'component');
  const reference = componentSense ? parseReference(componentSense) : null;
  const word = reference && resolver.findTarget(reference, entry);
  if (!word) {
    return undefined;
  }
  const wordGloss = createGloss(
    resolver.resolveSenses(word).slice(0, 1),
    word.isProperNoun,
  );
  return `${wordGloss} (in ${encodeScriptPair(word.traditional, word.simplified)})`;
}

/**
 * Returns the English of `entry`. The full list keeps every sense of the source;
 * an entry that has nothing but references also gets the senses they lead to.
 */
export function createEnglishContent(
  entry: SourceEntry,
  resolver: ReferenceResolver,
): EnglishContent {
  const resolvedSenses = resolver.resolveSenses(entry);
  const hasOwnMeaning = entry.sourceSenses.some(isMeaning);
  const listedSenses = hasOwnMeaning
    ? entry.sourceSenses
    : uniq([...resolvedSenses, ...entry.sourceSenses]);
  const senses = sortBy(
    listedSenses,
    sense => getSenseKind(sense) === 'note',
    isMinorSense,
  )
    .map(formatSense)
    .filter(sense => sense !== '');
  const inheritedGloss = hasOwnMeaning
    ? undefined
    : findEquivalentEntry(entry, resolver)?.ownGloss;

  return {
    senses,
    gloss:
      entry.ownGloss ??
      inheritedGloss ??
      createComponentGloss(entry, resolvedSenses, resolver) ??
      createGloss(resolvedSenses, entry.isProperNoun) ??
      senses[0] ??
      null,
    measureWords: listMeasureWords(listedSenses),
  };
}
