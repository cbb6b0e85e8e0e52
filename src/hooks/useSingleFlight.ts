import {useRef} from 'react';

/**
 * Wraps `action` so that a call is ignored while an earlier one is pending,
 * for at most `lockTimeoutMs`. A double tap then acts once.
 */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  lockTimeoutMs: number = Infinity,
): (...args: Args) => Promise<void> {
  const lockDeadline = useRef(0);
  return async (...args) => {
    if (Date.now() < lockDeadline.current) {
      return;
    }
    lockDeadline.current = Date.now() + lockTimeoutMs;
    try {
      await action(...args);
    } finally {
      lockDeadline.current = 0;
    }
  };
}
