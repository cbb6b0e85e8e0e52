import type {LexiconWord, Variety} from '../../src/text/engine/types';

/** A word as the build and the training hold it. */
export interface BuiltWord extends LexiconWord {
  /** Part of speech. */
  tag: string;
  /** One of `WORD_KINDS`. */
  kind: number;
  /** Infinity where the variety lacks the word. */
  costs: Record<Variety, number>;
}

/** Returns a function that gives a word's row in the transition costs. */
export function createClassFinder(
  classNames: readonly string[],
): (word: {key: string; tag?: string}) => number {
  const indexes = new Map(classNames.map((name, index) => [name, index]));
  return ({key, tag = key}) => {
    const classIndex = indexes.get(key) ?? indexes.get(tag);
    if (classIndex === undefined) {
      throw new Error(
        `No word class for key=${key}, tag=${tag}; run "npm run train"`,
      );
    }
    return classIndex;
  };
}
