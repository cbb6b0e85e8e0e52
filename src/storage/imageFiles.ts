import type {
  ImageContent,
  ImageSize,
  Services,
  SqlDatabase,
} from '../services/types';
import type {PassageRepository} from './types';
import {generateUuid} from './uuid';

export const MAX_IMAGE_MEGABYTES = 30;
export const MAX_IMAGE_MEGAPIXELS = 50;
const MAX_BYTE_COUNT = MAX_IMAGE_MEGABYTES * 1024 * 1024;
const MAX_PIXEL_COUNT = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const FILE_NAME_PREFIX = 'image-';

export interface StoredImage extends ImageSize {
  fileName: string;
}

export type ImageImportResult =
  {type: 'stored'; image: StoredImage} | {type: 'tooLarge'} | {type: 'corrupt'};

export interface ImageFiles {
  /** Leaves a file only if the result is `stored`. Rejects if the write fails. */
  importImage(content: ImageContent): Promise<ImageImportResult>;
  /** Never rejects: a file that remains is removed by `deleteOrphans`. */
  deleteIfOrphan(fileName: string): Promise<void>;
  /** Deletes every image that belongs to no passage. */
  deleteOrphans(): Promise<void>;
}

function getExtension(content: ImageContent): string {
  return content.type === 'imageData'
    ? content.extension
    : (content.uri.match(/\.(\w+)$/)?.[1] ?? 'jpg');
}

export function createImageFiles(
  services: Pick<Services, 'fileStore' | 'getImageSize'>,
  database: SqlDatabase,
  passages: PassageRepository,
): ImageFiles {
  const {fileStore} = services;

  async function writeImage(
    content: ImageContent,
    fileName: string,
  ): Promise<ImageImportResult> {
    if (content.type === 'imageData') {
      await fileStore.writeBase64(fileName, content.base64);
    } else {
      await fileStore.importFile(content.uri, fileName);
    }
    if ((await fileStore.getByteCount(fileName)) > MAX_BYTE_COUNT) {
      return {type: 'tooLarge'};
    }
    const size = await services
      .getImageSize(fileStore.getUri(fileName))
      .catch(() => null);
    if (!size) {
      return {type: 'corrupt'};
    }
    return size.width * size.height > MAX_PIXEL_COUNT
      ? {type: 'tooLarge'}
      : {type: 'stored', image: {fileName, ...size}};
  }

  async function deleteUnreferencedFiles(fileNames: string[]): Promise<void> {
    const referencedNames = new Set(await passages.listImageFileNames());
    const orphanNames = fileNames.filter(
      fileName => !referencedNames.has(fileName),
    );
    await Promise.all(
      orphanNames.map(fileName => fileStore.deleteFile(fileName)),
    );
  }

  async function deleteIfOrphan(fileName: string): Promise<void> {
    await deleteUnreferencedFiles([fileName]).catch(() => {});
  }

  return {
    deleteIfOrphan,

    async importImage(content) {
      const fileName = `${FILE_NAME_PREFIX}${await generateUuid(database)}.${getExtension(content)}`;
      let result: ImageImportResult | undefined;
      try {
        result = await writeImage(content, fileName);
        return result;
      } finally {
        if (result?.type !== 'stored') {
          await deleteIfOrphan(fileName);
        }
      }
    },

    async deleteOrphans() {
      const fileNames = await fileStore.listFiles();
      await deleteUnreferencedFiles(
        fileNames.filter(fileName => fileName.startsWith(FILE_NAME_PREFIX)),
      );
    },
  };
}
