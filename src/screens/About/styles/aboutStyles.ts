import {StyleSheet} from 'react-native';
import {SPACING} from '../../../design-system/tokens';

export const aboutStyles = StyleSheet.create({
  scrollContent: {padding: SPACING.lg},
  identity: {alignItems: 'center'},
  name: {marginTop: SPACING.md},
  paragraph: {padding: SPACING.lg},
  source: {gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
  licenceButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 44,
  },
  licenceName: {flexShrink: 1},
  licenceText: {paddingBottom: SPACING.lg, fontWeight: '400'},
});
