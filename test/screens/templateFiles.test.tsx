import { act, screen } from '@testing-library/react-native';
import { serializeTemplateFile } from '../../src/domain/files/templateFile';
import type { IncomingFile } from '../../src/platform/AppServices';
import { openTab, pressButtons } from '../actions';
import { buildTemplate } from '../builders';
import { createIncomingFile } from '../fakeServices';
import { flushEffects, renderApp } from '../renderApp';

const SCHEDULE_TEXT = serializeTemplateFile(buildTemplate(), {
  includeBaseSalary: true,
}).content;

async function openTemplates() {
  const app = await renderApp({ templates: [buildTemplate()] });
  await openTab('Bonus');
  await pressButtons('Templates');
  return app;
}

async function importText(content: string) {
  const app = await openTemplates();
  app.services.pickFile.mockResolvedValue(createIncomingFile(content));
  await pressButtons('Import');
  return app;
}

it.each([
  ['Stage rates only', 0],
  ['Include my base salary', 73_000],
])('shares "%s" with a base salary of %d', async (choice, baseSalary) => {
  const { services } = await openTemplates();
  await pressButtons(/^Fleet 7 days/, 'Share', new RegExp(`^${choice}`));

  expect(
    JSON.parse(services.shareFile.mock.calls[0]![0].content),
  ).toMatchObject({ baseSalary });
});

it('saves nothing before the preview is confirmed', async () => {
  const { repository } = await importText(SCHEDULE_TEXT);

  expect(screen.getByLabelText('Stage 3 and later: $200')).toBeOnTheScreen();
  expect(await repository.listTemplates()).toHaveLength(1);
});

it('numbers an imported name that is taken', async () => {
  await importText(SCHEDULE_TEXT);
  await pressButtons('Add to my templates');

  expect(
    screen.getByRole('button', { name: /^Fleet 7 days \(2\)/ }),
  ).toBeOnTheScreen();
});

it.each([
  ['a negative amount', SCHEDULE_TEXT.replace('150', '-150'), /^Stage 2/],
  [
    'a newer version',
    SCHEDULE_TEXT.replace('"version": 1', '"version": 2'),
    /newer version/,
  ],
  ['over 64 KB', SCHEDULE_TEXT + ' '.repeat(65_536), /over 64 KB/],
])('names the cause for %s', async (_name, content, cause) => {
  await importText(content);

  expect(
    screen.getByText('This file is not a valid schedule'),
  ).toBeOnTheScreen();
  expect(screen.getByText(cause)).toBeOnTheScreen();
});

it('does nothing when the picker is canceled', async () => {
  await openTemplates();
  await pressButtons('Import');

  expect(screen.getByRole('heading', { name: 'Templates' })).toBeOnTheScreen();
});

it('reports a picker that fails', async () => {
  const { services } = await openTemplates();
  services.pickFile.mockRejectedValue(new Error('UNABLE_TO_OPEN_FILE_TYPE'));
  await pressButtons('Import');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Could not open the file. Try again.',
  );
});

describe('a file opened from another app', () => {
  it('leads to the preview on a cold start', async () => {
    const subscribeToOpenedFiles = jest.fn(
      (listener: (file: IncomingFile) => void) => {
        listener(createIncomingFile(SCHEDULE_TEXT));
        return () => {};
      },
    );
    await renderApp({ services: { subscribeToOpenedFiles } });

    expect(
      screen.getByRole('button', { name: 'Add to my templates' }),
    ).toBeOnTheScreen();
  });

  it('leads to the preview on a warm start', async () => {
    const { services } = await openTemplates();
    const [listener] = services.subscribeToOpenedFiles.mock.lastCall!;
    act(() => void listener(createIncomingFile(SCHEDULE_TEXT)));
    await flushEffects();

    expect(
      screen.getByRole('button', { name: 'Add to my templates' }),
    ).toBeOnTheScreen();
  });
});
