import type {ReactElement} from 'react';
import {RowGroup} from '../../../design-system/components/RowGroup';
import {useSettings} from '../../../stores/runtimeContext';
import {PRONUNCIATION_LABELS} from '../../../text/readingFormat';
import {ChoiceRow, SwitchRow} from './SettingRows';

export function PronunciationSettings(): ReactElement {
  const {settings, updateSettings} = useSettings();
  return (
    <RowGroup title="Pronunciation">
      <ChoiceRow
        label="Default"
        optionLabels={PRONUNCIATION_LABELS}
        value={settings.defaultPronunciation}
        onChange={defaultPronunciation =>
          updateSettings({defaultPronunciation})
        }
      />
      <ChoiceRow
        label="Notation"
        optionLabels={{pinyin: 'Pinyin', zhuyin: 'Zhuyin'}}
        value={settings.mandarinNotation}
        onChange={mandarinNotation => updateSettings({mandarinNotation})}
      />
      {settings.mandarinNotation === 'pinyin' && (
        <ChoiceRow
          label="Pinyin tones"
          optionLabels={{marks: 'Marks', numbers: 'Numbers'}}
          value={settings.toneStyle}
          onChange={toneStyle => updateSettings({toneStyle})}
        />
      )}
      <SwitchRow
        label="Tone colours"
        value={settings.toneColours}
        onChange={toneColours => updateSettings({toneColours})}
      />
      <SwitchRow
        label="Taiwan readings"
        value={settings.taiwanReadings}
        onChange={taiwanReadings => updateSettings({taiwanReadings})}
      />
    </RowGroup>
  );
}
