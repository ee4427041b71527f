import {
  downloadFile,
  openRestorePreview,
  openTab,
  pressButtons,
  restoreExport,
} from '../actions';
import { CONFLICTING_EXPORT, HARD_CONTENT_EXPORT } from './hardContent';
import type { Scene } from './Scene';

export const SETTINGS_SCENES: Scene[] = [
  { name: 'Settings', arrange: page => openTab(page, 'Settings') },
  {
    name: 'Settings export destination',
    async arrange(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, /^Export all data/);
    },
  },
  {
    name: 'Settings exported',
    hasDemoData: true,
    async arrange(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, /^Export all data/);
      await downloadFile(page, /^Save to files/);
    },
  },
  {
    name: 'Restore empty',
    async arrange(page) {
      await openTab(page, 'Settings');
      await pressButtons(page, /^Restore from an export/);
    },
  },
  {
    name: 'Restore error',
    arrange: page =>
      openRestorePreview(page, {
        ...HARD_CONTENT_EXPORT,
        content: HARD_CONTENT_EXPORT.content.slice(0, 500),
      }),
  },
  {
    name: 'Restore conflicts',
    async arrange(page) {
      await restoreExport(page, HARD_CONTENT_EXPORT);
      await openRestorePreview(page, CONFLICTING_EXPORT);
    },
  },
  {
    name: 'Restore finished',
    async arrange(page) {
      await openRestorePreview(page, HARD_CONTENT_EXPORT);
      await pressButtons(page, 'Restore');
    },
  },
  {
    name: 'Database error',
    async arrange(page) {
      await page.addInitScript(() => {
        IDBObjectStore.prototype.get = () => {
          throw new DOMException('Storage is unreadable', 'UnknownError');
        };
      });
      await page.reload();
      await page.getByText('Could not open your data').waitFor();
    },
  },
];
