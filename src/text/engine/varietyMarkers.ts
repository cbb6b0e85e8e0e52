import {getCodePoint} from './characterRanges';
import type {Span} from './types';

/*
 * Characters and words that one variety uses all the time and the other hardly
 * ever. They match lookup keys, so they are simplified. A pattern is tried at
 * each of its characters, and excludes words that the other variety has too.
 */

type Marker = [characters: string, pattern: RegExp];

const ALWAYS = /./y;

const CANTONESE_MARKERS: Marker[] = [
  ['嘅咗喺哋佢冇嚟啲嗰咁噉嘢㗎啱攞揾瞓噃啩㖞嚿谂冧嬲嘥𡃉𠺢𠻺𨋢', ALWAYS],
  ['唔', /(?<![咿支唔])唔(?![唔,.。!…~—]|$)/y],
  ['咩', /(?<![咩羊])咩(?![咩叫])/y],
  ['睇', /(?<![凝含])睇/y],
  ['乜', /乜(?!斜)/y],
  ['啫', /(?<!啫)啫(?![喱哩啫])/y],
  ['系', /(?<=[我你真即就都但净梗])系(?![统列数主上着好在紧鞋领安围一了的])/y],
  [
    '点',
    /(?<![一这那重观特难焦要地优缺几考识热看亮节痛])点解(?![决释放除答析读脱散])/y,
  ],
  ['而', /(?<![然从因反])而家(?![长庭里人中乡族属具务用电教境的])/y],
  ['呢', /呢[个度间条件张只位排次种]/y],
  ['屋', /屋企(?!业)/y],
  ['钟', /(?<![分秒])钟意(?![味外])/y],
  ['几', /几(?:多钱|耐)/y],
  ['食', /食饭/y],
  ['倾', /倾偈/y],
  ['返', /返[工学](?=[啦喇呀未])/y],
  ['边', /(?<![海河湖江周那这一])边度(?![假过])/y],
  ['听寻琴', /(?<![收在听找])[听寻琴]日(?![本语文常记出落])/y],
];

const MANDARIN_MARKERS: Marker[] = [
  ['这们么很她哪', ALWAYS],
  ['的', /(?<![目搭])的(?![士确])/y],
  ['了', /(?<![不为除明])了(?![解结])/y],
  ['是', /(?<![于还但可若凡求])是(?![但非否])/y],
  ['他', /(?<![其吉结利维])他/y],
  ['没', /(?<![沉埋淹出])没(?![收落])/y],
  ['那', /(?<!刹)那/y],
  ['吗', /吗(?!啡)/y],
];

type MarkerRow = [codePoint: number, {pattern: RegExp; weight: number}];

function listMarkers(markers: readonly Marker[], weight: number): MarkerRow[] {
  return markers.flatMap(([characters, pattern]) =>
    [...characters].map((character): MarkerRow => [
      getCodePoint(character, 0),
      {pattern, weight},
    ]),
  );
}

const MARKERS_BY_CODE_POINT = new Map([
  ...listMarkers(CANTONESE_MARKERS, 1),
  ...listMarkers(MANDARIN_MARKERS, -1),
]);

/** Returns the count of Cantonese markers in `span` minus that of Mandarin ones. */
export function measureCantoneseLead(key: string, {start, end}: Span): number {
  let lead = 0;
  for (let offset = start; offset < end; offset++) {
    const marker = MARKERS_BY_CODE_POINT.get(getCodePoint(key, offset));
    if (marker) {
      marker.pattern.lastIndex = offset;
      lead += marker.pattern.test(key) ? marker.weight : 0;
    }
  }
  return lead;
}
