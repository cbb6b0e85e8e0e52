import {join} from 'node:path';
import {ensureDictionary} from '../dictionary/ensureDictionary';
import {
  DATABASE_FILE_NAME,
  DOWNLOADS_DIRECTORY,
  OUTPUT_DIRECTORY,
} from '../dictionary/paths';

/** Builds the dictionary if it is stale and returns its path. */
export async function prepareDictionary(): Promise<string> {
  await ensureDictionary({
    downloadsDirectory: DOWNLOADS_DIRECTORY,
    outputDirectory: OUTPUT_DIRECTORY,
    requireDownloads: false,
  });
  return join(OUTPUT_DIRECTORY, DATABASE_FILE_NAME);
}
