import {detectVariety} from '../../../src/text/engine/detectVariety';
import type {Pronunciation} from '../../../src/text/types';

function listVarieties(key: string, pronunciation: Pronunciation) {
  return detectVariety(key, pronunciation).sentences.map(
    ({variety}) => variety,
  );
}

test('finds Cantonese by its markers, whatever the pronunciation', () => {
  expect(listVarieties('佢返咗屋企。天气好热。', 'mandarin')).toEqual([
    'cantonese',
    'cantonese',
  ]);
});

test('finds Mandarin by its markers, whatever the pronunciation', () => {
  expect(listVarieties('他们回家了。天气好热。', 'cantonese')).toEqual([
    'mandarin',
    'mandarin',
  ]);
});

test('confines a Cantonese quotation in a Mandarin text', () => {
  const key = '他对我们说「我唔知」这是他的回答。天气好热。';

  expect(listVarieties(key, 'cantonese')).toEqual([
    'mandarin',
    'cantonese',
    'mandarin',
    'mandarin',
  ]);
});

test.each([
  '重点解决问题',
  '去海边度假',
  '然而家长反对',
  '小羊咩咩叫',
  '唔,好吧',
])('finds no Cantonese marker in %s', key => {
  expect(listVarieties(key, 'mandarin')).toEqual(['mandarin']);
});

test.each(['mandarin', 'cantonese'] as const)(
  'assumes %s for a short text without markers',
  pronunciation => {
    expect(detectVariety('生日快乐', pronunciation)).toEqual({
      sentences: [{start: 0, end: 4, variety: pronunciation}],
      assumedPronunciation: pronunciation,
    });
  },
);

test.each([
  ['a text with a marker', '我冇时间'],
  ['a long text without markers', '生日快乐'.repeat(11)],
])('assumes nothing for %s', (_, key) => {
  expect(detectVariety(key, 'cantonese').assumedPronunciation).toBeNull();
});
