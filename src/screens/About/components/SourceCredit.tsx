import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {Icon} from '../../../design-system/components/Icon';
import {Touchable} from '../../../design-system/components/Touchable';
import type {DictionarySource} from '../../../dictionary/types';
import {aboutStyles} from '../styles/aboutStyles';

export function SourceCredit({
  source,
}: {
  source: DictionarySource;
}): ReactElement {
  const {name, version, credit, licenceName, licenceText} = source;
  const [isExpanded, setIsExpanded] = useState(false);
  // iOS draws nothing for a single Text that is thousands of points tall.
  const paragraphs = isExpanded ? licenceText.split(/\n\s*\n/) : [];
  return (
    <View style={aboutStyles.source}>
      <AppText variant="button">{name}</AppText>
      <AppText variant="caption" color="mutedText">
        {version}
      </AppText>
      <AppText variant="detail">{credit}</AppText>
      <Touchable
        aria-label={`Licence of ${name}: ${licenceName}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={aboutStyles.licenceButton}
      >
        <AppText
          variant="label"
          color="accentText"
          style={aboutStyles.licenceName}
        >
          {licenceName}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          color="mutedText"
        />
      </Touchable>
      {paragraphs.map((paragraph, paragraphIndex) => (
        <AppText
          key={paragraphIndex}
          selectable
          variant="caption"
          color="mutedText"
          style={aboutStyles.licenceText}
        >
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}
