import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PageColourPicker} from '../../../components/PageColourPicker';
import {AppText} from '../../../design-system/components/AppText';
import {SegmentedControl} from '../../../design-system/components/SegmentedControl';
import {useTheme} from '../../../design-system/themeContext';
import {MAX_BAR_FONT_SCALE} from '../../../design-system/tokens';
import {useIsShortScreen} from '../../../design-system/useIsShortScreen';
import {MAX_FONT_SIZE, MIN_FONT_SIZE} from '../../../storage/settings';
import {useSettings} from '../../../stores/runtimeContext';
import {getNotationName} from '../../../text/readingFormat';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {panelStyles} from '../styles/panelStyles';

const HARD_WORD_LABELS = {
  off: 'Off',
  rare: 'Rare',
  uncommon: 'Uncommon',
  most: 'Most',
};
const LABEL_PROPS = {
  variant: 'detail',
  color: 'mutedText',
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

export function DisplayPanel(): ReactElement {
  const {colors} = useTheme();
  const {settings, updateSettings} = useSettings();
  const isShortScreen = useIsShortScreen();
  const rowStyle = [panelStyles.row, isShortScreen && panelStyles.halfRow];
  const hardWordLabel = `Always show ${getNotationName(useReaderOptions())} on harder words`;
  return (
    <>
      <View style={isShortScreen && panelStyles.sideBySide}>
        <View style={rowStyle}>
          <AppText {...LABEL_PROPS} style={panelStyles.rowLabel}>
            Size
          </AppText>
          <AppText aria-hidden variant="detail" allowFontScaling={false}>
            字
          </AppText>
          <Slider
            accessibilityLabel="Text size"
            minimumValue={MIN_FONT_SIZE}
            maximumValue={MAX_FONT_SIZE}
            step={1}
            tapToSeek
            value={settings.fontSize}
            onValueChange={fontSize =>
              updateSettings({fontSize: Math.round(fontSize)})
            }
            minimumTrackTintColor={colors.accentIcon}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.accentIcon}
            style={panelStyles.slider}
          />
          <AppText
            aria-hidden
            allowFontScaling={false}
            style={panelStyles.largeSample}
          >
            字
          </AppText>
          <AppText {...LABEL_PROPS} style={panelStyles.sizeValue}>
            {settings.fontSize}
          </AppText>
        </View>
        <View style={rowStyle}>
          <AppText {...LABEL_PROPS} style={panelStyles.rowLabel}>
            Page
          </AppText>
          <PageColourPicker />
        </View>
      </View>
      <AppText {...LABEL_PROPS} style={panelStyles.caption}>
        {hardWordLabel}
      </AppText>
      <SegmentedControl
        label={hardWordLabel}
        optionLabels={HARD_WORD_LABELS}
        value={settings.hardWordLevel}
        onChange={hardWordLevel => updateSettings({hardWordLevel})}
      />
    </>
  );
}
