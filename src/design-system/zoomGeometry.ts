export interface Size {
  width: number;
  height: number;
}

/** A scale about the centre of the viewport, followed by a translation in points. */
export type ZoomTransform = {x: number; y: number; scale: number};

interface ZoomBounds {
  content: Size;
  viewport: Size;
}

export const IDENTITY_TRANSFORM: ZoomTransform = {x: 0, y: 0, scale: 1};
const MAX_SCALE = 8;

/** Returns the largest size with the ratio of `image` that fits `viewport` inside `margin`. */
export function fitSize(image: Size, viewport: Size, margin: number): Size {
  const scale = Math.max(
    0,
    Math.min(
      (viewport.width - 2 * margin) / image.width,
      (viewport.height - 2 * margin) / image.height,
    ),
  );
  return {width: image.width * scale, height: image.height * scale};
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  return overflow > 0
    ? Math.min(overflow / 2, Math.max(-overflow / 2, offset))
    : 0;
}

/** Moves the content, but no edge of it further in than the edge of the viewport. */
export function applyPan(
  {x, y, scale}: ZoomTransform,
  {changeX, changeY}: {changeX: number; changeY: number},
  {content, viewport}: ZoomBounds,
): ZoomTransform {
  'worklet';
  return {
    x: clampOffset(x + changeX, content.width * scale - viewport.width),
    y: clampOffset(y + changeY, content.height * scale - viewport.height),
    scale,
  };
}

/** Scales the content so that the point under the fingers stays under them. */
export function applyPinch(
  transform: ZoomTransform,
  pinch: {scaleChange: number; focalX: number; focalY: number},
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = Math.min(
    MAX_SCALE,
    Math.max(1, transform.scale * pinch.scaleChange),
  );
  const shiftRatio = 1 - scale / transform.scale;
  const shift = {
    changeX:
      (pinch.focalX - bounds.viewport.width / 2 - transform.x) * shiftRatio,
    changeY:
      (pinch.focalY - bounds.viewport.height / 2 - transform.y) * shiftRatio,
  };
  return applyPan({...transform, scale}, shift, bounds);
}
