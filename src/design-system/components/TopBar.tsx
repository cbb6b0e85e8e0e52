import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_BAR_FONT_SCALE, SIZE, SPACING} from '../tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface TopBarProps {
  title: string;
  onBack(): void;
  actions?: ReactNode;
}

export function TopBar({title, onBack, actions}: TopBarProps): ReactElement {
  const sideStyle = actions ? styles.wideSide : styles.side;
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        <IconButton
          icon="chevron-left"
          size={28}
          label="Back"
          onPress={onBack}
        />
      </View>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[sideStyle, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.bar,
    paddingHorizontal: SPACING.sm,
  },
  // Equal sides keep the title centred.
  side: {minWidth: SIZE.touchTarget},
  wideSide: {minWidth: 2 * SIZE.touchTarget},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
  title: {flex: 1, textAlign: 'center'},
});
