import {type ReactElement, useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useColorScheme} from 'react-native';
import {resolveTheme, THEMES} from '../design-system/themes';
import {useRuntime, useSetting} from '../stores/runtimeContext';
import {CrashScreen} from './FallbackScreens';
import {RootNavigator} from './RootNavigator';
import {ThemeScope} from './ThemeScope';

export function RunningApp(): ReactElement {
  const {services, passages, loadDictionary} = useRuntime();
  const pageColour = useSetting('pageColour');
  const theme = resolveTheme(pageColour, useColorScheme() === 'dark');

  useEffect(() => {
    services.system.setColorScheme(
      pageColour === 'automatic' ? null : THEMES[pageColour].colorScheme,
    );
  }, [pageColour, services]);

  useEffect(() => {
    // Prepares the first passage and the first search. Each of them retries and reports a failure.
    loadDictionary()
      .then(passages.updateSearchKeys)
      .catch(() => {});
  }, [loadDictionary, passages]);

  return (
    <ThemeScope theme={theme}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <RootNavigator />
      </ErrorBoundary>
    </ThemeScope>
  );
}
