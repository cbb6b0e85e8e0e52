import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';

/** The outputs of `npm run train`, each a two-column TSV file in data/model/. */
export type ModelFileName =
  | 'cantonese-counts'
  | 'everyday-counts'
  | 'jyutping-weights'
  | 'mandarin-counts'
  | 'pinyin-weights'
  | 'tag-weights'
  | 'traditional-weights'
  | 'transitions';

function getModelPath(fileName: ModelFileName): string {
  return join(__dirname, '../../data/model', `${fileName}.tsv`);
}

export function readModelFile<Value>(
  fileName: ModelFileName,
  parseValue: (text: string) => Value,
): Map<string, Value> {
  const text = readFileSync(getModelPath(fileName), 'utf8');
  return new Map(
    [...text.matchAll(/^(.+)\t(.+)$/gm)].map(([, key, value]) => [
      key,
      parseValue(value),
    ]),
  );
}

export function writeModelFile<Value>(
  fileName: ModelFileName,
  rows: Iterable<readonly [string, Value]>,
  formatValue: (value: Value) => string,
): void {
  const lines = [...rows].map(
    ([key, value]) => `${key}\t${formatValue(value)}\n`,
  );
  writeFileSync(getModelPath(fileName), lines.join(''));
}
