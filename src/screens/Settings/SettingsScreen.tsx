import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {ScreenLayout} from '../../components/ScreenLayout';
import {AppText} from '../../design-system/components/AppText';
import {RowGroup} from '../../design-system/components/RowGroup';
import {TopBar} from '../../design-system/components/TopBar';
import type {ScreenProps} from '../../navigation/routes';
import {DeleteAllRow} from './components/DeleteAllRow';
import {LiveSample} from './components/LiveSample';
import {PronunciationSettings} from './components/PronunciationSettings';
import {ReadingSettings} from './components/ReadingSettings';
import {LinkRow} from './components/SettingRows';
import {settingsStyles} from './styles/settingsStyles';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  return (
    <ScreenLayout
      header={<TopBar title="Settings" onBack={navigation.goBack} />}
    >
      <ScrollView contentContainerStyle={settingsStyles.scrollContent}>
        <LiveSample />
        <PronunciationSettings />
        <ReadingSettings />
        <RowGroup title="Headnote">
          <LinkRow
            label="About and licences"
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllRow />
        </RowGroup>
        <AppText
          variant="detail"
          color="mutedText"
          style={settingsStyles.footnote}
        >
          Your passages stay on this phone.
        </AppText>
      </ScrollView>
    </ScreenLayout>
  );
}
