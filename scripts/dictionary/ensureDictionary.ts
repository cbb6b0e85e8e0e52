import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  findDownloads,
  findInvalidFiles,
  listSourceFiles,
} from './downloads/manifest';
import {DATABASE_FILE_NAME, VERSION_FILE_NAME} from './paths';
import {computeVersion} from './version';
import {writeFileAtomically} from './writeFileAtomically';

export interface BuildOptions {
  downloadsDirectory: string;
  outputDirectory: string;
  /** Fail, instead of building without them, if any download is missing. */
  requireDownloads: boolean;
}

function verifyDownloads(downloadsDirectory: string): void {
  const [invalidFile] = findInvalidFiles(downloadsDirectory, listSourceFiles());
  if (invalidFile) {
    throw new Error(
      `Checksum mismatch for ${invalidFile.path} in ${downloadsDirectory}. Run "npm run dictionary:download" to replace it.`,
    );
  }
}

/** Builds the dictionary unless it is up to date. Returns a report to print. */
export async function ensureDictionary(options: BuildOptions): Promise<string> {
  const downloadsDirectory = findDownloads(options.downloadsDirectory);
  if (options.requireDownloads && downloadsDirectory === null) {
    throw new Error(
      `Dictionary sources are missing from ${options.downloadsDirectory}. Run "npm run dictionary:download", then build again.`,
    );
  }

  const version = computeVersion(downloadsDirectory !== null);
  const databasePath = join(options.outputDirectory, DATABASE_FILE_NAME);
  const versionPath = join(options.outputDirectory, VERSION_FILE_NAME);
  if (
    existsSync(databasePath) &&
    existsSync(versionPath) &&
    readFileSync(versionPath, 'utf8') === version
  ) {
    return `Dictionary ${version} is up to date.`;
  }

  if (downloadsDirectory) {
    verifyDownloads(downloadsDirectory);
  }
  // Imported here because its data packages take over a second to load.
  const {buildDatabase} = await import('./output/buildDatabase');
  const {content, summary} = await buildDatabase(version, downloadsDirectory);
  // The version file goes last, so that an interrupted build is repeated.
  writeFileAtomically(databasePath, content);
  writeFileAtomically(versionPath, version);
  return `Built dictionary ${version} in ${options.outputDirectory}\n${summary}`;
}
