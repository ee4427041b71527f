import type { ReactElement } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { Columns } from '../../../shared/components/Columns';
import { FigureRows } from '../../../shared/components/FigureRows';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { NumberField } from '../../../shared/fields/NumberField';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { SaturationBar } from '../components/SaturationBar';
import { BRINE_CALCULATOR } from '../inputs/brineInputs';
import { SALT_SEGMENTS } from '../results/saltLabels';
import { useBrineViewModel } from '../viewmodels/useBrineViewModel';

export function BrineScreen({
  navigation,
}: ScreenProps<'Brine'>): ReactElement {
  const viewModel = useBrineViewModel();
  const { fields, isOverLimit, limitText, hasStartingBrine } = viewModel;
  return (
    <CalculatorLayout calculator={BRINE_CALCULATOR} viewModel={viewModel}>
      <Panel
        title="Salt"
        icon="droplet"
        isDanger={isOverLimit}
        action={{
          label: 'Table',
          icon: 'list',
          onPress: () => navigation.navigate('BrineTable'),
        }}
      >
        <SegmentedControl
          label="Salt"
          segments={SALT_SEGMENTS}
          value={viewModel.salt}
          onChange={viewModel.setSalt}
        />
        <Columns>
          <NumberField {...fields.target} />
          <NumberField {...fields.finalVolume} />
        </Columns>
        <SaturationBar
          fraction={viewModel.saturationFraction}
          limitText={limitText}
          isOverLimit={isOverLimit}
        />
        <Columns>
          <NumberField {...fields.purity} />
          <NumberField {...fields.sackSize} />
        </Columns>
      </Panel>
      {isOverLimit ? (
        <ActionButton
          label={`Use ${limitText}`}
          variant="secondary"
          onPress={viewModel.setTargetToLimit}
        />
      ) : (
        <Panel
          title="Mix"
          icon="clipboard"
          action={{
            label: hasStartingBrine ? 'Start from water' : 'Start from brine',
            icon: hasStartingBrine ? 'x' : 'plus',
            onPress: viewModel.toggleStartingBrine,
          }}
        >
          {hasStartingBrine && (
            <NumberField
              {...fields.startingDensity}
              placeholder="Fresh water"
            />
          )}
          <FigureRows figures={viewModel.mixFigures} />
          {viewModel.notes.map(note => (
            <Notice key={note} message={note} />
          ))}
        </Panel>
      )}
    </CalculatorLayout>
  );
}
