import {createStyleHook} from '../../../design-system/themeContext';
import {RADIUS, SPACING} from '../../../design-system/tokens';

export const useEmptyLibraryStyles = createStyleHook(({colors}) => ({
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingTop: 0,
  },
  sideBySide: {flexDirection: 'row', alignItems: 'center'},
  introduction: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  illustration: {alignItems: 'center', marginBottom: SPACING.lg},
  gloss: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.md,
    backgroundColor: colors.highlightBackground,
  },
  characters: {flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.sm},
  characterCell: {alignItems: 'center'},
  syllable: {fontSize: 22, lineHeight: 28},
  character: {fontSize: 72, lineHeight: 92},
  title: {maxWidth: 244, textAlign: 'center'},
  hint: {marginTop: SPACING.sm, textAlign: 'center'},
  tiles: {gap: SPACING.md},
  sideTiles: {width: '56%'},
  tileRow: {flexDirection: 'row', gap: SPACING.md},
  tile: {flex: 1, padding: SPACING.lg, paddingRight: SPACING.sm},
  compactTile: {paddingVertical: SPACING.md},
  primaryTile: {
    backgroundColor: colors.buttonBackground,
    borderColor: colors.buttonBackground,
  },
  tileLabel: {marginTop: SPACING.md},
}));
