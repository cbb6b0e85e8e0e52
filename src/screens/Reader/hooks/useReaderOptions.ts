import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useRuntime} from '../../../stores/runtimeContext';
import type {ReaderOptions} from '../domain/wordState';
import {useReader} from '../store/readerContext';

/** The result keeps its identity until one of the options changes. */
export function useReaderOptions(): ReaderOptions {
  const pronunciation = useReader(state => state.pronunciation);
  const isAllRevealed = useReader(state => state.isAllRevealed);
  return useStore(
    useRuntime().settingsStore,
    useShallow(({settings}) => ({
      pronunciation,
      isAllRevealed,
      mandarinNotation: settings.mandarinNotation,
      toneStyle: settings.toneStyle,
      toneColours: settings.toneColours,
      taiwanReadings: settings.taiwanReadings,
      showChineseDefinition: settings.showChineseDefinition,
      showEnglish: settings.showEnglish,
      hardWordLevel: settings.hardWordLevel,
    })),
  );
}
