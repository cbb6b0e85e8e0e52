import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {Dialog} from '../../../design-system/components/Dialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  onDiscard(): void;
}

/** Asks before the back button, Android's back gesture or iOS's swipe discards an edit. */
export function DiscardGuard({
  hasUnsavedChanges,
  onDiscard,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({data}) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) {
    return null;
  }
  return (
    <Dialog
      title="Discard changes?"
      message="What you typed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
