import type {WordMeaning} from '../../src/dictionary/types';

/** Percentages of running words. */
export interface TextCoverage {
  wordCount: number;
  chineseDefinitionPercent: number;
  cleanGlossPercent: number;
}

/** Source markup, or a reference shown in place of a meaning. */
const UNCLEAN_GLOSS =
  /CL:|[[\]|]|\bpr\.|variant of|^(?:see|same as|used in|abbr\. \w+) \p{Script=Han}/u;

export function isCleanGloss(gloss: string | null): boolean {
  return gloss !== null && !UNCLEAN_GLOSS.test(gloss);
}

export function computeTextCoverage(
  meanings: readonly WordMeaning[],
): TextCoverage {
  const computePercent = (matches: readonly WordMeaning[]): number =>
    Number(((100 * matches.length) / meanings.length).toFixed(2));
  return {
    wordCount: meanings.length,
    chineseDefinitionPercent: computePercent(
      meanings.filter(meaning => meaning.zhDef !== null),
    ),
    cleanGlossPercent: computePercent(
      meanings.filter(meaning => isCleanGloss(meaning.gloss)),
    ),
  };
}
