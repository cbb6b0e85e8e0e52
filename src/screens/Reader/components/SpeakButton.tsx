import {type ReactElement, useCallback} from 'react';
import {IconButton} from '../../../design-system/components/IconButton';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import {useRuntime} from '../../../stores/runtimeContext';
import {useReader} from '../store/readerContext';

/** Absent unless the phone has an offline voice for the selected pronunciation. */
export function SpeakButton({text}: {text: string}): ReactElement | null {
  const {
    services: {speech},
    snackbarStore,
  } = useRuntime();
  const pronunciation = useReader(state => state.pronunciation);
  const hasVoice = useAsyncValue(
    useCallback(() => speech.hasVoice(pronunciation), [pronunciation, speech]),
  );
  if (!hasVoice.value) {
    return null;
  }

  function speakWord(): void {
    speech
      .speakText(text, pronunciation)
      .catch(() =>
        snackbarStore.getState().showMessage('Couldn’t play this word'),
      );
  }

  return (
    <IconButton
      icon="volume-high"
      size={22}
      color="mutedText"
      label={`Speak ${text}`}
      onPress={speakWord}
    />
  );
}
