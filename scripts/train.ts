/**
 * Trains the files in data/model/. The same inputs give the same files.
 * Usage: train.ts CORPUS_DIRECTORY
 */
import {createTransitionTable} from '../src/text/engine/engineTables';
import {formatModel, MODEL_KINDS} from '../src/text/engine/lexiconFormat';
import type {ModelKind, TransitionTable} from '../src/text/engine/types';
import {writeModelFile} from './engine/modelFiles';
import {convertCostToCount} from './engine/wordFrequencies';
import {runScript} from './lib/runScript';
import {correctSplitErrors} from './training/correctSplitErrors';
import {
  labelJyutping,
  labelPinyin,
  labelSpokenPinyin,
  labelTraditional,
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

function trainSegmentation({
  words,
  initialTransitions,
  samples,
  headwords,
}: TrainingState): TransitionTable {
  const initialCosts = words.map(word => ({...word.costs}));
  const checkedMandarin = [
    ...samples.udSimplified,
    ...samples.ownMandarin,
    ...samples.ownWords,
  ];
  const mandarin = [...samples.cpp, ...samples.aishell, ...checkedMandarin];
  const cantonese = [...samples.hkcancorWords, ...samples.ownCantonese];

  correctWordCosts(words, mandarin, 'mandarin', initialTransitions);
  correctWordCosts(words, cantonese, 'cantonese', initialTransitions);
  const rows = correctSplitErrors(
    [...checkedMandarin, ...cantonese],
    headwords,
    estimateTransitions(mandarin, initialTransitions),
  );

  writeModelFile('transitions', rows, costs => costs.join(' '));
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
  const transitions = createTransitionTable(rows);
  const everydayCounts = [...countWords(samples.ownMandarin, transitions)]
    .filter(([, count]) => count > 1)
    .map(([{key}, count]) => [key, count] as const);
  writeModelFile('everyday-counts', everydayCounts, String);
  return transitions;
}

function trainReadings(
  {samples}: TrainingState,
  transitions: TransitionTable,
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
      {
        samples: samples.udTraditional,
        weight: 0.3,
        labelWord: labelTraditional,
      },
      {samples: samples.ownTraditional, weight: 2, labelWord: labelTraditional},
    ],
  };
  const tagModel = trainTagModel(
    [...sources.pinyin, ...sources.jyutping],
    transitions,
  );
  writeModelFile('tag-weights', [['tag', tagModel]], formatModel);
  for (const kind of MODEL_KINDS) {
    const occurrences = sources[kind].flatMap(source =>
      listOccurrences(source, transitions, tagModel),
    );
    writeModelFile(
      `${kind}-weights`,
      trainContextModels(occurrences),
      formatModel,
    );
  }
}

runScript(async () => {
  const [corpusDirectory] = process.argv.slice(2);
  if (!corpusDirectory) {
    throw new Error('Usage: train CORPUS_DIRECTORY');
  }
  const state = await prepareTraining(readTrainingSets(corpusDirectory));
  trainReadings(state, trainSegmentation(state));
  console.log('Wrote data/model/.');
});
