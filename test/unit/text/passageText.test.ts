import {
  createDefaultTitle,
  createExcerpt,
  findTitleError,
  validatePassageText,
} from '../../../src/text/passageText';

describe('validatePassageText', () => {
  test.each([
    ['hello', 'No Chinese characters found'],
    ['，。！', 'No Chinese characters found'],
    ['', 'Type or paste some Chinese text first'],
    [' \n\t\u3000', 'Type or paste some Chinese text first'],
  ])('rejects %j', (input, message) => {
    expect(validatePassageText(input)).toEqual({isValid: false, message});
  });

  test.each([
    ['removes surrounding blank lines', '\r\n\n你好\n\n', '你好'],
    [
      'keeps the indentation of the first line',
      '\n\u3000\u3000你好',
      '\u3000\u3000你好',
    ],
    ['removes NUL', '你\0好', '你好'],
    ['removes a byte order mark', '\ufeff你好', '你好'],
    ['replaces a lone surrogate', '你\ud840好', '你\ufffd好'],
    ['keeps a compatibility ideograph', '銀\ufa08', '銀\ufa08'],
    [
      'accepts exactly 20,000 characters',
      '𠮷'.repeat(20_000),
      '𠮷'.repeat(20_000),
    ],
  ])('%s', (_description, input, text) => {
    expect(validatePassageText(input)).toEqual({
      isValid: true,
      text,
      isTruncated: false,
    });
  });

  test('truncates to 20,000 code points without cutting a surrogate pair', () => {
    expect(validatePassageText(`我${'𠮷'.repeat(20_000)}`)).toEqual({
      isValid: true,
      text: `我${'𠮷'.repeat(19_999)}`,
      isTruncated: true,
    });
  });
});

test('the default title is the first 12 characters on one line', () => {
  expect(createDefaultTitle('𠮷先生\n\n今天去了图书馆借书')).toBe(
    '𠮷先生 今天去了图书馆借',
  );
});

test('the excerpt is the first 40 characters', () => {
  expect(createExcerpt('书'.repeat(50))).toBe('书'.repeat(40));
});

test.each([
  [0, 'Enter a title'],
  [1, null],
  [60, null],
  [61, 'A title can have up to 60 characters'],
])('a title of %i characters has the error %j', (length, expected) => {
  expect(findTitleError('𠮷'.repeat(length))).toBe(expected);
});
