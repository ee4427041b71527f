import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  getFigure,
  openTab,
  pickDate,
  pressButtons,
  selectRadio,
} from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { renderApp } from '../renderApp';

async function openEditor(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ templates: [buildTemplate()], ...options });
  await openTab('Bonus');
  await pressButtons('Templates', /^Fleet 7 days/);
  return app;
}

describe('stage rows', () => {
  beforeEach(() => openEditor());

  it('show a running total', () => {
    expect(
      screen.getAllByText(/^Total/).map(text => text.props.children),
    ).toEqual(['Total $100', 'Total $250', 'Total $450']);
  });

  it('fill down from the focused row', async () => {
    fireEvent(getField('Stage 2 amount'), 'focus');
    await pressButtons('Fill down from 2');

    expect(screen.getByText('Total $400')).toBeOnTheScreen();
  });

  it('can undo a fill', async () => {
    await pressButtons('Fill down from 1', 'Undo');

    expect(getField('Stage 3 amount')).toHaveDisplayValue('200');
  });

  it('keep their amounts when the count is lowered and raised', async () => {
    await pressButtons(
      'Decrease Stages in schedule',
      'Increase Stages in schedule',
    );

    expect(getField('Stage 3 amount')).toHaveDisplayValue('200');
  });

  it('need an amount to save', async () => {
    fillFields({ 'Stage 2 amount': '' });
    await pressButtons('Save template');

    expect(screen.getByText('Enter an amount, or 0.')).toBeOnTheScreen();
  });

  it('reject more decimals than the currency has', () => {
    fillFields({ 'Stage 1 amount': '100.505' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Use at most 2 decimals.',
    );
  });
});

describe('salary', () => {
  it('rounds USD 30,003 over 200 days to 150.02', async () => {
    await openEditor();
    fillFields({ 'Base salary': '30,003', 'Work days a year': '200' });

    expect(screen.getByText('Day pay is $150.02')).toBeOnTheScreen();
  });

  it('fills the work days from a rotation', async () => {
    await openEditor();
    await selectRadio('14/7, 243 days');

    expect(getField('Work days a year')).toHaveDisplayValue('243');
  });

  it('keeps 73 000,5 when reopened and saved unedited in fr-CA', async () => {
    const { repository } = await openEditor({ services: { locale: 'fr-CA' } });
    fillFields({ 'Base salary': '73\u202f000,5' });
    await pressButtons('Save template', /^Fleet 7 days/, 'Save template');

    expect(await repository.listTemplates()).toMatchObject([
      { baseSalaryMinor: 7_300_050 },
    ]);
  });
});

describe('currency', () => {
  it('is found by name and keeps the amounts', async () => {
    const { repository } = await openEditor();
    await pressButtons('Currency: USD');
    fillFields({ 'Search by name or code': 'kuwait' });
    await pressButtons(/^KWD/, 'Save template');

    expect(await repository.listTemplates()).toMatchObject([
      { currency: 'KWD', stageAmountsMinor: [100_000, 150_000, 200_000] },
    ]);
  });

  it('is locked by a log, and offers Duplicate', async () => {
    await openEditor({ dayLogs: [buildDayLog()] });
    await pressButtons('Currency: USD', 'Duplicate');

    expect(getField('Name')).toHaveDisplayValue('Fleet 7 days (2)');
  });
});

it('refuses a name over 60 characters', async () => {
  await openEditor();
  fillFields({ Name: 'x'.repeat(61) });

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 60 characters or fewer.',
  );
});

it('saves a duplicate beside the original', async () => {
  const { repository } = await openEditor();
  await pressButtons('More actions', 'Duplicate', 'Save template');

  expect(await repository.listTemplates()).toMatchObject([
    { name: 'Fleet 7 days' },
    { name: 'Fleet 7 days (2)' },
  ]);
});

it('offers Archive instead of deleting a template in use', async () => {
  const { repository } = await openEditor({ dayLogs: [buildDayLog()] });
  await pressButtons('More actions', 'Delete', 'Archive');

  expect(await repository.listTemplates()).toMatchObject([
    { archivedAt: expect.any(String) },
  ]);
});

it('unarchives a template', async () => {
  const { repository } = await openEditor({
    templates: [buildTemplate({ archivedAt: '2026-10-01T00:00:00.000Z' })],
  });
  await pressButtons('More actions', 'Unarchive');

  expect(await repository.listTemplates()).toMatchObject([
    { archivedAt: null },
  ]);
});

it('asks before discarding changes', async () => {
  await openEditor();
  fillFields({ 'Stage 1 amount': '125' });
  await pressButtons('Back');

  expect(
    screen.getByRole('heading', { name: 'Discard changes?' }),
  ).toBeOnTheScreen();
});

it('keeps the inputs when the write fails', async () => {
  const { repository } = await openEditor();
  jest
    .spyOn(repository, 'saveTemplate')
    .mockRejectedValue(new Error('database or disk is full'));
  fillFields({ 'Stage 1 amount': '125' });
  await pressButtons('Save template');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getField('Stage 1 amount')).toHaveDisplayValue('125');
});

describe('after raising stage 1 from 100 to 125', () => {
  async function saveRaise() {
    const app = await openEditor({
      dayLogs: ['2026-10-05', '2026-10-06', '2026-10-07'].map(date =>
        buildDayLog({ date, stageCount: 1 }),
      ),
    });
    fillFields({ 'Stage 1 amount': '125' });
    await pressButtons('Save template');
    return async () =>
      (await app.repository.listDayLogs()).map(dayLog => dayLog.bonusMinor);
  }

  it('past days keep their pay', async () => {
    const listBonuses = await saveRaise();

    expect(await listBonuses()).toEqual([10_000, 10_000, 10_000]);
  });

  it('Recalculate previews the days and totals from a date', async () => {
    await saveRaise();
    await pressButtons('Recalculate');
    await pickDate(/^From:/, '2026-10-06');

    expect(getFigure('Days that change: 2')).toBeOnTheScreen();
    expect(getFigure('Total before: $600.00 USD')).toBeOnTheScreen();
    expect(getFigure('Total after: $650.00 USD')).toBeOnTheScreen();
  });

  it('Recalculate reprices only the days from that date', async () => {
    const listBonuses = await saveRaise();
    await pressButtons('Recalculate');
    await pickDate(/^From:/, '2026-10-06');
    await pressButtons('Recalculate 2 days');

    expect(await listBonuses()).toEqual([10_000, 12_500, 12_500]);
  });
});

it('does not offer Recalculate for a new row that repeats the last amount', async () => {
  await openEditor({ dayLogs: [buildDayLog()] });
  await pressButtons('Increase Stages in schedule', 'Save template');

  expect(screen.getByRole('heading', { name: 'Templates' })).toBeOnTheScreen();
});
