import {useCallback} from 'react';
import {useAsyncValue} from '../../../hooks/useAsyncValue';
import type {OcrLine} from '../../../services/types';
import {useRuntime} from '../../../stores/runtimeContext';
import {containsHan} from '../../../text/passageText';
import {sortInReadingOrder} from '../domain/readingOrder';

interface Recognition {
  isRecognising: boolean;
  /** In reading order. Empty if recognition failed or found no Chinese. */
  lines: OcrLine[];
}

export function useRecognisedLines(imageUri: string): Recognition {
  const {textRecognizer} = useRuntime().services;
  const {status, value} = useAsyncValue(
    useCallback(async () => {
      const lines = await textRecognizer.recognise(imageUri);
      return lines.some(line => containsHan(line.text))
        ? sortInReadingOrder(lines)
        : [];
    }, [imageUri, textRecognizer]),
  );
  return {isRecognising: status === 'loading', lines: value ?? []};
}
