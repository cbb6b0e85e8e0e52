import type {Token} from '../types';
import type {LexiconEntry, LexiconWord, Span} from './types';

const NO_ENTRY_IDS: readonly string[] = [];
/** `\s` without the byte order mark, which has no width. */
const WHITESPACE = /[^\S\ufeff]/;

export function createWordToken(
  text: string,
  {start, end}: Span,
  word: LexiconWord,
  entry: LexiconEntry | undefined,
): Token {
  const entryIds =
    entry && entry.id !== word.entryIds[0]
      ? [entry.id, ...word.entryIds.filter(id => id !== entry.id)]
      : word.entryIds;
  return {
    start,
    end,
    surface: text.slice(start, end),
    isWord: true,
    isCollapsed: false,
    entryIds,
    frequencyBand: word.frequencyBand,
    pinyin: entry?.pinyin ?? null,
    taiwanPinyin: entry?.taiwanPinyin ?? null,
    jyutping: entry?.jyutping ?? null,
  };
}

function createPlainToken(
  text: string,
  {start, end}: Span,
  isCollapsed: boolean,
): Token {
  return {
    start,
    end,
    surface: text.slice(start, end),
    isWord: false,
    isCollapsed,
    entryIds: NO_ENTRY_IDS,
    frequencyBand: 0,
    pinyin: null,
    taiwanPinyin: null,
    jyutping: null,
  };
}

/** Collects tokens in text order and fills each gap with a collapsed token. */
export class TokenList {
  private readonly tokens: Token[] = [];
  private readonly text: string;
  private lastToken: Token | null = null;

  constructor(text: string) {
    this.text = text;
  }

  addWord(span: Span, word: LexiconWord, entry?: LexiconEntry): void {
    this.fillGap(span.start);
    this.pushToken(createWordToken(this.text, span, word, entry));
  }

  /** Appends a suffix to the word before it, or adds it as a word if none is. */
  addSuffix(span: Span, word: LexiconWord, suffix: LexiconEntry): void {
    const token = this.lastToken;
    if (!token?.pinyin) {
      this.addWord(span, word, suffix);
      return;
    }
    this.extendToken(token, span.end);
    token.pinyin += ` ${suffix.pinyin}`;
    token.taiwanPinyin &&= `${token.taiwanPinyin} ${suffix.pinyin}`;
    token.jyutping &&=
      suffix.jyutping && `${token.jyutping} ${suffix.jyutping}`;
  }

  /** Joins plain text across zero-width characters, which keeps emoji whole. */
  addPlainText(span: Span): void {
    const token = this.lastToken;
    if (
      token &&
      !token.isWord &&
      (token.end === span.start ||
        !WHITESPACE.test(this.text.slice(token.end, span.start)))
    ) {
      this.extendToken(token, span.end);
      return;
    }
    this.fillGap(span.start);
    this.pushToken(createPlainToken(this.text, span, false));
  }

  finishTokens(): Token[] {
    this.fillGap(this.text.length);
    return this.tokens;
  }

  private pushToken(token: Token): void {
    this.tokens.push(token);
    this.lastToken = token;
  }

  private extendToken(token: Token, end: number): void {
    token.end = end;
    token.surface = this.text.slice(token.start, end);
  }

  private fillGap(end: number): void {
    const start = this.lastToken?.end ?? 0;
    if (start < end) {
      this.pushToken(createPlainToken(this.text, {start, end}, true));
    }
  }
}
