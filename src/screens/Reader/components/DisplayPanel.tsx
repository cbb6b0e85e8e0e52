import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PageColourPicker} from '../../../components/PageColourPicker';
import {AppText} from '../../../design-system/components/AppText';
import {SegmentedControl} from '../../../design-system/components/SegmentedControl';
import {MAX_BAR_FONT_SCALE} from '../../../design-system/tokens';
import {useIsShortScreen} from '../../../design-system/useIsShortScreen';
import {useSettings} from '../../../stores/runtimeContext';
import {getNotationName} from '../../../text/readingFormat';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {panelStyles} from '../styles/panelStyles';
import {FontSizeSlider} from './FontSizeSlider';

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
          <FontSizeSlider />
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
        isFullWidth
        label={hardWordLabel}
        optionLabels={HARD_WORD_LABELS}
        value={settings.hardWordLevel}
        onChange={hardWordLevel => updateSettings({hardWordLevel})}
      />
    </>
  );
}
