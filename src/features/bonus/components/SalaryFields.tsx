import type { ReactElement } from 'react';
import { WORK_ROTATIONS } from '../../../domain/bonus/template';
import { createEntry } from '../../../domain/fields/numericEntry';
import { ChoiceChips } from '../../../shared/components/ChoiceChips';
import { Columns } from '../../../shared/components/Columns';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { ThemedText } from '../../../shared/components/ThemedText';
import { NumberField } from '../../../shared/fields/NumberField';
import { WORK_DAYS_FIELD } from '../viewmodels/templateForm';
import type { TemplateFormState } from '../viewmodels/useTemplateForm';

type Props = { formState: TemplateFormState };

const SALARY_SEGMENTS = [
  { value: 'daily', label: 'Daily rate' },
  { value: 'annual', label: 'Annual salary' },
] as const;

const ROTATION_CHOICES = WORK_ROTATIONS.map(({ label, workDaysPerYear }) => ({
  value: workDaysPerYear,
  label,
  accessibilityLabel: `${label}, ${workDaysPerYear} days`,
}));

export function SalaryFields({ formState }: Props): ReactElement {
  const { form, updateForm } = formState;
  return (
    <>
      <SegmentedControl
        label="Salary type"
        segments={SALARY_SEGMENTS}
        value={form.salaryType}
        onChange={salaryType => updateForm({ salaryType })}
      />
      <Columns>
        <NumberField
          definition={formState.baseSalaryField}
          entry={form.baseSalary}
          onChange={baseSalary => updateForm({ baseSalary })}
          placeholder="0"
        />
        {form.salaryType === 'annual' && (
          <NumberField
            definition={WORK_DAYS_FIELD}
            entry={form.workDays}
            onChange={workDays => updateForm({ workDays })}
            error={formState.workDaysError}
          />
        )}
      </Columns>
      {form.salaryType === 'annual' && (
        <ChoiceChips
          label="Rotation"
          choices={ROTATION_CHOICES}
          value={form.workDays.value}
          onChange={dayCount =>
            updateForm({ workDays: createEntry(dayCount, 'none') })
          }
        />
      )}
      <ThemedText variant="caption" color="secondaryText">
        {`Day pay is ${formState.dayPayText}`}
      </ThemedText>
    </>
  );
}
