import {type ReactElement, useCallback} from 'react';
import {ScreenLayout} from '../../components/ScreenLayout';
import {Button} from '../../design-system/components/Button';
import {StatusMessage} from '../../design-system/components/StatusMessage';
import {TopBar} from '../../design-system/components/TopBar';
import {ZoomableImage} from '../../design-system/components/ZoomableImage';
import {ZoomButton} from '../../design-system/components/ZoomButton';
import {useZoom} from '../../design-system/useZoom';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import type {ScreenProps} from '../../navigation/routes';
import {useRuntime} from '../../stores/runtimeContext';

export function SourcePictureScreen({
  navigation,
  route,
}: ScreenProps<'SourcePicture'>): ReactElement {
  const {services} = useRuntime();
  const zoom = useZoom();
  const imageUri = services.fileStore.getUri(route.params.fileName);
  const imageSize = useAsyncValue(
    useCallback(() => services.getImageSize(imageUri), [imageUri, services]),
  );

  return (
    <ScreenLayout
      header={
        <TopBar
          title="Source picture"
          onBack={navigation.goBack}
          actions={imageSize.value && <ZoomButton zoom={zoom} />}
        />
      }
    >
      {imageSize.value && (
        <ZoomableImage
          uri={imageUri}
          label="The picture this passage came from"
          imageSize={imageSize.value}
          zoom={zoom}
        />
      )}
      {imageSize.status === 'failed' && (
        <StatusMessage
          icon="image-broken-variant"
          title="This picture is missing"
          message="It’s no longer on this phone. The passage and your notes are safe."
        >
          <Button label="Back to the passage" onPress={navigation.goBack} />
        </StatusMessage>
      )}
    </ScreenLayout>
  );
}
