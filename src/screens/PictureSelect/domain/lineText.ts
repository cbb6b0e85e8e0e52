import {computeSum} from './arrays';

const NARROW_CHARACTER_EM = 0.5;
/** ASCII and the Latin blocks, which include pinyin's tone marks. */
const NARROW_CHARACTER = /[ -\u024f]/;

const AMOUNT = '[\\d０-９〇零一二两兩三四五六七八九十廿百千]';
const CURRENCY_AMOUNT = `[¥￥$€£]\\s?[\\d.,]+|${AMOUNT}\\s?[元圆圓块塊蚊]|[时時][价價]`;
const PRICE_SUFFIX = `(?:[起整半]|${AMOUNT}[角毛]?|[/／每一].{1,3})?`;
const PRICE_END = new RegExp(`(?:${CURRENCY_AMOUNT})${PRICE_SUFFIX}$`);
/** A bare price or a page number, after a space or leader dots. */
const SEPARATE_NUMBER_END = /(?:^|[^a-z]\s|[…·]|\.\.)\d[\d.,:/–-]*$/i;
const PAGE_NUMBER = /^[第\s·–—-]*\d{1,4}[页頁\s·–—-]*$/;

const PROSE_PUNCTUATION = /[，。！？；!?;]|[,.](?!\d)/;
const PUNCTUATION_END = /[，。！？；：、…,.!?;:][”’」』）)"]*$/;
const SENTENCE_END = /[。！？….!?][”’」』）)"]*$/;
const LIST_MARKER =
  /^(?:[•·●○■□◆▪★※①-⑳]|[-*]\s|[(（]?(?:\d{1,2}|[一二三四五六七八九十]{1,2})[.．、)）](?!\d))/;
const FIELD_LABEL = /^[^\d\s，。：:]{1,5}[：:]/;
/** A Latin word or one character, with the punctuation that must stay on it. */
const UNBREAKABLE_PREFIX =
  /^[“‘「『（《]*(?:[!-\u024f]+|.)[，。！？；：、…”’」』）》]*/u;

/** Estimates the printed length of `text`; a Chinese character is 1 em. */
export function measureInEm(text: string): number {
  return computeSum(
    [...text].map(character =>
      NARROW_CHARACTER.test(character) ? NARROW_CHARACTER_EM : 1,
    ),
  );
}

/** Returns the start of `text` that a typesetter moves to a new line whole. */
export function getUnbreakablePrefix(text: string): string {
  return UNBREAKABLE_PREFIX.exec(text)?.[0] ?? '';
}

export function hasProsePunctuation(text: string): boolean {
  return PROSE_PUNCTUATION.test(text);
}

export function endsWithPunctuation(text: string): boolean {
  return PUNCTUATION_END.test(text);
}

export function endsSentence(text: string): boolean {
  return SENTENCE_END.test(text);
}

/** True for a price or a number, alone or after a name, but not in a clause. */
export function endsWithPrice(text: string): boolean {
  return (
    !/[，。]/.test(text) &&
    (PRICE_END.test(text) || SEPARATE_NUMBER_END.test(text))
  );
}

export function isPageNumber(text: string): boolean {
  return PAGE_NUMBER.test(text);
}

export function startsWithListMarker(text: string): boolean {
  return LIST_MARKER.test(text);
}

/** True for a line such as 地址：… or a speaker's turn in a dialogue. */
export function startsWithLabel(text: string): boolean {
  return FIELD_LABEL.test(text);
}

/** Returns the space that a wrap removed between two Latin words, if any. */
export function getWrapSeparator(text: string, nextText: string): string {
  const isBetweenWords =
    NARROW_CHARACTER.test(text.slice(-1)) &&
    !text.endsWith('-') &&
    NARROW_CHARACTER.test(nextText.charAt(0));
  return isBetweenWords ? ' ' : '';
}
