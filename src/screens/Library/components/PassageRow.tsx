import {memo, type ReactElement, useEffect, useRef} from 'react';
import type {AccessibilityActionEvent} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../../design-system/components/AppText';
import {Icon} from '../../../design-system/components/Icon';
import {Touchable} from '../../../design-system/components/Touchable';
import type {PassageSummary} from '../../../storage/types';
import {formatOpenedDate} from '../domain/openedDate';
import {usePassageRowStyles} from '../styles/passageRowStyles';
import {PassageCard} from './PassageCard';
import {SOURCE_DETAILS} from './sourceDetails';

interface PassageRowProps {
  summary: PassageSummary;
  isSwipedOpen: boolean;
  onSwipe(passageId: string, isOpen: boolean): void;
  onOpen(summary: PassageSummary): void;
  onRename(summary: PassageSummary): void;
  onDelete(summary: PassageSummary): void;
}

const ACCESSIBILITY_ACTIONS = [
  {name: 'activate'},
  {name: 'rename', label: 'Rename'},
  {name: 'delete', label: 'Delete'},
];

function PassageRowView({
  summary,
  isSwipedOpen,
  onSwipe,
  onOpen,
  onRename,
  onDelete,
}: PassageRowProps): ReactElement {
  const styles = usePassageRowStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const {title, excerpt, source, openedAt, progress} = summary;
  const openedDate = formatOpenedDate(new Date(openedAt), new Date());
  const progressHint =
    progress > 0 ? `, ${Math.round(progress * 100)}% read` : '';

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwipedOpen ? () => swipeable?.close() : undefined;
  }, [isSwipedOpen]);

  function runAccessibilityAction({
    nativeEvent: {actionName},
  }: AccessibilityActionEvent): void {
    const handlers: Record<string, typeof onOpen> = {
      activate: onOpen,
      rename: onRename,
      delete: onDelete,
    };
    handlers[actionName](summary);
  }

  function renderDeleteAction(): ReactElement {
    return (
      <Touchable
        aria-label={`Delete ${title}`}
        aria-hidden={!isSwipedOpen}
        tabIndex={isSwipedOpen ? 0 : -1}
        onPress={() => {
          onSwipe(summary.id, false);
          onDelete(summary);
        }}
        style={styles.deleteAction}
      >
        <Icon name="trash-can-outline" color="buttonText" />
        <AppText variant="caption" color="buttonText">
          Delete
        </AppText>
      </Touchable>
    );
  }

  // Unlike React Native's Pressable, this one is cancelled when the swipe starts.
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={8}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={() => onSwipe(summary.id, true)}
      onSwipeableClose={() => onSwipe(summary.id, false)}
      containerStyle={styles.row}
      childrenContainerStyle={styles.swipeContent}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={title}
        accessibilityHint={`${SOURCE_DETAILS[source].description}, opened ${openedDate}${progressHint}. ${excerpt}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        onPress={() =>
          isSwipedOpen ? onSwipe(summary.id, false) : onOpen(summary)
        }
        onLongPress={() => onRename(summary)}
      >
        {({pressed}) => (
          <PassageCard
            summary={summary}
            openedDate={openedDate}
            isPressed={pressed}
          />
        )}
      </Pressable>
    </ReanimatedSwipeable>
  );
}

export const PassageRow = memo(PassageRowView);
