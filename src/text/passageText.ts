/** All lengths count code points. */
export const MAX_TEXT_LENGTH = 20_000;
export const MAX_TITLE_LENGTH = 60;
const DEFAULT_TITLE_LENGTH = 12;
const EXCERPT_LENGTH = 40;

const HAN_PATTERN = /\p{Script=Han}/u;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

export type TextValidation =
  | {isValid: true; text: string; isTruncated: boolean}
  | {isValid: false; message: string};

export function containsHan(text: string): boolean {
  return HAN_PATTERN.test(text);
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two code units, so the rest is never iterated.
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('');
}

/**
 * Removes what does not survive a round trip through SQLite: NUL ends a
 * string, a byte order mark is dropped, and a lone surrogate has no UTF-8 form.
 */
export function sanitizeText(text: string): string {
  return text
    .replace(/[\0\ufeff]+/g, '')
    .replace(SURROGATE_PATTERN, match =>
      match.length === 2 ? match : '\ufffd',
    );
}

/** Trims `text` but keeps the indentation of its first line. */
function trimBlankLines(text: string): string {
  const firstVisibleOffset = text.length - text.trimStart().length;
  return text.slice(text.lastIndexOf('\n', firstVisibleOffset) + 1).trimEnd();
}

/** Applies the text rules that every way of creating or editing a passage shares. */
export function validatePassageText(input: string): TextValidation {
  const fullText = trimBlankLines(sanitizeText(input));
  if (fullText === '') {
    return {isValid: false, message: 'Type or paste some Chinese text first'};
  }
  const text = truncateText(fullText, MAX_TEXT_LENGTH).trimEnd();
  if (!containsHan(text)) {
    return {isValid: false, message: 'No Chinese characters found'};
  }
  return {isValid: true, text, isTruncated: text.length < fullText.length};
}

export function convertToSingleLine(text: string): string {
  return sanitizeText(text)
    .replace(/\u200b/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the message for a title that cannot be saved, or null. */
export function findTitleError(title: string): string | null {
  if (title === '') {
    return 'Enter a title';
  }
  return countCodePoints(title) > MAX_TITLE_LENGTH
    ? `A title can have up to ${MAX_TITLE_LENGTH} characters`
    : null;
}

export function createDefaultTitle(text: string): string {
  return truncateText(
    convertToSingleLine(text),
    DEFAULT_TITLE_LENGTH,
  ).trimEnd();
}

export function createExcerpt(text: string): string {
  return truncateText(convertToSingleLine(text), EXCERPT_LENGTH);
}

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}
