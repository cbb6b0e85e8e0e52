/**
 * Runs the app's engine on JSON Lines: {"text": "…", "pronunciation"?: "…"} in,
 * {"tokens": […]} out.
 * Usage: annotate.ts [--pronunciation cantonese] [--dictionary FILE]
 */
import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';
import * as v from 'valibot';
import {describeTokens} from './engine/describeTokens';
import {openDictionaryFile} from './engine/openDictionaryFile';
import {prepareDictionary} from './engine/prepareDictionary';
import {runScript} from './lib/runScript';

const PronunciationSchema = v.picklist(
  ['mandarin', 'cantonese'],
  issue => `pronunciation=${issue.received} must be mandarin or cantonese`,
);
const RowSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({text: v.string(), pronunciation: v.nullish(PronunciationSchema)}),
);

runScript(async () => {
  const {values} = parseArgs({
    options: {
      pronunciation: {type: 'string', default: 'mandarin'},
      dictionary: {type: 'string'},
    },
  });
  const defaultPronunciation = v.parse(
    PronunciationSchema,
    values.pronunciation,
  );
  const dictionary = await openDictionaryFile(
    values.dictionary ?? (await prepareDictionary()),
  );
  let lineNumber = 0;
  for await (const line of createInterface({
    input: process.stdin,
    crlfDelay: Infinity,
  })) {
    lineNumber++;
    if (line.trim() === '') {
      continue;
    }
    const row = v.safeParse(RowSchema, line.trim());
    if (!row.success) {
      throw new Error(`line ${lineNumber}: ${row.issues[0].message}`);
    }
    const {text, pronunciation} = row.output;
    const tokens = await describeTokens(
      dictionary,
      text,
      pronunciation ?? defaultPronunciation,
    );
    console.log(JSON.stringify({tokens}));
  }
});
