import {createStyleHook} from '../../../design-system/themeContext';
import {RADIUS, SPACING} from '../../../design-system/tokens';

export const usePictureSelectStyles = createStyleHook(({colors}) => ({
  selectAllButton: {paddingHorizontal: SPACING.sm},
  spinnerOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: `${colors.background}80`,
  },
  boxLayer: {position: 'absolute', pointerEvents: 'none'},
  checkbox: {position: 'absolute', borderRadius: RADIUS.sm},
  pressedCheckbox: {backgroundColor: `${colors.accentIcon}55`},
  bar: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  sideBySideBar: {flexDirection: 'row', alignItems: 'center'},
  summaryRow: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  summary: {flex: 1, gap: 2},
  actions: {flexDirection: 'row', gap: SPACING.md},
  actionButton: {minHeight: 48, paddingHorizontal: SPACING.xl},
}));
