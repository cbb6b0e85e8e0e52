import {createStyleHook} from '../../../design-system/themeContext';
import {SPACING} from '../../../design-system/tokens';

export const useToolbarStyles = createStyleHook(({colors}) => ({
  progress: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: 'transparent',
  },
  panel: {
    flexGrow: 0,
    marginHorizontal: SPACING.sm,
    marginBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  panelContent: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  buttonRow: {flexDirection: 'row', paddingHorizontal: SPACING.xs},
  languageBadge: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  languageCharacter: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
}));
