import type {AnnotatedText, Pronunciation} from '../types';
import {detectScript} from './detectScript';
import {detectVariety} from './detectVariety';
import {isChineseWord} from './fallbackWords';
import type {Lexicon} from './lexicon';
import {getOriginalSpan, normalizeText} from './normalizeText';
import {segmentSentence} from './segmentSentence';
import {selectEntry} from './selectEntry';
import {TokenList} from './tokenList';
import type {Sentence, WordLattice} from './types';

/** How many characters one dictionary query covers. */
const BATCH_LENGTH = 2000;
/** The longest stretch of work before the event loop gets a turn. */
const TIME_SLICE_MS = 12;
const ERHUA_PINYIN = 'r5';

/** Segments `text` and chooses the reading and entry of each word. */
export async function annotateText(
  lexicon: Lexicon,
  text: string,
  pronunciation: Pronunciation,
): Promise<AnnotatedText> {
  let sliceStartTime = Date.now();
  const normalized = normalizeText(text, lexicon.characterMap);
  const {key} = normalized;
  const script = detectScript(text, lexicon.characterMap);
  const {sentences, assumedPronunciation} = detectVariety(key, pronunciation);
  const lattice: WordLattice[number][] = [];
  const tokenList = new TokenList(text);

  function addSentence(sentence: Sentence): void {
    const segments = segmentSentence(
      normalized,
      sentence,
      lattice,
      lexicon.transitions,
    );
    segments.forEach((segment, index) => {
      const span = getOriginalSpan(normalized, segment);
      if (!isChineseWord(segment.word)) {
        tokenList.addPlainText(span);
        return;
      }
      const context = {
        text: normalized,
        segments,
        index,
        tagModel: lexicon.tagModel,
      };
      const entry = selectEntry(context, sentence.variety, script);
      if (entry?.pinyin === ERHUA_PINYIN) {
        tokenList.addSuffix(span, segment.word, entry);
      } else {
        tokenList.addWord(span, segment.word, entry);
      }
    });
  }

  for (const sentence of sentences) {
    while (lattice.length < sentence.end) {
      const start = lattice.length;
      const end = Math.min(start + BATCH_LENGTH, key.length);
      lattice.push(...(await lexicon.findWords(key, {start, end})));
    }
    addSentence(sentence);
    if (Date.now() - sliceStartTime > TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  }
  return {
    tokens: tokenList.finishTokens(),
    script: script ?? 'simplified',
    assumedPronunciation,
  };
}
