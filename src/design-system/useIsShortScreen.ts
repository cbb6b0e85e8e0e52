import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MAX_HEIGHT = 480;
/** Excludes a phone in portrait whose window the keyboard has shortened. */
const MIN_WIDTH = 560;

/** True on a phone in landscape, where content is arranged side by side. */
export function useIsShortScreen(): boolean {
  const {width, height} = useSafeAreaFrame();
  return height < MAX_HEIGHT && width >= MIN_WIDTH;
}
