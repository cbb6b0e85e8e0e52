import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useSingleFlight} from '../hooks/useSingleFlight';
import type {IncomingContent, PickerSource} from '../services/types';
import type {PassageSource} from '../storage/types';
import {importContent} from '../stores/importContent';
import {useRuntime} from '../stores/runtimeContext';
import type {AppNavigation} from './routes';

interface ContentImport {
  openContent(content: IncomingContent, source: PassageSource): Promise<void>;
  pickImage(source: PickerSource): Promise<void>;
}

/**
 * Imports content and opens the screen that follows. `imageTransition` says
 * whether Picture Select opens above the current screen or replaces it.
 */
export function useContentImport(
  imageTransition: 'push' | 'replace',
): ContentImport {
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();

  const openContent = useCallback(
    async (content: IncomingContent, source: PassageSource) => {
      const result = await importContent(runtime, content);
      if (result.type === 'passage') {
        const {passageId, isTruncated} = result;
        navigation.push('Reader', {passageId, isTruncated});
      } else if (result.type === 'image') {
        navigation[imageTransition]('PictureSelect', {
          image: result.image,
          source,
        });
      } else {
        runtime.snackbarStore.getState().showMessage(result.message);
      }
    },
    [imageTransition, navigation, runtime],
  );

  const pickImage = useSingleFlight(async (source: PickerSource) => {
    const result = await runtime.services.imagePicker
      .pickImage(source)
      .catch(() => ({type: 'unreadable'}) as const);
    if (result.type === 'denied') {
      navigation.navigate('Permission', {
        problem: source === 'camera' ? 'cameraDenied' : 'photosDenied',
      });
    } else if (result.type === 'noCamera') {
      navigation.navigate('Permission', {problem: 'noCamera'});
    } else if (result.type !== 'cancelled') {
      await openContent(result, source);
    }
  });

  return {openContent, pickImage};
}
