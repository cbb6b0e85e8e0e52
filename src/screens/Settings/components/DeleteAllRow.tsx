import {type ReactElement, useState} from 'react';
import {AppText} from '../../../design-system/components/AppText';
import {Dialog} from '../../../design-system/components/Dialog';
import {Touchable} from '../../../design-system/components/Touchable';
import {useLibrary} from '../../../stores/runtimeContext';
import {settingsStyles} from '../styles/settingsStyles';

export function DeleteAllRow(): ReactElement {
  const deleteAllPassages = useLibrary(state => state.deleteAllPassages);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    deleteAllPassages();
  }

  return (
    <>
      <Touchable
        onPress={() => setIsConfirming(true)}
        style={settingsStyles.row}
      >
        <AppText color="errorText">Delete all passages</AppText>
      </Touchable>
      {isConfirming && (
        <Dialog
          title="Delete all passages?"
          message="Every passage and its picture will be removed from this phone. This can’t be undone."
          confirmLabel="Delete all"
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
