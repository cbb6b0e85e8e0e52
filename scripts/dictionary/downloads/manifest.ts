import {createHash} from 'node:crypto';
import {existsSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {DOWNLOADS_DIRECTORY} from '../paths';

export interface SourceFile {
  /** Relative to the downloads directory. */
  path: string;
  url: string;
  sha256: string;
}

const HOST = 'https://raw.githubusercontent.com';
const KEMDICT = `${HOST}/kemdict/kemdict-data-ministry-of-education/eada04269271ddeecbcef373b3df873d23bcd445`;
const MOEDICT = `${HOST}/g0v/moedict.tw/44176bcf7f03b99296176d72d99d700f514ea1b9`;
const CC_CANTO = `${HOST}/poliwhirl555/cc-canto-cedict-jsons/7019e1c3ec3de3a44b165b15177ce2bb39a026d3`;
const UNICODE_TOOLS = `${HOST}/unicode-org/unicodetools/243a758f24ad7d9a900235c580d3ac97de8668e8`;

/** The remote directory for each local path. The first matching pattern applies. */
const REMOTE_DIRECTORIES: [RegExp, string][] = [
  [/\.pdf$/, `${KEMDICT}/license`],
  [/^moe-concised\//, KEMDICT],
  [/^moe-revised\//, `${MOEDICT}/data/dictionary/pack`],
  [/^cc-canto\//, CC_CANTO],
  [/^unihan\/LICENSE$/, UNICODE_TOOLS],
  [/^unihan\//, `${UNICODE_TOOLS}/unicodetools/data/ucd/18.0.0/Unihan`],
];

function getUrl(path: string): string {
  const match = REMOTE_DIRECTORIES.find(([pattern]) => pattern.test(path));
  if (!match) {
    throw new Error(`No remote directory matches path=${path}`);
  }
  return `${match[1]}/${basename(path)}`;
}

/** Returns every file named in checksums.sha256, which is in `sha256sum` format. */
export function listSourceFiles(): SourceFile[] {
  const checksums = readFileSync(join(__dirname, 'checksums.sha256'), 'utf8');
  return [...checksums.matchAll(/^(\w{64}) {2}(\S+)/gm)].map(
    ([, sha256, path]) => ({path, url: getUrl(path), sha256}),
  );
}

export function computeSha256(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/** Returns the `files` that are missing from `directory` or have another checksum. */
export function findInvalidFiles(
  directory: string,
  files: readonly SourceFile[],
): SourceFile[] {
  return files.filter(file => {
    const path = join(directory, file.path);
    return (
      !existsSync(path) || computeSha256(readFileSync(path)) !== file.sha256
    );
  });
}

/** Returns `directory` if it holds every source file, else null. Reads none of them. */
export function findDownloads(
  directory: string = DOWNLOADS_DIRECTORY,
): string | null {
  return listSourceFiles().every(file => existsSync(join(directory, file.path)))
    ? directory
    : null;
}
