import type { ReactElement } from 'react';
import type { PumpProfile } from '../../../domain/pump/pumpProfile';
import { PUMP_PROFILE_LIMITS } from '../../../domain/pump/pumpProfile';
import { Columns } from '../../../shared/components/Columns';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SaveFooter } from '../../../shared/components/SaveFooter';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { NumberField } from '../../../shared/fields/NumberField';
import { Stepper } from '../../../shared/fields/Stepper';
import { TextField } from '../../../shared/fields/TextField';
import { HeaderButton } from '../../../shared/layout/HeaderButton';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import { useProfileEditorViewModel } from '../viewmodels/useProfileEditorViewModel';
import { GearRow } from './GearRow';

type Props = {
  initialProfile: PumpProfile;
  otherNames: string[];
  isNew: boolean;
};

const MAKER_SEGMENTS = [
  { value: 'caterpillar', label: 'Caterpillar' },
  { value: 'allison', label: 'Allison' },
  { value: 'custom', label: 'Other' },
] as const;

const GEAR_COUNT_SCALE = { ...PUMP_PROFILE_LIMITS.gearCount, step: 1 };

export function ProfileEditor({
  initialProfile,
  otherNames,
  isNew,
}: Props): ReactElement {
  const viewModel = useProfileEditorViewModel(initialProfile, otherNames);
  const { form, fields } = viewModel;
  const { loweredGearNumbers } = form;
  return (
    <ScreenLayout
      title={isNew ? 'New profile' : 'Edit profile'}
      actions={
        !isNew && (
          <HeaderButton
            icon="trash-2"
            accessibilityLabel="Delete profile"
            onPress={viewModel.deleteProfile}
          />
        )
      }
      footer={
        <>
          {loweredGearNumbers.length > 0 && (
            <Notice
              tone="warning"
              message={`Your changes lowered the limit in ${loweredGearNumbers.length === 1 ? 'gear' : 'gears'} ${loweredGearNumbers.join(', ')}.`}
            />
          )}
          <SaveFooter
            label="Save profile"
            onSave={viewModel.saveProfile}
            {...viewModel.saveState}
          />
        </>
      }
    >
      <Panel>
        <TextField
          label="Name"
          value={form.name}
          onChangeText={viewModel.setName}
          error={viewModel.nameError}
        />
        <SegmentedControl
          label="Transmission maker"
          showsLabel
          segments={MAKER_SEGMENTS}
          value={form.maker}
          onChange={viewModel.setMaker}
        />
        {isNew && (
          <Notice message="The starting values are approximate. Replace them with those on your pump’s chart." />
        )}
      </Panel>
      <Panel title="Pump" icon="activity">
        <Columns>
          <NumberField {...fields.plungerDiameterIn} />
          <NumberField {...fields.strokeIn} />
        </Columns>
        <Columns>
          <NumberField {...fields.plungerCount} />
          <NumberField {...fields.gearboxRatio} />
        </Columns>
        <Columns>
          <NumberField {...fields.ironRatingPsi} />
          <NumberField {...fields.rodLoadLbf} placeholder="Optional" />
        </Columns>
      </Panel>
      <Panel title="Engine" icon="zap">
        <Columns>
          <NumberField {...fields.idleRpm} />
          <NumberField {...fields.maxEngineRpm} />
        </Columns>
        <NumberField {...fields.maxHhp} />
      </Panel>
      <Panel title="Transmission" icon="sliders">
        <Stepper
          label="Gears"
          value={form.gears.length}
          unit={`of ${GEAR_COUNT_SCALE.max}`}
          scale={GEAR_COUNT_SCALE}
          onChange={viewModel.setGearCount}
        />
        <RowGroup>
          {viewModel.gearFields.map((gearFields, index) => (
            <GearRow
              key={index}
              gearNumber={index + 1}
              fields={gearFields}
              isLowered={loweredGearNumbers.includes(index + 1)}
            />
          ))}
        </RowGroup>
      </Panel>
    </ScreenLayout>
  );
}
