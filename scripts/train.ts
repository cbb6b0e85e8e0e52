/**
 * Trains the files in data/model/. The same inputs give the same files.
 * Usage: train.ts CORPUS_DIRECTORY
 */
import {times} from 'lodash';
import type {ModelKind, TransitionCosts} from '../src/text/engine/types';
import {packModel} from '../src/text/engine/weightTable';
import {writeModelFile, writeWeights} from './engine/modelFiles';
import {convertCostToCount} from './engine/wordFrequencies';
import {runScript} from './lib/runScript';
import {correctSplitErrors} from './training/correctSplitErrors';
import {
  labelJyutping,
  labelPinyin,
  labelSpokenPinyin,
  createTraditionalLabeller,
} from './training/labellers';
import {prepareTraining, type TrainingState} from './training/prepareTraining';
import {
  listOccurrences,
  trainContextModels,
  type LabelledSource,
} from './training/trainContextModels';
import {readTrainingSets} from './training/trainingData';
import {
  correctWordCosts,
  countWords,
  estimateTransitions,
} from './training/trainSegmentation';
import {trainTagModel} from './training/trainTagModel';

/** Smaller changes to a word's cost are not worth storing. */
const MIN_STORED_COST_CHANGE = 3;
/** The few sentences with marked words must hold their own against a corpus. */
const OWN_WORDS_REPEAT_COUNT = 4;

function trainSegmentation({
  words,
  classNames,
  samples,
  headwords,
}: TrainingState): TransitionCosts {
  const initialCosts = words.map(word => ({...word.costs}));
  const initialTransitions = classNames.map(() => classNames.map(() => 0));
  const checkedMandarin = [
    ...samples.udSimplified,
    ...samples.ownMandarin,
    ...times(OWN_WORDS_REPEAT_COUNT, () => samples.ownWords).flat(),
  ];
  const mandarin = [...samples.cpp, ...samples.aishell, ...checkedMandarin];
  const cantonese = [...samples.hkcancorWords, ...samples.ownCantonese];

  correctWordCosts(words, mandarin, 'mandarin', initialTransitions);
  correctWordCosts(words, cantonese, 'cantonese', initialTransitions);
  const transitions = correctSplitErrors(
    [...checkedMandarin, ...cantonese],
    headwords,
    estimateTransitions(mandarin, initialTransitions),
  );

  writeModelFile(
    'transitions',
    classNames.map((name, index) => [name, transitions[index]] as const),
    costs => costs.join(' '),
  );
  for (const variety of ['mandarin', 'cantonese'] as const) {
    const changedWords = words.filter(
      ({costs}, index) =>
        Math.abs(costs[variety] - initialCosts[index][variety]) >=
        MIN_STORED_COST_CHANGE,
    );
    writeModelFile(
      `${variety}-counts`,
      changedWords.map(({key, costs}) => [key, costs[variety]] as const),
      cost =>
        String(Math.ceil(Number(convertCostToCount(cost).toPrecision(2)))),
    );
  }
  const everydayCounts = [...countWords(samples.ownMandarin, transitions)]
    .filter(([, count]) => count > 1)
    .map(([{key}, count]) => [key, count] as const);
  writeModelFile('everyday-counts', everydayCounts, String);
  return transitions;
}

function trainReadings(
  {samples, minorEntryIds}: TrainingState,
  transitions: TransitionCosts,
): void {
  // The corpora lack conversation, so the project's own sentences weigh more.
  const sources: Record<ModelKind, LabelledSource[]> = {
    pinyin: [
      {samples: samples.cpp, weight: 1, labelWord: labelPinyin},
      {samples: samples.aishell, weight: 0.5, labelWord: labelSpokenPinyin},
      {samples: samples.converted, weight: 1, labelWord: labelPinyin},
      {samples: samples.ownMandarin, weight: 3, labelWord: labelPinyin},
    ],
    jyutping: [
      {samples: samples.hkcancor, weight: 0.3, labelWord: labelJyutping},
      {samples: samples.ownCantonese, weight: 3, labelWord: labelJyutping},
    ],
    traditional: [
      {samples: samples.udTraditional, weight: 0.3},
      {samples: samples.ownConverted, weight: 0.3},
      {samples: samples.ownTraditional, weight: 2},
    ].map(source => ({
      ...source,
      labelWord: createTraditionalLabeller(minorEntryIds),
      isSpellingHidden: true,
    })),
  };
  const tagModel = trainTagModel(
    [...sources.pinyin, ...sources.jyutping],
    transitions,
  );
  writeWeights('tag', [['tag', tagModel]]);
  for (const kind of Object.keys(sources) as ModelKind[]) {
    const occurrences = sources[kind].flatMap(source =>
      listOccurrences(source, transitions, packModel(tagModel)),
    );
    writeWeights(kind, trainContextModels(occurrences));
  }
}

runScript(async () => {
  const [corpusDirectory] = process.argv.slice(2);
  if (!corpusDirectory) {
    throw new Error('Usage: train CORPUS_DIRECTORY');
  }
  const state = prepareTraining(readTrainingSets(corpusDirectory));
  trainReadings(state, trainSegmentation(state));
  console.log('Wrote data/model/.');
});
