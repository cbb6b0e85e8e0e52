import {createStyleHook} from '../../../design-system/themeContext';
import {RADIUS, SIZE, SPACING} from '../../../design-system/tokens';

export const useLibraryStyles = createStyleHook(({colors}) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.bar,
    paddingLeft: 20,
    paddingRight: SPACING.sm,
  },
  searchField: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.controlBackground,
  },
  searchInput: {flex: 1, minWidth: 0},
  listContent: {paddingTop: SPACING.sm, paddingBottom: SPACING.xs},
  actionBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  pasteButton: {flexGrow: 1, marginRight: SPACING.sm, minHeight: 48},
  titleInput: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
