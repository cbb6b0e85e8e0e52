import {THEMES} from '../../../src/design-system/themes';

/** Each text colour with the backgrounds that it is drawn on. */
const TEXT_BACKGROUNDS = {
  text: [
    'background',
    'cardBackground',
    'controlBackground',
    'selectedControlBackground',
    'highlightBackground',
  ],
  mutedText: ['background', 'cardBackground', 'controlBackground'],
  accentText: ['background', 'cardBackground', 'highlightBackground'],
  errorText: ['background', 'cardBackground'],
  buttonText: ['buttonBackground', 'errorText'],
  snackbarText: ['snackbarBackground'],
  snackbarAction: ['snackbarBackground'],
};
const COLOR_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(
  ([textName, backgroundNames]) =>
    backgroundNames.map(backgroundName => [textName, backgroundName]),
);

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('black on white has a contrast of 21', () => {
  expect(computeContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(THEMES))(
  'the %s theme',
  (_name, {colors, toneColors}) => {
    test.each(COLOR_PAIRS)(
      '%s on %s has a contrast of at least 4.5',
      (textName, backgroundName) => {
        expect(
          computeContrast(colors[textName], colors[backgroundName]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );

    test.each(['background', 'cardBackground'])(
      'every tone on %s has a contrast of at least 4.5',
      backgroundName => {
        const contrasts = toneColors.map(toneColor =>
          computeContrast(toneColor, colors[backgroundName]),
        );

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
      },
    );

    test('accent icons on a card have a contrast of at least 3', () => {
      expect(
        computeContrast(colors.accentIcon, colors.cardBackground),
      ).toBeGreaterThanOrEqual(3);
    });
  },
);
