import type { ReactElement } from 'react';
import { getShortProfileName } from '../../../domain/pump/builtInProfiles';
import { Panel } from '../../../shared/components/Panel';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { HeaderSurface } from '../../../shared/layout/HeaderSurface';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { GearControls } from '../components/GearControls';
import { LimitChartPanel } from '../components/LimitChartPanel';
import { PressurePanel } from '../components/PressurePanel';
import { PumpBanner } from '../components/PumpBanner';
import { EngineSpeedField, JobMaximumField } from '../components/PumpFields';
import { RateChartPanel } from '../components/RateChartPanel';
import { RateDisplay } from '../components/RateDisplay';
import { usePumpViewModel } from '../viewmodels/usePumpViewModel';

export function PumpScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { query, profile, hardShift, dismissHardShift, shiftTo } =
    usePumpViewModel();
  return (
    <ScreenLayout
      isTab
      title="Pump"
      actions={
        <HeaderButton
          icon="chevron-down"
          hasTrailingIcon
          label={profile ? getShortProfileName(profile) : 'Profiles'}
          accessibilityLabel={
            profile ? `Pump profile: ${profile.name}` : 'Pump profiles'
          }
          onPress={() => navigation.navigate('PumpProfiles')}
        />
      }
      headerContent={
        profile && (
          <HeaderSurface>
            <RateDisplay profile={profile} />
            <PumpBanner
              profile={profile}
              hardShift={hardShift}
              onDismiss={dismissHardShift}
            />
          </HeaderSurface>
        )
      }
    >
      {profile ? (
        <>
          <PressurePanel profile={profile} />
          <Panel>
            <GearControls profile={profile} onShift={shiftTo} />
            <EngineSpeedField profile={profile} />
          </Panel>
          <Panel>
            <JobMaximumField />
          </Panel>
          <RateChartPanel profile={profile} />
          <LimitChartPanel profile={profile} />
        </>
      ) : (
        <QueryStatus query={query} />
      )}
    </ScreenLayout>
  );
}
