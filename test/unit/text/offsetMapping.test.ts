import {mapOffsetThroughEdit} from '../../../src/text/offsetMapping';

test.each([
  ['text added after it', '一二三四五六七', 3],
  ['text added before it', '〇一二三四五', 4],
  ['text deleted before it', '三四五', 1],
  ['a short replacement of everything', '好', 0],
])('the offset of 四 follows %s', (_description, newText, expected) => {
  expect(mapOffsetThroughEdit(3, '一二三四五', newText)).toBe(expected);
});
