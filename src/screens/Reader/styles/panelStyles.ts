import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '../../../design-system/tokens';

export const panelStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
  },
  sideBySide: {flexDirection: 'row', gap: SPACING.xl},
  halfRow: {flexGrow: 1},
  rowLabel: {minWidth: 48},
  slider: {flex: 1, height: SIZE.touchTarget},
  largeSample: {fontSize: 22, lineHeight: 30},
  sizeValue: {minWidth: 24, textAlign: 'right', fontVariant: ['tabular-nums']},
  caption: {marginTop: SPACING.sm},
  shareActions: {flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm},
  shareAction: {flex: 1},
});
