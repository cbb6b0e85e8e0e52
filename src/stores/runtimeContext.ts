import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {Settings} from '../storage/settings';
import type {LibraryState} from './libraryStore';
import type {Runtime} from './runtime';
import type {SettingsState} from './settingsStore';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime requires a RuntimeContext provider');
  }
  return runtime;
}

export function useSettings(): SettingsState {
  return useStore(useRuntime().settingsStore);
}

/** Unlike `useSettings`, re-renders only when the setting `key` changes. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): Settings[Key] {
  return useStore(useRuntime().settingsStore, state => state.settings[key]);
}

export function useLibrary<Value>(
  selector: (state: LibraryState) => Value,
): Value {
  return useStore(useRuntime().libraryStore, selector);
}
