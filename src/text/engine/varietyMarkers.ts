/*
 * Characters and words that one variety uses all the time and the other hardly
 * ever. They match lookup keys, so they are simplified. A lookaround excludes
 * the words in which the other variety has the same characters.
 */

export const CANTONESE_MARKER = new RegExp(
  [
    '[嘅咗喺哋佢冇嚟啲嗰咁噉嘢㗎啱攞揾瞓噃啩喎㖞嚿氹谂冧嬲咩睇乜嘥啫]',
    '𡃉|𠺢|𠻺|𨋢',
    '(?<![咿支唔])唔(?![唔,.。!…~])',
    '[我你真即就都但净梗定]系(?![统列数主上着好在紧鞋领])',
    '(?<![一这那重观特难焦要地优缺几])点解(?![决释放除答析读脱])',
    '(?<![然从因反])而家(?![长庭里人中乡族属具务的])',
    '呢[个度间条件张只位排次种]',
    '屋企|钟意|几多钱|几耐|食饭|倾偈|边度|[听寻琴]日(?![本语文])',
  ].join('|'),
  'g',
);

export const MANDARIN_MARKER = new RegExp(
  [
    '[这们么很她哪吗]',
    '(?<![目搭])的(?![士确])',
    '(?<![不为除明])了(?![解结])',
    '(?<![于还但可若凡求])是(?![但非否])',
    '(?<![其吉结利维])他',
    '(?<![沉埋淹出])没(?![收落])',
    '(?<!刹)那',
  ].join('|'),
  'g',
);
