/** Ranges in which Unicode's compatibility mapping gives the usual character. */
const COMPATIBILITY_RANGES = [
  [0x41, 0x5a], // ASCII capitals, which only change case
  [0x2f00, 0x2fd5], // Kangxi radicals, which PDF text has in place of characters
  [0x3038, 0x303a], // Hangzhou numerals
  [0xf900, 0xfad9], // Compatibility ideographs, from Korean and Big5 encodings
  [0xff01, 0xff5e], // Full-width ASCII
  [0x2f800, 0x2fa1d], // Compatibility ideographs supplement
];

/**
 * The CJK Radicals Supplement has no compatibility mapping. Each pair is a
 * radical and the character that looks the same.
 */
const SUPPLEMENT_RADICAL_PAIRS = `
  ⺁厂 ⺂乛 ⺃乚 ⺄乙 ⺅亻 ⺆冂 ⺇几 ⺈刀 ⺉刂 ⺊卜 ⺋㔾 ⺌小 ⺍小 ⺎兀 ⺏尣 ⺐尢 ⺒巳
  ⺓幺 ⺔彑 ⺕彐 ⺖忄 ⺗心 ⺘扌 ⺙攵 ⺛旡 ⺜日 ⺝月 ⺞歺 ⺟母 ⺠民 ⺡氵 ⺢氺 ⺣灬 ⺤爫
  ⺥爫 ⺦丬 ⺧牛 ⺨犭 ⺩王 ⺫目 ⺬示 ⺭礻 ⺮竹 ⺯糹 ⺰纟 ⺱罓 ⺲罒 ⺶羊 ⺹耂 ⺺肀 ⺻聿
  ⺼肉 ⺽臼 ⺾艹 ⺿艹 ⻀艹 ⻁虎 ⻂衤 ⻃覀 ⻄西 ⻅见 ⻆角 ⻈讠 ⻉贝 ⻊足 ⻋车 ⻌辶 ⻍辶
  ⻎辶 ⻏阝 ⻐钅 ⻑長 ⻒镸 ⻓长 ⻔门 ⻖阝 ⻗雨 ⻘青 ⻙韦 ⻚页 ⻛风 ⻜飞 ⻝食 ⻟飠 ⻠饣
  ⻢马 ⻣骨 ⻤鬼 ⻥鱼 ⻦鸟 ⻧卤 ⻨麦 ⻩黄 ⻪黾 ⻫斉 ⻬齐 ⻭歯 ⻮齿 ⻯竜 ⻰龙 ⻱龜 ⻲亀
  ⻳龟`;

/** Old print forms and regional glyphs that Unicode encodes separately. */
const GLYPH_VARIANT_PAIRS = `
  靑青 淸清 眞真 愼慎 鎭鎮 塡填 顚顛 敎教 卽即 旣既 槪概 吿告 郞郎 鄕鄉 硏研 尙尚 屛屏
  甁瓶 倂併 兪俞 飮飲 絶絕 値值 緖緒 戸戶 黒黑 歩步 渉涉 歳歲 毎每 徳德 晩晚 姫姬 娯娛
  呉吳 頽頹 顔顏 産產 録錄 緑綠 縁緣 歴歷 巻卷 圏圈 奬獎 揺搖`;

/** Maps each code point that only encodes another character to that character. */
export function listEncodingVariants(): Map<string, string> {
  const variants = new Map<string, string>();
  for (const [first, last] of COMPATIBILITY_RANGES) {
    for (let codePoint = first; codePoint <= last; codePoint++) {
      const character = String.fromCodePoint(codePoint);
      variants.set(character, character.normalize('NFKC').toLowerCase());
    }
  }
  const pairs = (SUPPLEMENT_RADICAL_PAIRS + GLYPH_VARIANT_PAIRS)
    .trim()
    .split(/\s+/);
  for (const [variant, character] of pairs) {
    variants.set(variant, character);
  }
  // The Kangxi radical ⾭ maps to 靑, which is itself a variant.
  for (const [variant, character] of variants) {
    variants.set(variant, variants.get(character) ?? character);
  }
  return variants;
}
