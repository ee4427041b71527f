import type { ReactElement } from 'react';
import { formatDate } from '../../../domain/dates/dateLabels';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FigureRows } from '../../../shared/components/FigureRows';
import { Panel } from '../../../shared/components/Panel';
import { QueryStatus } from '../../../shared/components/QueryStatus';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SaveFooter } from '../../../shared/components/SaveFooter';
import { ThemedText } from '../../../shared/components/ThemedText';
import { formatCount } from '../../../shared/formatting/formatCount';
import { ScreenLayout } from '../../../shared/layout/ScreenLayout';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ValueRow } from '../components/ValueRow';
import { useRecalculateViewModel } from '../viewmodels/useRecalculateViewModel';

export function RecalculateScreen({
  route,
}: ScreenProps<'Recalculate'>): ReactElement {
  const viewModel = useRecalculateViewModel(route.params.templateId);
  const { query, preview } = viewModel;
  const hasChanges = preview !== null && preview.dayCount > 0;
  return (
    <ScreenLayout
      title="Recalculate"
      subtitle={query.data?.templateName}
      footer={
        hasChanges && (
          <SaveFooter
            label={`Recalculate ${formatCount(preview.dayCount, 'day')}`}
            onSave={viewModel.applyRecalculation}
            {...viewModel.saveState}
          />
        )
      }
    >
      <Panel>
        <ThemedText color="secondaryText">
          Days logged with this template get its current rates, from this date
          on. Earlier days keep theirs.
        </ThemedText>
        <RowGroup>
          <ValueRow
            icon="calendar"
            label="From"
            value={formatDate(viewModel.fromDate)}
            onPress={viewModel.pickFromDate}
          />
        </RowGroup>
      </Panel>
      {preview === null && <QueryStatus query={query} />}
      {preview?.dayCount === 0 && (
        <EmptyState
          icon="check"
          title="Nothing to change"
          message="No day since this date has older rates. Pick an earlier date to go further back."
        />
      )}
      {hasChanges && (
        <Panel title="What changes" icon="refresh-cw">
          <FigureRows figures={preview.figures} />
        </Panel>
      )}
      {viewModel.datePickerDialog}
    </ScreenLayout>
  );
}
