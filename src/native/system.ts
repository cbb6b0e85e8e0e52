import {Appearance, Linking} from 'react-native';
import type {SystemService} from '../services/types';

export const system: SystemService = {
  openSettings: () => Linking.openSettings(),
  // On Android, MainActivity restyles the navigation bar when the scheme changes.
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(colorScheme ?? 'unspecified'),
};
