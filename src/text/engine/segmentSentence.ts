import {
  addFallbackMatch,
  getFallbackWord,
  PUNCTUATION_CLASS,
} from './fallbackWords';
import {WORD_KINDS} from './lexiconPage';
import {isConverted, isSpelledAt} from './spelling';
import type {
  NormalizedText,
  Segment,
  Sentence,
  TransitionCosts,
  WordIndex,
  WordMatch,
} from './types';

/** Added when only the keys agree, as 隻是 does with 只是. */
const SPELLING_MISMATCH_COST = 50;
/** The cost of a word that occurs once in 16,000. */
const MAX_COMMON_WORD_COST = 97;
/** Unlike Infinity, this keeps every cost a small integer. */
const MAX_PATH_COST = 2 ** 29;

const SENTENCE_END_MATCH: WordMatch = {
  end: 0,
  wordId: 0,
  kind: WORD_KINDS.plain,
  classIndex: PUNCTUATION_CLASS,
  cost: 0,
  nextMatch: null,
};

export interface SegmentationInput {
  text: NormalizedText;
  wordIndex: WordIndex;
  transitionCosts: TransitionCosts;
}

/** The last word of the cheapest path that ends with it. */
interface PathNode {
  start: number;
  match: WordMatch;
  pathCost: number;
  previous: PathNode | null;
  /** Another node with the same end. */
  sibling: PathNode | null;
}

function isSpellingValid(
  {text, wordIndex}: SegmentationInput,
  start: number,
  match: WordMatch,
): boolean {
  if (!isConverted(text, start, match.end)) {
    return match.kind !== WORD_KINDS.convertedOnly;
  }
  const {entries} = wordIndex.getWord(text.key, start, match);
  return entries.some(entry => isSpelledAt(entry, text.spelling, start));
}

/**
 * Extends the cheapest of `candidates` and its siblings; a tie goes to the
 * longer word. Null is the start of the sentence, which counts as punctuation.
 */
function createNode(
  input: SegmentationInput,
  start: number,
  match: WordMatch,
  candidates: PathNode | null,
  sibling: PathNode | null,
): PathNode {
  const {transitionCosts} = input;
  const {classIndex} = match;
  let previous: PathNode | null = null;
  let pathCost = candidates
    ? MAX_PATH_COST
    : transitionCosts[PUNCTUATION_CLASS][classIndex];
  for (let node = candidates; node; node = node.sibling) {
    const cost =
      node.pathCost + transitionCosts[node.match.classIndex][classIndex];
    if (cost <= pathCost) {
      previous = node;
      pathCost = cost;
    }
  }
  pathCost += match.cost;
  if (
    match.kind >= WORD_KINDS.spellingDependent &&
    !isSpellingValid(input, start, match)
  ) {
    pathCost += SPELLING_MISMATCH_COST;
  }
  return {start, match, pathCost, previous, sibling};
}

function removeCompounds(node: PathNode | null): PathNode | null {
  if (!node) {
    return null;
  }
  node.sibling = removeCompounds(node.sibling);
  return node.match.kind === WORD_KINDS.compound ? node.sibling : node;
}

/** Viterbi search. Returns the last node of the cheapest path. */
function findCheapestPath(
  input: SegmentationInput,
  sentence: Sentence,
  allowsCompounds: boolean,
): PathNode | null {
  const {key} = input.text;
  const length = sentence.end - sentence.start;
  const nodesByEnd = new Array<PathNode | null>(length + 1).fill(null);
  let commonWordMiddle = -1;
  for (let index = 0; index < length; index++) {
    // No compound starts or ends inside a common word, as 各部 would in 各部门.
    const isInCommonWord = index === commonWordMiddle;
    const candidates = isInCommonWord
      ? removeCompounds(nodesByEnd[index])
      : nodesByEnd[index];
    if (index > 0 && !candidates) {
      continue;
    }
    const start = sentence.start + index;
    let match: WordMatch | null = addFallbackMatch(
      input.wordIndex.matchWords(key, start, sentence),
      key,
      start,
      sentence.end,
    );
    for (; match; match = match.nextMatch) {
      const isCompound = match.kind === WORD_KINDS.compound;
      if (
        !isCompound &&
        match.end > start + 1 &&
        match.cost <= MAX_COMMON_WORD_COST
      ) {
        commonWordMiddle = index + 1;
      }
      if (!isCompound || (allowsCompounds && !isInCommonWord)) {
        const endIndex = match.end - sentence.start;
        nodesByEnd[endIndex] = createNode(
          input,
          start,
          match,
          candidates,
          nodesByEnd[endIndex],
        );
      }
    }
  }
  return createNode(
    input,
    sentence.end,
    SENTENCE_END_MATCH,
    nodesByEnd[length],
    null,
  ).previous;
}

/** Appends the segments of `sentence` to `segments`, the last one first. */
function collectSegments(
  input: SegmentationInput,
  sentence: Sentence,
  allowsCompounds: boolean,
  segments: Segment[],
): void {
  let node = findCheapestPath(input, sentence, allowsCompounds);
  for (; node; node = node.previous) {
    const {start, match} = node;
    const {end} = match;
    if (match.kind === WORD_KINDS.compound) {
      collectSegments(
        input,
        {start, end, variety: sentence.variety},
        false,
        segments,
      );
    } else {
      const word =
        getFallbackWord(match) ??
        input.wordIndex.getWord(input.text.key, start, match);
      segments.push({start, end, word});
    }
  }
}

/**
 * Returns the most probable split of `sentence`: the one with the lowest sum of
 * word costs and transition costs. A compound in it is split in the same way.
 */
export function segmentSentence(
  input: SegmentationInput,
  sentence: Sentence,
): Segment[] {
  const segments: Segment[] = [];
  collectSegments(input, sentence, true, segments);
  return segments.reverse();
}
