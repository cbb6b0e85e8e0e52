import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../themeContext';
import {SPACING} from '../tokens';
import {AppText} from './AppText';

export function Spinner({label}: {label: string}): ReactElement {
  const {colors} = useTheme();
  return (
    <View accessible aria-busy aria-label={label} style={styles.container}>
      <ActivityIndicator size="large" color={colors.accentIcon} />
      <AppText style={styles.label}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  label: {textAlign: 'center'},
});
