import {type ReactElement, useCallback} from 'react';
import {ScrollView, View} from 'react-native';
import appManifest from '../../../app.json';
import {ScreenLayout} from '../../components/ScreenLayout';
import {AppLogo} from '../../design-system/components/AppLogo';
import {AppText} from '../../design-system/components/AppText';
import {RowGroup} from '../../design-system/components/RowGroup';
import {TopBar} from '../../design-system/components/TopBar';
import {useAsyncValue} from '../../hooks/useAsyncValue';
import type {ScreenProps} from '../../navigation/routes';
import {useRuntime} from '../../stores/runtimeContext';
import {SourceCredit} from './components/SourceCredit';
import {aboutStyles} from './styles/aboutStyles';

const SOURCE_STATUS_MESSAGES = {
  loading: 'Opening the dictionary…',
  failed:
    'The dictionary couldn’t be opened, so its credits can’t be shown. Your phone may be out of space.',
};

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const {loadDictionary} = useRuntime();
  const sources = useAsyncValue(
    useCallback(
      async () => (await loadDictionary()).listSources(),
      [loadDictionary],
    ),
  );

  return (
    <ScreenLayout header={<TopBar title="About" onBack={navigation.goBack} />}>
      <ScrollView contentContainerStyle={aboutStyles.scrollContent}>
        <View style={aboutStyles.identity}>
          <AppLogo size={80} />
          <AppText variant="title" style={aboutStyles.name}>
            {appManifest.displayName}
          </AppText>
          <AppText variant="detail" color="mutedText">
            Version {appManifest.version}
          </AppText>
        </View>
        <RowGroup title="Privacy">
          <AppText style={aboutStyles.paragraph}>
            Headnote works entirely on this phone. It has no account, no ads and
            no tracking, and it never uses the internet. Your passages and
            pictures are left out of cloud backups, so removing the app deletes
            them.
          </AppText>
        </RowGroup>
        <RowGroup title="Dictionary sources">
          {sources.status === 'loaded' ? (
            sources.value.map(source => (
              <SourceCredit key={source.name} source={source} />
            ))
          ) : (
            <AppText color="mutedText" style={aboutStyles.paragraph}>
              {SOURCE_STATUS_MESSAGES[sources.status]}
            </AppText>
          )}
        </RowGroup>
      </ScrollView>
    </ScreenLayout>
  );
}
