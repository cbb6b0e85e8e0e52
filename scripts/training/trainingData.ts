import {Converter} from 'opencc-js';
import {readCorpus, readSentences, type LabelledText} from './corpus';

/** Speakers say 这 as zhei4, and the transcripts give particles full tones. */
const UNRELIABLE_SPOKEN_CHARACTER = /[这谁过啊]/;
/** Each has a traditional form with several readings of its own, such as 繫. */
const MERGED_CHARACTER = /[着著幺么系干乾借藉]/;

/** HKCanCor's spellings that other writers use for another word, by reading. */
const CORPUS_ONLY_SPELLINGS: Record<string, string> = {
  喇laa1: '啦',
  來lai4: '嚟',
  來lei4: '嚟',
};
/** Spellings that are valid, but less common than the one given here. */
const LESS_COMMON_SPELLINGS: Record<string, string> = {
  哩ni1: '呢',
  噉gam2: '咁',
  重zung6: '仲',
};

export type TrainingSetName =
  | 'cpp'
  | 'aishell'
  | 'udSimplified'
  | 'udTraditional'
  | 'converted'
  | 'hkcancor'
  | 'hkcancorWords'
  | 'ownMandarin'
  | 'ownCantonese'
  | 'ownConverted'
  | 'ownWords'
  | 'ownTraditional';

function filterLabels(
  rows: readonly LabelledText[],
  isKept: (character: string) => boolean,
): LabelledText[] {
  return rows
    .map(({text, readings = []}) => ({
      text,
      readings: readings.filter(({offset}) => isKept(text[offset])),
    }))
    .filter(({readings}) => readings.length > 0);
}

/** Respells one-character words and, where `words` is absent, every character. */
function respellRow(
  {text, readings = []}: LabelledText,
  spellings: Record<string, string>,
  words?: LabelledText['words'],
): LabelledText {
  const codeUnits = text.split('');
  for (const {offset, expected} of readings) {
    if (
      !words ||
      words.some(([start, end]) => start === offset && end === offset + 1)
    ) {
      codeUnits[offset] = spellings[text[offset] + expected] ?? text[offset];
    }
  }
  return {text: codeUnits.join(''), readings};
}

/** Reads the training splits in `directory` and the sentences in data/training/. */
export function readTrainingSets(
  directory: string,
): Record<TrainingSetName, LabelledText[]> {
  const readSplit = (name: string): LabelledText[] =>
    readCorpus(directory, `${name}-train`);
  const convertToTraditional = Converter({from: 'cn', to: 'tw'});
  const cpp = readSplit('cpp');
  const ownMandarin = readSentences('mandarin').training;
  const hkcancorWords = readSplit('hkcancor-words');
  return {
    cpp,
    aishell: filterLabels(
      readSplit('aishell3'),
      character => !UNRELIABLE_SPOKEN_CHARACTER.test(character),
    ),
    udSimplified: readSplit('ud-gsdsimp'),
    udTraditional: readSplit('ud-gsd'),
    converted: filterLabels(
      [...cpp, ...readSplit('aishell3'), ...ownMandarin],
      character => MERGED_CHARACTER.test(character),
    ).map(row => ({
      ...row,
      text: convertToTraditional(row.text),
    })),
    // Every second row keeps the less common spellings, so that both are learnt.
    hkcancor: readSplit('hkcancor')
      .map(row => respellRow(row, CORPUS_ONLY_SPELLINGS))
      .map((row, index) =>
        index % 2 === 0
          ? row
          : respellRow(row, LESS_COMMON_SPELLINGS, hkcancorWords[index].words),
      ),
    hkcancorWords,
    ownMandarin,
    ownCantonese: readSentences('cantonese').training,
    ownConverted: ownMandarin.map(({text}) => ({
      text: convertToTraditional(text),
    })),
    ownWords: readSentences('words').training,
    ownTraditional: readSentences('traditional').training,
  };
}
