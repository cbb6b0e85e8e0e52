import type {ReactElement} from 'react';
import {Pressable, Text, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {REVEAL_ANIMATION} from '../../../design-system/motion';
import type {AnnotationLayout} from '../domain/annotationLayout';
import {
  type PlacedDefinition,
  POINTER_HEIGHT,
} from '../domain/definitionPlacement';
import {useWordHandlers} from '../hooks/useWordHandlers';
import type {LineStyles} from '../styles/lineStyles';

interface DefinitionProps {
  definition: PlacedDefinition;
  bottom: number;
  styles: LineStyles;
}

function Definition({
  definition,
  bottom,
  styles,
}: DefinitionProps): ReactElement {
  const {
    tokenIndex,
    surface,
    text,
    isLabelled,
    x,
    anchorX,
    width,
    height,
    lineCount,
  } = definition;
  const handlers = useWordHandlers(tokenIndex);
  return (
    <Animated.View
      entering={REVEAL_ANIMATION}
      style={[styles.definitionFrame, {left: x, bottom, width, height}]}
    >
      <View style={[styles.pointer, {left: anchorX - x}]} />
      <Pressable
        role="button"
        aria-label={`${surface}: ${text}`}
        style={styles.definition}
        {...handlers}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={lineCount}
          style={[
            styles.definitionText,
            lineCount > 1 && styles.wrappedDefinitionText,
          ]}
        >
          {isLabelled && <Text style={styles.definitionLabel}>{surface} </Text>}
          {text}
        </Text>
      </Pressable>
    </Animated.View>
  );
}

interface DefinitionLayerProps {
  layout: AnnotationLayout;
  styles: LineStyles;
}

/** The definitions of a line. One in an upper row has a connector down to its word. */
export function DefinitionLayer({
  layout: {definitions, baseHeight},
  styles,
}: DefinitionLayerProps): ReactElement {
  return (
    <>
      {definitions
        .filter(({elevation}) => elevation > POINTER_HEIGHT)
        .map(({tokenIndex, anchorX, elevation}) => (
          <View
            key={tokenIndex}
            style={[
              styles.connector,
              {left: anchorX, bottom: baseHeight, height: elevation},
            ]}
          />
        ))}
      {definitions.map(definition => (
        <Definition
          key={definition.tokenIndex}
          definition={definition}
          bottom={baseHeight + definition.elevation}
          styles={styles}
        />
      ))}
    </>
  );
}
