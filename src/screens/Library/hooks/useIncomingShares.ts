import {useEffect} from 'react';
import {useContentImport} from '../../../navigation/useContentImport';
import {useRuntime} from '../../../stores/runtimeContext';

/** Opens what other apps send above the current screen, so no unsaved edit is lost. */
export function useIncomingShares(): void {
  const {share} = useRuntime().services;
  const {openContent} = useContentImport('push');
  useEffect(
    () => share.subscribe(content => openContent(content, 'paste')),
    [openContent, share],
  );
}
