import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { TextFile } from '../src/domain/files/textFile';

type Name = string | RegExp;

export function getButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** A result, found by its accessibility label: `Clean rate: 91.7 BPM`. */
export function getFigure(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function pressButtons(page: Page, ...names: Name[]) {
  for (const name of names) {
    await getButton(page, name).click();
  }
}

export async function selectRadio(page: Page, name: Name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function openCalculator(page: Page, title: string) {
  await pressButtons(page, new RegExp(`^${title}\\.`));
}

export async function fillFields(
  page: Page,
  textByLabel: Record<string, string>,
) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await getField(page, label).fill(text);
    await getField(page, label).blur();
  }
}

export async function pickDate(page: Page, buttonName: Name, date: string) {
  await pressButtons(page, buttonName);
  await page.getByLabel('Pick a date').fill(date);
  await pressButtons(page, 'Use this date');
}

export async function pickFile(page: Page, buttonName: Name, file: TextFile) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: file.name,
    mimeType: file.mimeType,
    buffer: Buffer.from(file.content),
  });
}

export async function downloadFile(
  page: Page,
  buttonName: Name,
): Promise<TextFile> {
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, buttonName);
  const download = await downloadPromise;
  const content = await readFile(await download.path(), 'utf8');
  return {
    name: download.suggestedFilename(),
    mimeType: 'text/plain',
    content,
  };
}

/** From the Bonus tab's empty state: USD 100, 150 and 200, and 200 a day. */
export async function createSchedule(page: Page) {
  await pressButtons(page, 'Create schedule');
  await fillFields(page, {
    Name: 'Fleet 7 days',
    'Base salary': '200',
    'Stage 1 amount': '100',
    'Stage 2 amount': '150',
    'Stage 3 amount': '200',
  });
  await pressButtons(page, 'Save template');
}

export async function addStages(page: Page, stageCount: number) {
  await pressButtons(page, ...Array(stageCount).fill('Increase Stages pumped'));
}

export async function openRestorePreview(page: Page, file: TextFile) {
  await openTab(page, 'Settings');
  await pressButtons(page, /^Restore from an export/);
  await pickFile(page, 'Choose a file', file);
}

export async function restoreExport(page: Page, file: TextFile) {
  await openRestorePreview(page, file);
  await pressButtons(page, 'Restore', 'Done');
}
