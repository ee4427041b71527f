import type { ReactElement } from 'react';
import { TEMPLATE_STAGE_COUNT_RANGE } from '../../../domain/bonus/template';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { ThemedText } from '../../../shared/components/ThemedText';
import { Stepper } from '../../../shared/fields/Stepper';
import { setStageCount } from '../viewmodels/templateForm';
import type { TemplateFormState } from '../viewmodels/useTemplateForm';
import { StageRow } from './StageRow';

type Props = { formState: TemplateFormState };

const STAGE_COUNT_SCALE = { ...TEMPLATE_STAGE_COUNT_RANGE, step: 1 };

export function StageAmountsPanel({ formState }: Props): ReactElement {
  const { form, setForm, stageRows, fillSourceIndex } = formState;
  return (
    <Panel
      title="Stage amounts"
      icon="layers"
      action={{
        label: `Fill down from ${fillSourceIndex + 1}`,
        icon: 'chevrons-down',
        isDisabled: !formState.canFillDown,
        onPress: formState.fillStagesDown,
      }}
    >
      <Stepper
        label="Stages in schedule"
        value={form.stageCount}
        unit={`of ${STAGE_COUNT_SCALE.max}`}
        scale={STAGE_COUNT_SCALE}
        onChange={stageCount =>
          setForm(current => setStageCount(current, stageCount))
        }
      />
      <RowGroup>
        {stageRows.map((row, index) => (
          <StageRow
            key={index}
            {...row}
            index={index}
            isLast={index === stageRows.length - 1}
            currency={form.currency}
            onChange={formState.setStageAmount}
            onFocus={formState.setFillSourceIndex}
          />
        ))}
      </RowGroup>
      <ThemedText variant="caption" color="secondaryText">
        {`The amount for stage ${form.stageCount} also pays every later stage.`}
      </ThemedText>
    </Panel>
  );
}
