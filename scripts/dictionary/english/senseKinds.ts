/** Classifies CC-CEDICT senses by what they tell a reader. */
import {memoize} from 'lodash';
import {CITATION} from './senseMarkup';

export type SenseKind =
  | 'meaning'
  /** Another spelling of the cited word. */
  | 'variant'
  /** An erhua form, abbreviation or synonym of the cited word. */
  | 'synonym'
  /** A character that only occurs inside the cited word. */
  | 'component'
  | 'archaic'
  | 'surname'
  /** Measure words, other readings and related words. */
  | 'note';

/** The word that a sense refers to. */
export interface Reference {
  traditional: string;
  simplified: string;
  pinyin: string | undefined;
  /** The English that follows the citation, if any. */
  inlineMeaning: string | undefined;
}

const LABELS = String.raw`^(?:\([^)]*\) )*`;

function createReferencePattern(introduction: string): RegExp {
  return new RegExp(`${LABELS}\\(?(?:${introduction}) ${CITATION}(.*)$`, 'u');
}

const SYNONYM = createReferencePattern(
  String.raw`erhua (?:variant|form) of|see|same as|abbr\. (?:for|of)|short for|an?(?:other| alternative) (?:name|term|word) for|(?:\w+ )?equivalent (?:of|to)`,
);
const VARIANT = createReferencePattern(String.raw`(?:[\w.-]+ ){0,3}variant of`);
const COMPONENT = createReferencePattern('used in');
const TRAILING_VARIANT = new RegExp(
  String.raw`\((?:\w+ )?variant of ${CITATION}\)$`,
  'u',
);
const INLINE_MEANING = /^\)?[,;:]? (?!and |or |in |etc)([a-z][^[|]*)$/i;

/** The first matching pattern decides the kind. */
const KIND_PATTERNS: [SenseKind, RegExp][] = [
  [
    'note',
    /^(?:CL:|(?:[\w.]+ )?pr\. |pronounced \[|see also\b|cf\.? |Kangxi radical|Mandarin equivalent|\(Note:)/i,
  ],
  [
    'note',
    /^\(?(?:also|(?:\w+ )?(?:written|called|known as|abbr\. to)(?: as)?) \p{Script=Han}/u,
  ],
  ['synonym', SYNONYM],
  ['variant', VARIANT],
  ['component', COMPONENT],
  ['surname', /^(?:(?:two-character )?surname [A-Z]|\(surname\)$|a surname$)/],
  ['archaic', /^\((?:archaic|arch\.|old|classical)\)|\((?:archaic|old)\)$/],
];

const MINOR_KINDS: SenseKind[] = ['variant', 'component', 'archaic', 'surname'];

export const getSenseKind = memoize((sense: string): SenseKind => {
  const match = KIND_PATTERNS.find(([, pattern]) => pattern.test(sense));
  return match ? match[0] : 'meaning';
});

/** True for a note and for a surname, variant, archaic or "used in" sense. */
export function isMinorSense(sense: string): boolean {
  const kind = getSenseKind(sense);
  return kind === 'note' || MINOR_KINDS.includes(kind);
}

/** Also finds the reference that ends a meaning: "to rise (variant of 升[sheng1])". */
export function parseReference(sense: string): Reference | null {
  const match =
    SYNONYM.exec(sense) ??
    VARIANT.exec(sense) ??
    COMPONENT.exec(sense) ??
    TRAILING_VARIANT.exec(sense);
  if (!match) {
    return null;
  }
  const [, traditional, simplified = traditional, pinyin, rest = ''] = match;
  return {
    traditional,
    simplified,
    pinyin,
    inlineMeaning: INLINE_MEANING.exec(rest)?.[1],
  };
}
