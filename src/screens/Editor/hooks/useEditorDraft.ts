import {useEffect, useRef, useState} from 'react';
import type {EditorFields} from '../../../storage/draftRepository';
import {useRuntime} from '../../../stores/runtimeContext';

const DRAFT_SAVE_DELAY_MS = 300;

interface EditorDraft {
  fields: EditorFields;
  isChanged: boolean;
  setFields(fields: EditorFields): void;
  deleteDraft(): void;
}

/**
 * Holds the Editor's fields and a stored copy of them, which is restored if
 * the system closed the app during an edit. Only Save reports a failed write.
 */
export function useEditorDraft(
  passageId: string | null,
  initialFields: EditorFields,
): EditorDraft {
  const {drafts, snackbarStore} = useRuntime();
  const [editedFields, setEditedFields] = useState<EditorFields | null>(null);
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    drafts
      .getDraft(passageId)
      .then(storedFields => {
        if (storedFields) {
          setEditedFields(currentFields => currentFields ?? storedFields);
          snackbarStore.getState().showMessage('Your unsaved text is back');
        }
      })
      .catch(() => {});
  }, [drafts, passageId, snackbarStore]);

  function hasChanges({title, text}: EditorFields): boolean {
    return title !== initialFields.title || text !== initialFields.text;
  }

  function storeDraft(fields: EditorFields | null): void {
    drafts.setDraft(passageId, fields).catch(() => {});
  }

  return {
    fields: editedFields ?? initialFields,
    isChanged: editedFields !== null && hasChanges(editedFields),
    setFields(fields) {
      setEditedFields(fields);
      clearTimeout(saveTimer.current);
      saveTimer.current = setTimeout(
        () => storeDraft(hasChanges(fields) ? fields : null),
        DRAFT_SAVE_DELAY_MS,
      );
    },
    deleteDraft() {
      clearTimeout(saveTimer.current);
      storeDraft(null);
    },
  };
}
