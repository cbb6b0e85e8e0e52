import fc from 'fast-check';
import type {Dictionary} from '../../../src/dictionary/types';
import {countHanCharacters} from '../../../src/text/engine/characterRanges';
import type {Pronunciation} from '../../../src/text/types';
import {openBuiltDictionary} from '../../support/dictionary';

let dictionary: Dictionary;

beforeAll(async () => {
  dictionary = await openBuiltDictionary();
});

async function listTokens(
  text: string,
  pronunciation: Pronunciation = 'mandarin',
) {
  return (await dictionary.annotateText(text, pronunciation)).tokens;
}

async function listSurfaces(text: string, pronunciation?: Pronunciation) {
  return (await listTokens(text, pronunciation)).map(token => token.surface);
}

async function findToken(
  text: string,
  surface: string,
  pronunciation?: Pronunciation,
) {
  const tokens = await listTokens(text, pronunciation);
  return tokens.filter(token => token.surface === surface)[0];
}

async function findEntryInUse(text: string, surface: string) {
  const {entryIds} = await findToken(text, surface);
  return (await dictionary.getEntries(entryIds, 'simplified'))[0];
}

describe('segmentation', () => {
  test.each([
    ['simplified text', '我|喜欢|看书'],
    ['traditional text', '我|喜歡|看書'],
    ['overlapping matches by frequency', '研究|生命'],
    ['a classifier from the noun after it', '门外|有|五|个|人'],
    ['a word whose key only matches another spelling', '這|隻|是|我|的'],
    ['Latin text from a word that starts with a letter', 'USB|超级|快'],
  ])('splits %s', async (_, expected) => {
    expect(await listSurfaces(expected.replaceAll('|', ''))).toEqual(
      expected.split('|'),
    );
  });

  test.each(['为了', '小时', '记得', '除了', '卡车', '博物馆'])(
    'keeps the dictionary word %s whole',
    async word => {
      expect(await listSurfaces(word)).toEqual([word]);
    },
  );

  test('gives no tokens for empty text', async () => {
    expect(await listTokens('')).toEqual([]);
  });

  test('makes an unknown Han character a word without a reading', async () => {
    expect(await listTokens('\u{2ebe0}')).toMatchObject([
      {isWord: true, pinyin: null, entryIds: []},
    ]);
  });

  test('keeps a joined emoji in one token', async () => {
    expect(await listSurfaces('好👨‍👩‍👧')).toEqual(['好', '👨‍👩‍👧']);
  });

  test('makes letter spacing between words a collapsed token', async () => {
    expect(await listTokens('去 银 行')).toMatchObject([
      {surface: '去', isCollapsed: false},
      {surface: ' ', isWord: false, isCollapsed: true},
      {surface: '银 行', isCollapsed: false},
    ]);
  });

  test('cuts no word in 20,000 characters without punctuation', async () => {
    const surfaces = await listSurfaces('图书馆'.repeat(6667));

    expect(new Set(surfaces)).toEqual(new Set(['图书馆']));
  });

  test('makes 10,000 newlines one token', async () => {
    const newlines = '\n'.repeat(10_000);

    expect(await listSurfaces(`书${newlines}书`)).toEqual([
      '书',
      newlines,
      '书',
    ]);
  });
});

describe('readings and entries', () => {
  test('gives a token both readings', async () => {
    expect(await findToken('我喜歡看書', '喜歡')).toMatchObject({
      pinyin: 'xi3 huan5',
      jyutping: 'hei2 fun1',
    });
  });

  test('gives the Taiwan reading where it differs', async () => {
    expect(await findToken('垃圾', '垃圾')).toMatchObject({
      pinyin: 'la1 ji1',
      taiwanPinyin: 'le4 se4',
    });
  });

  test('joins an erhua suffix that the dictionary does not list', async () => {
    const tokens = await listTokens('给我拿个茶碗儿。');

    expect(tokens).toContainEqual(
      expect.objectContaining({surface: '碗儿', pinyin: 'wan3 r5'}),
    );
  });

  test('puts the entry of the chosen reading first', async () => {
    expect(await findEntryInUse('他的胡子很长。', '长')).toMatchObject({
      pinyin: 'chang2',
    });
  });

  test.each([
    ['来一碗面', '麵'],
    ['那面墙很高', '面'],
  ])('reads 面 in %s as %s', async (text, traditional) => {
    expect(await findEntryInUse(text, '面')).toMatchObject({traditional});
  });

  test.each([
    ['我们', 0],
    ['魑魅魍魉', 3],
  ])('puts %s in frequency band %i', async (word, frequencyBand) => {
    expect(await findToken(word, word)).toMatchObject({frequencyBand});
  });
});

