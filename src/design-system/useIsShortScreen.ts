import {useSafeAreaFrame} from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT = 480;

/** True on a phone in landscape, where content is arranged side by side. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}
