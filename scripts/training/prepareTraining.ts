import {
  createCharacterMap,
  createTransitionTable,
} from '../../src/text/engine/engineTables';
import type {
  LexiconWord,
  TransitionTable,
  Variety,
} from '../../src/text/engine/types';
import {loadEntries} from '../dictionary/loadEntries';
import type {BuiltEntry} from '../dictionary/types';
import {buildWords} from '../engine/buildWords';
import {buildCharacterRows} from '../engine/characterRows';
import {findAllowedWords, findUsuallyWholeWords} from './allowedWords';
import type {LabelledText} from './corpus';
import {createSampleFactory, type Sample} from './samples';
import {isEqualOrNeutral, type SyllableComparison} from './scoring';
import type {TrainingSetName} from './trainingData';
import {assignWordClasses, type ConstrainedSample} from './trainSegmentation';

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
  ownWords: {variety: 'mandarin', hasDictionaryWords: true},
  ownTraditional: {variety: 'mandarin'},
};

export interface TrainingState {
  /** Untrained; training changes their costs. */
  words: LexiconWord[];
  /** Every transition costs nothing. */
  initialTransitions: TransitionTable;
  samples: Record<TrainingSetName, ConstrainedSample[]>;
  /** The words that must stay whole when they stand alone. */
  headwords: Sample[];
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

/** Uses the dictionary without downloads, whose words both builds have. */
export async function prepareTraining(
  sets: Record<TrainingSetName, LabelledText[]>,
): Promise<TrainingState> {
  const entries = loadEntries(null);
  const characterMap = createCharacterMap(buildCharacterRows(entries));
  const words = buildWords(entries, characterMap);
  const initialTransitions = createTransitionTable(assignWordClasses(words));
  const createSamples = createSampleFactory(
    words,
    characterMap,
    initialTransitions,
  );

  const tagsByKey = new Map(words.map(word => [word.key, word.tag]));
  const isNumberWithClassifier = (key: string): boolean =>
    key.length === 2 &&
    tagsByKey.get(key[0]) === 'num' &&
    tagsByKey.get(key[1]) === 'measure';

  async function prepareSet(
    name: TrainingSetName,
  ): Promise<ConstrainedSample[]> {
    const {
      variety,
      isEqual = isParticleKept,
      hasDictionaryWords = false,
      isSelectedForLabel = false,
    } = SET_OPTIONS[name];
    const setSamples = await createSamples(sets[name], variety);
    const wholeWords = findUsuallyWholeWords(
      setSamples.filter(sample => sample.goldWords.length > 0),
    );
    const mayJoinGoldWords = (word: LexiconWord): boolean =>
      !hasDictionaryWords &&
      !wholeWords.has(word) &&
      !isNumberWithClassifier(word.key);
    return setSamples.map(sample => ({
      ...sample,
      allowedLattice: findAllowedWords(sample, {isEqual, mayJoinGoldWords}),
      isSelectedForLabel,
    }));
  }

  const samples = {} as TrainingState['samples'];
  for (const name of Object.keys(sets) as TrainingSetName[]) {
    samples[name] = await prepareSet(name);
  }
  const headwords = [
    ...(await createSamples(
      listHeadwords(entries.filter(entry => entry.variety === 'standard')),
      'mandarin',
    )),
    ...(await createSamples(
      listHeadwords(entries.filter(entry => entry.definition !== null)),
      'cantonese',
    )),
  ].filter(({text}) => !isNumberWithClassifier(text.key));
  return {words, initialTransitions, samples, headwords};
}
