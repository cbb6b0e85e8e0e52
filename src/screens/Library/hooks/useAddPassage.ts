import {useNavigation} from '@react-navigation/native';
import {useSingleFlight} from '../../../hooks/useSingleFlight';
import type {AppNavigation} from '../../../navigation/routes';
import {useContentImport} from '../../../navigation/useContentImport';
import type {PassageSource} from '../../../storage/types';
import {useRuntime} from '../../../stores/runtimeContext';

/** Returns the handler of the four input buttons. */
export function useAddPassage(): (source: PassageSource) => void {
  const navigation = useNavigation<AppNavigation>();
  const {clipboard} = useRuntime().services;
  const {openContent, pickImage} = useContentImport('push');
  const pasteClipboard = useSingleFlight(async () =>
    openContent(await clipboard.readContent(), 'paste'),
  );

  return source => {
    // The second tap of a double tap can arrive while the next screen slides in.
    if (!navigation.isFocused()) {
      return;
    }
    if (source === 'paste') {
      pasteClipboard();
    } else if (source === 'typed') {
      navigation.navigate('Editor');
    } else {
      pickImage(source);
    }
  };
}
