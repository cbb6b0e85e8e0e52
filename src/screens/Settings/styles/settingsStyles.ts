import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '../../../design-system/tokens';

export const settingsStyles = StyleSheet.create({
  scrollContent: {padding: SPACING.lg, paddingTop: SPACING.xs},
  sample: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SIZE.bar,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  wrappingRow: {flexWrap: 'wrap'},
  rowLabel: {flex: 1, paddingVertical: SPACING.xs},
  rowValue: {flexDirection: 'row', alignItems: 'center', marginRight: -6},
  expandedContent: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  footnote: {marginVertical: SPACING.lg, textAlign: 'center'},
});
