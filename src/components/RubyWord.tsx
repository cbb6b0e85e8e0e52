import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../design-system/components/AppText';
import {useTheme} from '../design-system/themeContext';
import {getSyllableColor} from '../design-system/themes';
import {useSetting} from '../stores/runtimeContext';
import {containsHan} from '../text/passageText';
import type {FormattedReading} from '../text/readingFormat';

interface RubyWordProps {
  surface: string;
  reading: FormattedReading;
  fontSize: number;
}

/** A word with its pronunciation above it, for text outside the Reader's fixed lines. */
export function RubyWord({
  surface,
  reading,
  fontSize,
}: RubyWordProps): ReactElement {
  const theme = useTheme();
  const toneColours = useSetting('toneColours');
  const characterStyle = {fontSize, lineHeight: fontSize * 1.5};
  const remainingSyllables = [...reading.syllables];
  return (
    <View
      accessible
      aria-label={`${surface} ${reading.text}`}
      style={styles.word}
    >
      {Array.from(surface, (character, index) => {
        const syllable = containsHan(character)
          ? remainingSyllables.shift()
          : undefined;
        return (
          <View key={index} style={styles.cell}>
            {syllable && (
              <AppText
                variant="caption"
                style={{
                  color: getSyllableColor(theme, syllable.tone, toneColours),
                }}
              >
                {syllable.text}
              </AppText>
            )}
            <AppText style={characterStyle}>{character}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  word: {flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: 1.5},
  cell: {alignItems: 'center', paddingHorizontal: 1.5},
});
