import { useState } from 'react';
import { toCalendarDate } from '../../../domain/dates/calendarDate';
import { formatDateRange } from '../../../domain/dates/dateLabels';
import { serializeExportFile } from '../../../domain/files/serializeExportFile';
import type { TextFile } from '../../../domain/files/textFile';
import { useToast } from '../../../shared/overlays/ToastHost';
import { useDialogs } from '../../../shared/overlays/useDialogs';
import { createCsvFile } from '../../../shared/services/createCsvFile';
import { useRepositoryConnection } from '../../../shared/services/repositoryConnection';
import { useServices } from '../../../shared/services/useServices';
import { useStore } from '../../../shared/state/hooks';
import { setLastExportDate } from '../../../shared/state/settingsSlice';
import { describeRecords } from './describeRecords';
import { selectSettings } from './selectSettings';

type ExportKind = 'allData' | 'csv';
type Destination = 'share' | 'save';
type Outcome = {
  tone: 'success' | 'info';
  title: string;
  message: string;
};

type DataExport = {
  runningExport: ExportKind | null;
  /** What the last export did. Null after a cancel or a failure. */
  outcome: Outcome | null;
  exportAllData(): Promise<void>;
  exportCsv(): Promise<void>;
};

const FAILURE_MESSAGE =
  'Could not export. Check that the phone has free storage, then try again.';

export function useDataExport(): DataExport {
  const store = useStore();
  const { shareFile, saveFile, getNow } = useServices();
  const { getRepository } = useRepositoryConnection();
  const { choose } = useDialogs();
  const showToast = useToast();
  const [runningExport, setRunningExport] = useState<ExportKind | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  async function runExport(
    kind: ExportKind,
    writeFile: (destination: Destination) => Promise<Outcome | null>,
  ): Promise<void> {
    const destination = await choose<Destination>('Where should the file go?', {
      options: [
        {
          value: 'share',
          icon: 'share',
          label: 'Share',
          description: 'To another phone or app.',
        },
        {
          value: 'save',
          icon: 'folder',
          label: 'Save to files',
          description: 'To a folder that you choose.',
        },
      ],
    });
    if (destination === undefined) {
      return;
    }
    setRunningExport(kind);
    setOutcome(null);
    try {
      setOutcome(await writeFile(destination));
    } catch {
      showToast({ message: FAILURE_MESSAGE, isError: true });
    }
    setRunningExport(null);
  }

  /** A share sheet does not report delivery, so the outcome never says "sent". */
  async function deliverFile(
    file: TextFile,
    destination: Destination,
    contents: string,
  ): Promise<Outcome | null> {
    const status = await (destination === 'share'
      ? shareFile(file)
      : saveFile(file));
    return status === 'canceled'
      ? null
      : {
          tone: 'success',
          title: status === 'saved' ? 'File saved' : 'File created',
          message: `${file.name} holds ${contents}.`,
        };
  }

  async function writeAllData(
    destination: Destination,
  ): Promise<Outcome | null> {
    const records = await (await getRepository()).exportAll();
    const now = getNow();
    const file = serializeExportFile(
      { ...records, settings: selectSettings(store.getState()) },
      now,
    );
    const contents = [describeRecords(records), 'your settings']
      .filter(Boolean)
      .join(' and ');
    const result = await deliverFile(file, destination, contents);
    if (result) {
      store.dispatch(setLastExportDate(toCalendarDate(now)));
    }
    return result;
  }

  async function writeCsv(destination: Destination): Promise<Outcome | null> {
    const repository = await getRepository();
    const range = await repository.getLoggedRange();
    if (range === null) {
      return {
        tone: 'info',
        title: 'No days logged',
        message: 'Log a day first, then export it.',
      };
    }
    return deliverFile(
      await createCsvFile(repository, range),
      destination,
      `every logged day of ${formatDateRange(range)}`,
    );
  }

  return {
    runningExport,
    outcome,
    exportAllData: () => runExport('allData', writeAllData),
    exportCsv: () => runExport('csv', writeCsv),
  };
}
