import { memo } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { Columns } from '../../../shared/components/Columns';
import type { Calculator } from '../inputs/Calculator';
import { usePresets } from '../viewmodels/usePresets';
import { useReplaceInputs } from '../viewmodels/useReplaceInputs';

type Props = { calculator: Calculator<unknown> };

export const CalculatorFooter = memo(function CalculatorFooter({
  calculator,
}: Props) {
  const replaceInputs = useReplaceInputs(calculator);
  const { saveInputs } = usePresets(calculator);
  return (
    <Columns>
      <ActionButton
        label="Reset"
        icon="rotate-ccw"
        variant="secondary"
        onPress={() => replaceInputs(undefined, 'Inputs reset')}
      />
      <ActionButton label="Save inputs" icon="bookmark" onPress={saveInputs} />
    </Columns>
  );
});
