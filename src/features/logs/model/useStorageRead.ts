import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

type ReadState<T> =
  {status: 'loading' | 'failed'} | {status: 'loaded'; value: T};

/** Calls `read` each time the screen gains focus. `read` must be memoized. */
export function useStorageRead<T>(read: () => Promise<T>) {
  const [state, setState] = useState<ReadState<T>>({status: 'loading'});

  const startRead = useCallback(() => {
    read().then(
      value => setState({status: 'loaded', value}),
      () => setState({status: 'failed'}),
    );
  }, [read]);

  useFocusEffect(startRead);

  function retryRead() {
    setState({status: 'loading'});
    startRead();
  }

  return {state, retryRead};
}
