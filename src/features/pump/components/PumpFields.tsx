import type { ReactElement } from 'react';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { NumberField } from '../../../shared/fields/NumberField';
import { SliderField } from '../../../shared/fields/SliderField';
import { getEngineSpeedField } from '../viewmodels/pumpSelectors';
import { usePumpField } from '../viewmodels/usePumpField';

const ENGINE_SPEED_STEP_RPM = 10;

export function EngineSpeedField({
  profile,
}: {
  profile: PumpProfile;
}): ReactElement {
  return (
    <SliderField
      {...usePumpField('engineSpeed')}
      definition={getEngineSpeedField(profile)}
      labelPosition="left"
      scale={{
        min: profile.idleRpm,
        max: profile.maxEngineRpm,
        step: ENGINE_SPEED_STEP_RPM,
      }}
    />
  );
}

export function JobMaximumField(): ReactElement {
  return (
    <NumberField {...usePumpField('jobMaxPressure')} placeholder="Optional" />
  );
}
