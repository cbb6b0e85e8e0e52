import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import {formatReading} from '../../../text/readingFormat';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {useReader} from '../store/readerContext';
import {useFullEntryStyles} from '../styles/fullEntryStyles';

export function WordPartList(): ReactElement | null {
  const sharedStyles = useSharedStyles();
  const styles = useFullEntryStyles();
  const options = useReaderOptions();
  const parts = useReader(state => state.expandedWordParts);
  if (parts.length === 0) {
    return null;
  }
  return (
    <>
      <View style={sharedStyles.divider} />
      <View style={styles.section}>
        <AppText
          role="heading"
          variant="caption"
          color="mutedText"
          style={styles.partsTitle}
        >
          Inside this word
        </AppText>
        {parts.map(({surface, reading, meaning: {zhDef, gloss}}, partIndex) => (
          <View accessible key={partIndex} style={styles.partRow}>
            <AppText style={styles.partSurface}>{surface}</AppText>
            <AppText variant="label" color="accentText">
              {formatReading(reading, options).text}
            </AppText>
            <AppText variant="detail">
              {options.showEnglish ? (gloss ?? zhDef) : (zhDef ?? gloss)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}
