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
const FIELD_SEPARATOR = '\t';
export const MODEL_KINDS: readonly ModelKind[] = [
  'pinyin',
  'jyutping',
  'traditional',
];

const CANTONESE_FLAG = 'c';
const DEFAULT_FREQUENCY_BAND = 3;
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

function formatEntry(entry: LexiconEntry, key: string): string {
  const fields = [
    entry.id,
    entry.pinyin,
    entry.jyutping,
    entry.isCantonese ? CANTONESE_FLAG : '',
    entry.traditional,
    entry.simplified === key ? '' : entry.simplified,
    entry.taiwanPinyin,
  ];
  return fields.join('|').replace(/\|+$/, '');
}

function parseEntry(text: string, key: string): LexiconEntry {
  const fields = text.split('|');
  return {
    id: fields[0],
    pinyin: fields[1] || null,
    jyutping: fields[2] || null,
    isCantonese: fields[3] === CANTONESE_FLAG,
    traditional: fields[4] ?? '',
    simplified: fields[5] || key,
    taiwanPinyin: fields[6] || null,
  };
}

/** Leaves out the start of the key, which the record implies, and defaults. */
export function formatWord(
  word: LexiconWord,
  {classIndexes}: TransitionTable,
): string {
  const {mandarin, cantonese} = word.costs;
  const fields = [
    [...word.key].slice(2).join(''),
    word.entries.map(entry => formatEntry(entry, word.key)).join(';'),
    classIndexes.get(word.tag) ?? 0,
    mandarin === Infinity ? '' : mandarin,
    cantonese === mandarin ? '' : cantonese,
    word.frequencyBand === DEFAULT_FREQUENCY_BAND ? '' : word.frequencyBand,
    ...MODEL_KINDS.map(kind => word.models[kind]).map(
      model => model && formatModel(model),
    ),
  ];
  return fields.join(FIELD_SEPARATOR).trimEnd();
}

export function findClassIndex(
  {classIndexes}: TransitionTable,
  key: string,
  tag: string,
): number {
  return classIndexes.get(key) ?? classIndexes.get(tag) ?? 0;
}

/** Returns what follows the first two characters of the word's key. */
export function parseKeySuffix(line: string): string {
  return line.slice(0, line.indexOf(FIELD_SEPARATOR));
}

export function parseWord(
  key: string,
  line: string,
  transitions: TransitionTable,
): LexiconWord {
  const fields = line.split(FIELD_SEPARATOR);
  const entries =
    fields[1] === ''
      ? []
      : fields[1].split(';').map(text => parseEntry(text, key));
  const tag = transitions.classNames[Number(fields[2])];
  const mandarin = Number(fields[3] || Infinity);
  return {
    key,
    costs: {mandarin, cantonese: Number(fields[4] || mandarin)},
    tag,
    classIndex: findClassIndex(transitions, key, tag),
    frequencyBand: Number(fields[5] || DEFAULT_FREQUENCY_BAND) as FrequencyBand,
    entries,
    entryIds: entries.map(entry => entry.id),
    models: {
      pinyin: fields[6] ? parseModel(fields[6]) : undefined,
      jyutping: fields[7] ? parseModel(fields[7]) : undefined,
      traditional: fields[8] ? parseModel(fields[8]) : undefined,
    },
  };
}
