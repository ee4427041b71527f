import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addStages,
  fillFields,
  getFigure,
  openTab,
  pickDate,
  pressButtons,
  selectRadio,
  toggleSwitch,
} from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { createFakeServices } from '../fakeServices';
import { createInMemoryRepository } from '../InMemoryRepository';
import { renderApp } from '../renderApp';

const MONDAY = /^Monday, October 12/;
const NIGHTS = buildTemplate({
  id: 'nights',
  name: 'Nights',
  stageAmountsMinor: [30_000],
});

async function openBonus(
  dayLogs = [buildDayLog({ date: '2026-10-12' })],
  templates = [buildTemplate(), NIGHTS],
) {
  const app = await renderApp({ templates, dayLogs });
  await openTab('Bonus');
  return app;
}

describe('a new day', () => {
  it('repeats the last template and stage count in two taps', async () => {
    const { repository } = await openBonus([
      buildDayLog({ date: '2026-10-12', stageCount: 7, note: 'Rain' }, NIGHTS),
    ]);
    await pressButtons('Log today', 'Save day');

    expect(await repository.getDayLog('2026-10-13')).toMatchObject({
      templateId: 'nights',
      stageCount: 7,
      note: '',
    });
  });

  it('shows how the bonus adds up before saving', async () => {
    await openBonus();
    await pressButtons('Log today');

    expect(screen.getByText('$100 + $150 + 3 × $200')).toBeOnTheScreen();
  });

  it('counts stages up while the button is held', async () => {
    await openBonus([]);
    await pressButtons('Log today');
    fireEvent(
      screen.getByRole('button', { name: 'Increase Stages pumped' }),
      'longPress',
    );
    for (let repeatCount = 0; repeatCount < 3; repeatCount += 1) {
      await act(() => jest.advanceTimersByTimeAsync(110));
    }

    expect(
      screen.getByRole('adjustable', { name: 'Stages pumped' }),
    ).toHaveAccessibilityValue({ text: '4 stages' });
  });

  it('goes on yesterday for a night shift', async () => {
    const { repository } = await openBonus([]);
    await pressButtons('Log today');
    await selectRadio('Yesterday');
    await pressButtons('Save day');

    expect(await repository.listDayLogs()).toMatchObject([
      { date: '2026-10-12' },
    ]);
  });

  it('pays only the bonus when not worked', async () => {
    await openBonus();
    await pressButtons('Log today');
    await toggleSwitch('Worked day');

    expect(getFigure('Total for the day: $850.00 USD')).toBeOnTheScreen();
  });

  it('carries the stage count into the next day when catching up', async () => {
    const { repository } = await openBonus([
      buildDayLog({ date: '2026-10-12', stageCount: 2 }),
    ]);
    await pressButtons(/^Monday, October 5/);
    await addStages(1);
    await pressButtons('Save and next day', 'Save day');

    expect(await repository.listDayLogs()).toMatchObject([
      { date: '2026-10-05', stageCount: 3 },
      { date: '2026-10-06', stageCount: 3 },
      { date: '2026-10-12', stageCount: 2 },
    ]);
  });

  it('carries a day off into the next day when catching up', async () => {
    const { repository } = await openBonus([]);
    await pressButtons(/^Monday, October 5/);
    await toggleSwitch('Worked day');
    await pressButtons('Save and next day', 'Save day');

    expect(await repository.getDayLog('2026-10-06')).toMatchObject({
      dayPayMinor: 0,
    });
  });

  it('does not start on an archived template', async () => {
    await openBonus(undefined, [
      buildTemplate({ archivedAt: '2026-10-13T00:00:00.000Z' }),
      NIGHTS,
    ]);
    await pressButtons('Log today', 'Template: Nights');

    expect(screen.queryByRole('button', { name: /^Fleet 7 days/ })).toBeNull();
  });

  it('asks for a schedule when all are archived', async () => {
    await openBonus(undefined, [
      buildTemplate({ archivedAt: '2026-10-13T00:00:00.000Z' }),
    ]);
    await pressButtons('Log today');

    expect(screen.getByText('No schedule in use')).toBeOnTheScreen();
  });
});

describe('the date', () => {
  it('stops at today', async () => {
    await openBonus();
    await pressButtons('Log today', /^Date:/);

    expect(screen.getByPlaceholderText('Up to 2026-10-13')).toBeOnTheScreen();
  });

  it('is set by a system dialog too', async () => {
    const { datePicker } = createFakeServices(createInMemoryRepository());
    await renderApp({
      templates: [NIGHTS],
      services: { datePicker: { ...datePicker, presentation: 'dialog' } },
    });
    await openTab('Bonus');
    await pressButtons('Log today', /^Date:/);
    fillFields({ 'Pick a date': '2026-10-01' });

    expect(
      screen.getByRole('button', { name: 'Date: Thu, Oct 1, 2026' }),
    ).toBeOnTheScreen();
  });
});

describe('moving a log onto another', () => {
  async function moveMondayToSunday() {
    const app = await openBonus([
      buildDayLog({ date: '2026-10-11', stageCount: 1 }),
      buildDayLog({ date: '2026-10-12' }),
    ]);
    await pressButtons(MONDAY);
    await pickDate(/^Date:/, '2026-10-11');
    await pressButtons('Save day');
    return app;
  }

  it('shows the figures of both days', async () => {
    await moveMondayToSunday();

    expect(screen.getByText('1 stage · $300.00 USD')).toBeOnTheScreen();
    expect(screen.getByText('5 stages · $1,050.00 USD')).toBeOnTheScreen();
  });

  it('leaves nothing on the old date', async () => {
    const { repository } = await moveMondayToSunday();
    await pressButtons('Replace');

    expect(await repository.listDayLogs()).toMatchObject([
      { date: '2026-10-11', stageCount: 5 },
    ]);
  });

  it('changes nothing on Cancel', async () => {
    const { repository } = await moveMondayToSunday();
    await pressButtons('Cancel');

    expect(await repository.listDayLogs()).toMatchObject([
      { stageCount: 1 },
      { stageCount: 5 },
    ]);
  });
});

describe('a day of 3 stages at 100, after a raise to 150', () => {
  beforeEach(async () => {
    const oldTemplate = buildTemplate({ stageAmountsMinor: [10_000] });
    await openBonus(
      [buildDayLog({ date: '2026-10-12', stageCount: 3 }, oldTemplate)],
      [buildTemplate({ stageAmountsMinor: [15_000] }), NIGHTS],
    );
    await pressButtons(MONDAY);
    await addStages(1);
  });

  it('pays 400 when corrected to 4 stages', async () => {
    await pressButtons('Save day');

    expect(getFigure('Bonus: $400')).toBeOnTheScreen();
  });

  it('pays 600 after Recalculate', async () => {
    await pressButtons('Recalculate', 'Save day');

    expect(getFigure('Bonus: $600')).toBeOnTheScreen();
  });

  it('uses the current rates of another template', async () => {
    await pressButtons(/^Template:/, /^Nights/);

    expect(getFigure('Stage bonus: $1,200')).toBeOnTheScreen();
  });
});
