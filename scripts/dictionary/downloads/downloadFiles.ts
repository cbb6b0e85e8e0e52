import {join} from 'node:path';
import pMap from 'p-map';
import {writeFileAtomically} from '../writeFileAtomically';
import {computeSha256, findInvalidFiles, type SourceFile} from './manifest';

const CONCURRENCY = 6;
const REQUEST_TIMEOUT_MS = 300_000;

async function fetchContent(url: string): Promise<Uint8Array> {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`HTTP status=${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function downloadFile(
  file: SourceFile,
  directory: string,
): Promise<void> {
  const content = await fetchContent(file.url).catch((error: Error) => {
    const reason = error.cause instanceof Error ? error.cause : error;
    throw new Error(`Download failed for url=${file.url}: ${reason.message}`);
  });
  const sha256 = computeSha256(content);
  if (sha256 !== file.sha256) {
    throw new Error(
      `Checksum mismatch for url=${file.url}: sha256=${sha256}, expected=${file.sha256}`,
    );
  }
  writeFileAtomically(join(directory, file.path), content);
}

/**
 * Downloads the `files` that `directory` lacks or holds with another checksum.
 * A file is written only once it is complete and verified.
 */
export async function downloadFiles(
  files: readonly SourceFile[],
  directory: string,
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<void> {
  const pendingFiles = findInvalidFiles(directory, files);
  let completedCount = 0;
  await pMap(
    pendingFiles,
    async file => {
      await downloadFile(file, directory);
      completedCount += 1;
      onProgress(completedCount, pendingFiles.length);
    },
    {concurrency: CONCURRENCY},
  );
}
