import {type ReactElement, useState} from 'react';
import Animated from 'react-native-reanimated';
import {
  PAGE_COLOUR_LABELS,
  PageColourPicker,
} from '../../../components/PageColourPicker';
import {RowGroup} from '../../../design-system/components/RowGroup';
import {REVEAL_ANIMATION} from '../../../design-system/motion';
import {useSetting, useSettings} from '../../../stores/runtimeContext';
import {settingsStyles} from '../styles/settingsStyles';
import {LinkRow, SwitchRow} from './SettingRows';

function PageColourRow(): ReactElement {
  const pageColour = useSetting('pageColour');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <LinkRow
        label="Page colour"
        value={PAGE_COLOUR_LABELS[pageColour]}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View
          entering={REVEAL_ANIMATION}
          style={settingsStyles.expandedContent}
        >
          <PageColourPicker />
        </Animated.View>
      )}
    </>
  );
}

export function ReadingSettings(): ReactElement {
  const {settings, updateSettings} = useSettings();
  return (
    <RowGroup title="Reading">
      <SwitchRow
        label="Show Chinese definition"
        value={settings.showChineseDefinition}
        onChange={showChineseDefinition =>
          updateSettings({showChineseDefinition})
        }
      />
      <SwitchRow
        label="Show English"
        value={settings.showEnglish}
        onChange={showEnglish => updateSettings({showEnglish})}
      />
      <PageColourRow />
    </RowGroup>
  );
}
