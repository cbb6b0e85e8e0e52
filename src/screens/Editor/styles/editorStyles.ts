import {StyleSheet} from 'react-native';
import {SIZE, SPACING} from '../../../design-system/tokens';

export const editorStyles = StyleSheet.create({
  saveButton: {marginRight: SPACING.sm},
  card: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  sideBySideCard: {flexDirection: 'row', gap: SPACING.lg},
  titleInput: {minHeight: SIZE.bar, fontSize: 17},
  sideTitleInput: {width: '28%', alignSelf: 'flex-start', minHeight: 52},
  verticalDivider: {width: 1, height: 'auto'},
  textInput: {
    flex: 1,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    fontSize: 20,
    textAlignVertical: 'top',
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 40,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  notice: {flexShrink: 1},
  counter: {marginLeft: 'auto', flexShrink: 0, fontVariant: ['tabular-nums']},
});
