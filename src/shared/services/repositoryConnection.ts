import { createContext, useContext } from 'react';
import type { Repository } from '../../storage/Repository';

export type RepositoryConnection = {
  /** Opens the database once. After a rejection, the next call opens again. */
  getRepository(): Promise<Repository>;
  notifyWrite(): void;
  /** Returns the unsubscribe function. */
  subscribeToWrites(listener: () => void): () => void;
};

export function createRepositoryConnection(
  openRepository: () => Promise<Repository>,
): RepositoryConnection {
  const listeners = new Set<() => void>();
  let repositoryPromise: Promise<Repository> | null = null;

  return {
    getRepository() {
      repositoryPromise ??= openRepository().catch((error: unknown) => {
        repositoryPromise = null;
        throw error;
      });
      return repositoryPromise;
    },
    notifyWrite() {
      listeners.forEach(listener => listener());
    },
    subscribeToWrites(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const RepositoryConnectionContext =
  createContext<RepositoryConnection | null>(null);

export function useRepositoryConnection(): RepositoryConnection {
  const connection = useContext(RepositoryConnectionContext);
  if (connection === null) {
    throw new Error(
      'useRepositoryConnection requires a RepositoryConnectionContext provider.',
    );
  }
  return connection;
}
