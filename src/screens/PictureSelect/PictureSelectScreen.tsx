import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ScreenLayout} from '../../components/ScreenLayout';
import {Button} from '../../design-system/components/Button';
import {Spinner} from '../../design-system/components/Spinner';
import {StatusMessage} from '../../design-system/components/StatusMessage';
import {TopBar} from '../../design-system/components/TopBar';
import {ZoomableImage} from '../../design-system/components/ZoomableImage';
import {useSharedStyles} from '../../design-system/sharedStyles';
import {useZoom} from '../../design-system/useZoom';
import type {ScreenProps} from '../../navigation/routes';
import {useContentImport} from '../../navigation/useContentImport';
import {useRuntime} from '../../stores/runtimeContext';
import {LineOverlay} from './components/LineOverlay';
import {SelectionBar} from './components/SelectionBar';
import {joinSelectedLines} from './domain/joinLines';
import {useLineSelection} from './hooks/useLineSelection';
import {usePictureSave} from './hooks/usePictureSave';
import {useRecognisedLines} from './hooks/useRecognisedLines';
import {usePictureSelectStyles} from './styles/pictureSelectStyles';

export function PictureSelectScreen({
  navigation,
  route,
}: ScreenProps<'PictureSelect'>): ReactElement {
  const {image, source} = route.params;
  const sharedStyles = useSharedStyles();
  const styles = usePictureSelectStyles();
  const imageUri = useRuntime().services.fileStore.getUri(image.fileName);
  const {isRecognising, lines} = useRecognisedLines(imageUri);
  const {selectedIndexes, isAllSelected, toggleLine, toggleAll} =
    useLineSelection(lines.length);
  const savePassage = usePictureSave(image.fileName, source);
  const {pickImage} = useContentImport('replace');
  const zoom = useZoom();
  const hasLines = lines.length > 0;
  const selectedText = joinSelectedLines(lines, selectedIndexes);

  function retakePicture(): void {
    pickImage(source === 'camera' ? 'camera' : 'photo');
  }

  const selectAllButton = hasLines && (
    <Button
      isCompact
      variant="text"
      label={isAllSelected ? 'Clear' : 'Select all'}
      onPress={toggleAll}
      style={styles.selectAllButton}
    />
  );
  const footer = hasLines && (
    <SelectionBar
      selectedCount={selectedIndexes.size}
      lineCount={lines.length}
      selectedText={selectedText}
      zoom={zoom}
      onRetake={retakePicture}
      onRead={() => savePassage(selectedText)}
    />
  );

  return (
    <ScreenLayout
      header={
        <TopBar
          title="Choose lines"
          onBack={navigation.goBack}
          actions={selectAllButton}
        />
      }
      footer={footer}
    >
      {isRecognising || hasLines ? (
        <View style={sharedStyles.fill}>
          <ZoomableImage
            uri={imageUri}
            label="Your picture"
            imageSize={image}
            zoom={zoom}
            renderOverlay={pixelScale => (
              <LineOverlay
                lines={lines}
                selectedIndexes={selectedIndexes}
                imageSize={image}
                pixelScale={pixelScale}
                onToggle={toggleLine}
              />
            )}
          />
          {isRecognising && (
            <View style={styles.spinnerOverlay}>
              <View style={sharedStyles.card}>
                <Spinner label="Looking for Chinese text…" />
              </View>
            </View>
          )}
        </View>
      ) : (
        <StatusMessage
          icon="text-recognition"
          title="No Chinese text found in this picture"
          message="Try again closer to the text, in good light, with the page held straight."
        >
          <Button label="Retake" onPress={retakePicture} />
        </StatusMessage>
      )}
    </ScreenLayout>
  );
}
