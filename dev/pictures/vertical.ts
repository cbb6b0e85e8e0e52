import {createPicture, type SamplePicture} from './createPicture';

const FONT_SIZE = 66;
const TEXT_TOP = 220;
const TEXT_STYLE = {color: '#2b2118', isVertical: true};

const COLUMNS = [
  {indent: 2, text: '外婆家門前有一條小河，河邊種'},
  {indent: 0, text: '滿了柳樹。每到夏天，我們總是最喜'},
  {indent: 0, text: '歡坐在石橋上，聽她慢慢說從前的故'},
  {indent: 0, text: '事，直到月亮升起。'},
  {indent: 2, text: '多年以後我回到故鄉，河水依然'},
  {indent: 0, text: '清澈，只是橋上安靜了許多。'},
];

const COLUMN_RULES = COLUMNS.map(
  (_, index) => `M${834 - index * 124} 170v1156`,
).join('');

export const VERTICAL_PICTURE: SamplePicture = createPicture({
  label: 'Vertical page',
  width: 1080,
  height: 1500,
  fontFamily: "'Noto Serif CJK TC', 'Songti TC', serif",
  background: `
    <linearGradient id="page">
      <stop stop-color="#efe4cc"/><stop offset=".6" stop-color="#f7efdc"/>
      <stop offset=".92" stop-color="#ecdfc3"/><stop offset="1" stop-color="#c4b08a"/>
    </linearGradient>
    <rect width="1080" height="1500" fill="url(#page)"/>
    <g fill="none" stroke="#a8452e">
      <rect x="78" y="158" width="916" height="1180" stroke-width="7" opacity=".75"/>
      <path d="M90 170h892v1156H90z${COLUMN_RULES}" stroke-width="2" opacity=".45"/>
    </g>
    <rect x="870" y="1196" width="76" height="76" rx="10" fill="#b5432b"/>
    <path d="M884 1216q12-10 24 0t24 0M884 1234q12-10 24 0t24 0M884 1252q12-10 24 0t24 0" fill="none" stroke="#f7efdc" stroke-width="5" stroke-linecap="round"/>`,
  textLines: [
    {
      ...TEXT_STYLE,
      text: '故鄉的小河',
      x: 866,
      y: TEXT_TOP,
      fontSize: 84,
      fontWeight: 700,
    },
    ...COLUMNS.map(({indent, text}, index) => ({
      ...TEXT_STYLE,
      text,
      x: 739 - index * 124,
      y: TEXT_TOP + indent * FONT_SIZE,
      fontSize: FONT_SIZE,
    })),
  ],
});
