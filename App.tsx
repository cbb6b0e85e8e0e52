import {type ReactElement, useCallback, useState} from 'react';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {LaunchScreen, StorageErrorScreen} from './src/app/FallbackScreens';
import {RunningApp} from './src/app/RunningApp';
import {ThemeScope} from './src/app/ThemeScope';
import {resolveTheme} from './src/design-system/themes';
import {useAsyncValue} from './src/hooks/useAsyncValue';
import type {Services} from './src/services/types';
import {createRuntime} from './src/stores/runtime';
import {RuntimeContext} from './src/stores/runtimeContext';

interface StartupProps {
  services: Services;
  onRetry(): void;
}

function Startup({services, onRetry}: StartupProps): ReactElement {
  const runtime = useAsyncValue(
    useCallback(() => createRuntime(services), [services]),
  );
  const systemTheme = resolveTheme('automatic', useColorScheme() === 'dark');

  if (runtime.status === 'loaded') {
    return (
      <RuntimeContext value={runtime.value}>
        <RunningApp />
      </RuntimeContext>
    );
  }
  return (
    <ThemeScope theme={systemTheme}>
      {runtime.status === 'failed' ? (
        <StorageErrorScreen onRetry={onRetry} />
      ) : (
        <LaunchScreen />
      )}
    </ThemeScope>
  );
}

/** The entry point supplies the device: `services` and the safe-area provider. */
export function App({services}: {services: Services}): ReactElement {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <GestureHandlerRootView>
      <Startup
        key={attemptCount}
        services={services}
        onRetry={() => setAttemptCount(attemptCount + 1)}
      />
    </GestureHandlerRootView>
  );
}
