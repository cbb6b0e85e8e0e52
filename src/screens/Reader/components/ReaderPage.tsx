import {type ReactElement, useDeferredValue} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Button} from '../../../design-system/components/Button';
import {Spinner} from '../../../design-system/components/Spinner';
import {StatusMessage} from '../../../design-system/components/StatusMessage';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import {SIZE} from '../../../design-system/tokens';
import {useHasElapsed} from '../../../hooks/useHasElapsed';
import {useSetting} from '../../../stores/runtimeContext';
import {getNotationName} from '../../../text/readingFormat';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {useReader, useReaderSession} from '../store/readerContext';
import {LineList} from './LineList';

/** With the system text scale applied. At this size a narrow phone fits three characters. */
const MAX_SCALED_FONT_SIZE = 64;
/** A passage that opens sooner than this shows no spinner. */
const SPINNER_DELAY_MS = 250;

function LoadingState(): ReactElement | null {
  const sharedStyles = useSharedStyles();
  return useHasElapsed(SPINNER_DELAY_MS) ? (
    <View style={sharedStyles.centred}>
      <Spinner label="Getting the words ready…" />
    </View>
  ) : null;
}

export function ReaderPage(): ReactElement {
  const {openPassage} = useReaderSession();
  const status = useReader(state => state.status);
  const notation = getNotationName(useReaderOptions());
  const {fontScale} = useWindowDimensions();
  const {width} = useSafeAreaFrame();
  const {left, right} = useSafeAreaInsets();
  const pageWidth = Math.min(SIZE.maxContentWidth, width - left - right);
  // Deferred, so that the size slider stays smooth while the lines are recomputed.
  const fontSize = useDeferredValue(
    Math.min(
      MAX_SCALED_FONT_SIZE,
      Math.round(useSetting('fontSize') * fontScale),
    ),
  );

  if (status === 'loading') {
    return <LoadingState />;
  }
  if (status === 'failed') {
    return (
      <StatusMessage
        icon="book-alert-outline"
        title="This passage couldn’t be opened"
        message="Nothing has been changed or deleted."
      >
        <Button label="Try again" onPress={openPassage} />
      </StatusMessage>
    );
  }
  return (
    <LineList
      key={`${pageWidth} ${fontSize} ${notation}`}
      pageWidth={pageWidth}
      fontSize={fontSize}
      notation={notation}
    />
  );
}
