import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  | { status: 'pending'; /** The previous call's value. */ value?: Value }
  | { status: 'resolved'; value: Value }
  | { status: 'rejected'; value?: undefined };

/** Calls `loadValue` whenever it is a new function, and returns the result of the latest call. */
export function useAsyncResult<Value>(loadValue: () => Promise<Value>): AsyncResult<Value> {
  const [settled, setSettled] = useState<{ loadValue: unknown; result: AsyncResult<Value> }>();

  useEffect(() => {
    let isLatest = true;
    loadValue().then(
      value => isLatest && setSettled({ loadValue, result: { status: 'resolved', value } }),
      () => isLatest && setSettled({ loadValue, result: { status: 'rejected' } }),
    );
    return () => {
      isLatest = false;
    };
  }, [loadValue]);

  return settled?.loadValue === loadValue
    ? settled.result
    : { status: 'pending', value: settled?.result.value };
}
