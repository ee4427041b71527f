import type { Page } from '@playwright/test';
import { serializeTemplateFile } from '../../src/domain/files/templateFile';
import { buildTemplate } from '../../test/builders';
import {
  fillFields,
  openTab,
  pickFile,
  pressButtons,
  restoreExport,
  selectRadio,
} from '../actions';
import { HARD_CONTENT_EXPORT, LONG_NAME } from './hardContent';
import type { Scene } from './Scene';

type Step = string | RegExp | Scene['arrange'];

const DEMO_TEMPLATE = /^Fleet 7 days,/;
const LARGE_TEMPLATE = new RegExp(`^${LONG_NAME},`);

/** A scene on the Bonus tab. A step that is a name presses that button. */
function defineScene(
  name: string,
  data: 'none' | 'demo' | 'hard',
  ...steps: Step[]
): Scene {
  return {
    name,
    hasDemoData: data === 'demo',
    async arrange(page) {
      if (data === 'hard') {
        await restoreExport(page, HARD_CONTENT_EXPORT);
      }
      await openTab(page, 'Bonus');
      for (const step of steps) {
        await (typeof step === 'function'
          ? step(page)
          : pressButtons(page, step));
      }
    },
  };
}

async function makeWritesFail(page: Page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
}

async function raiseFirstStage(page: Page) {
  await pressButtons(page, 'Templates', DEMO_TEMPLATE);
  await fillFields(page, { 'Stage 1 amount': '500' });
  await pressButtons(page, 'Save template');
}

export const BONUS_SCENES: Scene[] = [
  defineScene('Bonus empty', 'none'),
  defineScene('Bonus filled', 'demo'),
  defineScene('Bonus hard content', 'hard'),
  defineScene('Day new', 'demo', 'Log today'),
  defineScene('Day hard content', 'hard', /^Monday, October 12/),
  defineScene(
    'Day replace',
    'demo',
    'Log today',
    page => selectRadio(page, 'Yesterday'),
    'Save day',
  ),
  defineScene('Day delete', 'demo', /^Monday, October 12/, 'Delete day'),
  defineScene(
    'Day discard',
    'demo',
    'Log today',
    'Increase Stages pumped',
    'Back',
  ),
  defineScene('Day date picker', 'demo', 'Log today', /^Date:/),
  defineScene('Day template picker', 'hard', 'Log today', /^Template:/),
  defineScene(
    'Day save failure',
    'demo',
    'Log today',
    makeWritesFail,
    'Save day',
  ),
  defineScene(
    'Day old rates',
    'demo',
    raiseFirstStage,
    'Keep old rates',
    'Back',
    /^Monday, October 12/,
  ),
  defineScene('Templates empty', 'none', 'Templates'),
  defineScene('Templates hard content', 'hard', 'Templates'),
  defineScene('Template empty', 'none', 'Create schedule'),
  defineScene('Template errors', 'none', 'Create schedule', 'Save template'),
  defineScene(
    'Template currency picker',
    'none',
    'Create schedule',
    /^Currency/,
  ),
  defineScene('Template filled', 'demo', 'Templates', DEMO_TEMPLATE),
  defineScene('Template hard content', 'hard', 'Templates', LARGE_TEMPLATE),
  defineScene(
    'Template menu',
    'demo',
    'Templates',
    DEMO_TEMPLATE,
    'More actions',
  ),
  defineScene(
    'Template in use',
    'demo',
    'Templates',
    DEMO_TEMPLATE,
    'More actions',
    'Delete',
  ),
  defineScene('Template share', 'demo', 'Templates', DEMO_TEMPLATE, 'Share'),
  defineScene(
    'Recalculate empty',
    'demo',
    'Templates',
    DEMO_TEMPLATE,
    'More actions',
    /^Recalculate/,
  ),
  defineScene('Recalculate offer', 'demo', raiseFirstStage),
  defineScene('Recalculate filled', 'demo', raiseFirstStage, 'Recalculate'),
  defineScene('Import preview', 'none', page =>
    pickFile(
      page,
      'Import a schedule',
      serializeTemplateFile(buildTemplate(), { includeBaseSalary: true }),
    ),
  ),
  defineScene('Import error', 'none', page =>
    pickFile(page, 'Import a schedule', HARD_CONTENT_EXPORT),
  ),
  defineScene('History empty', 'none', 'History'),
  defineScene('History filled', 'demo', 'History'),
  defineScene('History hard content', 'hard', 'History'),
  defineScene('History year', 'demo', 'History', /^2026\./),
  defineScene(
    'History month hard content',
    'hard',
    'History',
    /^2026\./,
    /^October\./,
  ),
  defineScene('Pay period empty', 'none', 'History', 'Pay period'),
  defineScene('Pay period filled', 'demo', 'History', 'Pay period'),
];
