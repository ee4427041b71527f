import type { ReactElement, ReactNode } from 'react';
import { useMemo } from 'react';
import type { AppServices } from '../../platform/AppServices';
import {
  createRepositoryConnection,
  RepositoryConnectionContext,
} from '../../shared/services/repositoryConnection';
import { ServicesContext } from '../../shared/services/useServices';

type Props = { services: AppServices; children: ReactNode };

export function ServicesProvider({ services, children }: Props): ReactElement {
  const connection = useMemo(
    () => createRepositoryConnection(services.openRepository),
    [services],
  );
  return (
    <ServicesContext value={services}>
      <RepositoryConnectionContext value={connection}>
        {children}
      </RepositoryConnectionContext>
    </ServicesContext>
  );
}
