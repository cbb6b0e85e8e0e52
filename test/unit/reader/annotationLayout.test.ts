import fc from 'fast-check';
import {computeAnnotationLayout} from '../../../src/screens/Reader/domain/annotationLayout';
import {computeLineBreaks} from '../../../src/screens/Reader/domain/lineBreaks';
import {computeLineMetrics} from '../../../src/screens/Reader/domain/lineMetrics';
import {
  createTokens,
  metricsArgumentsArbitrary,
  tokensArbitrary,
} from '../../support/tokens';

const METRICS = computeLineMetrics(390, 24, 'pinyin');
const TOLERANCE = 0.001;

function createAnnotation(text, definition = null, tapSequence = 0) {
  const syllables = text
    .split(' ')
    .map(syllable => ({text: syllable, tone: 1}));
  return {reading: {text, syllables}, definition, tapSequence};
}

function layOutLine(surfaces, annotations) {
  const [line] = computeLineBreaks(createTokens(surfaces), METRICS);
  return computeAnnotationLayout(line, annotations, METRICS);
}

function getCentreX({x, width}) {
  return x + width / 2;
}

test('centres each syllable over its character', () => {
  const {syllables} = layOutLine(['你好'], [createAnnotation('nǐ hǎo')]);

  expect(syllables.map(getCentreX)).toEqual([
    expect.closeTo(32.96),
    expect.closeTo(58.88),
  ]);
});

test('puts the syllable of a mixed word over its Han character', () => {
  const {syllables} = layOutLine(['T恤'], [createAnnotation('xù')]);

  expect(syllables.map(getCentreX)).toEqual([expect.closeTo(49.76)]);
});

test('a pronunciation does not change the height of the line', () => {
  expect(layOutLine(['喜欢'], [createAnnotation('xǐ huan')]).height).toBe(
    layOutLine(['喜欢'], [null]).height,
  );
});

test('moves two touching syllables apart on one row', () => {
  const {syllables} = layOutLine(
    ['我', '装潢'],
    [null, createAnnotation('zhuāng huáng')],
  );

  expect(syllables.map(({rowIndex}) => rowIndex)).toEqual([0, 0]);
});

test('uses a second row when moving apart is not enough', () => {
  const {syllables} = layOutLine(
    ['我', '双双双'],
    [null, createAnnotation('shuāng shuāng shuāng')],
  );

  expect(syllables.map(({rowIndex}) => rowIndex)).toEqual([0, 0, 1]);
});

test('limits a long definition to three lines', () => {
  const {definitions} = layOutLine(
    ['书'],
    [createAnnotation('shū', '很长'.repeat(100))],
  );

  expect(definitions[0].lineCount).toBe(3);
});

test('keeps distant definitions on one row, unlabelled', () => {
  const {definitions} = layOutLine(
    ['我', '一心一意', '看'],
    [createAnnotation('wǒ', 'I'), null, createAnnotation('kàn', 'see')],
  );

  expect(definitions).toMatchObject([
    {elevation: 6, isLabelled: false},
    {elevation: 6, isLabelled: false},
  ]);
});

test('stacks and labels colliding definitions, the latest tap lowest', () => {
  const {definitions} = layOutLine(
    ['我', '看'],
    [
      createAnnotation('wǒ', 'I; me; my', 1),
      createAnnotation('kàn', 'to see; to read', 2),
    ],
  );

  expect(definitions).toMatchObject([
    {surface: '看', elevation: 6, isLabelled: true},
    {surface: '我', elevation: 40, isLabelled: true},
  ]);
});

describe('for any text, size and set of annotations', () => {
  const syllableArbitrary = fc.constantFrom(
    'ā',
    'xǐ',
    'huan',
    'zhuāng',
    'gwaang6',
    'ㄔㄨㄤˊ',
  );
  const annotationArbitrary = fc
    .tuple(
      fc.array(syllableArbitrary, {minLength: 8, maxLength: 8}),
      fc.constantFrom(
        null,
        null,
        'I',
        'quiet; peaceful; calm',
        '用脚踩动的两轮车。',
        '很长'.repeat(60),
      ),
      fc.nat(9),
    )
    .map(([syllables, definition, tapSequence]) =>
      createAnnotation(syllables.join(' '), definition, tapSequence),
    );
  const annotationsArbitrary = fc.array(fc.option(annotationArbitrary), {
    minLength: 1,
  });

  /** `bottom` is measured up from the bottom of the line. */
  function listFrames(
    {syllables, definitions, baseHeight},
    {textHeight, rubyHeight},
  ) {
    return [
      ...syllables.map(syllable => ({
        ...syllable,
        bottom: textHeight + syllable.rowIndex * rubyHeight,
        height: rubyHeight,
      })),
      ...definitions.map(definition => ({
        ...definition,
        bottom: baseHeight + definition.elevation,
      })),
    ];
  }

  function areOverlapping(first, second) {
    const overlapX =
      Math.min(first.x + first.width, second.x + second.width) -
      Math.max(first.x, second.x);
    const overlapY =
      Math.min(first.bottom + first.height, second.bottom + second.height) -
      Math.max(first.bottom, second.bottom);
    return overlapX > TOLERANCE && overlapY > TOLERANCE;
  }

  function assertNoViolations(findViolations) {
    fc.assert(
      fc.property(
        tokensArbitrary,
        metricsArgumentsArbitrary,
        annotationsArbitrary,
        (tokens, metricsArguments, annotations) => {
          const metrics = computeLineMetrics(...metricsArguments);
          const violations = computeLineBreaks(tokens, metrics).flatMap(
            line => {
              const lineAnnotations = line.items.map(({token, tokenIndex}) =>
                token.isWord
                  ? annotations[tokenIndex % annotations.length]
                  : null,
              );
              return findViolations(
                computeAnnotationLayout(line, lineAnnotations, metrics),
                metrics,
              );
            },
          );
          expect(violations).toEqual([]);
        },
      ),
      {seed: 2, numRuns: 200},
    );
  }

  test('annotations never overlap', () => {
    assertNoViolations((layout, metrics) => {
      const frames = listFrames(layout, metrics);
      return frames.filter(frame =>
        frames.some(other => other !== frame && areOverlapping(frame, other)),
      );
    });
  });

  test('annotations never leave the line', () => {
    assertNoViolations((layout, metrics) =>
      listFrames(layout, metrics).filter(
        ({x, width, bottom, height}) =>
          x < 0 ||
          x + width > metrics.pageWidth ||
          bottom + height > layout.height,
      ),
    );
  });

  test('a syllable moves at most half a cell', () => {
    assertNoViolations(({syllables}, {cellWidth}) =>
      syllables.filter(
        syllable =>
          Math.abs(getCentreX(syllable) - syllable.anchorX) >
          cellWidth / 2 + TOLERANCE,
      ),
    );
  });
});
