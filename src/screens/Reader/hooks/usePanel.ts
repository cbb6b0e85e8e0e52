import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

type PanelName = 'display' | 'share';

export interface PanelState {
  openPanel: PanelName | null;
  togglePanel(panelName: PanelName): void;
  closePanel(): void;
}

/** The inline panel above the toolbar. Android's back button closes it first. */
export function usePanel(): PanelState {
  const [openPanel, setOpenPanel] = useState<PanelName | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!openPanel || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setOpenPanel(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [openPanel]),
  );

  return {
    openPanel,
    togglePanel: panelName =>
      setOpenPanel(panelName === openPanel ? null : panelName),
    closePanel: () => setOpenPanel(null),
  };
}
