import {useEffect, useState} from 'react';

export type AsyncValue<Value> =
  | {status: 'loading' | 'failed'; value?: undefined}
  | {status: 'loaded'; value: Value};

interface Settlement<Value> {
  loadValue(): Promise<Value>;
  result: AsyncValue<Value>;
}

/** Calls `loadValue` again whenever its identity changes, so it must be memoised. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
): AsyncValue<Value> {
  const [settlement, setSettlement] = useState<Settlement<Value>>();

  useEffect(() => {
    let isCurrent = true;
    const setResult = (result: AsyncValue<Value>): void => {
      if (isCurrent) {
        setSettlement({loadValue, result});
      }
    };
    loadValue().then(
      value => setResult({status: 'loaded', value}),
      () => setResult({status: 'failed'}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return settlement?.loadValue === loadValue
    ? settlement.result
    : {status: 'loading'};
}
