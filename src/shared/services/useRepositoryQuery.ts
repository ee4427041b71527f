import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Repository } from '../../storage/Repository';
import { useRepositoryConnection } from './repositoryConnection';

export type RepositoryQuery<Data> = {
  /**
   * Undefined before the first result and after a failure. While `read` loads
   * again it holds the previous result, so return with the data any parameter
   * that labels it.
   */
  data: Data | undefined;
  hasFailed: boolean;
  reload: () => void;
};

/**
 * Runs `read` when the screen gains focus and, while it has focus, after every
 * write. `read` must be memoized; a new function runs again.
 */
export function useRepositoryQuery<Data>(
  read: (repository: Repository) => Promise<Data>,
): RepositoryQuery<Data> {
  const connection = useRepositoryConnection();
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({
    hasFailed: false,
  });
  const latestRequestId = useRef(0);

  const reload = useCallback(() => {
    const requestId = ++latestRequestId.current;
    void connection
      .getRepository()
      .then(read)
      .then(
        data => ({ data, hasFailed: false }),
        () => ({ hasFailed: true }),
      )
      .then(nextResult => {
        if (requestId === latestRequestId.current) {
          setResult(nextResult);
        }
      });
  }, [connection, read]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return connection.subscribeToWrites(reload);
    }, [connection, reload]),
  );

  return { data: result.data, hasFailed: result.hasFailed, reload };
}
