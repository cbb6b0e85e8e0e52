import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {RADIUS, SPACING} from '../tokens';
import type {Zoom} from '../useZoom';
import {
  applyPan,
  applyPinch,
  fitSize,
  IDENTITY_TRANSFORM,
  type Size,
} from '../zoomGeometry';

interface ZoomableImageProps {
  uri: string;
  label: string;
  imageSize: Size;
  zoom: Zoom;
  /** Draws over the image and zooms with it. `pixelScale` is points per image pixel. */
  renderOverlay?(pixelScale: number): ReactNode;
}

/** A shorter drag is a tap on the overlay. */
const MIN_PAN_DISTANCE = 10;
/** iOS decodes an image at its layout size, so it is laid out larger and scaled down. */
const DECODE_SCALE = 3;
/** Android downsamples a larger image, whose bitmap its canvas could not draw. */
const MAX_UNSCALED_PIXEL_COUNT = 16_000_000;

export function ZoomableImage({
  uri,
  label,
  imageSize,
  zoom: {transform, isZoomed, setIsZoomed},
  renderOverlay,
}: ZoomableImageProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({width: 0, height: 0});
  const content = fitSize(imageSize, viewport, SPACING.lg);

  useEffect(() => {
    transform.set(IDENTITY_TRANSFORM);
    setIsZoomed(false);
  }, [setIsZoomed, transform, viewport.width]);

  const pinchGesture = usePinchGesture({
    onUpdate: event => {
      'worklet';
      transform.set(applyPinch(transform.get(), event, {content, viewport}));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomed, transform.get().scale > 1);
    },
  });
  const panGesture = usePanGesture({
    minDistance: MIN_PAN_DISTANCE,
    enabled: isZoomed,
    onUpdate: event => {
      'worklet';
      transform.set(applyPan(transform.get(), event, {content, viewport}));
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture);

  const transformStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <View
      style={styles.viewport}
      onLayout={({nativeEvent: {layout}}) =>
        setViewport({width: layout.width, height: layout.height})
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gestureArea}>
          <Animated.View style={[content, transformStyle]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{uri}}
              resizeMode="stretch"
              resizeMethod={
                imageSize.width * imageSize.height <= MAX_UNSCALED_PIXEL_COUNT
                  ? 'none'
                  : 'scale'
              }
              style={styles.image}
            />
            {renderOverlay?.(content.width / imageSize.width)}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  gestureArea: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  image: {
    position: 'absolute',
    width: `${100 * DECODE_SCALE}%`,
    height: `${100 * DECODE_SCALE}%`,
    borderRadius: RADIUS.sm * DECODE_SCALE,
    transform: [{scale: 1 / DECODE_SCALE}],
    transformOrigin: 'left top',
  },
});
