import {Jieba} from '@node-rs/jieba';
import {dict as jiebaDictionary} from '@node-rs/jieba/dict';
import completeDictionary from '@pinyin-pro/data/complete';
import {Converter} from 'opencc-js';
import {addDict, pinyin} from 'pinyin-pro';
import {getJyutpingList} from 'to-jyutping';
import type {Dictionary} from '../../src/dictionary/types';
import type {Pronunciation} from '../../src/text/types';
import type {Prediction} from './scoring';

export interface System {
  name: string;
  predictText(
    text: string,
    pronunciation: Pronunciation,
  ): Prediction | Promise<Prediction>;
}

const convertToSimplified = Converter({from: 'tw', to: 'cn'});

/** `pieces` must concatenate to the text. */
function createPrediction(
  pieces: [surface: string, syllable: string | null][],
): Prediction {
  const prediction: Prediction = {words: [], syllablesByOffset: new Map()};
  let start = 0;
  for (const [surface, syllable] of pieces) {
    prediction.words.push({start, end: start + surface.length});
    prediction.syllablesByOffset.set(start, syllable ?? '');
    start += surface.length;
  }
  return prediction;
}

export function createHeadnoteSystem(dictionary: Dictionary): System {
  return {
    name: 'Headnote',
    async predictText(text, pronunciation) {
      const {tokens} = await dictionary.annotateText(text, pronunciation);
      const words = tokens.filter(token => token.isWord);
      const syllables = words.flatMap(word => {
        const reading =
          pronunciation === 'mandarin' ? word.pinyin : word.jyutping;
        return [...word.surface.matchAll(/\p{Script=Han}/gu)].map(
          (match, index) =>
            [
              word.start + match.index,
              reading?.split(' ')[index] ?? '',
            ] as const,
        );
      });
      return {words, syllablesByOffset: new Map(syllables)};
    },
  };
}

export function createPinyinProSystem(): System {
  addDict(completeDictionary);
  return {
    name: 'pinyin-pro',
    predictText: text =>
      createPrediction(
        pinyin(convertToSimplified(text), {
          type: 'all',
          toneType: 'num',
          toneSandhi: false,
          v: true,
        }).map(result => [result.origin, result.pinyin.replace('0', '5')]),
      ),
  };
}

export function createJiebaSystem(): System {
  const jieba = Jieba.withDict(jiebaDictionary);
  return {
    name: 'jieba',
    predictText: text =>
      createPrediction(
        jieba.cut(convertToSimplified(text), false).map(word => [word, null]),
      ),
  };
}

export function createToJyutpingSystem(): System {
  return {
    name: 'to-jyutping',
    predictText: text => createPrediction(getJyutpingList(text)),
  };
}
