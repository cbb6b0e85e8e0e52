import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {IconButton} from '../../../design-system/components/IconButton';
import {Touchable} from '../../../design-system/components/Touchable';
import type {DictEntry} from '../../../dictionary/types';
import {useRuntime} from '../../../stores/runtimeContext';
import {
  formatReading,
  getOtherPronunciation,
} from '../../../text/readingFormat';
import type {Reading} from '../../../text/types';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {useFullEntryStyles} from '../styles/fullEntryStyles';
import {SpeakButton} from './SpeakButton';

/** The selected pronunciation, then the other one. */
function BothPronunciations({reading}: {reading: Reading}): ReactElement {
  const options = useReaderOptions();
  const otherOptions = {
    ...options,
    pronunciation: getOtherPronunciation(options.pronunciation),
  };
  return (
    <>
      <AppText variant="button" color="accentText">
        {formatReading(reading, options).text}
      </AppText>
      <AppText variant="detail" color="mutedText">
        {formatReading(reading, otherOptions).text}
      </AppText>
    </>
  );
}

interface EntryHeaderProps {
  surface: string;
  reading: Reading;
  hasAlternatives: boolean;
}

export function EntryHeader({
  surface,
  reading,
  hasAlternatives,
}: EntryHeaderProps): ReactElement {
  const styles = useFullEntryStyles();
  const {services, snackbarStore} = useRuntime();

  function copyWord(): void {
    services.clipboard.writeText(surface);
    snackbarStore.getState().showMessage(`Copied “${surface}”`);
  }

  return (
    <View style={styles.headerRow}>
      <View style={styles.heading}>
        <AppText role="heading" style={styles.headword}>
          {surface}
        </AppText>
        <BothPronunciations reading={reading} />
        {hasAlternatives && (
          <View style={styles.badge}>
            <AppText variant="caption" color="accentText">
              Used here
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.headerActions}>
        <SpeakButton text={surface} />
        <IconButton
          icon="content-copy"
          size={20}
          color="mutedText"
          label={`Copy ${surface}`}
          onPress={copyWord}
        />
      </View>
    </View>
  );
}

interface AlternativeHeaderProps {
  entry: DictEntry;
  /** Tells apart entries that share a simplified character, such as 發 and 髮. */
  isSpellingShown: boolean;
  onChoose(): void;
}

export function AlternativeHeader({
  entry,
  isSpellingShown,
  onChoose,
}: AlternativeHeaderProps): ReactElement {
  const styles = useFullEntryStyles();
  const readingText = formatReading(entry, useReaderOptions()).text;
  return (
    <View style={styles.headerRow}>
      <View style={styles.heading}>
        {isSpellingShown && (
          <AppText style={styles.partSurface}>{entry.traditional}</AppText>
        )}
        <BothPronunciations reading={entry} />
      </View>
      <Touchable
        aria-label={`Use here: ${readingText}`}
        onPress={onChoose}
        style={styles.choiceTarget}
      >
        <View style={styles.choiceButton}>
          <AppText variant="caption" color="mutedText">
            Use here
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}
