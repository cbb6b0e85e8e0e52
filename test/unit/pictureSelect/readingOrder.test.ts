import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import type {PositionedLine} from '../../../src/screens/PictureSelect/domain/layoutLine';
import {sortInReadingOrder} from '../../../src/screens/PictureSelect/domain/readingOrder';
import {
  convertToVertical,
  createBlock,
  createLine,
  getTexts,
  rotateLine,
} from './support/typesetting';

interface OrderCase {
  name: string;
  lines: PositionedLine[];
  expected: string[];
}

const FIXTURE_CASES: OrderCase[] = readFileSync(
  join(__dirname, '../../fixtures/ocr-order-cases.jsonl'),
  'utf8',
)
  .trim()
  .split('\n')
  .map(row => JSON.parse(row));

const FIRST_COLUMN = [
  '那年冬天特别冷，我们',
  '全家搬到山脚下的小镇',
  '住了三年。父亲每天骑',
];
const SECOND_COLUMN = ['车去上班，母亲在院子', '里种菜，日子过得很平', '静。'];
const MENU_ROWS = [
  ['红烧牛肉面', '二十八元'],
  ['番茄炒蛋', '十六元'],
  ['酸辣粉', '十五元'],
];

function createTable(
  rows: string[][],
  {cellWidth = 12, y = 0, drift = 0} = {},
) {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((text, index) =>
      createLine(text, index * cellWidth, y + rowIndex * 2 + index * drift),
    ),
  );
}

function createTwoColumns(y: number) {
  return [
    ...createBlock(FIRST_COLUMN, {y}),
    ...createBlock(SECOND_COLUMN, {x: 14, y}),
  ];
}

test.each(FIXTURE_CASES)('orders $name', ({lines, expected}) => {
  expect(getTexts(sortInReadingOrder(lines))).toEqual(expected);
});

describe.each<[string, PositionedLine[]]>([
  ['two lines', createBlock(['今天天气很好', '我们去公园散步'])],
  ['a menu of two rows', createTable(MENU_ROWS.slice(0, 2))],
  [
    'a menu whose prices sit higher than the names',
    createTable(MENU_ROWS, {drift: -0.6}),
  ],
  [
    'a menu with two prices a dish',
    createTable([
      ['红烧牛肉面', '小碗22元', '大碗28元'],
      ['番茄鸡蛋面', '小碗14元', '大碗18元'],
    ]),
  ],
  [
    'a menu with a description under each dish',
    createTable(
      [
        ['红烧牛肉面', '28元'],
        ['牛肉炖足三小时，汤浓味香'],
        ['番茄鸡蛋面', '18元'],
        ['新鲜番茄现炒，酸甜又开胃'],
      ],
      {cellWidth: 15},
    ),
  ],
  [
    'a table of labels and values',
    createTable([
      ['营业时间', '早上九点到晚上十点'],
      ['地址', '人民路八十八号二楼'],
      ['休息日', '每周一和法定假日'],
    ]),
  ],
  [
    'rows of fragments that drift upwards',
    createTable(
      [
        ['今天', '天气', '很好'],
        ['我们', '出去', '散步'],
      ],
      {cellWidth: 3, drift: -0.45},
    ),
  ],
  [
    'two columns of short lines',
    [
      ...createBlock(['春天花开了', '夏天雨多了']),
      ...createBlock(['秋天叶黄了', '冬天雪来了'], {x: 9}),
    ],
  ],
  [
    'a second column of one line',
    [...createBlock(FIRST_COLUMN), createLine('车上班。', 14, 0)],
  ],
  [
    'columns whose baselines are half a line apart',
    [
      ...createBlock(FIRST_COLUMN, {y: 0.9, pitch: 1.8}),
      ...createBlock(SECOND_COLUMN, {x: 14, pitch: 1.8}),
    ],
  ],
  [
    'two articles with headings inside the gutter',
    [
      createLine('搬家', 10.5, 0, 1.5),
      ...createTwoColumns(3),
      createLine('上学', 10.5, 9, 1.5),
      ...createTwoColumns(12),
    ],
  ],
  [
    'two articles with left-aligned headings',
    [
      createLine('第一次搬家', 0, 0, 1.5),
      ...createTwoColumns(3),
      createLine('第二次搬家', 0, 9, 1.5),
      ...createTwoColumns(12),
    ],
  ],
  [
    'columns that each have a heading',
    [
      createLine('搬家', 0, 0, 1.5),
      ...createBlock(FIRST_COLUMN, {y: 3}),
      createLine('上班', 14, 0, 1.5),
      ...createBlock(SECOND_COLUMN, {x: 14, y: 3}),
    ],
  ],
  [
    'columns under a running header',
    [
      createLine('小镇往事', 0, 0),
      createLine('27', 23, 0),
      ...createTwoColumns(4),
    ],
  ],
  [
    'columns above a page number on the left',
    [...createTwoColumns(0), createLine('28', 0, 8)],
  ],
  [
    'columns above a menu',
    [
      ...createTwoColumns(0),
      createLine('本周推荐的几道家常菜', 7, 6),
      ...createTable(MENU_ROWS, {y: 9}),
    ],
  ],
  [
    'vertical text between a horizontal title and caption',
    [
      createLine('小镇往事', 0, -3),
      ...convertToVertical(createBlock(FIRST_COLUMN)),
      createLine('第二十页', 0, 12),
    ],
  ],
  [
    'vertical text above a page number',
    [
      ...convertToVertical(createBlock(FIRST_COLUMN)),
      createLine('27', 1.5, 12),
    ],
  ],
  [
    'a menu with prices in words',
    createTable([
      ['招牌红烧牛肉面', '每份二十八元整'],
      ['重庆特色酸辣粉', '每份十五块五'],
    ]),
  ],
  [
    'a menu with translations',
    createTable([
      ['招牌红烧牛肉面', 'Beef noodle soup'],
      ['农家番茄鸡蛋面', 'Tomato egg noodles'],
    ]),
  ],
  [
    'tiers of four characters',
    convertToVertical([
      ...createBlock(['春風吹來', '花都開了', '鳥也來了']),
      ...createBlock(['秋風吹來', '葉都落了', '鳥也走了'], {x: 6}),
    ]),
  ],
])('%s', (_name, uprightLines) => {
  test.each([0, -4, 4, -10, 10])('is ordered at a tilt of %d°', degrees => {
    const lines = uprightLines.map(line =>
      rotateLine(line, (degrees * Math.PI) / 180),
    );

    expect(sortInReadingOrder([...lines].reverse())).toEqual(lines);
  });
});

