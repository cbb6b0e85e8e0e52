import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useStore} from 'zustand';
import {AppText} from '../design-system/components/AppText';
import {Touchable} from '../design-system/components/Touchable';
import {ENTER_ANIMATION, EXIT_ANIMATION} from '../design-system/motion';
import {createStyleHook} from '../design-system/themeContext';
import {RADIUS, SPACING} from '../design-system/tokens';
import {useAnnouncement} from '../design-system/useAnnouncement';
import {useRuntime} from '../stores/runtimeContext';
import type {Snackbar} from '../stores/snackbarStore';

function SnackbarView({message, onUndo}: Snackbar): ReactElement {
  const styles = useStyles();
  useAnnouncement(
    onUndo ? `${message}. Undo is at the bottom of the screen.` : message,
  );
  return (
    <Animated.View
      entering={ENTER_ANIMATION}
      exiting={EXIT_ANIMATION}
      style={[styles.snackbar, !onUndo && styles.inert]}
    >
      <AppText
        role="alert"
        variant="detail"
        color="snackbarText"
        numberOfLines={onUndo && 2}
        style={styles.message}
      >
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          aria-label="Undo"
          accessibilityHint={message}
          onPress={onUndo}
          style={styles.action}
        >
          <AppText variant="label" color="snackbarAction">
            Undo
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** Every screen has a stack; only that of the focused screen shows the snackbars. */
export function SnackbarStack(): ReactElement {
  const styles = useStyles();
  const snackbars = useStore(
    useRuntime().snackbarStore,
    state => state.snackbars,
  );
  const isFocused = useIsFocused();
  return (
    <View collapsable={false} style={styles.stack}>
      {isFocused &&
        snackbars.map(snackbar => (
          <SnackbarView key={snackbar.id} {...snackbar} />
        ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  stack: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.sm,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  snackbar: {
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    backgroundColor: colors.snackbarBackground,
    boxShadow: '0 4px 14px rgba(22, 19, 17, 0.24)',
  },
  inert: {pointerEvents: 'none'},
  message: {flex: 1, margin: SPACING.lg},
  action: {justifyContent: 'center', paddingHorizontal: SPACING.lg},
}));
