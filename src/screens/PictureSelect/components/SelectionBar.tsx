import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {BottomBar} from '../../../design-system/components/BottomBar';
import {Button} from '../../../design-system/components/Button';
import {ZoomButton} from '../../../design-system/components/ZoomButton';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import {useIsShortScreen} from '../../../design-system/useIsShortScreen';
import type {Zoom} from '../../../design-system/useZoom';
import {usePictureSelectStyles} from '../styles/pictureSelectStyles';

interface SelectionBarProps {
  selectedCount: number;
  lineCount: number;
  selectedText: string;
  zoom: Zoom;
  onRetake(): void;
  onRead(): void;
}

export function SelectionBar({
  selectedCount,
  lineCount,
  selectedText,
  zoom,
  onRetake,
  onRead,
}: SelectionBarProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = usePictureSelectStyles();
  const isShortScreen = useIsShortScreen();
  const hasSelection = selectedCount > 0;
  return (
    <BottomBar style={[styles.bar, isShortScreen && styles.sideBySideBar]}>
      <View style={styles.summaryRow}>
        <View style={styles.summary}>
          <AppText variant="caption" color="mutedText">
            {selectedCount} of {lineCount} {lineCount === 1 ? 'line' : 'lines'}
          </AppText>
          <AppText
            color={hasSelection ? 'text' : 'mutedText'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {hasSelection
              ? selectedText.replace(/\n+/g, ' · ')
              : 'Tap the lines you want to read'}
          </AppText>
        </View>
        <ZoomButton zoom={zoom} />
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label="Retake"
          onPress={onRetake}
          style={styles.actionButton}
        />
        <Button
          isCompact
          label="Read selected"
          disabled={!hasSelection}
          onPress={onRead}
          style={[styles.actionButton, !isShortScreen && sharedStyles.fill]}
        />
      </View>
    </BottomBar>
  );
}
