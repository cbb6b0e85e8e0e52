import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {useTheme} from '../../../design-system/themeContext';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from '../../../storage/settings';
import {useSettings} from '../../../stores/runtimeContext';
import {clampValue} from '../domain/clampValue';
import {panelStyles} from '../styles/panelStyles';

/** VoiceOver reaches the slider's wrapper view, which only reports these actions. */
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function FontSizeSlider(): ReactElement {
  const {colors} = useTheme();
  const {
    settings: {fontSize},
    updateSettings,
  } = useSettings();

  function setFontSize(value: number): void {
    updateSettings({
      fontSize: clampValue(Math.round(value), MIN_FONT_SIZE, MAX_FONT_SIZE),
    });
  }

  return (
    <Slider
      accessibilityRole="adjustable"
      accessibilityLabel="Text size"
      accessibilityValue={{text: `${fontSize} points`}}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        setFontSize(
          fontSize + (nativeEvent.actionName === 'increment' ? 1 : -1),
        )
      }
      minimumValue={MIN_FONT_SIZE}
      maximumValue={MAX_FONT_SIZE}
      step={1}
      tapToSeek
      value={fontSize}
      onValueChange={setFontSize}
      minimumTrackTintColor={colors.accentIcon}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.accentIcon}
      style={panelStyles.slider}
    />
  );
}
