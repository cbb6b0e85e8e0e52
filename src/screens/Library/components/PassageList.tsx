import {type ReactElement, useCallback, useState} from 'react';
import type {ListRenderItem} from 'react-native';
import Animated from 'react-native-reanimated';
import {StatusMessage} from '../../../design-system/components/StatusMessage';
import {LAYOUT_ANIMATION} from '../../../design-system/motion';
import type {PassageSummary} from '../../../storage/types';
import {useLibrary} from '../../../stores/runtimeContext';
import {useLibraryStyles} from '../styles/libraryStyles';
import {PassageRow} from './PassageRow';
import {RenameDialog} from './RenameDialog';

/** Enough rows to fill a tall phone. */
const INITIAL_ROW_COUNT = 7;
/** In screens: the visible one and one on each side. */
const WINDOW_SIZE = 3;

export function PassageList({
  onOpen,
}: {
  onOpen(summary: PassageSummary): void;
}): ReactElement {
  const styles = useLibraryStyles();
  const summaries = useLibrary(state => state.summaries);
  const loadNextPage = useLibrary(state => state.loadNextPage);
  const deletePassage = useLibrary(state => state.deletePassage);
  const [renameTarget, setRenameTarget] = useState<PassageSummary | null>(null);

  // At most one row shows its Delete button.
  const [swipedId, setSwipedId] = useState<string | null>(null);

  const recordSwipe = useCallback((passageId: string, isOpen: boolean) => {
    if (isOpen) {
      setSwipedId(passageId);
    } else {
      setSwipedId(currentId => (currentId === passageId ? null : currentId));
    }
  }, []);

  const renderRow: ListRenderItem<PassageSummary> = useCallback(
    ({item}) => (
      <PassageRow
        summary={item}
        isSwipedOpen={item.id === swipedId}
        onSwipe={recordSwipe}
        onOpen={onOpen}
        onRename={setRenameTarget}
        onDelete={deletePassage}
      />
    ),
    [deletePassage, onOpen, recordSwipe, swipedId],
  );

  return (
    <>
      {summaries.length === 0 ? (
        <StatusMessage
          icon="text-search"
          title="No passages found"
          message="Try a shorter search. Simplified and traditional characters both work."
        />
      ) : (
        <Animated.FlatList
          data={summaries}
          renderItem={renderRow}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={WINDOW_SIZE}
          onEndReached={loadNextPage}
          itemLayoutAnimation={LAYOUT_ANIMATION}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.listContent}
        />
      )}
      {renameTarget && (
        <RenameDialog
          summary={renameTarget}
          onClose={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}
