/**
 * Builds the bundled dictionary unless it is up to date.
 * Usage: buildDictionary.ts [--require-downloads] [--downloads DIR] [--output DIR]
 */
import {parseArgs} from 'node:util';
import {ensureDictionary} from './dictionary/ensureDictionary';
import {DOWNLOADS_DIRECTORY, OUTPUT_DIRECTORY} from './dictionary/paths';
import {runScript} from './lib/runScript';

async function main(): Promise<void> {
  const {values} = parseArgs({
    options: {
      'require-downloads': {type: 'boolean', default: false},
      downloads: {type: 'string', default: DOWNLOADS_DIRECTORY},
      output: {type: 'string', default: OUTPUT_DIRECTORY},
    },
  });
  const report = await ensureDictionary({
    downloadsDirectory: values.downloads,
    outputDirectory: values.output,
    requireDownloads: values['require-downloads'],
  });
  console.log(report);
}

runScript(main);
