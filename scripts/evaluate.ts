/**
 * Prints the accuracy tables of docs/accuracy.md: the engine and a peer on each
 * development split and on the held-out sentences of data/training/.
 * Usage: evaluate.ts CORPUS_DIRECTORY [--dictionary FILE]
 */
import {parseArgs} from 'node:util';
import type {Pronunciation} from '../src/text/types';
import {openDictionaryFile} from './engine/openDictionaryFile';
import {prepareDictionary} from './engine/prepareDictionary';
import {runScript} from './lib/runScript';
import {readCorpus, readSentences, type LabelledText} from './training/corpus';
import {
  isEqualOrNeutral,
  isEqualSyllable,
  scoreReadings,
  scoreWords,
  type Prediction,
} from './training/scoring';
import {
  createHeadnoteSystem,
  createJiebaSystem,
  createPinyinProSystem,
  createToJyutpingSystem,
  type System,
} from './training/systems';

type Scorer = (
  rows: readonly LabelledText[],
  predictions: readonly Prediction[],
) => number[];

const SCORERS = {
  accuracy: (rows, predictions) => [
    scoreReadings(rows, predictions, isEqualSyllable),
  ],
  'neutral-tolerant': (rows, predictions) => [
    scoreReadings(rows, predictions, isEqualOrNeutral),
  ],
  'F1 / crossing rate': (rows, predictions) => {
    const {f1, crossingRate} = scoreWords(rows, predictions);
    return [f1, crossingRate];
  },
} satisfies Record<string, Scorer>;

type Evaluation = [
  setName: string,
  pronunciation: Pronunciation,
  measure: keyof typeof SCORERS,
];

const HELD_OUT_PREFIX = 'held-out';
const EVALUATIONS: Evaluation[] = [
  ['cpp', 'mandarin', 'accuracy'],
  ['cpp-traditional', 'mandarin', 'accuracy'],
  ['aishell3-everyday', 'mandarin', 'accuracy'],
  ['aishell3-everyday-traditional', 'mandarin', 'accuracy'],
  ['aishell3', 'mandarin', 'neutral-tolerant'],
  ['aishell3-traditional', 'mandarin', 'neutral-tolerant'],
  ['held-out Mandarin', 'mandarin', 'accuracy'],
  ['hkcancor', 'cantonese', 'accuracy'],
  ['held-out Cantonese', 'cantonese', 'accuracy'],
  ['ud-gsdsimp', 'mandarin', 'F1 / crossing rate'],
  ['ud-gsd', 'mandarin', 'F1 / crossing rate'],
  ['ud-zh-hk', 'mandarin', 'F1 / crossing rate'],
  ['ud-yue-hk', 'cantonese', 'F1 / crossing rate'],
  ['hkcancor-words', 'cantonese', 'F1 / crossing rate'],
];

async function scoreSystem(
  system: System,
  rows: readonly LabelledText[],
  [, pronunciation, measure]: Evaluation,
): Promise<string> {
  const predictions: Prediction[] = [];
  for (const {text} of rows) {
    predictions.push(await system.predictText(text, pronunciation));
  }
  return SCORERS[measure](rows, predictions)
    .map(score => (100 * score).toFixed(2))
    .join(' / ');
}

runScript(async () => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {dictionary: {type: 'string'}},
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: evaluate CORPUS_DIRECTORY [--dictionary FILE]');
  }
  const headnote = createHeadnoteSystem(
    await openDictionaryFile(values.dictionary ?? (await prepareDictionary())),
  );
  const wordPeer = createJiebaSystem();
  const readingPeers = {
    mandarin: createPinyinProSystem(),
    cantonese: createToJyutpingSystem(),
  };

  console.log('| Set | Measure (%) | Headnote | Peer |\n|---|---|---|---|');
  for (const evaluation of EVALUATIONS) {
    const [setName, pronunciation, measure] = evaluation;
    const rows = setName.startsWith(HELD_OUT_PREFIX)
      ? readSentences(pronunciation).heldOut
      : readCorpus(positionals[0], setName);
    const peer = rows[0].words ? wordPeer : readingPeers[pronunciation];
    const ownScore = await scoreSystem(headnote, rows, evaluation);
    const peerScore = await scoreSystem(peer, rows, evaluation);
    console.log(
      `| ${setName} | ${measure} | ${ownScore} | ${peerScore} (${peer.name}) |`,
    );
  }
});
