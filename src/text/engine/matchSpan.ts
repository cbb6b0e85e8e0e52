import type {Span} from './types';

export function getMatchSpan(match: RegExpExecArray): Span {
  return {start: match.index, end: match.index + match[0].length};
}
