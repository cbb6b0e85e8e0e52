import {Fragment, type ReactElement} from 'react';
import {AppText} from '../../../design-system/components/AppText';
import type {DictEntry} from '../../../dictionary/types';
import {useFullEntryStyles} from '../styles/fullEntryStyles';
import {ChineseSenses} from './ChineseSenses';

function EnglishSenses({senses}: {senses: string[]}): ReactElement {
  const styles = useFullEntryStyles();
  return (
    <AppText style={styles.senseText}>
      {senses.map((sense, senseIndex) => (
        <Fragment key={senseIndex}>
          {senseIndex > 0 && '  '}
          {senses.length > 1 && (
            <AppText
              variant="caption"
              color="mutedText"
            >{`${senseIndex + 1}\u00a0`}</AppText>
          )}
          {sense}
        </Fragment>
      ))}
    </AppText>
  );
}

/** English follows the first Chinese source, since the later sources can be long. */
export function EntrySenses({entry}: {entry: DictEntry}): ReactElement {
  const {chineseDefinitions, enDefs, measureWords} = entry;
  const [firstSource, ...laterSources] = chineseDefinitions.map(definition => (
    <ChineseSenses key={definition.sourceLabel} definition={definition} />
  ));
  if (!firstSource && enDefs.length === 0) {
    return (
      <AppText variant="detail" color="mutedText">
        The dictionary has no meaning for this reading.
      </AppText>
    );
  }
  return (
    <>
      {firstSource}
      {enDefs.length > 0 && <EnglishSenses senses={enDefs} />}
      {measureWords.length > 0 && (
        <AppText variant="detail" color="mutedText">
          {measureWords.length > 1 ? 'Measure words' : 'Measure word'}:{' '}
          {measureWords.join(', ')}
        </AppText>
      )}
      {laterSources}
    </>
  );
}
