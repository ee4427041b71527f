import { useState } from 'react';
import { toCalendarDate } from '../../../domain/dates/calendarDate';
import {
  EXPORT_READ_CAUSES,
  MAX_EXPORT_FILE_BYTE_COUNT,
  parseExportFile,
} from '../../../domain/files/parseExportFile';
import type {
  RestoreChoices,
  RestorePreview,
} from '../../../domain/files/restore/restorePlan';
import {
  DEFAULT_RESTORE_CHOICES,
  planRestore,
  previewRestore,
} from '../../../domain/files/restore/restorePlan';
import type { Settings } from '../../../domain/settings';
import type { IncomingFile } from '../../../platform/AppServices';
import type { SaveState } from '../../../shared/components/SaveFooter';
import { useRepositoryConnection } from '../../../shared/services/repositoryConnection';
import { useFilePicker } from '../../../shared/services/useFilePicker';
import { useRepositoryWrite } from '../../../shared/services/useRepositoryWrite';
import { useStore } from '../../../shared/state/hooks';
import {
  setHardShiftRpm,
  setTheme,
  setUnitSystem,
} from '../../../shared/state/settingsSlice';
import { describeRecords } from './describeRecords';
import { selectSettings } from './selectSettings';

type RestoreStep =
  | { name: 'start' | 'reading' }
  | { name: 'refused'; title: string; cause: string }
  | { name: 'preview'; preview: RestorePreview; exportDate: string }
  | { name: 'done'; report: string };

type RestoreViewModel = {
  step: RestoreStep;
  chooseFile(): Promise<void>;
  choices: RestoreChoices;
  setChoices(choices: RestoreChoices): void;
  saveState: SaveState;
  restore(preview: RestorePreview): Promise<void>;
};

const INVALID_TITLE = 'This file cannot be restored';

const DATABASE_FAILURE: RestoreStep = {
  name: 'refused',
  title: 'Could not read this phone’s data',
  cause: 'Nothing was changed. Restart the app, then try again.',
};

export function useRestoreViewModel(): RestoreViewModel {
  const store = useStore();
  const pickFile = useFilePicker();
  const { getRepository } = useRepositoryConnection();
  const { write, isWriting, hasFailed } = useRepositoryWrite();
  const [step, setStep] = useState<RestoreStep>({ name: 'start' });
  const [choices, setChoices] = useState(DEFAULT_RESTORE_CHOICES);

  async function readExport(file: IncomingFile): Promise<RestoreStep> {
    const readResult = await file.read(MAX_EXPORT_FILE_BYTE_COUNT);
    if (readResult.status !== 'read') {
      return {
        name: 'refused',
        title: INVALID_TITLE,
        cause: EXPORT_READ_CAUSES[readResult.status],
      };
    }
    const parsed = parseExportFile(readResult.content);
    if (parsed.status === 'invalid') {
      return { name: 'refused', title: INVALID_TITLE, cause: parsed.cause };
    }
    const records = await (await getRepository()).exportAll();
    const settings = selectSettings(store.getState());
    return {
      name: 'preview',
      preview: previewRestore({ ...records, settings }, parsed.content),
      exportDate: toCalendarDate(new Date(parsed.content.exportedAt)),
    };
  }

  function applySettings({ theme, unitSystem, hardShiftRpm }: Settings): void {
    store.dispatch(setTheme(theme));
    store.dispatch(setHardShiftRpm(hardShiftRpm));
    if (unitSystem !== store.getState().settings.unitSystem) {
      store.dispatch(setUnitSystem(unitSystem));
    }
  }

  return {
    step,
    async chooseFile() {
      const file = await pickFile();
      if (file) {
        setStep({ name: 'reading' });
        setChoices(DEFAULT_RESTORE_CHOICES);
        setStep(await readExport(file).catch(() => DATABASE_FAILURE));
      }
    },
    choices,
    setChoices,
    saveState: { isSaving: isWriting, hasFailed },
    async restore(preview) {
      const { changes, settings } = planRestore(preview, choices);
      const result = await write(repository =>
        repository.applyChanges(changes),
      );
      if (result.status !== 'done') {
        return;
      }
      if (settings) {
        applySettings(settings);
      }
      const restored = [describeRecords(changes), settings && 'your settings']
        .filter(Boolean)
        .join(' and ');
      setStep({
        name: 'done',
        report: restored
          ? `Restored ${restored}.`
          : 'Nothing changed: this phone’s records were kept.',
      });
    },
  };
}
