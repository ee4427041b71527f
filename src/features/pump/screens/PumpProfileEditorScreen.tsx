import { nanoid } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useCallback } from 'react';
import { createUniqueName } from '../../../domain/names';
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

async function readProfileEditor(
  repository: Repository,
  { profileId, isDuplicate }: StackRoutes['PumpProfileEditor'],
): Promise<{ initialProfile: PumpProfile; otherNames: string[] }> {
  const profiles = await readPumpProfiles(repository);
  const profile = profiles.find(({ id }) => id === profileId);
  if (!profile) {
    throw new Error(`No pump profile has profileId ${profileId}`);
  }
  const otherNames = profiles.map(({ name }) => name);
  const copy = {
    ...profile,
    id: nanoid(),
    name: createUniqueName(profile.name, otherNames),
    isBuiltIn: false,
  };
  return { initialProfile: isDuplicate ? copy : profile, otherNames };
}

export function PumpProfileEditorScreen({
  route: { params },
}: ScreenProps<'PumpProfileEditor'>): ReactElement {
  const query = useEditorQuery(
    useCallback(repository => readProfileEditor(repository, params), [params]),
  );
  return query.data ? (
    <ProfileEditor {...query.data} isNew={params.isDuplicate} />
  ) : (
    <PendingScreen title="Pump profile" query={query} />
  );
}
