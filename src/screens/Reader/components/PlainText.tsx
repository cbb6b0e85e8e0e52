import {memo, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import type {LineItem} from '../domain/lineBreaks';
import {widenTextFrame} from '../domain/textWidth';
import type {LineAppearance} from '../styles/lineStyles';

interface PlainTextProps {
  item: LineItem;
  appearance: LineAppearance;
}

function PlainTextView({
  item,
  appearance: {metrics, styles},
}: PlainTextProps): ReactElement {
  // The frame overlaps the neighbouring words, and Android ignores pointerEvents on a Text.
  return (
    <View
      style={[
        styles.plainTextFrame,
        widenTextFrame(item.x, item.width, metrics.fontSize),
      ]}
    >
      <Text allowFontScaling={false} style={styles.cell}>
        {item.cells.map(cell => cell.text).join('')}
      </Text>
    </View>
  );
}

export const PlainText = memo(PlainTextView);
