import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseSentence, readSentences} from '../../../scripts/training/corpus';
import {scoreWords} from '../../../scripts/training/scoring';
import {fitSoftmax} from '../../../scripts/training/softmax';
import {combineHashes} from '../../../src/text/engine/featureHash';
import {LabelScorer, packModel} from '../../../src/text/engine/weightTable';

test('parses the readings of a training sentence', () => {
  expect(parseSentence('𠮷得[dei3]走')).toEqual({
    text: '𠮷得走',
    readings: [{offset: 2, expected: 'dei3'}],
  });
});

test('parses the words of a training sentence', () => {
  expect(parseSentence('我们 走')).toEqual({
    text: '我们走',
    words: [
      [0, 2],
      [2, 3],
    ],
  });
});

test.each(['mandarin', 'cantonese', 'traditional', 'words'] as const)(
  'no %s training sentence is a test case',
  prefix => {
    const casesText = readFileSync(
      join(__dirname, '../../fixtures/cases.jsonl'),
      'utf8',
    );

    const {training} = readSentences(prefix);

    expect(
      training.filter(({text}) => casesText.includes(JSON.stringify(text))),
    ).toEqual([]);
  },
);

test('scores one crossing word and one correct word in three', () => {
  const words = [
    {start: 0, end: 1},
    {start: 1, end: 4},
    {start: 4, end: 5},
  ];

  const scores = scoreWords(
    [parseSentence('他 研究 生命')],
    [{words, syllablesByOffset: new Map()}],
  );

  expect(scores).toEqual({f1: 1 / 3, crossingRate: 1 / 3});
});

test.each([
  [1, 'hai2'],
  [2, 'huan2'],
])(
  'a fitted and packed model maps feature value %i to %s',
  (value, expected) => {
    const labels = ['hai2', 'huan2'];
    const examples = labels.map((label, index) => ({
      features: [{id: combineHashes(0, index + 1), amount: 1, strength: 1}],
      allowedLabels: labels,
      expectedLabels: [label],
      weight: 1,
    }));
    const model = fitSoftmax(examples, {
      epochCount: 5,
      learningRate: 0.5,
      l1Penalty: 0,
      l2Penalty: 0,
    });
    const scorer = new LabelScorer(packModel(model));

    scorer.addFeature(0, value, 1);

    expect(
      model.labels[scorer.scores.indexOf(Math.max(...scorer.scores))],
    ).toBe(expected);
  },
);
