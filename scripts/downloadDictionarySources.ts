/** Downloads the pinned third-party dictionary sources into data/downloads/. */
import {downloadFiles} from './dictionary/downloads/downloadFiles';
import {listSourceFiles} from './dictionary/downloads/manifest';
import {DOWNLOADS_DIRECTORY} from './dictionary/paths';
import {runScript} from './lib/runScript';

const FILES_PER_PROGRESS_LINE = 50;

function printProgress(completedCount: number, totalCount: number): void {
  if (
    completedCount % FILES_PER_PROGRESS_LINE === 1 ||
    completedCount === totalCount
  ) {
    console.log(`Downloaded ${completedCount} of ${totalCount} files`);
  }
}

async function main(): Promise<void> {
  console.log(
    'Fetching dictionary sources. An interrupted run can be resumed.',
  );
  await downloadFiles(listSourceFiles(), DOWNLOADS_DIRECTORY, printProgress);
  console.log(`All files in ${DOWNLOADS_DIRECTORY} are verified.`);
}

runScript(main);
