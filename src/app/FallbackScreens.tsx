import type {ReactElement, ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppLogo} from '../design-system/components/AppLogo';
import {Button} from '../design-system/components/Button';
import {StatusMessage} from '../design-system/components/StatusMessage';
import {useSharedStyles} from '../design-system/sharedStyles';
import {useHasElapsed} from '../hooks/useHasElapsed';

/** On a quicker start the logo would only flash. */
const LOGO_DELAY_MS = 300;

function SafePage({children}: {children: ReactNode}): ReactElement {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View
      style={[useSharedStyles().page, {paddingTop: top, paddingBottom: bottom}]}
    >
      {children}
    </View>
  );
}

/** Continues the native launch screen until the passages have been read. */
export function LaunchScreen(): ReactElement {
  const sharedStyles = useSharedStyles();
  const isSlowStart = useHasElapsed(LOGO_DELAY_MS);
  return (
    <View style={[sharedStyles.page, sharedStyles.centred]}>
      {isSlowStart && <AppLogo size={96} />}
    </View>
  );
}

export function StorageErrorScreen({onRetry}: {onRetry(): void}): ReactElement {
  return (
    <SafePage>
      <StatusMessage
        icon="database-alert-outline"
        title="Your passages couldn’t be opened"
        message="Nothing has been deleted. Free some space on your phone or update Headnote, then try again. Removing the app would erase them."
      >
        <Button label="Try again" onPress={onRetry} />
      </StatusMessage>
    </SafePage>
  );
}

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  return (
    <SafePage>
      <StatusMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved passages are safe."
      >
        <Button label="Back to Library" onPress={() => resetErrorBoundary()} />
      </StatusMessage>
    </SafePage>
  );
}
