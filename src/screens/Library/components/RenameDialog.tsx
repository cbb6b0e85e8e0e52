import {type ReactElement, useRef, useState} from 'react';
import type {TextInput} from 'react-native';
import {AppTextInput} from '../../../design-system/components/AppTextInput';
import {Dialog} from '../../../design-system/components/Dialog';
import {FieldError} from '../../../design-system/components/FieldError';
import type {PassageSummary} from '../../../storage/types';
import {useLibrary} from '../../../stores/runtimeContext';
import {WRITE_FAILED_MESSAGE} from '../../../stores/snackbarStore';
import {convertToSingleLine, findTitleError} from '../../../text/passageText';
import {useLibraryStyles} from '../styles/libraryStyles';

interface RenameDialogProps {
  summary: PassageSummary;
  onClose(): void;
}

export function RenameDialog({
  summary,
  onClose,
}: RenameDialogProps): ReactElement {
  const styles = useLibraryStyles();
  const renamePassage = useLibrary(state => state.renamePassage);
  const inputRef = useRef<TextInput>(null);
  const [input, setInput] = useState(summary.title);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeInput(newInput: string): void {
    setInput(newInput);
    setErrorMessage(null);
  }

  function saveTitle(): void {
    const title = convertToSingleLine(input);
    const titleError = findTitleError(title);
    setErrorMessage(titleError);
    if (!titleError) {
      renamePassage(summary.id, title).then(onClose, () =>
        setErrorMessage(WRITE_FAILED_MESSAGE),
      );
    }
  }

  // Android ignores autoFocus inside a modal, so the field is focused once it is shown.
  return (
    <Dialog
      title="Rename passage"
      confirmLabel="Save"
      onConfirm={saveTitle}
      onCancel={onClose}
      onShow={() => inputRef.current?.focus()}
    >
      <AppTextInput
        ref={inputRef}
        aria-label="Title"
        placeholder="Title"
        enterKeyHint="done"
        selectTextOnFocus
        value={input}
        onChangeText={changeInput}
        onSubmitEditing={saveTitle}
        style={styles.titleInput}
      />
      {errorMessage !== null && <FieldError message={errorMessage} />}
    </Dialog>
  );
}
