import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../../design-system/components/AppText';
import {Icon} from '../../../design-system/components/Icon';
import {ProgressBar} from '../../../design-system/components/ProgressBar';
import {useSharedStyles} from '../../../design-system/sharedStyles';
import type {PassageSummary} from '../../../storage/types';
import {useRuntime} from '../../../stores/runtimeContext';
import {containsHan} from '../../../text/passageText';
import {usePassageRowStyles} from '../styles/passageRowStyles';
import {SOURCE_DETAILS} from './sourceDetails';

/** The thumbnail covers the character, which therefore remains if the file is missing. */
function Cover({
  summary: {title, excerpt, imageFileName},
}: {
  summary: PassageSummary;
}): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = usePassageRowStyles();
  const {fileStore} = useRuntime().services;
  const character = Array.from(title + excerpt).find(containsHan) ?? '文';
  return (
    <View style={styles.cover}>
      <AppText
        color="accentText"
        allowFontScaling={false}
        style={[sharedStyles.serif, styles.coverCharacter]}
      >
        {character}
      </AppText>
      {imageFileName !== null && (
        <Image
          testID="thumbnail"
          source={{uri: fileStore.getUri(imageFileName)}}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface PassageCardProps {
  summary: PassageSummary;
  openedDate: string;
  isPressed: boolean;
}

export function PassageCard({
  summary,
  openedDate,
  isPressed,
}: PassageCardProps): ReactElement {
  const sharedStyles = useSharedStyles();
  const styles = usePassageRowStyles();
  const percentage = Math.round(summary.progress * 100);
  return (
    <View
      style={[sharedStyles.card, styles.card, isPressed && styles.pressedCard]}
    >
      <Cover summary={summary} />
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={1}>
          {summary.title}
        </AppText>
        <AppText variant="detail" color="mutedText" numberOfLines={2}>
          {summary.excerpt}
        </AppText>
        <View style={styles.footer}>
          <Icon
            name={SOURCE_DETAILS[summary.source].icon}
            size={15}
            color="mutedText"
          />
          <AppText variant="caption" color="mutedText" style={styles.date}>
            {openedDate}
          </AppText>
          {percentage > 0 && (
            <>
              <ProgressBar
                progress={summary.progress}
                style={styles.progress}
              />
              <AppText variant="caption" color="mutedText">
                {percentage}%
              </AppText>
            </>
          )}
        </View>
      </View>
    </View>
  );
}
