const LIGHT_COLORS = {
  background: '#FAF6F0',
  cardBackground: '#FFFDFC',
  controlBackground: '#F3ECE3',
  selectedControlBackground: '#FFFDFC',
  highlightBackground: '#F8E6D6',
  text: '#201A17',
  mutedText: '#6F6258',
  divider: '#E8DDD1',
  outline: '#C7B39F',
  accentIcon: '#C96A34',
  accentText: '#8B4A2C',
  buttonBackground: '#B05622',
  buttonText: '#FFFDFC',
  errorText: '#B3453C',
  thumb: '#FFFDFC',
  snackbarBackground: '#201A17',
  snackbarText: '#F5EEE7',
  snackbarAction: '#F0B48C',
  scrim: '#16131199',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** For tones 1 to 6. The neutral tone uses `mutedText`. */
  toneColors: string[];
}

const paper: Theme = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  toneColors: [
    '#B3362C',
    '#2C6B39',
    '#2A5CA8',
    '#7A3FA0',
    '#8A5A00',
    '#146A70',
  ],
};

const sepia: Theme = {
  ...paper,
  colors: {
    ...LIGHT_COLORS,
    background: '#F4ECD8',
    cardBackground: '#FBF6E8',
    controlBackground: '#EBE0C6',
    selectedControlBackground: '#FBF6E8',
    highlightBackground: '#EFD9B4',
    mutedText: '#675A4C',
    divider: '#E0D3B5',
    outline: '#BBA683',
    accentIcon: '#BC5F2A',
    errorText: '#A63A32',
  },
};

const green: Theme = {
  ...paper,
  colors: {
    ...LIGHT_COLORS,
    background: '#DDEBD9',
    cardBackground: '#EEF6EB',
    controlBackground: '#D0E1CB',
    selectedControlBackground: '#EEF6EB',
    highlightBackground: '#C4DEBB',
    text: '#1A211A',
    mutedText: '#505E50',
    divider: '#C3D6BE',
    outline: '#94AB8F',
    accentIcon: '#B85C28',
    errorText: '#A33830',
  },
};

const night: Theme = {
  colorScheme: 'dark',
  colors: {
    background: '#161311',
    cardBackground: '#211C19',
    controlBackground: '#2B2521',
    selectedControlBackground: '#4A3E37',
    highlightBackground: '#3D2A1E',
    text: '#F5EEE7',
    mutedText: '#B8AA9D',
    divider: '#3A302B',
    outline: '#8D7865',
    accentIcon: '#E08B56',
    accentText: '#F0B48C',
    buttonBackground: '#E08B56',
    buttonText: '#161311',
    errorText: '#E0756C',
    thumb: '#F5EEE7',
    snackbarBackground: '#F5EEE7',
    snackbarText: '#201A17',
    snackbarAction: '#8B4A2C',
    scrim: '#000000B3',
  },
  toneColors: [
    '#F0897E',
    '#86C591',
    '#86B2F0',
    '#C9A0EA',
    '#E7BA74',
    '#6CC7CC',
  ],
};

export const THEMES = {paper, sepia, green, night};

export type PageColour = keyof typeof THEMES | 'automatic';

export function resolveTheme(
  pageColour: PageColour,
  isSystemDark: boolean,
): Theme {
  if (pageColour === 'automatic') {
    return isSystemDark ? night : paper;
  }
  return THEMES[pageColour];
}

/** `tone` is from 1 to 6, or 0 for the neutral tone. */
export function getSyllableColor(
  theme: Theme,
  tone: number,
  toneColours: boolean,
): string {
  if (!toneColours) {
    return theme.colors.accentText;
  }
  return theme.toneColors[tone - 1] ?? theme.colors.mutedText;
}
