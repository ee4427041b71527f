import type { ReactElement } from 'react';
import { formatDate } from '../../../domain/dates/dateLabels';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { Panel } from '../../../shared/components/Panel';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useStackNavigation } from '../../../shared/navigation/useStackNavigation';
import { useSelector } from '../../../shared/state/hooks';
import { useDataExport } from '../viewmodels/useDataExport';

export function DataPanel(): ReactElement {
  const navigation = useStackNavigation();
  const lastExportDate = useSelector(state => state.settings.lastExportDate);
  const { runningExport, outcome, exportAllData, exportCsv } = useDataExport();
  return (
    <Panel title="Your data" icon="database">
      <RowGroup>
        <ListRow
          icon="upload"
          title="Export all data"
          subtitle={
            lastExportDate === null
              ? 'Not exported yet'
              : `Last exported ${formatDate(lastExportDate, 'year')}`
          }
          isBusy={runningExport === 'allData'}
          isDisabled={runningExport === 'csv'}
          onPress={exportAllData}
        />
        <ListRow
          icon="download"
          title="Restore from an export"
          subtitle="Move to a new phone"
          isDisabled={runningExport !== null}
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="file-text"
          title="Export days as a spreadsheet"
          subtitle="CSV, one row a day"
          isBusy={runningExport === 'csv'}
          isDisabled={runningExport === 'allData'}
          onPress={exportCsv}
        />
      </RowGroup>
      {outcome && <Notice {...outcome} />}
    </Panel>
  );
}
