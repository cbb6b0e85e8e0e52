import {Fragment, memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {computeAnnotationLayout} from '../domain/annotationLayout';
import type {Line} from '../domain/lineBreaks';
import {getAnnotation, type ReaderOptions} from '../domain/wordState';
import {useLineResize} from '../hooks/useLineResize';
import type {LineScrolling} from '../hooks/useLineScrolling';
import {useReader} from '../store/readerContext';
import type {LineAppearance} from '../styles/lineStyles';
import {DefinitionLayer} from './DefinitionLayer';
import {FullEntry} from './FullEntry';
import {PlainText} from './PlainText';
import {Ruby} from './Ruby';
import {Word} from './Word';

interface ReaderLineProps {
  line: Line;
  lineIndex: number;
  options: ReaderOptions;
  appearance: LineAppearance;
  scrolling: LineScrolling;
}

/** Subscribes only to its own words, so a tap re-renders one line. */
function ReaderLineView({
  line,
  lineIndex,
  options,
  appearance,
  scrolling,
}: ReaderLineProps): ReactElement {
  const words = useReader(
    useShallow(state => line.items.map(item => state.words[item.tokenIndex])),
  );
  const expandedItem = useReader(state =>
    line.items.find(
      item =>
        item.tokenIndex === state.expandedTokenIndex && !item.isContinuation,
    ),
  );
  const annotations = line.items.map((item, itemIndex) =>
    getAnnotation(item.token, words[itemIndex], options),
  );
  const layout = computeAnnotationLayout(line, annotations, appearance.metrics);

  useLineResize(
    {
      line,
      lineIndex,
      layout,
      tapSequence: Math.max(...words.map(word => word?.tapSequence ?? 0)),
      expandedLookup:
        expandedItem && words[line.items.indexOf(expandedItem)]?.lookup,
    },
    scrolling,
  );

  // Index keys let FlashList reuse the views of a recycled line.
  return (
    <>
      <View testID="reader-line" style={{height: layout.height}}>
        {line.items.map((item, itemIndex) => {
          const annotation = annotations[itemIndex];
          return item.token.isWord ? (
            <Fragment key={itemIndex}>
              <Word
                item={item}
                isHighlighted={
                  item === expandedItem || Boolean(annotation?.definition)
                }
                pronunciation={options.pronunciation}
                appearance={appearance}
              />
              {annotation && (
                <Ruby
                  tokenIndex={item.tokenIndex}
                  annotation={annotation}
                  lineSyllables={layout.syllables}
                  toneColours={options.toneColours}
                  appearance={appearance}
                />
              )}
            </Fragment>
          ) : (
            <PlainText key={itemIndex} item={item} appearance={appearance} />
          );
        })}
        <DefinitionLayer layout={layout} styles={appearance.styles} />
      </View>
      {expandedItem && (
        <FullEntry
          key={expandedItem.tokenIndex}
          tokenIndex={expandedItem.tokenIndex}
          token={expandedItem.token}
        />
      )}
    </>
  );
}

export const ReaderLine = memo(ReaderLineView);
