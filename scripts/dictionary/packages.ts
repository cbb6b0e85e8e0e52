import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {PROJECT_DIRECTORY} from './paths';

export function readPackageFile(packageName: string, fileName: string): string {
  return readFileSync(
    join(PROJECT_DIRECTORY, 'node_modules', packageName, fileName),
    'utf8',
  );
}

/** Returns the installed version of an npm package. */
export function getPackageVersion(packageName: string): string {
  return JSON.parse(readPackageFile(packageName, 'package.json')).version;
}
