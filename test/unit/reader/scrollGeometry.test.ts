import {
  computeProgress,
  limitScrollDistance,
} from '../../../src/screens/Reader/domain/scrollGeometry';

const SCROLL_STATE = {
  scrollOffset: 100,
  viewportHeight: 600,
  contentHeight: 1000,
};

test.each([
  ['scrolls the whole distance when there is room', 34, 400, 34],
  ['keeps the top of the line in view', 34, 110, 10],
  ['scrolls back when the top of the line is hidden', 34, 90, -10],
  ['stops at the end of the content', 500, 690, 300],
  ['stops at the start of the content', -150, 400, -100],
])('limitScrollDistance %s', (_description, distance, lineTop, expected) => {
  expect(limitScrollDistance(distance, lineTop, SCROLL_STATE)).toBe(expected);
});

test.each([
  [0, 200, 0],
  [400, 600, 0.5],
  [800, 1000, 1],
  [0, 1000, 0],
])(
  'with offsets %i to %i of 1,000 in view, progress is %d',
  (visibleStart, visibleEnd, expected) => {
    expect(computeProgress(visibleStart, visibleEnd, 1000)).toBe(expected);
  },
);
