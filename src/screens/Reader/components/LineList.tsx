import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  memo,
  type ReactElement,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useTheme} from '../../../design-system/themeContext';
import type {Notation} from '../../../text/readingFormat';
import {computeLineBreaks, type Line} from '../domain/lineBreaks';
import {computeLineMetrics} from '../domain/lineMetrics';
import {findSpanIndex} from '../domain/offsets';
import {LIST_BOTTOM_PADDING, useLineScrolling} from '../hooks/useLineScrolling';
import {usePositionTracking} from '../hooks/usePositionTracking';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {useReader, useReaderSession} from '../store/readerContext';
import {createLineStyles} from '../styles/lineStyles';
import {ReaderLine} from './ReaderLine';

interface LineListProps {
  pageWidth: number;
  fontSize: number;
  notation: Notation;
}

/** Points of off-screen text kept mounted on each side of the viewport. */
const DRAW_DISTANCE = 150;
/** Draws about a screen of lines in one layout pass. The default is two lines a pass. */
const LIST_OVERRIDES = {initialDrawBatchSize: 12};
const CONTENT_STYLE = {paddingBottom: LIST_BOTTOM_PADDING};

function getLineKey(line: Line): string {
  return String(line.start);
}

/** Opens at the reading position. Remount it when a prop changes, to return to that position. */
function LineListView({
  pageWidth,
  fontSize,
  notation,
}: LineListProps): ReactElement {
  const theme = useTheme();
  const options = useReaderOptions();
  const {store} = useReaderSession();
  const tokens = useReader(state => state.annotatedText.tokens);
  const metrics = useMemo(
    () => computeLineMetrics(pageWidth, fontSize, notation),
    [fontSize, pageWidth, notation],
  );
  const appearance = useMemo(
    () => ({metrics, styles: createLineStyles(theme, metrics)}),
    [metrics, theme],
  );
  const lines = useMemo(
    () => computeLineBreaks(tokens, metrics),
    [metrics, tokens],
  );
  const [initialLineIndex] = useState(() =>
    findSpanIndex(lines, store.getState().readingOffset),
  );
  const listRef = useRef<FlashListRef<Line>>(null);
  const scrolling = useLineScrolling(listRef);
  const trackPosition = usePositionTracking(listRef, lines);

  const renderLine: ListRenderItem<Line> = useCallback(
    ({item, index}) => (
      <ReaderLine
        line={item}
        lineIndex={index}
        options={options}
        appearance={appearance}
        scrolling={scrolling}
      />
    ),
    [appearance, options, scrolling],
  );

  return (
    <FlashList
      ref={listRef}
      testID="reader-lines"
      data={lines}
      renderItem={renderLine}
      keyExtractor={getLineKey}
      initialScrollIndex={initialLineIndex > 0 ? initialLineIndex : undefined}
      drawDistance={DRAW_DISTANCE}
      overrideProps={LIST_OVERRIDES}
      contentContainerStyle={CONTENT_STYLE}
      onScroll={trackPosition}
      scrollEventThrottle={16}
      onCommitLayoutEffect={scrolling.applyPendingScroll}
    />
  );
}

export const LineList = memo(LineListView);
