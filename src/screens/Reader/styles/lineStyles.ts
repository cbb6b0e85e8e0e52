import {StyleSheet, type TextStyle} from 'react-native';
import type {Theme} from '../../../design-system/themes';
import {RADIUS} from '../../../design-system/tokens';
import {
  DEFINITION_PADDING_X,
  POINTER_HEIGHT,
} from '../domain/definitionPlacement';
import type {LineMetrics} from '../domain/lineMetrics';

export type LineStyles = Record<
  | 'wordColumn'
  | 'highlight'
  | 'cell'
  | 'plainTextFrame'
  | 'ruby'
  | 'syllable'
  | 'definitionFrame'
  | 'definition'
  | 'definitionText'
  | 'wrappedDefinitionText'
  | 'definitionLabel'
  | 'pointer'
  | 'connector',
  TextStyle
>;

/** What every part of a line needs in order to draw itself. */
export interface LineAppearance {
  metrics: LineMetrics;
  styles: LineStyles;
}

export function createLineStyles(
  {colors}: Theme,
  metrics: LineMetrics,
): LineStyles {
  const text = {
    color: colors.text,
    fontSize: metrics.fontSize,
    lineHeight: metrics.textHeight,
    textAlign: 'center',
    includeFontPadding: false,
  } as const;
  return StyleSheet.create({
    // The column is as tall as the line, so a tap just above a word still reaches it.
    wordColumn: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      flexDirection: 'row',
      alignItems: 'flex-end',
      paddingHorizontal: metrics.wordGap / 2,
    },
    highlight: {
      position: 'absolute',
      left: 1,
      right: 1,
      bottom: 0,
      height: metrics.textHeight,
      borderRadius: RADIUS.sm,
      backgroundColor: colors.highlightBackground,
      pointerEvents: 'none',
    },
    cell: {...text, userSelect: 'none'},
    plainTextFrame: {position: 'absolute', bottom: 0, pointerEvents: 'none'},
    ruby: {
      position: 'absolute',
      bottom: metrics.textHeight,
      pointerEvents: 'box-only',
    },
    syllable: {
      ...text,
      position: 'absolute',
      fontSize: metrics.rubyFontSize,
      lineHeight: metrics.rubyHeight,
      fontWeight: '500',
      userSelect: 'none',
    },
    definitionFrame: {position: 'absolute'},
    definition: {
      flex: 1,
      justifyContent: 'center',
      borderRadius: RADIUS.sm,
      backgroundColor: colors.highlightBackground,
    },
    // A single line has no padding of its own, which leaves room for a wider font.
    definitionText: {
      ...text,
      fontSize: metrics.definitionFontSize,
      lineHeight: metrics.definitionLineHeight,
      userSelect: 'none',
    },
    wrappedDefinitionText: {
      paddingLeft: DEFINITION_PADDING_X,
      paddingRight: DEFINITION_PADDING_X / 2,
      textAlign: 'left',
    },
    definitionLabel: {color: colors.accentText, fontWeight: '600'},
    pointer: {
      position: 'absolute',
      bottom: -POINTER_HEIGHT / 2,
      width: POINTER_HEIGHT + 2,
      height: POINTER_HEIGHT + 2,
      marginLeft: -(POINTER_HEIGHT + 2) / 2,
      backgroundColor: colors.highlightBackground,
      transform: [{rotate: '45deg'}],
      pointerEvents: 'none',
    },
    connector: {
      position: 'absolute',
      width: 1,
      marginLeft: -0.5,
      backgroundColor: colors.outline,
      pointerEvents: 'none',
    },
  });
}
