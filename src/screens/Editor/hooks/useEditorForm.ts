import {useRef, useState} from 'react';
import type {RouteParams} from '../../../navigation/routes';
import type {EditorFields} from '../../../storage/draftRepository';
import {useRuntime} from '../../../stores/runtimeContext';
import {
  convertToSingleLine,
  findTitleError,
  validatePassageText,
} from '../../../text/passageText';
import {useEditorDraft} from './useEditorDraft';

interface EditorForm {
  fields: EditorFields;
  errorMessage: string | null;
  hasUnsavedChanges: boolean;
  /** Set once the passage is stored. */
  savedPassage: RouteParams['Reader'] | null;
  changeFields(changes: Partial<EditorFields>): void;
  savePassage(): void;
  deleteDraft(): void;
}

export function useEditorForm(original: RouteParams['Editor']): EditorForm {
  const {libraryStore, snackbarStore} = useRuntime();
  const {fields, isChanged, setFields, deleteDraft} = useEditorDraft(
    original?.passageId ?? null,
    {title: original?.title ?? '', text: original?.text ?? ''},
  );
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [savedPassage, setSavedPassage] =
    useState<EditorForm['savedPassage']>(null);
  // Stays true after a successful save, so that a double tap stores one passage.
  const isSubmitted = useRef(false);

  async function storePassage(title: string, text: string): Promise<string> {
    const {createPassage, editPassage} = libraryStore.getState();
    if (!original) {
      return createPassage({title, text, source: 'typed'});
    }
    await editPassage(original.passageId, title, text);
    return original.passageId;
  }

  async function savePassage(): Promise<void> {
    const title = convertToSingleLine(fields.title);
    const titleError = title === '' ? null : findTitleError(title);
    const validation = validatePassageText(fields.text);
    setErrorMessage(validation.isValid ? titleError : validation.message);
    if (!validation.isValid || titleError || isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    try {
      const passageId = await storePassage(title, validation.text);
      deleteDraft();
      setSavedPassage({passageId, isTruncated: validation.isTruncated});
    } catch {
      isSubmitted.current = false;
      snackbarStore.getState().showWriteFailure();
    }
  }

  return {
    fields,
    errorMessage,
    hasUnsavedChanges: isChanged && !savedPassage,
    savedPassage,
    savePassage,
    deleteDraft,
    changeFields(changes) {
      setFields({...fields, ...changes});
      setErrorMessage(null);
    },
  };
}
