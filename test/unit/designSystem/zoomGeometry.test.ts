import {
  applyPan,
  applyPinch,
  fitSize,
  IDENTITY_TRANSFORM,
} from '../../../src/design-system/zoomGeometry';

const VIEWPORT = {width: 400, height: 400};
const BOUNDS = {content: VIEWPORT, viewport: VIEWPORT};

test.each([
  [
    {width: 4000, height: 1000},
    {width: 380, height: 95},
  ],
  [
    {width: 100, height: 200},
    {width: 190, height: 380},
  ],
])('fits %j inside the margin at its own ratio', (image, expected) => {
  expect(fitSize(image, VIEWPORT, 10)).toEqual(expected);
});

test('a pinch keeps the point under the fingers still', () => {
  const pinch = {scaleChange: 2, focalX: 300, focalY: 150};

  expect(applyPinch(IDENTITY_TRANSFORM, pinch, BOUNDS)).toEqual({
    x: -100,
    y: 50,
    scale: 2,
  });
});

test('pinching out fully centres the content again', () => {
  const pinch = {scaleChange: 0.1, focalX: 0, focalY: 0};

  expect(applyPinch({x: -100, y: 50, scale: 2}, pinch, BOUNDS)).toEqual(
    IDENTITY_TRANSFORM,
  );
});

test('a pan stops at the edge of the content', () => {
  expect(
    applyPan({x: 0, y: 0, scale: 2}, {changeX: 900, changeY: -30}, BOUNDS),
  ).toEqual({x: 200, y: -30, scale: 2});
});
