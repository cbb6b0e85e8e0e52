import type {FrequencyBand} from '../types';
import type {
  ContextModel,
  LexiconEntry,
  LexiconWord,
  ModelKind,
  TransitionTable,
} from './types';

/*
 * The stored form of the lexicon. It is delimited text, because one string
 * crosses from SQLite to JavaScript much faster than many rows, and a word is
 * parsed only when a text contains it.
 *
 * A record holds the words that share their first two characters, one a line.
 * The record of one character starts with a line of the characters that follow
 * it at the start of a word.
 */

export const LINE_SEPARATOR = '\n';
export const FIELD_SEPARATOR = '\t';
export const MODEL_KINDS: readonly ModelKind[] = [
  'pinyin',
  'jyutping',
  'traditional',
];

const CODE_POINT_COUNT = 0x110000;

/** `secondCodePoint` is 0 for the record of one character. */
export function computeRecordId(
  firstCodePoint: number,
  secondCodePoint: number,
): number {
  return firstCodePoint * CODE_POINT_COUNT + secondCodePoint;
}

/**
 * Formats a model as `label,label|value:weight value:weight|…`, with a section
 * for each feature template. Weights are relative to the first label's.
 */
export function formatModel({labels, weights}: ContextModel): string {
  const sections = weights.map(weightsByValue =>
    [...weightsByValue]
      .map(([value, [baseWeight, ...otherWeights]]) =>
        [value, ...otherWeights.map(weight => weight - baseWeight)].join(':'),
      )
      .join(' '),
  );
  return [labels.join(','), ...sections].join('|');
}

function parseWeights(section: string): Map<string, number[]> {
  const weightsByValue = new Map<string, number[]>();
  for (const feature of section === '' ? [] : section.split(' ')) {
    const fields = feature.split(':');
    weightsByValue.set(
      fields[0],
      fields.map((field, index) => (index === 0 ? 0 : Number(field))),
    );
  }
  return weightsByValue;
}

export function parseModel(text: string): ContextModel {
  const [labels, ...sections] = text.split('|');
  return {labels: labels.split(','), weights: sections.map(parseWeights)};
}

function formatEntry(entry: LexiconEntry): string {
  const fields = [
    entry.id,
    entry.pinyin,
    entry.jyutping,
    entry.simplified,
    entry.traditional === entry.simplified ? '' : entry.traditional,
    entry.isCantonese ? 'c' : '',
    entry.taiwanPinyin,
  ];
  return fields.join('|').replace(/\|+$/, '');
}

function parseEntry(text: string): LexiconEntry {
  const fields = text.split('|');
  const simplified = fields[3] ?? '';
  return {
    id: fields[0],
    pinyin: fields[1] || null,
    jyutping: fields[2] || null,
    simplified,
    traditional: fields[4] || simplified,
    isCantonese: fields[5] === 'c',
    taiwanPinyin: fields[6] || null,
  };
}

export function formatWord(
  word: Omit<LexiconWord, 'classIndex' | 'entryIds'>,
): string {
  const fields = [
    word.key,
    word.costs.mandarin === Infinity ? '' : word.costs.mandarin,
    word.costs.cantonese,
    word.tag,
    word.frequencyBand,
    word.entries.map(formatEntry).join(';'),
    ...MODEL_KINDS.map(kind => word.models[kind]).map(
      model => model && formatModel(model),
    ),
  ];
  return fields.join(FIELD_SEPARATOR).trimEnd();
}

export function findClassIndex(
  classIndexes: TransitionTable['classIndexes'],
  key: string,
  tag: string,
): number {
  return classIndexes.get(key) ?? classIndexes.get(tag) ?? 0;
}

export function parseWordKey(line: string): string {
  return line.slice(0, line.indexOf(FIELD_SEPARATOR));
}

export function parseWord(
  line: string,
  classIndexes: TransitionTable['classIndexes'],
): LexiconWord {
  const fields = line.split(FIELD_SEPARATOR);
  const key = fields[0];
  const tag = fields[3];
  const entries = fields[5].split(';').map(parseEntry);
  const models: LexiconWord['models'] = {};
  fields.slice(6).forEach((modelText, index) => {
    if (modelText !== '') {
      models[MODEL_KINDS[index]] = parseModel(modelText);
    }
  });
  return {
    key,
    costs: {
      mandarin: fields[1] === '' ? Infinity : Number(fields[1]),
      cantonese: Number(fields[2]),
    },
    tag,
    classIndex: findClassIndex(classIndexes, key, tag),
    frequencyBand: Number(fields[4]) as FrequencyBand,
    entries,
    entryIds: entries.map(entry => entry.id),
    models,
  };
}