test('infers tilt from alignment when the boxes are no taller than their text', () => {
  const lines = createTable(MENU_ROWS).map(line => {
    const {x, y} = rotateLine(line, -0.1).box;
    return {...line, box: {...line.box, x, y}};
  });

  expect(sortInReadingOrder([...lines].reverse())).toEqual(lines);
});

test('ignores one outlier among the reported angles', () => {
  const lines = createTable(MENU_ROWS).map((line, index) => ({
    ...rotateLine(line, -0.2),
    angle: index === 0 ? 0.7 : -0.2,
  }));

  expect(sortInReadingOrder([...lines].reverse())).toEqual(lines);
});

test('returns no lines for no lines', () => {
  expect(sortInReadingOrder([])).toEqual([]);
});

test('leaves its argument unchanged', () => {
  const lines = createTable(MENU_ROWS).reverse();

  sortInReadingOrder(lines);

  expect(lines).toEqual(createTable(MENU_ROWS).reverse());
});

test('returns every line exactly once, even with degenerate boxes', () => {
  const coordinate = fc.oneof(
    {weight: 8, arbitrary: fc.integer({min: -20, max: 400})},
    {weight: 1, arbitrary: fc.constantFrom(0, NaN, Infinity, 1e300)},
  );
  const line = fc.record({
    text: fc.constantFrom('', ' ', '好', '𠮷', '28元', ...FIRST_COLUMN),
    box: fc.record({
      x: coordinate,
      y: coordinate,
      w: coordinate,
      h: coordinate,
    }),
    angle: fc.constantFrom(undefined, NaN, 0, Math.PI / 4),
  });

  fc.assert(
    fc.property(fc.array(line), lines => {
      const indexes = sortInReadingOrder(lines).map(sorted =>
        lines.indexOf(sorted),
      );

      expect(indexes.sort((first, second) => first - second)).toEqual([
        ...lines.keys(),
      ]);
    }),
    {seed: 20270108, numRuns: 500},
  );
});

test.each([
  [1000, 1],
  [250, 4],
  [1, 1000],
])('orders a table of %d rows and %d columns', (rowCount, columnCount) => {
  const lines = createTable(
    Array(rowCount).fill(Array(columnCount).fill('米饭')),
  );

  expect(sortInReadingOrder([...lines].reverse())).toEqual(lines);
});
