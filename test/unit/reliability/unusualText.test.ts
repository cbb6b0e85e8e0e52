import fc from 'fast-check';
import {computeLineBreaks} from '../../../src/screens/Reader/domain/lineBreaks';
import {computeLineMetrics} from '../../../src/screens/Reader/domain/lineMetrics';
import {importContent} from '../../../src/stores/importContent';
import {validatePassageText} from '../../../src/text/passageText';
import {openReader, startRuntime} from '../../support/testRuntime';

/** Pastes `text`, opens and lays it out, uses its first words, and returns the Reader's text. */
async function readPastedText(runtime, text) {
  const {passageId} = await importContent(runtime, {type: 'text', text});
  const session = await openReader(runtime, passageId);
  const {tokens} = session.store.getState().annotatedText;
  const lines = computeLineBreaks(
    tokens,
    computeLineMetrics(320, 40, 'jyutping'),
  );
  const words = lines
    .flatMap(line => line.items)
    .filter(item => item.token.isWord);
  for (const {tokenIndex} of words.slice(0, 10)) {
    await session.advanceLayer(tokenIndex);
    await session.toggleEntry(tokenIndex);
  }
  expect(session.store.getState()).toMatchObject({
    status: 'ready',
    hasDictionaryError: false,
  });
  return tokens.map(token => token.surface).join('');
}

test.each([
  ['NUL', '你\0好', '你好'],
  ['lone surrogates', '\udc00你好\ud800', '\ufffd你好\ufffd'],
  [
    '20,000 characters with no punctuation',
    '研究生命起源的学生们'.repeat(2000),
    '研究生命起源的学生们'.repeat(2000),
  ],
  [
    '10,000 newlines',
    `你${'\n'.repeat(10_000)}好`,
    `你${'\n'.repeat(10_000)}好`,
  ],
  [
    '19,999 closing brackets',
    `好${'）'.repeat(19_999)}`,
    `好${'）'.repeat(19_999)}`,
  ],
  [
    '19,999 Latin letters',
    `好${'a'.repeat(19_999)}`,
    `好${'a'.repeat(19_999)}`,
  ],
  [
    '19,999 combining marks',
    `好${'\u0301'.repeat(19_999)}`,
    `好${'\u0301'.repeat(19_999)}`,
  ],
  [
    'a 10 MB clipboard',
    '我喜欢书。'.repeat(700_000),
    '我喜欢书。'.repeat(4000),
  ],
])('opens text with %s', async (_description, text, expected) => {
  const {runtime} = await startRuntime();

  expect(await readPastedText(runtime, text)).toBe(expected);
});

test('the tokens of arbitrary Unicode concatenate to the stored text', async () => {
  const {runtime} = await startRuntime();
  const characterArbitrary = fc
    .oneof(
      fc.integer({min: 0, max: 0x10ffff}),
      fc.integer({min: 0, max: 0x33ff}),
      fc.integer({min: 0x4e00, max: 0x9fff}),
      fc.constantFrom(
        0,
        0x0a,
        0x0d,
        0x20,
        0x200d,
        0xd800,
        0xdc00,
        0xfe0f,
        0xfeff,
        0x16ff0,
      ),
    )
    .map(codePoint => String.fromCodePoint(codePoint));

  await fc.assert(
    fc.asyncProperty(
      fc.string({unit: characterArbitrary, maxLength: 40, size: 'max'}),
      async prefix => {
        const text = `${prefix}书`;
        expect(await readPastedText(runtime, text)).toBe(
          validatePassageText(text).text,
        );
      },
    ),
    {seed: 3, numRuns: 100},
  );
});
