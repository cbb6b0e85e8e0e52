import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {Button} from '../../../design-system/components/Button';
import {useRuntime} from '../../../stores/runtimeContext';
import {getNotationName} from '../../../text/readingFormat';
import {formatPassageWithReadings} from '../domain/passageExport';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {useReader} from '../store/readerContext';
import {panelStyles} from '../styles/panelStyles';

/** Enough to fill the one-line sample on a tablet. */
const SAMPLE_TOKEN_COUNT = 20;

export function SharePanel({onClose}: {onClose(): void}): ReactElement {
  const {services, snackbarStore} = useRuntime();
  const {showMessage} = snackbarStore.getState();
  const options = useReaderOptions();
  const tokens = useReader(state => state.annotatedText.tokens);
  const words = useReader(state => state.words);
  const notationName = getNotationName(options);

  function copyPassage(): void {
    services.clipboard.writeText(
      formatPassageWithReadings(tokens, words, options),
    );
    showMessage(`Copied with ${notationName}`);
    onClose();
  }

  function sharePassage(): void {
    services.share
      .shareText(formatPassageWithReadings(tokens, words, options))
      .catch(() => showMessage('Couldn’t share this passage'));
    onClose();
  }

  return (
    <>
      <AppText variant="caption" color="mutedText" style={panelStyles.caption}>
        The whole passage with {notationName}
      </AppText>
      <AppText numberOfLines={1}>
        {formatPassageWithReadings(
          tokens.slice(0, SAMPLE_TOKEN_COUNT),
          words,
          options,
        )}
      </AppText>
      <View style={panelStyles.shareActions}>
        <Button
          isCompact
          variant="secondary"
          icon="content-copy"
          label="Copy"
          onPress={copyPassage}
          style={panelStyles.shareAction}
        />
        <Button
          isCompact
          icon="export-variant"
          label="Share"
          onPress={sharePassage}
          style={panelStyles.shareAction}
        />
      </View>
    </>
  );
}
