import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {AppText} from '../../../design-system/components/AppText';
import {BottomBar} from '../../../design-system/components/BottomBar';
import {ProgressBar} from '../../../design-system/components/ProgressBar';
import {ToolbarButton} from '../../../design-system/components/ToolbarButton';
import {ENTER_ANIMATION} from '../../../design-system/motion';
import {
  getNotationName,
  getOtherPronunciation,
  PRONUNCIATION_LABELS,
} from '../../../text/readingFormat';
import type {PanelState} from '../hooks/usePanel';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {useReader, useReaderSession} from '../store/readerContext';
import {useToolbarStyles} from '../styles/toolbarStyles';
import {DisplayPanel} from './DisplayPanel';
import {SharePanel} from './SharePanel';

interface ReaderToolbarProps extends PanelState {
  onEdit(): void;
}

const BADGE_CHARACTERS = {mandarin: '普', cantonese: '粵'};
/** The panel scrolls rather than take more of the screen than this. */
const MAX_PANEL_HEIGHT_RATIO = 0.4;

function ReadingProgress(): ReactElement {
  const styles = useToolbarStyles();
  return (
    <ProgressBar
      progress={useReader(state => state.progress)}
      style={styles.progress}
    />
  );
}

export function ReaderToolbar({
  openPanel,
  togglePanel,
  closePanel,
  onEdit,
}: ReaderToolbarProps): ReactElement {
  const styles = useToolbarStyles();
  const {height} = useSafeAreaFrame();
  const {togglePronunciation, revealAll, clearAll} = useReaderSession();
  const options = useReaderOptions();
  const {pronunciation} = options;
  const hasDictionaryError = useReader(state => state.hasDictionaryError);
  const languageBadge = (
    <View style={styles.languageBadge}>
      <AppText allowFontScaling={false} style={styles.languageCharacter}>
        {BADGE_CHARACTERS[pronunciation]}
      </AppText>
    </View>
  );

  return (
    <View>
      <BottomBar>
        {openPanel && (
          <ScrollView
            key={openPanel}
            alwaysBounceVertical={false}
            style={[styles.panel, {maxHeight: MAX_PANEL_HEIGHT_RATIO * height}]}
          >
            <Animated.View
              entering={ENTER_ANIMATION}
              style={styles.panelContent}
            >
              {openPanel === 'display' ? (
                <DisplayPanel />
              ) : (
                <SharePanel onClose={closePanel} />
              )}
            </Animated.View>
          </ScrollView>
        )}
        <View style={styles.buttonRow}>
          <ToolbarButton
            icon={languageBadge}
            label={PRONUNCIATION_LABELS[pronunciation]}
            hint={`Switches to ${PRONUNCIATION_LABELS[getOtherPronunciation(pronunciation)]}`}
            onPress={togglePronunciation}
          />
          <ToolbarButton
            icon="eye-outline"
            label={`Reveal all ${getNotationName(options)}`}
            disabled={hasDictionaryError}
            onPress={revealAll}
          />
          <ToolbarButton
            icon="eye-off-outline"
            label="Clear all"
            disabled={hasDictionaryError}
            onPress={clearAll}
          />
          <ToolbarButton
            icon="format-size"
            label="Display"
            isExpanded={openPanel === 'display'}
            onPress={() => togglePanel('display')}
          />
          <ToolbarButton
            icon="pencil-outline"
            label="Edit text"
            onPress={onEdit}
          />
        </View>
      </BottomBar>
      <ReadingProgress />
    </View>
  );
}
