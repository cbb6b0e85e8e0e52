import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {DATA_DIRECTORY} from '../dictionary/paths';

const SENTENCE_DIRECTORY = join(DATA_DIRECTORY, 'training');
/** One sentence in this many is measured and never trained on. */
const HELD_OUT_INTERVAL = 10;

/** The syllable, or the traditional character, at a UTF-16 offset. */
export interface Label {
  offset: number;
  expected: string;
}

export interface LabelledText {
  text: string;
  readings?: Label[];
  words?: [start: number, end: number][];
}

/** Reads `<name>.jsonl.gz`, which has one `LabelledText` a line. */
export function readCorpus(directory: string, name: string): LabelledText[] {
  return gunzipSync(readFileSync(join(directory, `${name}.jsonl.gz`)))
    .toString()
    .trimEnd()
    .split('\n')
    .map(line => JSON.parse(line));
}

function parseWords(line: string): LabelledText {
  const words: LabelledText['words'] = [];
  let text = '';
  for (const word of line.split(' ')) {
    words.push([text.length, text.length + word.length]);
    text += word;
  }
  return {text, words};
}

/** Parses a line with readings, `你得[dei3]走了`, or with words, `他 的 话`. */
export function parseSentence(line: string): LabelledText {
  if (line.includes(' ')) {
    return parseWords(line);
  }
  const readings: Label[] = [];
  let text = '';
  for (const [, character, expected] of line.matchAll(/(.)(?:\[(.+?)\])?/gu)) {
    if (expected) {
      readings.push({offset: text.length, expected});
    }
    text += character;
  }
  return {text, readings};
}

function isHeldOut({text}: LabelledText): boolean {
  const hash = createHash('sha256').update(text).digest();
  return hash.readUInt32BE() % HELD_OUT_INTERVAL === 0;
}

/** Reads the files of data/training/ whose names start with `prefix`. */
export function readSentences(
  prefix: 'mandarin' | 'cantonese' | 'traditional' | 'words',
): {training: LabelledText[]; heldOut: LabelledText[]} {
  const sentences = readdirSync(SENTENCE_DIRECTORY)
    .filter(fileName => fileName.startsWith(prefix))
    .sort()
    .flatMap(fileName =>
      readFileSync(join(SENTENCE_DIRECTORY, fileName), 'utf8').split(/\r?\n/),
    )
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(parseSentence);
  return {
    training: sentences.filter(sentence => !isHeldOut(sentence)),
    heldOut: sentences.filter(isHeldOut),
  };
}
