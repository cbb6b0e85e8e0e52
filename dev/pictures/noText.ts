import {createPicture, type SamplePicture} from './createPicture';

export const NO_TEXT_PICTURE: SamplePicture = createPicture({
  label: 'No text',
  width: 1440,
  height: 1080,
  background: `
    <linearGradient id="dusk" x2="0" y2="1">
      <stop stop-color="#8fb1c4"/><stop offset=".6" stop-color="#f6dcb8"/><stop offset="1" stop-color="#f2b585"/>
    </linearGradient>
    <linearGradient id="lake" x2="0" y2="1">
      <stop stop-color="#e8c9a6"/><stop offset="1" stop-color="#5b8794"/>
    </linearGradient>
    <rect width="1440" height="720" fill="url(#dusk)"/>
    <rect y="720" width="1440" height="360" fill="url(#lake)"/>
    <g fill="#fff6df"><circle cx="860" cy="400" r="140" opacity=".3"/><circle cx="860" cy="400" r="88"/></g>
    <g id="mountains">
      <path d="M0 720V540q110-200 220-40 130-270 260-20 90-70 190 80 110-70 220 30 130-60 190-130 100-170 200 10 80-60 160 30v220z" fill="#9aa9ae"/>
      <path d="M0 720V470q90-130 190 110 110-190 230 10 100 20 220 130zM900 720q130-40 200-150 80-120 170 30 90-130 170-70v190z" fill="#607f88"/>
      <path d="M0 720V620q130-70 340 100zM1140 720q170-110 300-80v80z" fill="#36555e"/>
    </g>
    <use href="#mountains" transform="matrix(1 0 0 -.6 0 1152)" opacity=".3"/>
    <path d="M790 760h140M812 796h96M776 834h168M826 872h68" stroke="#fff6df" stroke-width="8" stroke-linecap="round" opacity=".7"/>
    <path d="M420 900q130 26 270-4-30 46-80 46H490q-50 0-70-42zM500 912q4-52 54-52t54 52zM634 908l6-58h16l6 54zM622 850l26-20 26 20z" fill="#263c44"/>
    <path d="M520 250q20-18 36 4 16-22 36-4M620 196q15-14 27 3 12-17 27-3" fill="none" stroke="#36555e" stroke-width="5" stroke-linecap="round"/>`,
  textLines: [],
});
