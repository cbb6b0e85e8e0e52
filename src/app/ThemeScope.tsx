import type {ReactElement, ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {ThemeContext} from '../design-system/themeContext';
import type {Theme} from '../design-system/themes';

interface ThemeScopeProps {
  theme: Theme;
  controlsStatusBar?: boolean;
  children: ReactNode;
}

export function ThemeScope({
  theme,
  controlsStatusBar = true,
  children,
}: ThemeScopeProps): ReactElement {
  return (
    <ThemeContext value={theme}>
      {controlsStatusBar && (
        <StatusBar
          barStyle={
            theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
          }
        />
      )}
      {children}
    </ThemeContext>
  );
}
