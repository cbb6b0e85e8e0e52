import type {ImageContent, IncomingContent} from '../services/types';
import {
  MAX_IMAGE_MEGABYTES,
  MAX_IMAGE_MEGAPIXELS,
  type StoredImage,
} from '../storage/imageFiles';
import {validatePassageText} from '../text/passageText';
import type {Runtime} from './runtime';
import {WRITE_FAILED_MESSAGE} from './snackbarStore';

export type ImportResult =
  | {type: 'passage'; passageId: string; isTruncated: boolean}
  | {type: 'image'; image: StoredImage}
  | {type: 'rejected'; message: string};

const REJECTION_MESSAGES = {
  empty: 'Nothing to paste. Copy some Chinese text or a screenshot first.',
  unreadable: 'That couldn’t be opened. Try other text or another picture.',
  corrupt: 'This picture couldn’t be opened. Try another one.',
  tooLarge: `This picture is too large. The limit is ${MAX_IMAGE_MEGABYTES} MB and ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
  writeFailed: WRITE_FAILED_MESSAGE,
};

function createRejection(
  reason: keyof typeof REJECTION_MESSAGES,
): ImportResult {
  return {type: 'rejected', message: REJECTION_MESSAGES[reason]};
}

async function importText(
  runtime: Runtime,
  input: string,
): Promise<ImportResult> {
  if (input.trim() === '') {
    return createRejection('empty');
  }
  const validation = validatePassageText(input);
  if (!validation.isValid) {
    return {type: 'rejected', message: validation.message};
  }
  const {text, isTruncated} = validation;
  const passageId = await runtime.libraryStore
    .getState()
    .createPassage({text, source: 'paste'});
  return {type: 'passage', passageId, isTruncated};
}

async function importImage(
  runtime: Runtime,
  content: ImageContent,
): Promise<ImportResult> {
  const result = await runtime.imageFiles.importImage(content);
  return result.type === 'stored'
    ? {type: 'image', image: result.image}
    : createRejection(result.type);
}

/** The one validated path for the clipboard, the pickers and other apps. Never rejects. */
export async function importContent(
  runtime: Runtime,
  content: IncomingContent,
): Promise<ImportResult> {
  try {
    switch (content.type) {
      case 'text':
        return await importText(runtime, content.text);
      case 'imageData':
      case 'imageFile':
        return await importImage(runtime, content);
      default:
        return createRejection(content.type);
    }
  } catch {
    return createRejection('writeFailed');
  }
}
