import type {TextStyle} from 'react-native';

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
} as const;

export const RADIUS = {sm: 8, md: 12, card: 18, panel: 24, pill: 999} as const;

export const DURATION_MS = {fast: 120, normal: 200, slow: 320} as const;

export const SIZE = {
  icon: 24,
  touchTarget: 44,
  bar: 56,
  /** Keeps a readable column on tablets and in landscape. */
  maxContentWidth: 680,
} as const;

/** Limits system text scaling in bars, whose controls must stay on one row. */
export const MAX_BAR_FONT_SCALE = 1.2;

export const TYPOGRAPHY = {
  display: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: '600',
    letterSpacing: -0.6,
  },
  title: {fontSize: 22, lineHeight: 30, fontWeight: '600', letterSpacing: -0.3},
  heading: {fontSize: 17, lineHeight: 24, fontWeight: '600'},
  button: {fontSize: 16, lineHeight: 24, fontWeight: '600'},
  body: {fontSize: 16, lineHeight: 24},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  detail: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
} as const satisfies Record<string, TextStyle>;