describe('Cantonese', () => {
  test('uses the Cantonese sense in Cantonese text', async () => {
    expect(await findEntryInUse('佢行得好快', '行')).toMatchObject({
      jyutping: 'haang4',
    });
  });

  test('follows the Mandarin context in standard written Chinese', async () => {
    expect(
      await findToken('請看這一頁的第五行。', '行', 'cantonese'),
    ).toMatchObject({jyutping: 'hong4'});
  });

  test('keeps the dictionary reading of 來 in Cantonese text', async () => {
    expect(await findToken('佢哋來咗', '來', 'cantonese')).toMatchObject({
      jyutping: 'loi4',
    });
  });

  test('does not find a Cantonese word in Mandarin text', async () => {
    expect(
      await listSurfaces('他很忙，而家人都不在。', 'cantonese'),
    ).not.toContain('而家');
  });

  test('gives a decided text the same tokens for both pronunciations', async () => {
    const text = '佢哋今日唔返工。';

    expect(await listTokens(text, 'mandarin')).toEqual(
      await listTokens(text, 'cantonese'),
    );
  });
});

test.each([
  ['我喜欢看书', 'simplified'],
  ['我喜歡看書', 'traditional'],
  ['我喜欢看書', 'mixed'],
  ['你好', 'simplified'],
  ['他看着這個温暖的家', 'traditional'],
])('detects the script of %s as %s', async (text, script) => {
  expect(await dictionary.annotateText(text, 'mandarin')).toMatchObject({
    script,
  });
});

test('lets a timer run during a long text', async () => {
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);

  await listTokens('他还没有去过那里。'.repeat(30_000));

  expect(handleTimeout).toHaveBeenCalled();
});

describe('for arbitrary text', () => {
  const fragments = [
    '银行',
    '哪儿',
    '儿',
    '佢哋',
    'T恤',
    '𨋢',
    '⾏',
    '\ufa6c',
    '\u{2f800}',
    '今天下午我们一起去学校，',
  ];
  const separators = [
    ' ',
    '\n',
    '\r\n',
    '\u3000',
    '\u200b',
    '\ufe00',
    '\ufeff',
    '\0',
    '\ud840',
    '\udc00',
    '。',
    '“',
  ];
  const arbitraryText = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...fragments),
      fc.constantFrom(...separators),
      fc.string({unit: 'binary', maxLength: 2}),
    ),
    maxLength: 40,
    size: 'max',
  });

  function checkProperty(checkText: (text: string) => Promise<void>) {
    return fc.assert(fc.asyncProperty(arbitraryText, checkText), {
      seed: 1,
      numRuns: 1000,
    });
  }

  test('the surfaces concatenate to the text', () =>
    checkProperty(async text => {
      expect((await listSurfaces(text)).join('')).toBe(text);
    }));

  test('each surface is the non-empty text between its offsets', () =>
    checkProperty(async text => {
      const tokens = await listTokens(text);

      expect(
        tokens.filter(
          ({start, end, surface}) =>
            surface === '' || surface !== text.slice(start, end),
        ),
      ).toEqual([]);
    }));

  test('a token is a word exactly when it has a Han character', () =>
    checkProperty(async text => {
      const tokens = await listTokens(text);

      expect(tokens.filter(token => token.isWord)).toEqual(
        tokens.filter(token => countHanCharacters(token.surface) > 0),
      );
    }));

  test('a reading has one syllable for each Han character', () =>
    checkProperty(async text => {
      const tokens = (await listTokens(text)).filter(token => token.pinyin);

      expect(tokens.map(token => token.pinyin?.split(' ').length)).toEqual(
        tokens.map(token => countHanCharacters(token.surface)),
      );
    }));
});
