import {type ReactElement, useCallback, useState} from 'react';
import {View} from 'react-native';
import {RubyWord} from '../../../components/RubyWord';
import {AppText} from '../../../design-system/components/AppText';
import {IconButton} from '../../../design-system/components/IconButton';
import type {ChineseDefinition} from '../../../dictionary/types';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import {useRuntime} from '../../../stores/runtimeContext';
import {formatReading, getNotationName} from '../../../text/readingFormat';
import {useReaderOptions} from '../hooks/useReaderOptions';
import {useFullEntryStyles} from '../styles/fullEntryStyles';

const RUBY_SENSE_FONT_SIZE = 16;

function PlainSense({text}: {text: string}): ReactElement {
  return <AppText style={useFullEntryStyles().senseText}>{text}</AppText>;
}

function SenseWithPronunciation({text}: {text: string}): ReactElement {
  const styles = useFullEntryStyles();
  const options = useReaderOptions();
  const {loadDictionary} = useRuntime();
  // Definitions are in standard written Chinese, whichever pronunciation is selected.
  const annotatedText = useAsyncValue(
    useCallback(
      async () => (await loadDictionary()).annotateText(text, 'mandarin'),
      [loadDictionary, text],
    ),
  );
  if (!annotatedText.value) {
    return <PlainSense text={text} />;
  }
  return (
    <View style={styles.rubyText}>
      {annotatedText.value.tokens.map(token =>
        token.isWord ? (
          <RubyWord
            key={token.start}
            surface={token.surface}
            reading={formatReading(token, options)}
            fontSize={RUBY_SENSE_FONT_SIZE}
          />
        ) : (
          <PlainSense key={token.start} text={token.surface} />
        ),
      )}
    </View>
  );
}

export function ChineseSenses({
  definition,
}: {
  definition: ChineseDefinition;
}): ReactElement {
  const styles = useFullEntryStyles();
  const notationName = getNotationName(useReaderOptions());
  const [isPronunciationShown, setIsPronunciationShown] = useState(false);
  const Sense = isPronunciationShown ? SenseWithPronunciation : PlainSense;
  const {senses, sourceLabel} = definition;
  return (
    <View style={styles.definitionRow}>
      <View style={styles.definitionSenses}>
        {senses.map((sense, senseIndex) => (
          <Sense
            key={senseIndex}
            text={senses.length > 1 ? `${senseIndex + 1}. ${sense}` : sense}
          />
        ))}
        <AppText variant="caption" color="mutedText" style={styles.sourceLabel}>
          {sourceLabel}
        </AppText>
      </View>
      <View style={styles.pronunciationButton}>
        <IconButton
          icon={isPronunciationShown ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="mutedText"
          label={`${isPronunciationShown ? 'Hide' : 'Show'} ${notationName} for this definition`}
          onPress={() => setIsPronunciationShown(!isPronunciationShown)}
        />
      </View>
    </View>
  );
}
