import type { ReactElement } from 'react';
import { Columns } from '../../../shared/components/Columns';
import { FigureRows } from '../../../shared/components/FigureRows';
import { LinkButton } from '../../../shared/components/LinkButton';
import { Panel } from '../../../shared/components/Panel';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { NumberField } from '../../../shared/fields/NumberField';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { HorizontalWellDrawing } from '../components/HorizontalWellDrawing';
import { VerticalWellDrawing } from '../components/VerticalWellDrawing';
import { SCREENOUT_CALCULATOR } from '../inputs/screenoutInputs';
import { useScreenoutViewModel } from '../viewmodels/useScreenoutViewModel';

const WELL_SHAPES = [
  { value: 'vertical', label: 'Vertical' },
  { value: 'horizontal', label: 'Horizontal' },
] as const;

export function ScreenoutScreen(): ReactElement {
  const viewModel = useScreenoutViewModel();
  const { fields, wellShape, usesFlush, wellbore } = viewModel;
  return (
    <CalculatorLayout calculator={SCREENOUT_CALCULATOR} viewModel={viewModel}>
      <Panel
        title="Well"
        icon="target"
        action={{
          label: 'Casing sizes',
          icon: 'list',
          onPress: viewModel.pickCasing,
        }}
      >
        <SegmentedControl
          label="Well shape"
          segments={WELL_SHAPES}
          value={wellShape}
          onChange={viewModel.setWellShape}
        />
        <Columns>
          <NumberField {...fields.casingId} />
          <NumberField {...fields.bottomDepth} />
        </Columns>
        {wellShape === 'horizontal' && <NumberField {...fields.heelDepth} />}
      </Panel>
      <Panel
        title="Proppant"
        icon="grid"
        action={{
          label: 'Proppant types',
          icon: 'list',
          onPress: viewModel.pickProppant,
        }}
      >
        {usesFlush && (
          <Columns>
            <NumberField {...fields.concentration} />
            <NumberField {...fields.flushVolume} placeholder="None" />
          </Columns>
        )}
        <Columns>
          {usesFlush && <NumberField {...fields.proppantSg} />}
          {!usesFlush && <NumberField {...fields.proppantLeft} />}
          <NumberField {...fields.bulkDensity} />
        </Columns>
        {usesFlush && <FigureRows figures={viewModel.flushFigures} />}
        <LinkButton
          label={
            usesFlush ? 'Type the weight instead' : 'Work it out from the flush'
          }
          icon={usesFlush ? 'edit-2' : 'corner-down-right'}
          isAtPanelEnd
          onPress={viewModel.toggleFlush}
        />
      </Panel>
      {wellbore && (
        <Panel title="Wellbore" icon="bar-chart-2">
          {wellbore.heelDepthFt === null ? (
            <VerticalWellDrawing {...wellbore} />
          ) : (
            <HorizontalWellDrawing
              {...wellbore}
              heelDepthFt={wellbore.heelDepthFt}
            />
          )}
        </Panel>
      )}
    </CalculatorLayout>
  );
}
