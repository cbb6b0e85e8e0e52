import fc from 'fast-check';
import type {PositionedLine} from '../../../../src/screens/PictureSelect/domain/layoutLine';
import {
  convertToVertical,
  createBlock,
  createLine,
  getTexts,
} from './typesetting';

/** An upright page: its lines in reading order, and the paragraphs they form. */
export interface Layout {
  lines: PositionedLine[];
  paragraphs: string[];
}

const CLAUSES = [
  '那年冬天特别冷',
  '我们全家搬到山脚下的小镇',
  '街上几乎没有行人',
  '父亲每天骑自行车去上班',
  '雨停了',
  '孩子们在院子里跑来跑去',
  '谁也不知道他去了哪里',
  '图书馆的灯还亮着',
  '天气渐渐暖和起来',
];
const DISHES = [
  '米饭',
  '酸辣粉',
  '番茄炒蛋',
  '凉拌黄瓜',
  '红烧牛肉面',
  '香菇青菜包子',
  '招牌秘制黑椒牛柳炒意面',
];
const PRICES = [
  '8元',
  '28元',
  '¥128',
  '十六元',
  '二十八元',
  '36',
  '12.50',
  '68元/份',
  '时价',
];
const VERSES = [
  '小桥流水绕人家',
  '一树春风一树花',
  '夜半归来灯未灭',
  '窗前独坐煮新茶',
];
const HEADING = '山下小镇的四季生活和那些难忘的人与事';

export function generateNumber(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({min: 0, max: 1000})
    .map(step => min + ((max - min) * step) / 1000);
}

function generateSentence(
  minLength: number,
  maxLength: number,
): fc.Arbitrary<string> {
  return fc
    .array(fc.constantFrom(...CLAUSES), {minLength, maxLength})
    .map(clauses => clauses.join('，'));
}

/** Wraps as a typesetter does, never starting a line with punctuation. */
function wrapText(text: string, lineLength: number): string[] {
  return text.match(new RegExp(`.{1,${lineLength}}(?![，。])`, 'g')) ?? [];
}

/** Indented paragraphs in balanced columns, with an optional heading and page number. */
function generateProsePage(columnCount: number): fc.Arbitrary<Layout> {
  return fc
    .record({
      sentences: fc.array(generateSentence(8, 12), {
        minLength: columnCount,
        maxLength: 4,
      }),
      lineLength: fc.integer({min: 8, max: 22}),
      pitch: generateNumber(1.35, 1.9),
      gutter: generateNumber(1.2, 4),
      baselineOffset: fc.oneof(fc.constant(0), generateNumber(-0.5, 0.5)),
      headingLength: fc.option(fc.integer({min: 2, max: HEADING.length}), {
        freq: 3,
      }),
      hasPageNumber: fc.boolean(),
    })
    .map(
      ({
        sentences,
        lineLength,
        pitch,
        gutter,
        baselineOffset,
        headingLength,
        hasPageNumber,
      }) => {
        const paragraphs = sentences.map(sentence => `${sentence}。`);
        const texts = paragraphs.flatMap(paragraph =>
          wrapText(`  ${paragraph}`, lineLength),
        );
        const rowCount = Math.ceil(texts.length / columnCount);
        const body = Array.from({length: columnCount}, (_, index) =>
          createBlock(texts.slice(index * rowCount, (index + 1) * rowCount), {
            x: index * (lineLength + gutter),
            y: 4 + index * baselineOffset,
            pitch,
          }),
        ).flat();
        const pageCenter = (columnCount * (lineLength + gutter) - gutter) / 2;
        const title = HEADING.slice(
          0,
          Math.min(headingLength ?? 0, pageCenter / 0.75),
        );
        const header = title
          ? [createLine(title, pageCenter - title.length * 0.75, 0, 1.5)]
          : [];
        const footer = hasPageNumber
          ? [createLine('- 27 -', pageCenter - 1.2, 8 + rowCount * pitch, 0.8)]
          : [];
        return {
          lines: [...header, ...body, ...footer],
          paragraphs: [...getTexts(header), ...paragraphs, ...getTexts(footer)],
        };
      },
    );
}

/** Rows of a name and a price, in one or more columns. */
function generateMenu(columnCount: number): fc.Arbitrary<Layout> {
  const item = fc.record({
    dish: fc.constantFrom(...DISHES),
    price: fc.constantFrom(...PRICES),
    priceOffset: generateNumber(-0.2, 0.2),
  });
  return fc
    .record({
      columns: fc.array(fc.array(item, {minLength: 3, maxLength: 12}), {
        minLength: columnCount,
        maxLength: columnCount,
      }),
      priceX: generateNumber(12.5, 20),
      pitch: generateNumber(1.5, 3),
    })
    .map(({columns, priceX, pitch}) => {
      const lines = columns.flatMap((items, columnIndex) => {
        const x = columnIndex * (priceX + 7);
        return items.flatMap(({dish, price, priceOffset}, index) => [
          createLine(dish, x, index * pitch),
          createLine(price, x + priceX, index * pitch + priceOffset),
        ]);
      });
      return {lines, paragraphs: getTexts(lines)};
    });
}

/** Left- and right-aligned bubbles, the longer of which wrap. */
function generateChat(): fc.Arbitrary<Layout> {
  const message = fc.record({
    text: generateSentence(1, 4),
    isOutgoing: fc.boolean(),
  });
  return fc
    .record({
      messages: fc.array(message, {minLength: 3, maxLength: 10}),
      bubbleLength: fc.integer({min: 10, max: 16}),
      screenWidth: generateNumber(19, 45),
      bubbleGap: generateNumber(1.1, 2.5),
    })
    .map(({messages, bubbleLength, screenWidth, bubbleGap}) => {
      const pitch = 1.4;
      const lines: PositionedLine[] = [];
      messages.forEach(({text, isOutgoing}, index) => {
        const x = isOutgoing
          ? screenWidth - Math.min(text.length, bubbleLength)
          : 0;
        const y = lines.length * pitch + index * bubbleGap;
        lines.push(...createBlock(wrapText(text, bubbleLength), {x, y, pitch}));
      });
      return {lines, paragraphs: messages.map(({text}) => text)};
    });
}

/** Five- or seven-character verse, with or without punctuation. */
function generatePoem(): fc.Arbitrary<Layout> {
  return fc
    .record({
      verseLength: fc.constantFrom(5, 7),
      endings: fc.constantFrom(['', ''], ['，', '。']),
      pitch: generateNumber(1.35, 2.5),
    })
    .map(({verseLength, endings, pitch}) => {
      const paragraphs = VERSES.map(
        (verse, index) => verse.slice(-verseLength) + endings[index % 2],
      );
      return {lines: createBlock(paragraphs, {pitch}), paragraphs};
    });
}

function generateVertical(layouts: fc.Arbitrary<Layout>): fc.Arbitrary<Layout> {
  return layouts.map(layout => ({
    ...layout,
    lines: convertToVertical(layout.lines),
  }));
}

export const LAYOUT_GENERATORS: [string, fc.Arbitrary<Layout>][] = [
  ['a page of prose', generateProsePage(1)],
  ['a two-column page', generateProsePage(2)],
  ['a three-column page', generateProsePage(3)],
  ['a vertical page', generateVertical(generateProsePage(1))],
  ['a page of two vertical tiers', generateVertical(generateProsePage(2))],
  ['a menu', generateMenu(1)],
  ['a two-column menu', generateMenu(2)],
  ['a vertical menu', generateVertical(generateMenu(1))],
  ['a chat', generateChat()],
  ['a poem', generatePoem()],
  ['a vertical poem', generateVertical(generatePoem())],
];
