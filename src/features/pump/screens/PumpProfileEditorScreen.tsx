import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { createUniqueName } from '../../../domain/bonus/names';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { PendingScreen } from '../../../shared/layout/PendingScreen';
import type {
  ScreenProps,
  StackRoutes,
} from '../../../shared/navigation/routes';
import { useEditorQuery } from '../../../shared/services/useEditorQuery';
import type { Repository } from '../../../storage/Repository';
import { ProfileEditor } from '../components/ProfileEditor';
import { readPumpProfiles } from '../viewmodels/readPumpProfiles';

async function readInitialProfile(
  repository: Repository,
  { profileId, isDuplicate }: StackRoutes['PumpProfileEditor'],
): Promise<PumpProfile> {
  const profiles = await readPumpProfiles(repository);
  const profile = profiles.find(({ id }) => id === profileId);
  if (!profile) {
    throw new Error(`No pump profile has profileId ${profileId}`);
  }
  if (!isDuplicate) {
    return profile;
  }
  const name = createUniqueName(
    profile.name,
    profiles.map(other => other.name),
  );
  return { ...profile, id: nanoid(), name, isBuiltIn: false };
}

export function PumpProfileEditorScreen({
  route: { params },
}: ScreenProps<'PumpProfileEditor'>): ReactElement {
  const query = useEditorQuery(
    useCallback(repository => readInitialProfile(repository, params), [params]),
  );
  return query.data ? (
    <ProfileEditor initialProfile={query.data} isNew={params.isDuplicate} />
  ) : (
    <PendingScreen title="Pump profile" query={query} />
  );
}
