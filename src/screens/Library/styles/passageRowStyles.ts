import {createStyleHook} from '../../../design-system/themeContext';
import {RADIUS, SPACING} from '../../../design-system/tokens';

export const usePassageRowStyles = createStyleHook(({colors}) => ({
  row: {marginBottom: SPACING.md},
  swipeContent: {paddingHorizontal: SPACING.lg},
  card: {flexDirection: 'row', gap: 14, padding: SPACING.md},
  pressedCard: {backgroundColor: colors.controlBackground},
  cover: {
    width: 56,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.highlightBackground,
  },
  coverCharacter: {fontSize: 28, lineHeight: 40},
  details: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: 'auto',
    paddingTop: 6,
  },
  date: {flexGrow: 1},
  progress: {width: 48, height: 3, borderRadius: RADIUS.pill},
  deleteAction: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    // Inset, so that no red shows at the corners of the card that covers it.
    marginVertical: 1,
    marginRight: SPACING.lg + 1,
    marginLeft: -SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.errorText,
  },
}));
