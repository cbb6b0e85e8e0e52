import {
  createPicture,
  measureText,
  type SamplePicture,
  type TextLine,
} from './createPicture';

interface Message {
  isOutgoing: boolean;
  top: number;
  texts: string[];
}

const WIDTH = 1080;
const FONT_SIZE = 54;
const LINE_PITCH = 84;
const BUBBLE_MARGIN = 170;
const BUBBLE_PADDING = 36;
const AVATAR_CENTER = 88;
const TEXT_COLOR = '#1c2421';

const MESSAGES: Message[] = [
  {isOutgoing: false, top: 340, texts: ['周末你有空吗？']},
  {isOutgoing: true, top: 520, texts: ['有空，怎么了？']},
  {
    isOutgoing: false,
    top: 700,
    texts: [
      '学校附近新开了一家图书',
      '馆，听说环境特别安静，',
      '要不要一起去看看？',
    ],
  },
  {isOutgoing: true, top: 1048, texts: ['好啊，几点见面？']},
  {isOutgoing: false, top: 1228, texts: ['上午十点，地铁站门口']},
  {isOutgoing: true, top: 1408, texts: ['不见不散']},
];

function getBubbleWidth({texts}: Message): number {
  const lengths = texts.map(text => measureText(text, FONT_SIZE));
  return Math.max(...lengths) + 2 * BUBBLE_PADDING;
}

function getBubbleLeft(message: Message): number {
  return message.isOutgoing
    ? WIDTH - BUBBLE_MARGIN - getBubbleWidth(message)
    : BUBBLE_MARGIN;
}

function drawBubble(message: Message): string {
  const {isOutgoing, top, texts} = message;
  const height =
    (texts.length - 1) * LINE_PITCH + FONT_SIZE + 2 * BUBBLE_PADDING;
  const avatarX = isOutgoing ? WIDTH - AVATAR_CENTER : AVATAR_CENTER;
  return `
    <rect x="${getBubbleLeft(message)}" y="${top}" width="${getBubbleWidth(message)}" height="${height}" rx="34" fill="${isOutgoing ? '#b9e6c3' : '#fff'}"/>
    <g transform="translate(${avatarX} ${top + 63})" fill="#fff">
      <circle r="54" fill="${isOutgoing ? '#5b8fb0' : '#e09a62'}"/>
      <circle cy="-14" r="17"/><path d="M-29 32a29 24 0 0 1 58 0z"/>
    </g>`;
}

function createMessageLines(message: Message): TextLine[] {
  return message.texts.map((text, index) => ({
    text,
    x: getBubbleLeft(message) + BUBBLE_PADDING,
    y: message.top + BUBBLE_PADDING + index * LINE_PITCH,
    fontSize: FONT_SIZE,
    color: TEXT_COLOR,
  }));
}

function centerLine(line: Omit<TextLine, 'x'>): TextLine {
  const length = measureText(line.text, line.fontSize);
  return {...line, x: Math.round((WIDTH - length) / 2)};
}

export const CHAT_PICTURE: SamplePicture = createPicture({
  label: 'Chat',
  width: WIDTH,
  height: 1920,
  background: `
    <rect width="1080" height="1920" fill="#fafbfa"/>
    <rect y="180" width="1080" height="1530" fill="#e9eeec"/>
    ${MESSAGES.map(drawBubble).join('')}
    <rect x="160" y="1748" width="760" height="100" rx="50" fill="#e9eeec"/>
    <circle cx="992" cy="1798" r="44" fill="#3f9a62"/>
    <g fill="none" stroke="${TEXT_COLOR}" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
      <path d="M96 68 68 96l28 28M64 1798h48M88 1774v48"/>
      <path d="M960 96h0m26 0h0m26 0h0M400 1890h280" stroke-width="12"/>
      <path d="M992 1818v-40m-18 18 18-18 18 18" stroke="#fff"/>
    </g>`,
  textLines: [
    centerLine({
      text: '小林',
      y: 66,
      fontSize: 58,
      fontWeight: 700,
      color: TEXT_COLOR,
    }),
    centerLine({text: '14:32', y: 240, fontSize: 40, color: '#66726d'}),
    ...MESSAGES.flatMap(createMessageLines),
  ],
});
