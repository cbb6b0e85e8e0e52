import {matchesAtLeastHalf} from './arrays';
import type {PositionedLine} from './layoutLine';
import {
  endsSentence,
  endsWithPrice,
  endsWithPunctuation,
  getUnbreakablePrefix,
  hasProsePunctuation,
  measureInEm,
  startsWithLabel,
  startsWithListMarker,
} from './lineText';
import {computeBodyLayout} from './pageLayout';
import {groupIntoFlows, type FlowLine} from './textFlows';

interface LinePair {
  line: FlowLine;
  next: FlowLine;
}

const MIN_PROSE_LENGTH_EM = 5;
/** Without sentence punctuation, shorter lines are names, signs or verse. */
const MIN_UNPUNCTUATED_LENGTH_EM = 9;
const BOX_ERROR_EM = 0.25;
/** Hanging punctuation and perspective make the margin of a wide block uneven. */
const MARGIN_TOLERANCE_RATIO = 0.08;
const MIN_INDENT_EM = 0.9;
const MIN_LABEL_COUNT = 2;

/** True if the start of `next` would not have fitted at the end of `line`. */
function reachesMargin({line, next}: LinePair): boolean {
  const requiredSpace = measureInEm(getUnbreakablePrefix(next.text));
  return (
    line.blockLengthInEm >= MIN_PROSE_LENGTH_EM &&
    line.slackInEm <
      Math.max(
        requiredSpace - BOX_ERROR_EM,
        MARGIN_TOLERANCE_RATIO * line.blockLengthInEm,
      )
  );
}

function reachesWideMargin(pair: LinePair): boolean {
  return (
    pair.line.blockLengthInEm >= MIN_UNPUNCTUATED_LENGTH_EM &&
    reachesMargin(pair)
  );
}

function isCouplet({line, next}: LinePair): boolean {
  return (
    endsWithPunctuation(next.text) &&
    measureInEm(next.text) === measureInEm(line.text)
  );
}

function isSentenceWrappedAtCommas(pairs: LinePair[]): boolean {
  return (
    pairs.every(
      pair => reachesWideMargin(pair) && !endsSentence(pair.line.text),
    ) && !pairs.every(isCouplet)
  );
}

/** Distinguishes prose from lists and verse, whose authors end each line. */
function isWrappedProse(flow: FlowLine[], pairs: LinePair[]): boolean {
  if (!flow.some(line => hasProsePunctuation(line.text))) {
    return pairs.every(reachesWideMargin);
  }
  const midClausePairs = pairs.filter(
    ({line}) => !endsWithPunctuation(line.text),
  );
  return midClausePairs.length > 0
    ? matchesAtLeastHalf(midClausePairs, reachesMargin)
    : isSentenceWrappedAtCommas(pairs);
}

function startsParagraph({line, next}: LinePair): boolean {
  const hasHangingIndent =
    startsWithListMarker(line.text) || startsWithLabel(line.text);
  // Equal indents are either two paragraphs or the rest of a hanging indent.
  const continuesIndent =
    next.indentInEm - line.indentInEm < MIN_INDENT_EM &&
    !endsSentence(line.text);
  const isIndented =
    next.indentInEm >= MIN_INDENT_EM && !hasHangingIndent && !continuesIndent;
  return isIndented || next.hasExtraSpaceAbove;
}

function startsItem({line, next}: LinePair, hasLabels: boolean): boolean {
  return (
    endsWithPrice(line.text) ||
    startsWithListMarker(next.text) ||
    (hasLabels && startsWithLabel(next.text))
  );
}

function findWrappedPairs(flow: FlowLine[]): LinePair[] {
  const pairs = flow.slice(1).map((next, index) => ({line: flow[index], next}));
  if (!isWrappedProse(flow, pairs)) {
    return [];
  }
  const hasLabels =
    flow.filter(line => startsWithLabel(line.text)).length >= MIN_LABEL_COUNT;
  return pairs.filter(
    pair =>
      reachesMargin(pair) &&
      !startsParagraph(pair) &&
      !startsItem(pair, hasLabels),
  );
}

/** Returns the index of each line whose paragraph continues on the next line. */
export function findWrappedLineIndexes(
  orderedLines: readonly PositionedLine[],
): Set<number> {
  return new Set(
    groupIntoFlows(computeBodyLayout(orderedLines))
      .flatMap(findWrappedPairs)
      .filter(({line, next}) => next.index === line.index + 1)
      .map(({line}) => line.index),
  );
}
