import type {ReactElement} from 'react';
import {Banner} from '../../../design-system/components/Banner';
import {Button} from '../../../design-system/components/Button';
import {IconButton} from '../../../design-system/components/IconButton';
import {formatCount, MAX_TEXT_LENGTH} from '../../../text/passageText';
import {useReader, useReaderSession} from '../store/readerContext';

interface ReaderBannersProps {
  isTruncated: boolean;
  onDismissTruncation(): void;
}

export function ReaderBanners({
  isTruncated,
  onDismissTruncation,
}: ReaderBannersProps): ReactElement {
  const {openPassage} = useReaderSession();
  const hasDictionaryError = useReader(state => state.hasDictionaryError);
  return (
    <>
      {hasDictionaryError && (
        <Banner
          icon="alert-circle-outline"
          message="The dictionary couldn’t be opened. Your phone may be out of space."
          action={
            <Button
              isCompact
              variant="text"
              label="Try again"
              onPress={openPassage}
            />
          }
        />
      )}
      {isTruncated && (
        <Banner
          icon="content-cut"
          message={`This text was too long, so only the first ${formatCount(MAX_TEXT_LENGTH)} characters were kept.`}
          action={
            <IconButton
              icon="close"
              size={20}
              label="Dismiss"
              onPress={onDismissTruncation}
            />
          }
        />
      )}
    </>
  );
}
