import type { ReactNode } from 'react';
import { useCallback, useEffect, useState } from 'react';
import { ActionButton } from '../../shared/components/ActionButton';
import { useRepositoryConnection } from '../../shared/services/repositoryConnection';
import type { DatabaseOpenFailure } from '../../storage/storageErrors';
import { DatabaseOpenError } from '../../storage/storageErrors';
import { FailureScreen } from './FailureScreen';

const MESSAGES: Record<DatabaseOpenFailure, string> = {
  newerVersion:
    'It was saved by a newer version of FracTally. Update the app to open it. Nothing has been erased.',
  storageFull:
    'The phone is out of storage. Free some space, then retry. Nothing has been erased.',
  unreadable:
    'The file with your days and schedules could not be read. Nothing has been erased. Restart the phone, then retry. If that fails and you have an export, reinstall FracTally and restore it; days logged since that export would be lost.',
};

type Props = { children: ReactNode };

/** Opens the database behind the first screen, which does not need it. */
export function DatabaseGate({ children }: Props): ReactNode {
  const { getRepository } = useRepositoryConnection();
  const [failure, setFailure] = useState<DatabaseOpenFailure | null>(null);

  const openDatabase = useCallback(() => {
    getRepository().then(
      () => setFailure(null),
      (error: unknown) =>
        setFailure(
          error instanceof DatabaseOpenError ? error.reason : 'unreadable',
        ),
    );
  }, [getRepository]);

  useEffect(openDatabase, [openDatabase]);

  if (failure === null) {
    return children;
  }
  return (
    <FailureScreen title="Could not open your data" message={MESSAGES[failure]}>
      <ActionButton label="Retry" icon="refresh-cw" onPress={openDatabase} />
      <ActionButton
        label="Use the calculators"
        variant="secondary"
        onPress={() => setFailure(null)}
      />
    </FailureScreen>
  );
}
