import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillFields,
  getField,
  getFigure,
  openTab,
  pressButtons,
  selectRadio,
  waitForDoubleTapWindow,
} from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { flushEffects, renderApp } from '../renderApp';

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

describe('saving', () => {
  it('writes once on a double tap', async () => {
    const { repository } = await openBonus();
    const saveDayLog = jest.spyOn(repository, 'saveDayLog');
    await pressButtons('Log today');
    await waitForDoubleTapWindow();
    const button = screen.getByRole('button', { name: 'Save day' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushEffects();

    expect(saveDayLog).toHaveBeenCalledTimes(1);
  });

  it('does not let a double tap confirm Replace', async () => {
    const { repository } = await openBonus();
    await pressButtons('Log today', 'Increase Stages pumped');
    await selectRadio('Yesterday');
    await pressButtons('Save day');
    fireEvent.press(screen.getByRole('button', { name: 'Replace' }));
    await flushEffects();

    expect(await repository.listDayLogs()).toMatchObject([{ stageCount: 5 }]);
  });

  it('does not let a double tap save the next day too', async () => {
    const { repository } = await openBonus([]);
    await pressButtons(/^Monday, October 5/, 'Save and next day');
    fireEvent.press(screen.getByRole('button', { name: 'Save and next day' }));
    await flushEffects();

    expect(await repository.listDayLogs()).toMatchObject([
      { date: '2026-10-05' },
    ]);
  });

  it('keeps the id of a replaced log, which an export matches on', async () => {
    const { repository } = await openBonus([buildDayLog({ id: 'exported' })]);
    await pressButtons(
      'Log today',
      'Increase Stages pumped',
      'Save day',
      'Replace',
    );

    expect(await repository.listDayLogs()).toMatchObject([
      { id: 'exported', stageCount: 6 },
    ]);
  });

  it('keeps the inputs when the write fails', async () => {
    const { repository } = await openBonus();
    jest
      .spyOn(repository, 'saveDayLog')
      .mockRejectedValue(new Error('database or disk is full'));
    await pressButtons('Log today');
    fillFields({ Note: 'Wireline down' });
    await pressButtons('Save day');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getField('Note')).toHaveDisplayValue('Wireline down');
  });

  it('refuses a note over 500 characters', async () => {
    const { repository } = await openBonus([]);
    await pressButtons('Log today');
    fillFields({ Note: 'x'.repeat(501) });
    await pressButtons('Save day');

    expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
    expect(await repository.listDayLogs()).toEqual([]);
  });
});

describe('leaving', () => {
  it('keeps the changes on Keep editing', async () => {
    await openBonus();
    await pressButtons(
      MONDAY,
      'Increase Stages pumped',
      'Back',
      'Keep editing',
    );

    expect(getFigure('Stage bonus: $1,050')).toBeOnTheScreen();
  });

  it('drops the changes on Discard', async () => {
    await openBonus();
    await pressButtons(MONDAY, 'Increase Stages pumped', 'Back', 'Discard');

    expect(getFigure('Bonus: $850')).toBeOnTheScreen();
  });

  it('does not ask when nothing changed', async () => {
    await openBonus();
    await pressButtons(MONDAY, 'Back');

    expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
  });
});

it('deletes a day after asking', async () => {
  await openBonus();
  await pressButtons(MONDAY, 'Delete day', 'Delete');

  expect(screen.getByRole('button', { name: MONDAY })).toHaveAccessibleName(
    /not logged$/,
  );
});

it('closes after deleting a day whose template is archived', async () => {
  await openBonus(undefined, [
    buildTemplate({ archivedAt: '2026-10-13T00:00:00.000Z' }),
  ]);
  await pressButtons(MONDAY, 'Delete day', 'Delete');

  expect(screen.getByRole('button', { name: 'Log today' })).toBeOnTheScreen();
});
