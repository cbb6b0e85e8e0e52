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
import {buildWords} from '../engine/buildWords';
import {buildCharacterRows} from '../engine/characterRows';
import {findAllowedWords, isEqualWithoutTone} from './allowedWords';
import type {LabelledText} from './corpus';
import {createSampleFactory} from './samples';
import {isEqualOrNeutral, type SyllableComparison} from './scoring';
import type {TrainingSetName} from './trainingData';
import {assignWordClasses, type ConstrainedSample} from './trainSegmentation';

interface SetOptions {
  variety: Variety;
  /**
   * How a word's reading must agree with the labels for the word to be a right
   * split. The corpora set none: 因为 labelled wei2 is still one word.
   */
  isEqual?: SyllableComparison;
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
  ownMandarin: {variety: 'mandarin', isEqual: isEqualOrNeutral},
  ownCantonese: {variety: 'cantonese', isEqual: isEqualWithoutTone},
  ownTraditional: {variety: 'mandarin'},
};

export interface TrainingState {
  /** Untrained; training changes their costs. */
  words: LexiconWord[];
  /** Every transition costs nothing. */
  initialTransitions: TransitionTable;
  samples: Record<TrainingSetName, ConstrainedSample[]>;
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
  const samples = {} as TrainingState['samples'];
  for (const name of Object.keys(sets) as TrainingSetName[]) {
    const {
      variety,
      isEqual = () => true,
      isSelectedForLabel = false,
    } = SET_OPTIONS[name];
    samples[name] = (await createSamples(sets[name], variety)).map(sample => ({
      ...sample,
      allowedLattice: findAllowedWords(sample, isEqual),
      isSelectedForLabel,
    }));
  }
  return {words, initialTransitions, samples};
}
