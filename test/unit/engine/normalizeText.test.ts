import {createCharacterMap} from '../../../src/text/engine/engineTables';
import {
  getOriginalSpan,
  normalizeText,
} from '../../../src/text/engine/normalizeText';

const characterMap = createCharacterMap([['裏', '裡', '里', 'traditional']]);

function getKey(text: string) {
  return normalizeText(text, characterMap).key;
}

test('folds a variant to its standard spelling and its simplified key', () => {
  expect(normalizeText('家裏', characterMap)).toMatchObject({
    spelling: '家裡',
    key: '家里',
  });
});

test('maps a span back across dropped characters and over a variation selector', () => {
  const text = normalizeText('\ufeff银\u200b行\ufe00。', characterMap);

  expect(getOriginalSpan(text, {start: 0, end: 2})).toEqual({start: 1, end: 5});
});

test.each([
  ['spaces between all characters', '我 去 银 行 。', '我去银行。'],
  [
    'double-spaced wraps',
    '近年来我国十分重视技术的研\n\n究和开发，并且已经取得了很\n\n多成果。',
    '近年来我国十分重视技术的研究和开发，并且已经取得了很多成果。',
  ],
  ['ideographic spaces', '银　行', '银行'],
  ['the spacing of one clause', '标题：早 点 睡', '标题：早点睡'],
  ['letter spacing but not a wider gap', '你 好   再 见', '你好   再见'],
  [
    'letter spacing but not the space in Latin text',
    '我 用 App Store',
    '我用App Store',
  ],
  [
    'a wrap inside a word',
    '我们全家周末最喜欢一起听音\n乐，也看电影。',
    '我们全家周末最喜欢一起听音乐，也看电影。',
  ],
  [
    'a CRLF wrap with its trailing space',
    '我们全家周末最喜欢一起听音 \r\n乐。',
    '我们全家周末最喜欢一起听音乐。',
  ],
  [
    'a wrap but not the end of a paragraph',
    '我们全家周末最喜欢一起听音\n乐。\n妹妹却总是一个人去图书馆看\n书。',
    '我们全家周末最喜欢一起听音乐。\n妹妹却总是一个人去图书馆看书。',
  ],
])('drops %s', (_, text, expected) => {
  expect(getKey(text)).toBe(expected);
});

test.each([
  ['spaces between words', '我 是 学生'],
  [
    'notes in which no sentence ends',
    '这个周末，我想去看看北京的大学\n生活费不够了，记得给妈妈打电话',
  ],
  ['a list', '大米\n鸡蛋\n牛奶'],
  ['a numbered list', '1. 先把鸡蛋打散，再加一点盐\n2. 然后把油烧热，倒入蛋液'],
  ['metrical verse', '白日依山尽，黄河入海流\n欲穷千里目，更上一层楼'],
  [
    'verse with a comma at each line end',
    '我在清晨走过那条安静的小路，\n看见阳光落在树上。',
  ],
  ['a chat', '小王：今天晚上你们想吃什么，火锅吗\n小李：好啊'],
  [
    'a heading',
    '关于今年春节放假安排的通知\n今年春节共放假七天，请各部门提前安排好值班人员。',
  ],
  ['a blank line', '我们全家周末最喜欢一起听音乐\n\n也看电影。'],
])('keeps the whitespace of %s', (_, text) => {
  expect(getKey(text)).toBe(text);
});
