import {createMoeExcerpt} from '../../../src/dictionary/moeExcerpt';

test.each([
  ['the sense number', '1.高興。', '高興。'],
  ['examples', '高興。[例]他很高興。', '高興。'],
  ['synonyms and picture marks', '一種鳥。　△小鳥　◎', '一種鳥。'],
  ['a closing cross-reference', '甲地的簡稱。參見「甲地」條。', '甲地的簡稱。'],
  ['a quotation', '高興。唐．某人〈某詩〉：「今日樂。」', '高興。'],
])('omits %s', (_, sense, expected) => {
  expect(createMoeExcerpt([sense], 0)).toBe(expected);
});

test('starts with the leading sense', () => {
  expect(createMoeExcerpt(['1.快樂。', '2.喜愛。'], 1)).toBe('喜愛。快樂。');
});

test('omits a second sense that does not fit', () => {
  expect(createMoeExcerpt(['短。', `${'長'.repeat(40)}。`], 0)).toBe('短。');
});

test('cuts a long sense after a sentence', () => {
  const sentence = `${'甲'.repeat(30)}。`;

  expect(createMoeExcerpt([sentence.repeat(2)], 0)).toBe(sentence);
});

test('cuts a long sentence after a clause rather than after its category', () => {
  const opening = `植物名。${'甲'.repeat(20)}`;

  expect(createMoeExcerpt([`${opening}，${'乙'.repeat(30)}。`], 0)).toBe(
    `${opening}…`,
  );
});

test('gives null for a bare cross-reference', () => {
  expect(createMoeExcerpt(['→葡萄'], 0)).toBeNull();
});
