import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSharedStyles} from '../design-system/sharedStyles';
import {SnackbarStack} from './SnackbarStack';

interface ScreenLayoutProps {
  header: ReactNode;
  children: ReactNode;
  /** Spans the screen and applies the bottom inset itself, as `BottomBar` does. */
  footer?: ReactNode;
}

/** Keeps a screen in the safe area and in a readable column, with snackbars above its footer. */
export function ScreenLayout({
  header,
  children,
  footer,
}: ScreenLayoutProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const {top, left, right, bottom} = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: footer ? 0 : bottom,
  };
  return (
    <View style={sharedStyles.page}>
      <View style={[sharedStyles.fill, padding]}>
        <View style={[sharedStyles.fill, sharedStyles.column]}>
          {header}
          {children}
          <SnackbarStack />
        </View>
      </View>
      {footer}
    </View>
  );
}
