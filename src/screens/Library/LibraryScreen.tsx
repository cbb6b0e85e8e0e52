import {type ReactElement, useCallback} from 'react';
import {ScreenLayout} from '../../components/ScreenLayout';
import type {ScreenProps} from '../../navigation/routes';
import type {PassageSummary} from '../../storage/types';
import {useLibrary} from '../../stores/runtimeContext';
import {EmptyLibrary} from './components/EmptyLibrary';
import {LibraryHeader} from './components/LibraryHeader';
import {PassageList} from './components/PassageList';
import {SourceBar} from './components/SourceBar';
import {useAddPassage} from './hooks/useAddPassage';
import {useIncomingShares} from './hooks/useIncomingShares';

export function LibraryScreen({
  navigation,
}: ScreenProps<'Library'>): ReactElement {
  const isEmpty = useLibrary(
    state => state.summaries.length === 0 && state.appliedQuery === '',
  );
  const addPassage = useAddPassage();
  // The Library is the root of the stack, so it stays mounted under every other screen.
  useIncomingShares();

  const openPassage = useCallback(
    ({id}: PassageSummary) => {
      if (navigation.isFocused()) {
        navigation.navigate('Reader', {passageId: id});
      }
    },
    [navigation],
  );

  return (
    <ScreenLayout
      header={
        <LibraryHeader
          isLibraryEmpty={isEmpty}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
      }
      footer={!isEmpty && <SourceBar onAddPassage={addPassage} />}
    >
      {isEmpty ? (
        <EmptyLibrary onAddPassage={addPassage} />
      ) : (
        <PassageList onOpen={openPassage} />
      )}
    </ScreenLayout>
  );
}
