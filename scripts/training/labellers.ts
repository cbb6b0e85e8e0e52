import {getJyutpingCandidates} from 'to-jyutping';
import type {WordContext} from '../../src/text/engine/contextModel';
import {
  isJyutpingAllowed,
  listCandidates,
} from '../../src/text/engine/selectEntry';
import type {LexiconEntry, ModelKind} from '../../src/text/engine/types';
import {agreesWithLabels, type Sample} from './samples';
import {
  isEqualOrNeutral,
  isEqualSyllable,
  type SyllableComparison,
} from './scoring';
import type {Example} from './softmax';

export type LabelChoice = Pick<Example, 'allowedLabels' | 'expectedLabels'>;

/** Says which labels a word could have and which of them `sample` confirms. */
export type Labeller = (sample: Sample, context: WordContext) => LabelChoice;

function listDistinct(
  entries: readonly LexiconEntry[],
  field: ModelKind,
): string[] {
  return [...new Set(entries.flatMap(entry => entry[field] ?? []))];
}

function checkReadings(
  readings: string[],
  sample: Sample,
  {segments, index}: WordContext,
  isEqual: SyllableComparison,
): LabelChoice {
  return {
    allowedLabels: readings,
    expectedLabels: readings.filter(reading =>
      agreesWithLabels(sample, segments[index], reading, isEqual),
    ),
  };
}

function listPinyin(sample: Sample, context: WordContext): string[] {
  return listDistinct(
    listCandidates(context, 'mandarin', sample.script),
    'pinyin',
  );
}

export const labelPinyin: Labeller = (sample, context) =>
  checkReadings(listPinyin(sample, context), sample, context, isEqualSyllable);

/** A transcript that gives 东西 two full tones does not mean "east and west". */
export const labelSpokenPinyin: Labeller = (sample, context) => {
  const {key} = context.segments[context.index].word;
  const isEqual = key.length === 1 ? isEqualSyllable : isEqualOrNeutral;
  return checkReadings(listPinyin(sample, context), sample, context, isEqual);
};

/** Only dictionary readings are learnt, whatever else a corpus has. */
export const labelJyutping: Labeller = (sample, context) => {
  const {start, end, word} = context.segments[context.index];
  const spelling = sample.text.spelling.slice(start, end);
  const candidates = listCandidates(context, 'cantonese', sample.script);
  const readings = new Set([
    ...listDistinct(
      candidates.filter(entry => entry.isCantonese),
      'jyutping',
    ),
    ...listDistinct(candidates, 'jyutping'),
    ...([...spelling].length === 1
      ? getJyutpingCandidates(spelling)[0][1]
      : []),
  ]);
  const syllableCount = [...spelling].length;
  const allowedReadings = [...readings].filter(
    jyutping =>
      jyutping.split(' ').length <= syllableCount &&
      isJyutpingAllowed(jyutping, candidates, word.entries),
  );
  return checkReadings(allowedReadings, sample, context, isEqualSyllable);
};

/**
 * Traditional text shows which character each simplified one stands for. A mere
 * variant, such as 盃 for 杯, is in `minorEntryIds` and is never a label.
 */
export function createTraditionalLabeller(
  minorEntryIds: ReadonlySet<string>,
): Labeller {
  return (sample, {segments, index}) => {
    const {start, end, word} = segments[index];
    const spelling = sample.text.spelling.slice(start, end);
    const entries = word.entries.filter(
      entry =>
        !entry.isCantonese &&
        !minorEntryIds.has(entry.id) &&
        entry.simplified === word.key,
    );
    const pinyin = entries.find(
      entry => entry.traditional === spelling,
    )?.pinyin;
    return {
      allowedLabels: listDistinct(
        entries.filter(entry => entry.pinyin === pinyin),
        'traditional',
      ),
      expectedLabels: [spelling],
    };
  };
}
