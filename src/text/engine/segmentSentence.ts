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
  LexiconEntry,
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
  isCompound: boolean;
}

/** Covers the character, or the Latin word or number, at `start`. */
function createFallbackSegment(
  key: string,
  start: number,
  maxEnd: number,
): Segment {
  const codePoint = getCodePoint(key, start);
  let end = start + countCodeUnits(codePoint);
  if (!isAlphanumeric(codePoint)) {
    const word = isHan(codePoint) ? UNKNOWN_HAN_WORD : PUNCTUATION_WORD;
    return {start, end, word};
  }
  while (end < maxEnd && isAlphanumeric(getCodePoint(key, end))) {
    end++;
  }
  return {start, end, word: isDigit(codePoint) ? NUMBER_WORD : LATIN_WORD};
}

/** Each character may be in either script, as in Hong Kong's 温柔鄉. */
function isSpelledAt(
  {simplified, traditional}: LexiconEntry,
  spelling: string,
  start: number,
): boolean {
  for (let index = 0; index < traditional.length; index++) {
    const codeUnit = spelling.charCodeAt(start + index);
    if (
      codeUnit !== simplified.charCodeAt(index) &&
      codeUnit !== traditional.charCodeAt(index)
    ) {
      return false;
    }
  }
  return true;
}

function computeSpellingCost(
  {entries}: LexiconWord,
  spelling: string,
  start: number,
): number {
  return entries.some(entry => isSpelledAt(entry, spelling, start))
    ? 0
    : SPELLING_MISMATCH_COST;
}

/** Links `node` to the one of `candidates` from which it is cheapest to reach. */
function linkCheapestPath(
  node: PathNode,
  candidates: PathNode | null,
  {costs}: TransitionTable,
): void {
  const {classIndex} = node.word;
  let pathCost = costs[PUNCTUATION_WORD.classIndex][classIndex];
  for (let candidate = candidates; candidate; candidate = candidate.sibling) {
    const cost = candidate.cost + costs[candidate.word.classIndex][classIndex];
    if (node.previous === null || cost <= pathCost) {
      node.previous = candidate;
      pathCost = cost;
    }
  }
  node.cost += pathCost;
}

/**
 * Returns the most probable split of `sentence`: the path through `lattice`
 * with the lowest sum of word costs and transition costs (Viterbi). A compound
 * on that path is then split into dictionary words in the same way.
 */
export function segmentSentence(
  text: NormalizedText,
  sentence: Sentence,
  lattice: WordLattice,
  transitions: TransitionTable,
  allowsCompounds = true,
): Segment[] {
  const {variety} = sentence;
  const nodesByEnd = new Array<PathNode | null>(
    sentence.end - sentence.start + 1,
  ).fill(null);

  function addNode(
    start: number,
    end: number,
    word: LexiconWord,
    cost: number,
  ): PathNode {
    const sibling = nodesByEnd[end - sentence.start];
    const node: PathNode = {
      start,
      end,
      word,
      cost,
      previous: null,
      sibling,
      isCompound: false,
    };
    linkCheapestPath(node, nodesByEnd[start - sentence.start], transitions);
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
      const cost = word.costs[variety];
      if (end > sentence.end || cost === Infinity) {
        continue;
      }
      if (end === characterEnd) {
        isCharacterCovered = true;
        addNode(start, end, word, cost);
      } else if (word.entries.length > 0) {
        addNode(
          start,
          end,
          word,
          cost + computeSpellingCost(word, text.spelling, start),
        );
      } else if (allowsCompounds) {
        addNode(start, end, word, cost).isCompound = true;
      }
    }
    if (!isCharacterCovered) {
      const {end, word} = createFallbackSegment(text.key, start, sentence.end);
      addNode(start, end, word, word.costs[variety]);
    }
  }

  const segments: Segment[] = [];
  const endNode = addNode(sentence.end, sentence.end, PUNCTUATION_WORD, 0);
  for (let node = endNode.previous; node; node = node.previous) {
    if (node.isCompound) {
      const compound = {start: node.start, end: node.end, variety};
      segments.push(
        ...segmentSentence(
          text,
          compound,
          lattice,
          transitions,
          false,
        ).reverse(),
      );
    } else {
      segments.push(node);
    }
  }
  return segments.reverse();
}
