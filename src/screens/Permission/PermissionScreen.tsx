import type {ReactElement} from 'react';
import {ScreenLayout} from '../../components/ScreenLayout';
import {Button} from '../../design-system/components/Button';
import type {IconName} from '../../design-system/components/Icon';
import {StatusMessage} from '../../design-system/components/StatusMessage';
import {TopBar} from '../../design-system/components/TopBar';
import type {AccessProblem, ScreenProps} from '../../navigation/routes';
import {useRuntime} from '../../stores/runtimeContext';

interface Explanation {
  screenTitle: string;
  icon: IconName;
  title: string;
  message: string;
}

const EXPLANATIONS: Record<AccessProblem, Explanation> = {
  cameraDenied: {
    screenTitle: 'Camera',
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message:
      'Headnote uses the camera to read Chinese text from pages, menus and signs. Pictures stay on your phone.',
  },
  photosDenied: {
    screenTitle: 'Photo',
    icon: 'image-off-outline',
    title: 'Photo access is off',
    message:
      'Headnote opens only the picture you choose, to read the Chinese text in it. Pictures stay on your phone.',
  },
  noCamera: {
    screenTitle: 'Camera',
    icon: 'camera-off-outline',
    title: 'No camera available',
    message:
      'You can still paste or type text, or choose one of your pictures.',
  },
};

export function PermissionScreen({
  navigation,
  route,
}: ScreenProps<'Permission'>): ReactElement {
  const {services, snackbarStore} = useRuntime();
  const {screenTitle, ...explanation} = EXPLANATIONS[route.params.problem];

  function openSettings(): void {
    services.system
      .openSettings()
      .catch(() =>
        snackbarStore
          .getState()
          .showMessage('Open your phone’s Settings and choose Headnote'),
      );
  }

  return (
    <ScreenLayout
      header={<TopBar title={screenTitle} onBack={navigation.goBack} />}
    >
      <StatusMessage {...explanation}>
        {route.params.problem === 'noCamera' ? (
          <Button label="OK" onPress={navigation.goBack} />
        ) : (
          <>
            <Button label="Open settings" onPress={openSettings} />
            <Button
              variant="secondary"
              label="Not now"
              onPress={navigation.goBack}
            />
          </>
        )}
      </StatusMessage>
    </ScreenLayout>
  );
}
