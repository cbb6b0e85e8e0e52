import {createPicture, type SamplePicture} from './createPicture';

const SUN_RAYS = [0, 45, 90, 135, 180, 225, 270, 315]
  .map(degrees => `<path d="M0 -62v-18" transform="rotate(${degrees})"/>`)
  .join('');

export const TWO_LINES_PICTURE: SamplePicture = createPicture({
  label: 'Two lines',
  width: 1080,
  height: 810,
  background: `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#8fc6e8"/><stop offset="1" stop-color="#e6f3ef"/>
    </linearGradient>
    <rect width="1080" height="810" fill="url(#sky)"/>
    <g transform="translate(900 112)" fill="#ffd666" stroke="#ffd666" stroke-width="9" stroke-linecap="round">
      <circle r="38"/>${SUN_RAYS}
    </g>
    <path d="M130 130h170M180 98h60M520 96h90" stroke="#fff" stroke-width="48" stroke-linecap="round" opacity=".85"/>
    <path d="M0 690q260-90 560-10t520-30v160H0z" fill="#a3cc93"/>
    <path d="M0 760q340-70 620-20t460-10v80H0z" fill="#74ac79"/>
    <rect x="100" y="234" width="880" height="380" rx="40" fill="#24485c" opacity=".1"/>
    <rect x="100" y="222" width="880" height="380" rx="40" fill="#fffefb"/>`,
  textLines: ['今天天气很好', '我们去公园散步'].map((text, index) => ({
    text,
    x: 190,
    y: 296 + index * 146,
    fontSize: 86,
    fontWeight: 500,
    color: '#22303a',
  })),
});
