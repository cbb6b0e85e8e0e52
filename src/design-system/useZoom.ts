import {useState} from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {DURATION_MS} from './tokens';
import {IDENTITY_TRANSFORM, type ZoomTransform} from './zoomGeometry';

/** The state that a `ZoomableImage` shares with its `ZoomButton`. */
export interface Zoom {
  transform: SharedValue<ZoomTransform>;
  isZoomed: boolean;
  setIsZoomed(isZoomed: boolean): void;
  toggleZoom(): void;
}

const TOGGLED_SCALE = 2;

export function useZoom(): Zoom {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [isZoomed, setIsZoomed] = useState(false);
  return {
    transform,
    isZoomed,
    setIsZoomed,
    toggleZoom() {
      const target = {x: 0, y: 0, scale: isZoomed ? 1 : TOGGLED_SCALE};
      transform.set(withTiming(target, {duration: DURATION_MS.slow}));
      setIsZoomed(!isZoomed);
    },
  };
}
