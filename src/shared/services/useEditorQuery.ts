import { useState } from 'react';
import type { Repository } from '../../storage/Repository';
import type { RepositoryQuery } from './useRepositoryQuery';
import { useRepositoryQuery } from './useRepositoryQuery';

/**
 * `useRepositoryQuery` that keeps its last data when a reload fails, so that an
 * open editor is never unmounted with the user's input in it.
 */
export function useEditorQuery<Data>(
  read: (repository: Repository) => Promise<Data>,
): RepositoryQuery<Data> {
  const query = useRepositoryQuery(read);
  const [lastData, setLastData] = useState(query.data);
  if (query.data !== undefined && query.data !== lastData) {
    setLastData(query.data);
  }
  return { ...query, data: query.data ?? lastData };
}
