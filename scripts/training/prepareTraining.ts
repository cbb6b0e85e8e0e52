import {mapValues} from 'lodash';
import {createCharacterMap} from '../../src/text/engine/engineTables';
import type {Variety} from '../../src/text/engine/types';
import {loadEntries} from '../dictionary/loadEntries';
import type {BuiltEntry} from '../dictionary/types';
import {buildWords} from '../engine/buildWords';
import {createClassFinder} from '../engine/builtWord';
import {buildCharacterRows} from '../engine/characterRows';
import {addCount, findKeysAbove} from '../engine/counting';
import {convertCountToCost} from '../engine/wordFrequencies';
import {findAllowedWords, findUsuallyWholeWords} from './allowedWords';
import type {LabelledText} from './corpus';
import type {Headword} from './correctSplitErrors';
import {createSampleFactory, type TrainingWord} from './samples';
import {isEqualOrNeutral, type SyllableComparison} from './scoring';
import type {TrainingSetName} from './trainingData';
import {listClassNames, type ConstrainedSample} from './trainSegmentation';

const MIN_COMMON_WORD_COUNT = 100;
const PARTICLE_SYLLABLES = ['de5', 'le5', 'dou1'];
/** A rare word with one of these, such as 家的 or 中都, is mostly a coincidence. */
const FUNCTION_CHARACTER = /[的了着得都是在和与也就会要不有为中好多]/;

const isEqualWithoutTone: SyllableComparison = (actual, expected) =>
  actual.slice(0, -1) === expected.slice(0, -1);

/** 因为 spoken as yin1 wei2 is still one word, but 面的 with de5 is not. */
const isParticleKept: SyllableComparison = (actual, expected) =>
  !PARTICLE_SYLLABLES.includes(expected) ||
  isEqualWithoutTone(actual, expected);

interface SetOptions {
  variety: Variety;
  isEqual?: SyllableComparison;
  /** True if the set never splits a dictionary word by convention. */
  hasDictionaryWords?: boolean;
  isSelectedForLabel?: boolean;
}

const SET_OPTIONS: Record<TrainingSetName, SetOptions> = {
  cpp: {variety: 'mandarin', isSelectedForLabel: true},
  aishell: {variety: 'mandarin'},
  udSimplified: {variety: 'mandarin'},
  udTraditional: {variety: 'mandarin'},
  converted: {variety: 'mandarin'},
  hkcancor: {variety: 'cantonese'},
  hkcancorWords: {variety: 'cantonese'},
  ownMandarin: {
    variety: 'mandarin',
    isEqual: isEqualOrNeutral,
    isSelectedForLabel: true,
  },
  ownCantonese: {variety: 'cantonese', isEqual: isEqualWithoutTone},
  ownConverted: {variety: 'mandarin'},
  ownWords: {variety: 'mandarin', hasDictionaryWords: true},
  ownTraditional: {variety: 'mandarin'},
};

export interface TrainingState {
  /** Untrained; training changes their costs. */
  words: TrainingWord[];
  classNames: string[];
  samples: Record<TrainingSetName, ConstrainedSample[]>;
  headwords: Headword[];
  minorEntryIds: Set<string>;
}

function listHeadwords(entries: readonly BuiltEntry[]): LabelledText[] {
  return entries
    .filter(
      ({simplified, definition}) =>
        definition !== null ||
        simplified.length > 2 ||
        !FUNCTION_CHARACTER.test(simplified),
    )
    .map(entry => ({text: entry.simplified}));
}

/** 一行 (a party of travellers) is mostly 一 and 行, so it may lose to them. */
function findMostlyWrongKeys(
  samples: readonly ConstrainedSample[],
): Set<string> {
  const balances = new Map<string, number>();
  for (const {lattice, allowedLattice} of samples) {
    lattice.forEach((words, start) =>
      words.forEach(word =>
        addCount(
          balances,
          word.key,
          allowedLattice[start].includes(word) ? -1 : 1,
        ),
      ),
    );
  }
  return findKeysAbove(balances, 1);
}

/** Uses the dictionary without downloads, whose words both builds have. */
export function prepareTraining(
  sets: Record<TrainingSetName, LabelledText[]>,
): TrainingState {
  const entries = loadEntries(null);
  const characterMap = createCharacterMap(buildCharacterRows(entries));
  const builtWords = buildWords(entries, characterMap);
  const classNames = listClassNames(builtWords);
  const findClassIndex = createClassFinder(classNames);
  const words = builtWords.map(word => ({
    ...word,
    classIndex: findClassIndex(word),
  }));
  const createSamples = createSampleFactory(words, characterMap);

  const tagsByKey = new Map(words.map(word => [word.key, word.tag]));
  const isNumberWithClassifier = (key: string): boolean =>
    key.length === 2 &&
    tagsByKey.get(key[0]) === 'num' &&
    tagsByKey.get(key[1]) === 'measure';

  function prepareSet(name: TrainingSetName): ConstrainedSample[] {
    const {
      variety,
      isEqual = isParticleKept,
      hasDictionaryWords = false,
      isSelectedForLabel = false,
    } = SET_OPTIONS[name];
    const setSamples = createSamples(sets[name], variety);
    const wholeWords = findUsuallyWholeWords(
      setSamples.filter(sample => sample.goldWords.length > 0),
    );
    const mayJoinGoldWords = (word: TrainingWord): boolean =>
      !hasDictionaryWords &&
      !wholeWords.has(word) &&
      !isNumberWithClassifier(word.key);
    return setSamples.map(sample => ({
      ...sample,
      allowedLattice: findAllowedWords(sample, {isEqual, mayJoinGoldWords}),
      isSelectedForLabel,
    }));
  }

  const samples = mapValues(sets, (_, name) =>
    prepareSet(name as TrainingSetName),
  );
  const misleadingKeys = findMostlyWrongKeys(samples.ownMandarin);
  const commonKeys = new Set(
    words
      .filter(
        ({costs}) =>
          costs.mandarin <= convertCountToCost(MIN_COMMON_WORD_COUNT),
      )
      .map(word => word.key),
  );
  const headwords = [
    ...createSamples(
      listHeadwords(entries.filter(entry => entry.variety === 'standard')),
      'mandarin',
    ),
    ...createSamples(
      listHeadwords(entries.filter(entry => entry.definition !== null)),
      'cantonese',
    ),
  ]
    .filter(
      ({text}) =>
        !isNumberWithClassifier(text.key) && !misleadingKeys.has(text.key),
    )
    .map(sample => ({...sample, isCommon: commonKeys.has(sample.text.key)}));
  const minorEntryIds = new Set(
    entries.filter(entry => entry.isMinor).map(entry => String(entry.id)),
  );
  return {words, classNames, samples, headwords, minorEntryIds};
}
