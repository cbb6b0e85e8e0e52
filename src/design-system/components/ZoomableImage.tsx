import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {createStyleHook} from '../themeContext';
import {DURATION_MS, RADIUS, SPACING} from '../tokens';
import {
  applyPan,
  applyPinch,
  fitSize,
  IDENTITY_TRANSFORM,
  type Size,
} from '../zoomGeometry';
import {IconButton} from './IconButton';

interface ZoomableImageProps {
  uri: string;
  label: string;
  imageSize: Size;
  /** Draws over the image and zooms with it. `pixelScale` is points per image pixel. */
  renderOverlay?(pixelScale: number): ReactNode;
}

const BUTTON_ZOOM_TRANSFORM = {...IDENTITY_TRANSFORM, scale: 2};
/** A shorter drag is a tap on the overlay. */
const MIN_PAN_DISTANCE = 10;

export function ZoomableImage({
  uri,
  label,
  imageSize,
  renderOverlay,
}: ZoomableImageProps): ReactElement {
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>({width: 0, height: 0});
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const content = fitSize(imageSize, viewport, SPACING.lg);

  useEffect(() => {
    transform.set(IDENTITY_TRANSFORM);
    setIsZoomed(false);
  }, [transform, viewport.width]);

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

  function toggleZoom(): void {
    const target = isZoomed ? IDENTITY_TRANSFORM : BUTTON_ZOOM_TRANSFORM;
    transform.set(withTiming({...target}, {duration: DURATION_MS.slow}));
    setIsZoomed(!isZoomed);
  }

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
              resizeMethod="scale"
              style={[StyleSheet.absoluteFill, styles.image]}
            />
            {renderOverlay?.(content.width / imageSize.width)}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  viewport: {flex: 1, overflow: 'hidden'},
  gestureArea: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  image: {borderRadius: RADIUS.sm},
  zoomButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.controlBackground,
  },
}));
