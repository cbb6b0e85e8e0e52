import {memo, type ReactElement} from 'react';
import {Pressable, Text, View} from 'react-native';
import type {Pronunciation} from '../../../text/types';
import type {LineItem} from '../domain/lineBreaks';
import {getVisibleSurface} from '../domain/tokenBoxes';
import {useWordHandlers} from '../hooks/useWordHandlers';
import type {LineAppearance} from '../styles/lineStyles';

interface WordProps {
  item: LineItem;
  isHighlighted: boolean;
  pronunciation: Pronunciation;
  appearance: LineAppearance;
}

const ACCESSIBILITY_ACTIONS = [{name: 'longpress', label: 'Show full entry'}];
const LANGUAGE_TAGS: Record<Pronunciation, string> = {
  mandarin: 'zh-CN',
  cantonese: 'zh-HK',
};

function WordView({
  item,
  isHighlighted,
  pronunciation,
  appearance: {metrics, styles},
}: WordProps): ReactElement {
  const handlers = useWordHandlers(item.tokenIndex);
  return (
    <Pressable
      role="button"
      aria-label={getVisibleSurface(item.token)}
      accessibilityLanguage={LANGUAGE_TAGS[pronunciation]}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityTap={handlers.onPress}
      onAccessibilityAction={handlers.onLongPress}
      style={[styles.wordColumn, {left: item.x - metrics.wordGap / 2}]}
      {...handlers}
    >
      {({pressed}) => (
        <>
          {(pressed || isHighlighted) && <View style={styles.highlight} />}
          {item.cells.map((cell, cellIndex) => (
            <Text
              key={cellIndex}
              allowFontScaling={false}
              style={[styles.cell, {minWidth: cell.width}]}
            >
              {cell.text}
            </Text>
          ))}
        </>
      )}
    </Pressable>
  );
}

export const Word = memo(WordView);
