import {AppState} from 'react-native';
import RNFS from 'react-native-fs';
import type {IncomingContent} from '../../services/types';
import {deleteIfExists, listDirectory} from '../fileSystem';
import type {Inbox} from './types';

/** ShareInbox.kt names each file `<timestamp>-<uuid>.<text|image|unreadable>`. */
const INBOX_DIRECTORY = `${RNFS.CachesDirectoryPath}/share-inbox`;

async function readInboxFile(path: string): Promise<IncomingContent> {
  if (path.endsWith('.text')) {
    return {type: 'text', text: await RNFS.readFile(path)};
  }
  if (path.endsWith('.image')) {
    return {type: 'imageFile', uri: `file://${path}`};
  }
  return {type: 'unreadable'};
}

/** Items from Android's share sheet and text-selection menu. */
export function createFileInbox(onChange: () => void): Inbox {
  // ShareActivity writes the file and then resumes MainActivity.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      onChange();
    }
  });

  return {
    async listItems() {
      const files = await listDirectory(INBOX_DIRECTORY);
      return files
        .map(file => file.path)
        .sort()
        .map(path => ({
          readContent: () => readInboxFile(path),
          discard: () => deleteIfExists(path),
        }));
    },
  };
}
