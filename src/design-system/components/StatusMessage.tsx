import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {createStyleHook} from '../themeContext';
import {RADIUS, SPACING} from '../tokens';
import {useAnnouncement} from '../useAnnouncement';
import {useIsShortScreen} from '../useIsShortScreen';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the screen for an empty or error state. */
export function StatusMessage({
  icon,
  title,
  message,
  children,
}: StatusMessageProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  useAnnouncement(title);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={styles.body}>
        {!isShortScreen && (
          <View style={styles.iconCircle}>
            <Icon name={icon} size={44} color="accentIcon" />
          </View>
        )}
        <AppText role="heading" variant="title" style={styles.text}>
          {title}
        </AppText>
        <AppText color="mutedText" style={styles.text}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  scrollContent: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    padding: SPACING.lg,
  },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.highlightBackground,
  },
  text: {textAlign: 'center'},
  actions: {gap: SPACING.md},
}));
