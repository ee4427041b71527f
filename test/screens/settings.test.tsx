import { screen } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { openTab, pressButtons, selectRadio } from '../actions';
import { buildDayLog, buildTemplate } from '../builders';
import { renderApp } from '../renderApp';

async function openSettings() {
  const app = await renderApp({
    templates: [buildTemplate()],
    dayLogs: [buildDayLog()],
  });
  await openTab('Settings');
  return app;
}

it('applies the dark theme', async () => {
  await openSettings();
  await selectRadio('Dark');

  expect(screen.getByText('Theme')).toHaveStyle({ color: '#9aa3bf' });
});

it('hands the stored theme to the system at launch', async () => {
  const { restartApp } = await openSettings();
  await selectRadio('Dark');
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await restartApp();

  expect(setColorScheme.mock.calls).toEqual([['dark']]);
});

it('steps the hard-shift threshold by 50 RPM', async () => {
  await openSettings();
  await pressButtons('Increase Hard shift above');

  expect(
    screen.getByRole('adjustable', { name: 'Hard shift above' }),
  ).toHaveAccessibilityValue({ text: '1,550 RPM' });
});

describe('Export all data', () => {
  it('says what the file holds', async () => {
    await openSettings();
    await pressButtons(/^Export all data/, /^Save to files/);

    expect(
      screen.getByText(
        'FracTally-2026-10-13.json holds 1 day, 1 template and your settings.',
      ),
    ).toBeOnTheScreen();
  });

  it('is busy while it runs', async () => {
    const { services } = await openSettings();
    services.shareFile.mockReturnValue(new Promise(() => {}));
    await pressButtons(/^Export all data/, /^Share/);

    expect(screen.getByRole('button', { name: /^Export all data/ })).toBeBusy();
  });

  it('records the date', async () => {
    await openSettings();
    await pressButtons(/^Export all data/, /^Share/);

    expect(screen.getByText('Last exported Oct 13, 2026')).toBeOnTheScreen();
  });

  it('records no date when canceled', async () => {
    const { services } = await openSettings();
    services.shareFile.mockResolvedValue('canceled');
    await pressButtons(/^Export all data/, /^Share/);

    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const { services } = await openSettings();
    services.saveFile.mockRejectedValue(new Error('ENOSPC'));
    await pressButtons(/^Export all data/, /^Save to files/);

    expect(screen.getByText(/^Could not export/)).toBeOnTheScreen();
  });
});

it('exports the days as CSV', async () => {
  const { services } = await openSettings();
  await pressButtons(/^Export days/, /^Share/);

  expect(services.shareFile.mock.calls[0]![0].content).toContain(
    '2026-10-13,"Fleet 7 days",5,Yes,850.00,200.00,1050.00,USD',
  );
});
