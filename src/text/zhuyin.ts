import {parseSyllable} from './pinyin';

// prettier-ignore
const INITIALS: Record<string, string> = {
  '': '', b: 'ㄅ', p: 'ㄆ', m: 'ㄇ', f: 'ㄈ', d: 'ㄉ', t: 'ㄊ', n: 'ㄋ', l: 'ㄌ',
  g: 'ㄍ', k: 'ㄎ', h: 'ㄏ', j: 'ㄐ', q: 'ㄑ', x: 'ㄒ',
  zh: 'ㄓ', ch: 'ㄔ', sh: 'ㄕ', r: 'ㄖ', z: 'ㄗ', c: 'ㄘ', s: 'ㄙ',
};

// prettier-ignore
const FINALS: Record<string, string> = {
  '': '', a: 'ㄚ', o: 'ㄛ', e: 'ㄜ', ai: 'ㄞ', ei: 'ㄟ', ao: 'ㄠ', ou: 'ㄡ',
  an: 'ㄢ', en: 'ㄣ', ang: 'ㄤ', eng: 'ㄥ', ong: 'ㄨㄥ', er: 'ㄦ', ng: 'ㄫ',
  i: 'ㄧ', ia: 'ㄧㄚ', io: 'ㄧㄛ', ie: 'ㄧㄝ', iai: 'ㄧㄞ', iao: 'ㄧㄠ', iou: 'ㄧㄡ',
  ian: 'ㄧㄢ', in: 'ㄧㄣ', iang: 'ㄧㄤ', ing: 'ㄧㄥ', iong: 'ㄩㄥ',
  u: 'ㄨ', ua: 'ㄨㄚ', uo: 'ㄨㄛ', uai: 'ㄨㄞ', uei: 'ㄨㄟ',
  uan: 'ㄨㄢ', uen: 'ㄨㄣ', uang: 'ㄨㄤ', ueng: 'ㄨㄥ',
  ü: 'ㄩ', üe: 'ㄩㄝ', üan: 'ㄩㄢ', ün: 'ㄩㄣ',
};

/** Expands the spelling conventions of pinyin to an initial and a full final, in order. */
const SPELLING_RULES: [RegExp, string][] = [
  [/^yu/, 'ü'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/^([jqx])u/, '$1ü'],
  [/^([zcs]h?|r)i$/, '$1'],
  [/iu$/, 'iou'],
  [/ui$/, 'uei'],
  [/un$/, 'uen'],
];

const INITIAL_PATTERN = /^(?:[zcs]h?|n(?!g)|[bpmfdtlgkhjqxr])/;
const TONE_SUFFIXES: Record<number, string> = {2: 'ˊ', 3: 'ˇ', 4: 'ˋ'};

/** Converts one numbered pinyin syllable. An unknown syllable is returned unchanged. */
export function convertToZhuyin(syllable: string): string {
  const {letters, tone} = parseSyllable(syllable);
  if (letters === 'r') {
    return FINALS.er;
  }
  const expanded = SPELLING_RULES.reduce(
    (spelling, [pattern, replacement]) =>
      spelling.replace(pattern, replacement),
    letters,
  );
  const initial = expanded.match(INITIAL_PATTERN)?.[0] ?? '';
  const final = expanded.slice(initial.length);
  if (!(final in FINALS)) {
    return syllable;
  }
  const symbols = INITIALS[initial] + FINALS[final];
  return tone === 5 ? `˙${symbols}` : symbols + (TONE_SUFFIXES[tone] ?? '');
}
