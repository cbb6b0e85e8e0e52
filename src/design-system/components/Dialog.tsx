import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, ScrollView, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSharedStyles} from '../sharedStyles';
import {createStyleHook} from '../themeContext';
import {RADIUS, SPACING} from '../tokens';
import {AppText} from './AppText';
import {Button} from './Button';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  onShow?(): void;
}

/** Visible while mounted. */
export function Dialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  onShow,
}: DialogProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onShow={onShow}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: top}]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={[sharedStyles.card, styles.dialog]}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText color="mutedText">{message}</AppText>
            )}
            {children}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label={cancelLabel}
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                variant={isDestructive ? 'destructive' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.panel,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.md,
    marginTop: SPACING.md,
  },
  action: {flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.lg},
}));
