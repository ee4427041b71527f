import type { ReactElement } from 'react';
import { BUILT_IN_PUMP_PROFILES } from '../../../domain/pump/builtInProfiles';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import { RowGroup } from '../../../shared/components/RowGroup';
import { ThemedText } from '../../../shared/components/ThemedText';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useRepositoryQuery } from '../../../shared/services/useRepositoryQuery';
import { useDispatch, useSelector } from '../../../shared/state/hooks';
import { ProfileRow } from '../components/ProfileRow';
import { setProfile } from '../pumpSlice';
import { readPumpProfiles } from '../viewmodels/readPumpProfiles';

export function PumpProfilesScreen({
  navigation,
}: ScreenProps<'PumpProfiles'>): ReactElement {
  const dispatch = useDispatch();
  const selectedId = useSelector(state => state.pump.profileId);
  const query = useRepositoryQuery(readPumpProfiles);
  const customProfiles = query.data?.filter(({ isBuiltIn }) => !isBuiltIn);

  const renderProfile = (profile: PumpProfile): ReactElement => (
    <ProfileRow
      key={profile.id}
      profile={profile}
      isSelected={profile.id === selectedId}
      onSelect={() => {
        dispatch(setProfile(profile));
        navigation.goBack();
      }}
      onOpenEditor={isDuplicate =>
        navigation.navigate('PumpProfileEditor', {
          profileId: profile.id,
          isDuplicate,
        })
      }
    />
  );

  return (
    <ScreenLayout title="Pump profiles" subtitle="Tap one to use it.">
      <Panel title="Built in" icon="lock">
        <RowGroup>{BUILT_IN_PUMP_PROFILES.map(renderProfile)}</RowGroup>
        <Notice message="Approximate: typical values for each class, not manufacturer data. Check them against your pump’s chart." />
      </Panel>
      <Panel title="Your profiles" icon="tool">
        {!customProfiles && <QueryStatus query={query} />}
        {customProfiles?.length === 0 && (
          <ThemedText color="secondaryText">
            None yet. Duplicate the closest built-in profile, then edit it to
            match your pump.
          </ThemedText>
        )}
        {customProfiles && customProfiles.length > 0 && (
          <RowGroup>{customProfiles.map(renderProfile)}</RowGroup>
        )}
      </Panel>
    </ScreenLayout>
  );
}
