import {mkdirSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';

/**
 * Replaces the file at `path` in one step. The temporary file is created one
 * level up, so that the target directory never holds a partial file.
 */
export function writeFileAtomically(
  path: string,
  content: string | Uint8Array,
): void {
  const directory = dirname(path);
  const temporaryPath = join(
    dirname(directory),
    `.${basename(path)}.${process.pid}.tmp`,
  );
  mkdirSync(directory, {recursive: true});
  try {
    writeFileSync(temporaryPath, content);
    renameSync(temporaryPath, path);
  } finally {
    rmSync(temporaryPath, {force: true});
  }
}
