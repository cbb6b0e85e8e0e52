/** Precomposed forms for tones 1 to 4, because some phone fonts misplace combining marks. */
const MARKED_LETTERS: Record<string, string[]> = {
  a: ['ā', 'á', 'ǎ', 'à'],
  e: ['ē', 'é', 'ě', 'è'],
  i: ['ī', 'í', 'ǐ', 'ì'],
  o: ['ō', 'ó', 'ǒ', 'ò'],
  u: ['ū', 'ú', 'ǔ', 'ù'],
  ü: ['ǖ', 'ǘ', 'ǚ', 'ǜ'],
  // Syllabic nasals (呣, 嗯). Unicode has no precomposed form for some tones.
  m: ['m\u0304', 'ḿ', 'm\u030c', 'm\u0300'],
  n: ['n\u0304', 'ń', 'ň', 'ǹ'],
};

/** The mark goes on a, else e, else the o of "ou", else the last vowel, else a nasal. */
const TONE_CARRIER_PATTERNS = [/a/, /e/, /o(?=u)/, /[iouü](?![iouü])/, /[mn]/];

export interface ParsedSyllable {
  letters: string;
  /** 0 when the syllable has no tone number. */
  tone: number;
}

/** Splits a numbered pinyin or jyutping syllable: "hao3" gives "hao" and 3. */
export function parseSyllable(syllable: string): ParsedSyllable {
  const hasTone = /[1-6]$/.test(syllable);
  const letters = hasTone ? syllable.slice(0, -1) : syllable;
  return {
    letters: letters.toLowerCase().replace(/v|u:/, 'ü'),
    tone: hasTone ? Number(syllable.slice(-1)) : 0,
  };
}

/** Converts one numbered pinyin syllable: "lv3" gives "lǚ" and "de5" gives "de". */
export function addToneMark(syllable: string): string {
  const {letters, tone} = parseSyllable(syllable);
  const carrierPattern = TONE_CARRIER_PATTERNS.find(pattern =>
    pattern.test(letters),
  );
  if (!carrierPattern || tone < 1 || tone > 4) {
    return letters;
  }
  return letters.replace(
    carrierPattern,
    letter => MARKED_LETTERS[letter][tone - 1],
  );
}

/** Removes the tone numbers of a reading: "xi3 huan5" gives "xi huan". */
export function removeTones(reading: string | null): string | undefined {
  return reading?.replace(/\d/g, '');
}
