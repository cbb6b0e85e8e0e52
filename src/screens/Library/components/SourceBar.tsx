import type {ReactElement} from 'react';
import {BottomBar} from '../../../design-system/components/BottomBar';
import {Button} from '../../../design-system/components/Button';
import {ToolbarButton} from '../../../design-system/components/ToolbarButton';
import type {PassageSource} from '../../../storage/types';
import {useLibraryStyles} from '../styles/libraryStyles';
import {SOURCE_DETAILS} from './sourceDetails';

const SECONDARY_SOURCES: PassageSource[] = ['typed', 'camera', 'photo'];

export function SourceBar({
  onAddPassage,
}: {
  onAddPassage(source: PassageSource): void;
}): ReactElement {
  const styles = useLibraryStyles();
  return (
    <BottomBar style={styles.actionBar}>
      <Button
        isCompact
        icon={SOURCE_DETAILS.paste.icon}
        label={SOURCE_DETAILS.paste.buttonLabel}
        onPress={() => onAddPassage('paste')}
        style={styles.pasteButton}
      />
      {SECONDARY_SOURCES.map(source => (
        <ToolbarButton
          key={source}
          icon={SOURCE_DETAILS[source].icon}
          label={SOURCE_DETAILS[source].buttonLabel}
          onPress={() => onAddPassage(source)}
        />
      ))}
    </BottomBar>
  );
}
