import { useCallback, useRef, useState } from 'react';
import type { Repository } from '../../storage/Repository';
import { useRepositoryConnection } from './repositoryConnection';

type WriteResult<Value> =
  | { status: 'done'; value: Value }
  /** `ignored`: an earlier write is still running, as after a double tap. */
  | { status: 'failed' | 'ignored' };

export type RepositoryWriter = {
  /** Never rejects. Reloads the focused screen's queries on success. */
  write<Value>(
    operation: (repository: Repository) => Promise<Value>,
  ): Promise<WriteResult<Value>>;
  isWriting: boolean;
  /** True from a failed write until the next one starts. */
  hasFailed: boolean;
};

export function useRepositoryWrite(): RepositoryWriter {
  const connection = useRepositoryConnection();
  const [status, setStatus] = useState<'idle' | 'writing' | 'failed'>('idle');
  const isRunning = useRef(false);

  const write = useCallback<RepositoryWriter['write']>(
    async operation => {
      if (isRunning.current) {
        return { status: 'ignored' };
      }
      isRunning.current = true;
      setStatus('writing');
      try {
        const value = await operation(await connection.getRepository());
        setStatus('idle');
        connection.notifyWrite();
        return { status: 'done', value };
      } catch {
        setStatus('failed');
        return { status: 'failed' };
      } finally {
        isRunning.current = false;
      }
    },
    [connection],
  );

  return {
    write,
    isWriting: status === 'writing',
    hasFailed: status === 'failed',
  };
}
