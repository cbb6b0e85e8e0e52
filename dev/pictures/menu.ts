import {createPicture, type SamplePicture} from './createPicture';

const DISHES = [
  '红烧牛肉面 28元',
  '番茄鸡蛋面 18元',
  '酸辣粉 15元',
  '凉拌黄瓜 10元',
];
const TEXT_STYLE = {x: 156, color: '#3a2818', fontWeight: 700};

export const MENU_PICTURE: SamplePicture = createPicture({
  label: 'Menu',
  width: 1050,
  height: 1500,
  fontFamily: "'Noto Serif CJK SC', 'Songti SC', serif",
  background: `
    <linearGradient id="paper" x2="1" y2="1">
      <stop stop-color="#f0e6cf"/><stop offset="1" stop-color="#d8c7a2"/>
    </linearGradient>
    <rect width="1050" height="1500" fill="url(#paper)"/>
    <g fill="none" stroke="#9c3b22" stroke-linecap="round">
      <rect x="48" y="48" width="954" height="1404" stroke-width="6" opacity=".55"/>
      <rect x="64" y="64" width="922" height="1372" stroke-width="2" opacity=".55"/>
      <path d="M156 358h738M156 1160h738" stroke-width="2" opacity=".4"/>
      <path d="M776 196q-14-16 0-30t0-30M812 196q-14-16 0-30t0-30M838 212l62-66M852 214l62-52" stroke-width="7"/>
    </g>
    <path d="M724 224h172q-4 56-56 72v12h-60v-12q-52-16-56-72z" fill="#9c3b22"/>`,
  textLines: [
    {...TEXT_STYLE, text: '老街面馆', y: 170, fontSize: 112},
    ...DISHES.map((text, index) => ({
      ...TEXT_STYLE,
      text,
      y: 460 + index * 176,
      fontSize: 70,
      justifiedLength: 738,
    })),
    {
      ...TEXT_STYLE,
      text: '本店谢绝自带酒水',
      y: 1268,
      fontSize: 52,
      color: '#75664c',
      confidence: 0.42,
    },
  ],
});
