import {
  countCodeUnits,
  getCodePoint,
  isAlphanumeric,
  isDigit,
  isHan,
} from './characterRanges';
import {
  LATIN_WORD,
  NUMBER_WORD,
  PUNCTUATION_WORD,
  UNKNOWN_HAN_WORD,
} from './fallbackWords';
import type {
  LexiconWord,
  NormalizedText,
  Segment,
  Sentence,
  TransitionTable,
  WordLattice,
} from './types';

/** Added when only the keys agree, as 隻是 does with 只是. */
const SPELLING_MISMATCH_COST = 50;

/** The last segment of the cheapest path that ends with it. */
interface PathNode extends Segment {
  cost: number;
  previous: PathNode | null;
  /** Another node with the same `end`. */
  sibling: PathNode | null;
}

/** Covers the character, or the Latin word or number, at `start`. */
function createFallbackSegment(key: string, start: number): Segment {
  const codePoint = getCodePoint(key, start);
  let end = start + countCodeUnits(codePoint);
  if (!isAlphanumeric(codePoint)) {
    const word = isHan(codePoint) ? UNKNOWN_HAN_WORD : PUNCTUATION_WORD;
    return {start, end, word};
  }
  while (isAlphanumeric(getCodePoint(key, end))) {
    end++;
  }
  return {start, end, word: isDigit(codePoint) ? NUMBER_WORD : LATIN_WORD};
}

function isSpelledAt(
  word: LexiconWord,
  spelling: string,
  start: number,
): boolean {
  return word.entries.some(
    ({simplified, traditional}) =>
      spelling.startsWith(simplified, start) ||
      spelling.startsWith(traditional, start),
  );
}

/**
 * Returns the most probable split of `sentence`: the path through `lattice`
 * with the lowest sum of word costs and transition costs (Viterbi).
 */
export function segmentSentence(
  text: NormalizedText,
  sentence: Sentence,
  lattice: WordLattice,
  transitions: TransitionTable,
): Segment[] {
  const nodesByEnd = new Array<PathNode | null>(
    sentence.end - sentence.start + 1,
  ).fill(null);

  function addNode(
    start: number,
    end: number,
    word: LexiconWord,
    wordCost: number,
  ): PathNode {
    let previous: PathNode | null = null;
    let pathCost =
      transitions.costs[PUNCTUATION_WORD.classIndex][word.classIndex];
    let candidate = nodesByEnd[start - sentence.start];
    for (; candidate; candidate = candidate.sibling) {
      const candidateCost =
        candidate.cost +
        transitions.costs[candidate.word.classIndex][word.classIndex];
      if (previous === null || candidateCost <= pathCost) {
        previous = candidate;
        pathCost = candidateCost;
      }
    }
    const sibling = nodesByEnd[end - sentence.start];
    const cost = pathCost + wordCost;
    const node = {start, end, word, cost, previous, sibling};
    nodesByEnd[end - sentence.start] = node;
    return node;
  }

  for (let start = sentence.start; start < sentence.end; start++) {
    if (start > sentence.start && !nodesByEnd[start - sentence.start]) {
      continue;
    }
    const characterEnd = start + countCodeUnits(getCodePoint(text.key, start));
    let isCharacterCovered = false;
    for (const word of lattice[start]) {
      const end = start + word.key.length;
      const cost = word.costs[sentence.variety];
      if (end === characterEnd) {
        isCharacterCovered = true;
        addNode(start, end, word, cost);
      } else if (end <= sentence.end && cost !== Infinity) {
        const isSpelled = isSpelledAt(word, text.spelling, start);
        addNode(
          start,
          end,
          word,
          cost + (isSpelled ? 0 : SPELLING_MISMATCH_COST),
        );
      }
    }
    if (!isCharacterCovered) {
      const {end, word} = createFallbackSegment(text.key, start);
      addNode(
        start,
        Math.min(end, sentence.end),
        word,
        word.costs[sentence.variety],
      );
    }
  }

  const segments: Segment[] = [];
  const endNode = addNode(sentence.end, sentence.end, PUNCTUATION_WORD, 0);
  for (let node = endNode.previous; node; node = node.previous) {
    segments.push(node);
  }
  return segments.reverse();
}
