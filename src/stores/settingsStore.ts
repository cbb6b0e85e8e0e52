import {createStore, type StoreApi} from 'zustand';
import type {KeyValueStore} from '../services/types';
import {loadSettings, saveSettings, type Settings} from '../storage/settings';
import type {SnackbarStore} from './snackbarStore';

export interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore(
  keyValueStore: KeyValueStore,
  snackbarStore: SnackbarStore,
): Promise<SettingsStore> {
  const storedSettings = await loadSettings(keyValueStore);

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,

    updateSettings(changes) {
      const settings = {...get().settings, ...changes};
      set({settings});
      saveSettings(keyValueStore, settings).catch(
        snackbarStore.getState().showWriteFailure,
      );
    },
  }));
}
