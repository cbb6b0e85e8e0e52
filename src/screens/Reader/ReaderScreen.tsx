import {useFocusEffect} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {useStore} from 'zustand';
import {ScreenLayout} from '../../components/ScreenLayout';
import {IconButton} from '../../design-system/components/IconButton';
import {TopBar} from '../../design-system/components/TopBar';
import type {ScreenProps} from '../../navigation/routes';
import {useRuntime} from '../../stores/runtimeContext';
import {ReaderBanners} from './components/ReaderBanners';
import {ReaderPage} from './components/ReaderPage';
import {ReaderToolbar} from './components/ReaderToolbar';
import {usePanel} from './hooks/usePanel';
import {ReaderContext} from './store/readerContext';
import {createReaderSession} from './store/readerSession';

export function ReaderScreen({
  navigation,
  route,
}: ScreenProps<'Reader'>): ReactElement {
  const {passageId, isTruncated = false} = route.params;
  const runtime = useRuntime();
  const [session] = useState(() => createReaderSession(runtime, passageId));
  const passage = useStore(session.store, state => state.passage);
  const hasDictionaryError = useStore(
    session.store,
    state => state.hasDictionaryError,
  );
  const panelState = usePanel();
  const imageFileName = passage?.imageFileName;

  useFocusEffect(
    useCallback(() => {
      session.openPassage();
      return () => {
        session.closePassage();
      };
    }, [session]),
  );

  function openEditor(): void {
    if (passage) {
      navigation.navigate('Editor', {
        passageId,
        title: passage.title,
        text: passage.text,
      });
    }
  }

  const actions = (
    <>
      {imageFileName ? (
        <IconButton
          icon="image-outline"
          label="View source picture"
          onPress={() =>
            navigation.navigate('SourcePicture', {fileName: imageFileName})
          }
        />
      ) : null}
      {!hasDictionaryError && (
        <IconButton
          icon="export-variant"
          size={22}
          label="Copy or share"
          onPress={() => panelState.togglePanel('share')}
        />
      )}
    </>
  );

  return (
    <ReaderContext value={session}>
      <ScreenLayout
        header={
          <TopBar
            title={passage?.title ?? ''}
            onBack={navigation.goBack}
            actions={actions}
          />
        }
        footer={<ReaderToolbar {...panelState} onEdit={openEditor} />}
      >
        <ReaderBanners
          isTruncated={isTruncated}
          onDismissTruncation={() => navigation.setParams({isTruncated: false})}
        />
        <ReaderPage />
      </ScreenLayout>
    </ReaderContext>
  );
}
