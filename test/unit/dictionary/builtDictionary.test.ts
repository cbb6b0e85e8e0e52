/** Checks the real dictionary. Every case holds with and without the downloads. */
import {describeTokens} from '../../../scripts/engine/describeTokens';
import type {DictEntry, Dictionary} from '../../../src/dictionary/types';
import {openBuiltDictionary} from '../../support/dictionary';

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBuiltDictionary();
});

async function lookUpWord(word: string): Promise<DictEntry[]> {
  const {tokens, script} = await dictionary.annotateText(word, 'mandarin');
  expect(tokens).toHaveLength(1);
  return dictionary.getEntries(tokens[0].entryIds, script);
}

test.each([
  ['喜欢', '对人或事物有好感、有兴趣。'],
  ['喜歡', '對人或事物有好感、有興趣。'],
])('defines %s in its own script', async (word, expected) => {
  const [entry] = await lookUpWord(word);

  expect(entry.zhDef).toBe(expected);
});

test.each([
  ['長', 'chang2', 'coeng4'],
  ['長', 'zhang3', 'zoeng2'],
  ['行', 'xing2', 'hang4'],
  ['行', 'hang2', 'hong4'],
  ['重', 'zhong4', 'zung6'],
  ['重', 'chong2', 'cung4'],
  ['樂', 'le4', 'lok6'],
  ['樂', 'yue4', 'ngok6'],
  ['好', 'hao4', 'hou3'],
  ['爲', 'wei2', 'wai4'],
  ['同行', 'tong2 hang2', 'tung4 hong4'],
  ['同行', 'tong2 xing2', 'tung4 hang4'],
  ['T恤', 'xu4', 'seot1'],
])('reads %s %s as %s in Cantonese', async (word, pinyin, jyutping) => {
  expect(await lookUpWord(word)).toContainEqual(
    expect.objectContaining({traditional: word, pinyin, jyutping}),
  );
});

test.each([
  ['垃圾', 'le4 se4'],
  ['和', null],
])('gives %s the Taiwan reading %s', async (word, expected) => {
  const [entry] = await lookUpWord(word);

  expect(entry.taiwanPinyin).toBe(expected);
});

test('gives a reading to a character that CC-CEDICT lacks', async () => {
  const [entry] = await lookUpWord('勬');

  expect(entry).toMatchObject({pinyin: 'juan1', jyutping: 'gyun1'});
});

test('shows both meanings of a merged simplified character', async () => {
  const [token] = await describeTokens(dictionary, '面', 'mandarin');

  expect(token.gloss?.split('; ')).toEqual(
    expect.arrayContaining(['face', 'noodles']),
  );
});

test('omits the archaic meaning of a merged simplified character', async () => {
  const [, token] = await describeTokens(dictionary, '这云', 'mandarin');

  expect(token.gloss).toBe('cloud');
});

test.each(['CC-CEDICT', 'CPP', 'AISHELL-3', 'HKCanCor', 'UD Chinese GSD'])(
  'credits %s with its licence text',
  async name => {
    expect(await dictionary.listSources()).toContainEqual(
      expect.objectContaining({
        name,
        licenceText: expect.stringMatching(/licen[cs]e/i),
      }),
    );
  },
);

test("credits the project's definitions as model-written", async () => {
  expect(await dictionary.listSources()).toContainEqual(
    expect.objectContaining({
      name: 'Headnote definitions',
      credit: expect.stringContaining('model-written'),
    }),
  );
});
