import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReaderSession} from '../store/readerContext';

const LONG_PRESS_DELAY_MS = 400;

interface WordHandlers {
  onPress(): void;
  onLongPress(): void;
  delayLongPress: number;
}

/** The Pressable props that a word shares with its annotations. */
export function useWordHandlers(tokenIndex: number): WordHandlers {
  const {store, advanceLayer, toggleEntry} = useReaderSession();

  return useMemo(
    () => ({
      async onPress() {
        if (store.getState().expandedTokenIndex === tokenIndex) {
          await toggleEntry(tokenIndex);
          return;
        }
        const annotation = await advanceLayer(tokenIndex);
        AccessibilityInfo.announceForAccessibility(
          annotation?.definition ?? annotation?.reading.text ?? 'Hidden',
        );
      },
      onLongPress: () => toggleEntry(tokenIndex),
      delayLongPress: LONG_PRESS_DELAY_MS,
    }),
    [advanceLayer, store, toggleEntry, tokenIndex],
  );
}
