import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../tokens';
import {useAnnouncement} from '../useAnnouncement';
import {AppText} from './AppText';
import {Icon} from './Icon';

export function FieldError({message}: {message: string}): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="errorText" />
      <AppText
        role="alert"
        variant="detail"
        color="errorText"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.sm,
  },
  message: {flexShrink: 1},
});
