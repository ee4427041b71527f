import { toCalendarDate } from '../src/domain/dates/calendarDate';
import type { AppServices } from '../src/platform/AppServices';
import { openSqliteRepository } from '../src/storage/openSqliteRepository';
import type { Repository } from '../src/storage/Repository';
import { openBrowserDatabase } from './browserDatabase';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  downloadFile,
  pickFile,
  subscribeToDroppedFiles,
} from './browserFiles';
import { loadDemoData } from './demoData';

async function openRepository(): Promise<Repository> {
  const repository = await openSqliteRepository(await openBrowserDatabase());
  if (new URLSearchParams(location.search).has('demo')) {
    await loadDemoData(repository, toCalendarDate(new Date()));
  }
  return repository;
}

/** Stand-ins for the phone's services. Sharing downloads the file or text. */
export function createBrowserServices(): AppServices {
  return {
    openRepository,
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    async shareText(content) {
      downloadFile({ name: 'FracTally.txt', mimeType: 'text/plain', content });
    },
    async shareFile(file) {
      downloadFile(file);
      return 'presented';
    },
    async saveFile(file) {
      downloadFile(file);
      return 'saved';
    },
    pickFile,
    subscribeToOpenedFiles: subscribeToDroppedFiles,
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    locale: navigator.language,
    getNow: () => new Date(),
  };
}
