import {memo, type ReactElement} from 'react';
import {Text} from 'react-native';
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
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.plainText,
        widenTextFrame(item.x, item.width, metrics.fontSize),
      ]}
    >
      {item.cells.map(cell => cell.text).join('')}
    </Text>
  );
}

export const PlainText = memo(PlainTextView);
