import type {ReactElement} from 'react';
import {Pressable, StyleSheet, Text} from 'react-native';
import Animated from 'react-native-reanimated';
import {REVEAL_ANIMATION} from '../../../design-system/motion';
import {useTheme} from '../../../design-system/themeContext';
import {getSyllableColor} from '../../../design-system/themes';
import type {PlacedSyllable} from '../domain/syllablePlacement';
import {widenTextFrame} from '../domain/textWidth';
import type {Annotation} from '../domain/wordState';
import {useWordHandlers} from '../hooks/useWordHandlers';
import type {LineAppearance} from '../styles/lineStyles';

interface RubyProps {
  tokenIndex: number;
  annotation: Annotation;
  /** The syllables of the whole line. */
  lineSyllables: PlacedSyllable[];
  toneColours: boolean;
  appearance: LineAppearance;
}

/** The pronunciation above one word. */
export function Ruby({
  tokenIndex,
  annotation,
  lineSyllables,
  toneColours,
  appearance: {metrics, styles},
}: RubyProps): ReactElement | null {
  const theme = useTheme();
  const handlers = useWordHandlers(tokenIndex);
  const syllables = lineSyllables.filter(
    syllable => syllable.tokenIndex === tokenIndex,
  );
  if (syllables.length === 0) {
    return null;
  }
  const left = Math.min(...syllables.map(({x}) => x));
  const right = Math.max(...syllables.map(({x, width}) => x + width));
  const rowCount = Math.max(...syllables.map(({rowIndex}) => rowIndex + 1));
  const syllableTexts = syllables.map(
    ({text, tone, x, width, rowIndex}, syllableIndex) => (
      <Text
        key={syllableIndex}
        allowFontScaling={false}
        style={[
          styles.syllable,
          widenTextFrame(x - left, width, metrics.rubyFontSize),
          {
            bottom: rowIndex * metrics.rubyHeight,
            color: getSyllableColor(theme, tone, toneColours),
          },
        ]}
      >
        {text}
      </Text>
    ),
  );
  // Animating only tapped words keeps "Reveal all" and scrolling fast.
  const wasTapped = annotation.tapSequence > 0;

  return (
    <Pressable
      role="button"
      aria-label={annotation.reading.text}
      style={[
        styles.ruby,
        {left, width: right - left, height: rowCount * metrics.rubyHeight},
      ]}
      {...handlers}
    >
      {wasTapped ? (
        <Animated.View
          entering={REVEAL_ANIMATION}
          style={StyleSheet.absoluteFill}
        >
          {syllableTexts}
        </Animated.View>
      ) : (
        syllableTexts
      )}
    </Pressable>
  );
}
