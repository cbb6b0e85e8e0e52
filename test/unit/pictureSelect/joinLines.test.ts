import {joinSelectedLines} from '../../../src/screens/PictureSelect/domain/joinLines';
import type {PositionedLine} from '../../../src/screens/PictureSelect/domain/layoutLine';
import {
  convertToVertical,
  createBlock,
  createLine,
} from './support/typesetting';

const PARAGRAPH = ['学校附近新开了一家图书', '馆，听说里面的环境很安', '静。'];

function joinAllLines(lines: PositionedLine[]): string {
  return joinSelectedLines(lines, new Set(lines.keys()));
}

describe('wrapped text', () => {
  test.each<[string, string[], string]>([
    [
      'keeps a split word whole',
      PARAGRAPH,
      '学校附近新开了一家图书馆，听说里面的环境很安静。',
    ],
    [
      'joins a long message without punctuation',
      ['窗外的雨一直下到天', '亮'],
      '窗外的雨一直下到天亮',
    ],
    [
      'joins a sentence that wraps at a comma',
      ['如果明天早上不下雨，', '我们就去爬山。'],
      '如果明天早上不下雨，我们就去爬山。',
    ],
    [
      'puts a space between Latin words',
      ['我最近一直在学习使用 React', 'Native 开发应用。'],
      '我最近一直在学习使用 React Native 开发应用。',
    ],
    [
      'puts no space after a hyphen',
      ['请问这家咖啡店里有没有 Wi-', 'Fi 可以用？'],
      '请问这家咖啡店里有没有 Wi-Fi 可以用？',
    ],
    [
      'joins a line cut short by a long Latin word',
      ['我最近一直在学习', 'TypeScript，觉得它很好用。'],
      '我最近一直在学习TypeScript，觉得它很好用。',
    ],
    [
      'breaks before an indented paragraph',
      [
        '  那年冬天特别冷，',
        '我们全家搬到山脚下的',
        '小镇，一住就是三年。',
        '  后来我走了。',
      ],
      '那年冬天特别冷，我们全家搬到山脚下的小镇，一住就是三年。\n后来我走了。',
    ],
    [
      'joins list items with hanging indents',
      ['一、进入图书馆请保持安', '  静，不要大声说话。', '二、请勿饮食。'],
      '一、进入图书馆请保持安静，不要大声说话。\n二、请勿饮食。',
    ],
    [
      'breaks after a heading in the body font',
      ['新图书馆', ...PARAGRAPH],
      `新图书馆\n${PARAGRAPH.join('')}`,
    ],
  ])('%s', (_name, texts, expected) => {
    expect(joinAllLines(createBlock(texts))).toBe(expected);
  });

  test('continues from one tier into the next', () => {
    const lines = convertToVertical([
      ...createBlock(['春天到了花都開', '了，我們一起到']),
      ...createBlock(['公園散步，傍晚', '才慢慢走回家。'], {x: 10}),
    ]);

    expect(joinAllLines(lines)).toBe(
      '春天到了花都開了，我們一起到公園散步，傍晚才慢慢走回家。',
    );
  });

  test('breaks after a larger heading that fills the line', () => {
    const lines = [
      createLine('新图书馆今天开放', 0, 0, 1.4),
      ...createBlock(PARAGRAPH, {y: 2}),
    ];

    expect(joinAllLines(lines)).toBe(`新图书馆今天开放\n${PARAGRAPH.join('')}`);
  });

  test('breaks after a body-font heading that spans two columns', () => {
    const heading = '学校附近的新图书馆今天正式开放';
    const lines = [
      ...createBlock([heading, ...PARAGRAPH.slice(0, 2)]),
      createLine(PARAGRAPH[2], 13, 1.5),
    ];

    expect(joinAllLines(lines)).toBe(`${heading}\n${PARAGRAPH.join('')}`);
  });

  test('breaks at extra space after a full last line', () => {
    const texts = ['那年冬天特别冷，我们全', '家搬到了山脚下的小镇。'];
    const lines = [...createBlock(texts), ...createBlock(PARAGRAPH, {y: 3.6})];

    expect(joinAllLines(lines)).toBe(
      `${texts.join('')}\n${PARAGRAPH.join('')}`,
    );
  });
});

test.each<[string, string[]]>([
  ['two short sentences', ['我们去公园散步', '今天天气很好']],
  ['whole sentences', ['我们明天一起去公园散步。', '今天天气很好。']],
  [
    'dishes without prices',
    ['招牌秘制黑椒牛柳炒意面', '番茄炒蛋', '红烧牛肉面'],
  ],
  [
    'dishes with prices',
    ['招牌秘制红烧牛肉面 28元', '农家番茄鸡蛋手擀面 18元'],
  ],
  [
    'dishes with bare numbers',
    ['招牌秘制红烧牛肉面……28', '农家番茄鸡蛋手擀面……18'],
  ],
  [
    'couplets',
    ['小桥流水绕人家，一树春风一树花。', '夜半归来灯未灭，窗前独坐煮新茶。'],
  ],
  [
    'free verse',
    ['风停了', '我还站在桥上等你回来', '等一盏灯，', '也等', '一场迟到的雪。'],
  ],
  ['labelled fields', ['地址：人民路八十八号二楼', '电话：请到前台询问']],
  ['bulleted items', ['• 进入图书馆请保持安静', '• 请勿携带食物']],
])('keeps %s on separate lines', (_name, texts) => {
  expect(joinAllLines(createBlock(texts)).split('\n')).toEqual(texts);
});

describe('selection', () => {
  test.each<[string, number[], string]>([
    ['joins neighbours in reading order', [2, 1], '馆，听说里面的环境很安静。'],
    [
      'never joins across an unselected line',
      [0, 2],
      '学校附近新开了一家图书\n静。',
    ],
    ['ignores indexes out of range', [-1, 2, 3], '静。'],
    ['gives no text when empty', [], ''],
  ])('%s', (_name, indexes, expected) => {
    expect(joinSelectedLines(createBlock(PARAGRAPH), new Set(indexes))).toBe(
      expected,
    );
  });

  test('takes the margin from unselected lines', () => {
    const lines = createBlock([
      '红烧牛肉面配时令蔬菜',
      '酸辣粉',
      '招牌秘制黑椒牛柳炒意面配例汤',
    ]);

    expect(joinSelectedLines(lines, new Set([0, 1]))).toBe(
      '红烧牛肉面配时令蔬菜\n酸辣粉',
    );
  });
});

test('omits blank lines', () => {
  expect(
    joinAllLines([
      createLine('你好', 0, 0),
      createLine(' ', 0, 2),
      createLine('再见', 0, 4),
    ]),
  ).toBe('你好\n再见');
});

test.each([0, -5, NaN, Infinity])(
  'keeps lines separate when every box value is %d',
  value => {
    const box = {x: value, y: value, w: value, h: value};

    expect(joinAllLines(PARAGRAPH.map(text => ({text, box})))).toBe(
      PARAGRAPH.join('\n'),
    );
  },
);
