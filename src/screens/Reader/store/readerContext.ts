import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {ReaderSession} from './readerSession';
import type {ReaderState} from './readerStore';

export const ReaderContext = createContext<ReaderSession | null>(null);

export function useReaderSession(): ReaderSession {
  const session = useContext(ReaderContext);
  if (!session) {
    throw new Error('useReaderSession requires a ReaderContext provider');
  }
  return session;
}

export function useReader<Value>(
  selector: (state: ReaderState) => Value,
): Value {
  return useStore(useReaderSession().store, selector);
}
