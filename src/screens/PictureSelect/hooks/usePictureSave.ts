import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import type {AppNavigation} from '../../../navigation/routes';
import type {PassageSource} from '../../../storage/types';
import {useRuntime} from '../../../stores/runtimeContext';
import {validatePassageText} from '../../../text/passageText';

/**
 * Returns the function that saves text as a passage with this image. If the
 * screen closes and no passage was saved, the image is deleted.
 */
export function usePictureSave(
  imageFileName: string,
  source: PassageSource,
): (text: string) => void {
  const navigation = useNavigation<AppNavigation>();
  const {imageFiles, libraryStore, snackbarStore} = useRuntime();
  const startedSave = useRef<Promise<void> | null>(null);

  useEffect(
    () => () => {
      Promise.resolve(startedSave.current).then(() =>
        imageFiles.deleteIfOrphan(imageFileName),
      );
    },
    [imageFileName, imageFiles],
  );

  return selectedText => {
    const {showMessage, showWriteFailure} = snackbarStore.getState();
    const validation = validatePassageText(selectedText);
    if (!validation.isValid) {
      showMessage(validation.message);
      return;
    }
    const {text, isTruncated} = validation;
    // A double tap finds the first save here and starts no other.
    startedSave.current ??= libraryStore
      .getState()
      .createPassage({text, source, imageFileName})
      .then(
        passageId => {
          if (navigation.isFocused()) {
            navigation.replace('Reader', {passageId, isTruncated});
          }
        },
        () => {
          startedSave.current = null;
          showWriteFailure();
        },
      );
  };
}
