import type {ReactElement} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../../design-system/components/AppText';
import {Icon} from '../../../design-system/components/Icon';
import {Touchable} from '../../../design-system/components/Touchable';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import {useIsShortScreen} from '../../../design-system/useIsShortScreen';
import type {PassageSource} from '../../../storage/types';
import {useEmptyLibraryStyles} from '../styles/emptyLibraryStyles';
import {SOURCE_DETAILS} from './sourceDetails';

const TILE_ROWS: PassageSource[][] = [
  ['paste', 'typed'],
  ['camera', 'photo'],
];
const ILLUSTRATION_CELLS = [
  {character: '看', syllable: 'kàn'},
  {character: '书', syllable: 'shū'},
];
/** On a shorter screen the illustration would push the buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 660;

function Illustration(): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = useEmptyLibraryStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.gloss}>
        <AppText allowFontScaling={false}>to read</AppText>
      </View>
      <View style={styles.characters}>
        {ILLUSTRATION_CELLS.map(({character, syllable}) => (
          <View key={character} style={styles.characterCell}>
            <AppText
              allowFontScaling={false}
              color="accentText"
              style={styles.syllable}
            >
              {syllable}
            </AppText>
            <AppText
              allowFontScaling={false}
              style={[sharedStyles.serif, styles.character]}
            >
              {character}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

interface SourceTileProps {
  source: PassageSource;
  isCompact: boolean;
  onPress(): void;
}

function SourceTile({
  source,
  isCompact,
  onPress,
}: SourceTileProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = useEmptyLibraryStyles();
  const {icon, buttonLabel, buttonHint} = SOURCE_DETAILS[source];
  const isPrimary = source === 'paste';
  return (
    <Touchable
      aria-label={buttonLabel}
      accessibilityHint={buttonHint}
      onPress={onPress}
      style={[
        sharedStyles.card,
        styles.tile,
        isCompact && styles.compactTile,
        isPrimary && styles.primaryTile,
      ]}
    >
      <Icon name={icon} color={isPrimary ? 'buttonText' : 'accentIcon'} />
      <AppText
        variant="button"
        color={isPrimary ? 'buttonText' : 'text'}
        maxFontSizeMultiplier={1.6}
        style={styles.tileLabel}
      >
        {buttonLabel}
      </AppText>
      <AppText
        variant="detail"
        color={isPrimary ? 'buttonText' : 'mutedText'}
        maxFontSizeMultiplier={1.4}
      >
        {buttonHint}
      </AppText>
    </Touchable>
  );
}

export function EmptyLibrary({
  onAddPassage,
}: {
  onAddPassage(source: PassageSource): void;
}): ReactElement {
  const styles = useEmptyLibraryStyles();
  const isShortScreen = useIsShortScreen();
  const {fontScale} = useWindowDimensions();
  const isCompact =
    useSafeAreaFrame().height < MIN_ILLUSTRATED_HEIGHT * Math.max(1, fontScale);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.scrollContent,
        isShortScreen && styles.sideBySide,
      ]}
    >
      <View style={styles.introduction}>
        {!isCompact && <Illustration />}
        <AppText
          variant="title"
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          Paste or scan Chinese text to start
        </AppText>
        <AppText variant="detail" color="mutedText" style={styles.hint}>
          Then tap any word you don’t know.
        </AppText>
      </View>
      <View style={[styles.tiles, isShortScreen && styles.sideTiles]}>
        {TILE_ROWS.map((sources, rowIndex) => (
          <View key={rowIndex} style={styles.tileRow}>
            {sources.map(source => (
              <SourceTile
                key={source}
                source={source}
                isCompact={isCompact}
                onPress={() => onAddPassage(source)}
              />
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
