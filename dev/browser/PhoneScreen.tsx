import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useSyncExternalStore,
} from 'react';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const LANDSCAPE_INSETS = {top: 0, right: 47, bottom: 21, left: 47};
const NOTCHED_INSETS = {top: 47, right: 0, bottom: 24, left: 0};
const PLAIN_INSETS = {top: 20, right: 0, bottom: 0, left: 0};

function selectInsets(width: number, height: number): EdgeInsets {
  if (width > height) {
    return LANDSCAPE_INSETS;
  }
  return width >= 360 && width < 600 ? NOTCHED_INSETS : PLAIN_INSETS;
}

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Stands in for SafeAreaProvider. The page's body is the phone's screen. */
export function PhoneScreen({children}: {children: ReactNode}): ReactElement {
  const width = useSyncExternalStore(
    subscribeToResize,
    () => document.body.clientWidth,
  );
  const height = useSyncExternalStore(
    subscribeToResize,
    () => document.body.clientHeight,
  );
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [height, width]);
  const insets = selectInsets(width, height);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <div aria-hidden className="status-bar" style={{height: insets.top}}>
        9:41
      </div>
    </SafeAreaFrameContext>
  );
}
