import { screen } from '@testing-library/react-native';
import {
  addStages,
  fillFields,
  getFigure,
  openTab,
  pressButtons,
  selectRadio,
} from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { createIncomingFile } from '../fakeServices';
import { renderApp } from '../renderApp';

const SCHEDULE = {
  Name: 'Fleet 7',
  'Stage 1 amount': '100',
  'Stage 2 amount': '150',
  'Stage 3 amount': '200',
};

it('check 1: five stages on a 100, 150, 200 schedule pay 850', async () => {
  await renderApp();
  await openTab('Bonus');
  await pressButtons('Create schedule');
  fillFields(SCHEDULE);
  await pressButtons('Save template', 'Log today');
  await addStages(5);
  await pressButtons('Save day');

  expect(getFigure('Bonus: $850')).toBeOnTheScreen();
});

it('check 2: 73,000 a year over 365 days pays 200 a day', async () => {
  await renderApp();
  await openTab('Bonus');
  await pressButtons('Create schedule');
  await selectRadio('Annual salary');
  fillFields({
    ...SCHEDULE,
    'Base salary': '73,000',
    'Work days a year': '365',
  });
  await pressButtons('Save template', 'Log today', 'Save day');

  expect(getFigure('Day pay: $200')).toBeOnTheScreen();
});

it('check 3: logging a date again asks to replace, and leaves one record', async () => {
  const { repository } = await renderApp({
    templates: [buildTemplate()],
    dayLogs: [buildDayLog({ stageCount: 5 })],
  });
  await openTab('Bonus');
  await pressButtons('Log today');
  await addStages(1);
  await pressButtons('Save day');
  expect(
    screen.getByRole('heading', { name: 'Replace this day?' }),
  ).toBeOnTheScreen();
  await pressButtons('Replace');

  expect(await repository.listDayLogs()).toMatchObject([
    { date: '2026-10-13', stageCount: 6 },
  ]);
});

it('check 11: a shared, deleted and imported schedule has the same stages', async () => {
  const { repository, services } = await renderApp({
    templates: [buildTemplate()],
  });
  await openTab('Bonus');
  await pressButtons(
    'Templates',
    /^Fleet 7 days/,
    'Share',
    /^Stage rates only/,
  );
  await pressButtons('More actions', 'Delete', 'Delete');
  expect(await repository.listTemplates()).toEqual([]);
  services.pickFile.mockResolvedValue(
    createIncomingFile(services.shareFile.mock.calls[0]![0].content),
  );
  await pressButtons('Import a schedule', 'Add to my templates');

  expect(await repository.listTemplates()).toMatchObject([
    { name: 'Fleet 7 days', stageAmountsMinor: [10_000, 15_000, 20_000] },
  ]);
});
