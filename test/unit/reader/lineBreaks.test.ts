import fc from 'fast-check';
import {computeLineBreaks} from '../../../src/screens/Reader/domain/lineBreaks';
import {computeLineMetrics} from '../../../src/screens/Reader/domain/lineMetrics';
import {
  createTokens,
  metricsArgumentsArbitrary,
  tokensArbitrary,
} from '../../support/tokens';

/** Fits four Han characters and the gaps between them. */
const NARROW_METRICS = computeLineMetrics(160, 24, 'pinyin');

function getItemText(item) {
  return item.cells.map(cell => cell.text).join('');
}

function getLineText(line) {
  return line.items.map(getItemText).join('');
}

function breakNarrowLines(...surfaces) {
  return computeLineBreaks(createTokens(surfaces), NARROW_METRICS);
}

test.each([
  ['keeps a word on one line', ['我', '喜欢', '图书馆'], ['我喜欢', '图书馆']],
  [
    'moves a word down with its closing punctuation',
    ['我们', '看书', '。'],
    ['我们', '看书。'],
  ],
  [
    'moves opening punctuation down with its word',
    ['他们', '说', '「', '你好'],
    ['他们说', '「你好'],
  ],
  ['keeps a paragraph break', ['你', '\n', '好'], ['你', '好']],
  [
    'splits a word that is wider than the line',
    ['中华人民共和国'],
    ['中华人民', '共和国'],
  ],
  [
    'keeps punctuation with the end of a split word',
    ['一心一意', '。'],
    ['一心一', '意。'],
  ],
  [
    'splits a Latin run that is wider than the line',
    ['WWWWWWW'],
    ['WWWWW', 'WW'],
  ],
  [
    'wraps more punctuation than a line holds',
    ['好', '！！！！！'],
    ['好！！！', '！！'],
  ],
  ['omits a hard wrap inside a word', ['银\r\n行'], ['银行']],
  ['omits zero-width characters', ['银\u200b行', '\u200d'], ['银行']],
])('%s', (_description, surfaces, expected) => {
  expect(breakNarrowLines(...surfaces).map(getLineText)).toEqual(expected);
});

test.each(['👨‍👩‍👧', '🇭🇰', '👍🏽', '音\u{e0100}'])(
  'keeps %s in one cell',
  grapheme => {
    const [{cells}] = breakNarrowLines(grapheme)[0].items;

    expect(cells.map(cell => cell.text)).toEqual([grapheme]);
  },
);

test('does not break the line at a collapsed token', () => {
  const tokens = createTokens(['你', '\n', '好']);
  tokens[1].isCollapsed = true;

  expect(computeLineBreaks(tokens, NARROW_METRICS).map(getLineText)).toEqual([
    '你好',
  ]);
});

test.each([
  ['a newline', '\n', 8],
  ['CRLF', '\r\n', 8],
  ['a blank line', '\n\n', 16],
  ['10,000 newlines', '\n'.repeat(10_000), 16],
])('leaves a bounded gap for %s', (_description, separator, expected) => {
  expect(
    breakNarrowLines('你', separator, '好').map(line => line.marginTop),
  ).toEqual([0, expected]);
});

test('a line starts at the offset of its first character', () => {
  expect(
    breakNarrowLines('𠮷', '\n\n', '中华人民共和国').map(line => line.start),
  ).toEqual([0, 4, 8]);
});

describe('for any text, width, size and notation', () => {
  function assertProperty(checkLines) {
    fc.assert(
      fc.property(
        tokensArbitrary,
        metricsArgumentsArbitrary,
        (tokens, metricsArguments) => {
          const metrics = computeLineMetrics(...metricsArguments);
          checkLines(computeLineBreaks(tokens, metrics), tokens, metrics);
        },
      ),
      {seed: 1, numRuns: 200},
    );
  }

  test('the lines hold every visible character in order', () => {
    assertProperty((lines, tokens) => {
      const text = tokens.map(token => token.surface).join('');
      expect(lines.map(getLineText).join('')).toBe(text.replace(/\s/g, ''));
    });
  });

  test('no text passes the margin', () => {
    assertProperty((lines, _tokens, {pageWidth, pageMargin}) => {
      const rightEdges = lines.flatMap(line =>
        line.items.map(item => item.x + item.width),
      );
      expect(Math.max(...rightEdges)).toBeLessThan(
        pageWidth - pageMargin + 0.001,
      );
    });
  });

  test('no line starts with closing or ends with opening punctuation', () => {
    assertProperty(lines => {
      expect(lines.map(getLineText).join('\n')).not.toMatch(
        /^[，。、！？」）]|[「（《]$/m,
      );
    });
  });
});
