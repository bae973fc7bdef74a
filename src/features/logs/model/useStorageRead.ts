import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

type ReadState<T> =
  {status: 'loading' | 'failed'} | {status: 'loaded'; value: T};

/**
 * Calls `read` when the screen gains focus, and when `read` changes while the
 * screen is focused. `read` must be memoized.
 */
export function useStorageRead<T>(read: () => Promise<T>) {
  const [state, setState] = useState<ReadState<T>>({status: 'loading'});

  const startRead = useCallback(() => {
    let isCurrent = true;
    read().then(
      value => isCurrent && setState({status: 'loaded', value}),
      () => isCurrent && setState({status: 'failed'}),
    );
    return () => {
      isCurrent = false;
    };
  }, [read]);

  useFocusEffect(startRead);

  function retryRead() {
    setState({status: 'loading'});
    startRead();
  }

  return {state, retryRead};
}
