import RNFS from 'react-native-fs';
import type {ReadDirItem} from 'react-native-fs';

/** Relative to `DocumentDirectoryPath`, which is also nitro-sqlite's base path. */
export const DATA_DIRECTORY_NAME = 'headnote';

/** Deletes a file or a directory tree. `RNFS.unlink` rejects a missing `path`. */
export async function deleteIfExists(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}

/** Returns no entries if the directory at `path` is missing. */
export async function listDirectory(path: string): Promise<ReadDirItem[]> {
  return (await RNFS.exists(path)) ? RNFS.readDir(path) : [];
}
