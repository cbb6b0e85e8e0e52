import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../themeContext';
import {MAX_BAR_FONT_SCALE, RADIUS, SPACING} from '../tokens';
import {useAnnouncement} from '../useAnnouncement';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface BannerProps {
  icon: IconName;
  message: string;
  action: ReactNode;
}

export function Banner({icon, message, action}: BannerProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <Icon name={icon} size={20} color="accentText" />
      <AppText
        role="alert"
        variant="detail"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.highlightBackground,
  },
  message: {flex: 1, paddingLeft: SPACING.sm, paddingVertical: SPACING.md},
}));
