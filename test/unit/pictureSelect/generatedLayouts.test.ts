import fc from 'fast-check';
import {joinSelectedLines} from '../../../src/screens/PictureSelect/domain/joinLines';
import {sortInReadingOrder} from '../../../src/screens/PictureSelect/domain/readingOrder';
import {CAPTURE_CONDITIONS, generateCapture} from './support/captures';
import {LAYOUT_GENERATORS} from './support/layouts';

const PARAMETERS = {seed: 20270108, numRuns: 25, endOnFailure: true};

describe.each(LAYOUT_GENERATORS)('%s', (_layoutName, layouts) => {
  describe.each(CAPTURE_CONDITIONS)('%s', (_conditionName, conditions) => {
    const captures = generateCapture(layouts, conditions);

    test('is sorted into reading order from any input order', () => {
      fc.assert(
        fc.property(captures, ({lines, shuffledLines}) => {
          expect(sortInReadingOrder(shuffledLines)).toEqual(lines);
        }),
        PARAMETERS,
      );
    });

    test('is joined into its paragraphs', () => {
      fc.assert(
        fc.property(captures, ({lines, paragraphs}) => {
          const text = joinSelectedLines(lines, new Set(lines.keys()));

          expect(text.split('\n')).toEqual(paragraphs);
        }),
        PARAMETERS,
      );
    });
  });
});
