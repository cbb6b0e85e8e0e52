import {Fragment, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {AppText} from '../../../design-system/components/AppText';
import {REVEAL_ANIMATION} from '../../../design-system/motion';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import type {Token} from '../../../text/types';
import {getVisibleSurface} from '../domain/tokenBoxes';
import {useReader, useReaderSession} from '../store/readerContext';
import {useFullEntryStyles} from '../styles/fullEntryStyles';
import {AlternativeHeader, EntryHeader} from './EntryHeader';
import {EntrySenses} from './EntrySenses';
import {WordPartList} from './WordPartList';

interface FullEntryProps {
  tokenIndex: number;
  token: Token;
}

export function FullEntry({tokenIndex, token}: FullEntryProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = useFullEntryStyles();
  const {toggleEntry, chooseEntry} = useReaderSession();
  const lookup = useReader(state => state.words[tokenIndex]?.lookup);
  const [usedEntry, ...otherEntries] = lookup?.entries ?? [];

  return (
    <Animated.View entering={REVEAL_ANIMATION} style={styles.frame}>
      <Pressable
        testID="full-entry"
        accessible={false}
        focusable={false}
        onPress={() => toggleEntry(tokenIndex)}
        style={[sharedStyles.card, styles.card]}
      >
        <View style={styles.section}>
          <EntryHeader
            surface={getVisibleSurface(token)}
            reading={lookup?.reading ?? token}
            hasAlternatives={otherEntries.length > 0}
          />
          {usedEntry ? (
            <EntrySenses entry={usedEntry} />
          ) : (
            <AppText variant="detail" color="mutedText">
              This character isn’t in the dictionary.
            </AppText>
          )}
        </View>
        {otherEntries.map(entry => (
          <Fragment key={entry.id}>
            <View style={sharedStyles.divider} />
            <View style={styles.section}>
              <AlternativeHeader
                entry={entry}
                isSpellingShown={entry.traditional !== usedEntry.traditional}
                onChoose={() => chooseEntry(tokenIndex, entry)}
              />
              <EntrySenses entry={entry} />
            </View>
          </Fragment>
        ))}
        <WordPartList />
      </Pressable>
    </Animated.View>
  );
}
