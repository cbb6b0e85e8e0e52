import type {AnnotatedText, Pronunciation, Script} from '../types';
import {detectScript} from './detectScript';
import {detectVariety} from './detectVariety';
import {isChineseWord} from './fallbackWords';
import type {Lexicon} from './lexicon';
import {getOriginalSpan, normalizeText} from './normalizeText';
import {segmentSentence, type SegmentationInput} from './segmentSentence';
import {selectEntry} from './selectEntry';
import {TokenList} from './tokenList';
import type {ContextModel, Sentence} from './types';

/** How many characters one dictionary query covers. */
const BATCH_LENGTH = 4000;
/** A longer sentence is segmented in parts, so that the work can yield. */
const MAX_PART_LENGTH = 500;
/** The last words of a part may be cut short, so they start the next part. */
const LOOKAHEAD_WORD_COUNT = 8;
/** The longest stretch of work before the event loop gets a turn. */
const TIME_SLICE_MS = 25;
const ERHUA_PINYIN = 'r5';

interface AnnotationInput extends SegmentationInput {
  tagModel: ContextModel;
  script: Script | null;
}

/** Adds the tokens of `part` and returns the offset at which they end. */
function addTokens(
  input: AnnotationInput,
  part: Sentence,
  omittedWordCount: number,
  tokenList: TokenList,
): number {
  const {text, tagModel, script} = input;
  const segments = segmentSentence(input, part);
  const segmentCount = Math.max(1, segments.length - omittedWordCount);
  for (let index = 0; index < segmentCount; index++) {
    const {word} = segments[index];
    const span = getOriginalSpan(text, segments[index]);
    if (!isChineseWord(word)) {
      tokenList.addPlainText(span);
      continue;
    }
    const entry = selectEntry(
      {text, segments, index, tagModel},
      part.variety,
      script,
    );
    if (entry?.pinyin === ERHUA_PINYIN) {
      tokenList.addSuffix(span, word, entry);
    } else {
      tokenList.addWord(span, word, entry);
    }
  }
  return segments[segmentCount - 1].end;
}

/** Segments `originalText` and chooses the reading and entry of each word. */
export async function annotateText(
  lexicon: Lexicon,
  originalText: string,
  pronunciation: Pronunciation,
): Promise<AnnotatedText> {
  let sliceStartTime = Date.now();
  const {characterMap, transitionCosts, tagModel} = lexicon;
  const text = normalizeText(originalText, characterMap);
  const script = detectScript(originalText, characterMap);
  const {sentences, assumedPronunciation} = detectVariety(
    text.key,
    pronunciation,
  );
  const tokenList = new TokenList(originalText);
  let input: AnnotationInput | null = null;
  let loadedEnd = 0;
  let start = 0;
  for (const sentence of sentences) {
    while (start < sentence.end) {
      const end = Math.min(start + MAX_PART_LENGTH, sentence.end);
      if (!input || end > loadedEnd) {
        loadedEnd = Math.min(start + BATCH_LENGTH, text.key.length);
        const wordIndex = await lexicon.loadWordIndex(text.key, {
          start,
          end: loadedEnd,
        });
        input = {text, wordIndex, transitionCosts, tagModel, script};
      }
      if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        sliceStartTime = Date.now();
      }
      const omittedWordCount = end < sentence.end ? LOOKAHEAD_WORD_COUNT : 0;
      start = addTokens(
        input,
        {start, end, variety: sentence.variety},
        omittedWordCount,
        tokenList,
      );
    }
  }
  return {
    tokens: tokenList.finishTokens(),
    script: script ?? 'simplified',
    assumedPronunciation,
  };
}
