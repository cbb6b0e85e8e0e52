import {createStyleHook} from '../../../design-system/themeContext';
import {RADIUS, SIZE, SPACING} from '../../../design-system/tokens';

export const useFullEntryStyles = createStyleHook(({colors}) => ({
  frame: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
  card: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs},
  section: {gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md},
  headerRow: {flexDirection: 'row', alignItems: 'flex-start'},
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    minHeight: SIZE.touchTarget,
  },
  headword: {fontSize: 26, lineHeight: SIZE.touchTarget},
  headerActions: {flexDirection: 'row', marginRight: -SPACING.md},
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlightBackground,
  },
  choiceTarget: {
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
  choiceButton: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  definitionRow: {flexDirection: 'row', alignItems: 'flex-start'},
  definitionSenses: {flex: 1, gap: 2},
  pronunciationButton: {marginRight: -SPACING.md, marginVertical: -10},
  senseText: {fontSize: 15, lineHeight: 22},
  sourceLabel: {fontSize: 11, fontWeight: '400'},
  rubyText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: SPACING.xs,
  },
  partsTitle: {marginTop: SPACING.sm},
  partRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingVertical: 2,
  },
  partSurface: {fontSize: 18, lineHeight: 26},
}));
