import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { Columns } from '../../../shared/components/Columns';
import { FigureRows } from '../../../shared/components/FigureRows';
import { LegendItem } from '../../../shared/components/LegendItem';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { ProportionBar } from '../../../shared/components/ProportionBar';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { NumberField } from '../../../shared/fields/NumberField';
import { CalculatorLayout } from '../components/CalculatorLayout';
import { ACID_BRINE_CALCULATOR } from '../inputs/acidBrineInputs';
import { SALT_SEGMENTS } from '../results/saltLabels';
import { useAcidBrineViewModel } from '../viewmodels/useAcidBrineViewModel';

export function AcidBrineScreen(): ReactElement {
  const viewModel = useAcidBrineViewModel();
  const { fields, composition, saltedBrineFigures, dropOutNotice } = viewModel;
  return (
    <CalculatorLayout calculator={ACID_BRINE_CALCULATOR} viewModel={viewModel}>
      <Panel title="Acid" icon="zap">
        <Columns>
          <NumberField {...fields.acidVolume} />
          <NumberField {...fields.acidSg} />
        </Columns>
        <ChoiceChips
          label="HCl strength"
          choices={viewModel.acidShortcuts}
          value={viewModel.acidSg}
          onChange={viewModel.setAcidSg}
        />
      </Panel>
      <Panel title="Brine" icon="droplet">
        <SegmentedControl
          label="Salt"
          segments={SALT_SEGMENTS}
          value={viewModel.salt}
          onChange={viewModel.setSalt}
        />
        <Columns>
          <NumberField {...fields.brineVolume} />
          <NumberField {...fields.brineSg} />
        </Columns>
        <NumberField {...fields.extraSalt} placeholder="Optional" />
        {saltedBrineFigures.length > 0 && (
          <FigureRows figures={saltedBrineFigures} />
        )}
      </Panel>
      {composition && (
        <Panel title="Blend" icon="git-merge">
          <ProportionBar
            height={16}
            segments={[
              { fraction: composition.acidFraction, color: 'sand' },
              { fraction: 1 - composition.acidFraction, color: 'accentFill' },
            ]}
            summary={`The blend is ${Math.round(composition.acidFraction * 100)}% acid by volume`}
          />
          <View style={styles.legend}>
            <LegendItem label={composition.acid} color="sand" />
            <LegendItem label={composition.brine} color="accentFill" />
          </View>
          {dropOutNotice && <Notice {...dropOutNotice} />}
        </Panel>
      )}
    </CalculatorLayout>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
