import type { Records } from '../src/domain/files/records';
import type { Repository } from '../src/storage/Repository';
import { createInMemoryRepository } from './InMemoryRepository';
import { openTestRepository } from './sqlite';

type RepositoryFactory = (records: Partial<Records>) => Promise<Repository>;

/** The implementations that the contract tests run against. */
export const REPOSITORY_FACTORIES: [string, RepositoryFactory][] = [
  ['in-memory repository', async records => createInMemoryRepository(records)],
  [
    'SQLite repository',
    async records => (await openTestRepository(records)).repository,
  ],
];
