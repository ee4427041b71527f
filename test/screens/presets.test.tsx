import { screen } from '@testing-library/react-native';
import { fillFields, getField, openCalculator, pressButtons } from '../actions';
import { buildPreset } from '../builders';
import { renderApp } from '../renderApp';

async function savePreset(name: string) {
  await pressButtons('Save inputs');
  fillFields({ 'Preset name': name });
  await pressButtons('Save');
}

async function openBrine(presets = [buildPreset()]) {
  const app = await renderApp({ presets });
  await openCalculator('Brine');
  return app;
}

it('loads saved values with their units', async () => {
  await openBrine();
  await pressButtons('Final volume unit: bbl');
  fillFields({ 'Final volume': '21000' });
  await savePreset('Tank 4');
  await pressButtons('Reset', 'Presets', 'Load Tank 4');

  expect(getField('Final volume')).toHaveDisplayValue('21000');
  expect(
    screen.getByRole('button', { name: 'Final volume unit: gal' }),
  ).toBeOnTheScreen();
});

it('asks for a name', async () => {
  await openBrine();
  await savePreset('  ');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

it('numbers a name that is taken', async () => {
  const { repository } = await openBrine();
  await savePreset('7% KCl');

  expect(await repository.listPresets('brine')).toMatchObject([
    { name: '7% KCl' },
    { name: '7% KCl (2)' },
  ]);
});

it('renames a preset', async () => {
  await openBrine();
  await pressButtons('Presets', 'Rename 7% KCl');
  fillFields({ 'Preset name': 'Pad 12' });
  await pressButtons('Save');

  expect(screen.getByRole('button', { name: 'Load Pad 12' })).toBeOnTheScreen();
});

it('deletes a preset after asking', async () => {
  await openBrine();
  await pressButtons('Presets', 'Delete 7% KCl', 'Delete');

  expect(screen.getByText('No presets yet')).toBeOnTheScreen();
});

it.each(['{', '{"salt":"Sugar"}'])(
  'refuses the damaged preset %s and keeps the inputs',
  async inputsJson => {
    await openBrine([buildPreset({ inputsJson })]);
    fillFields({ Target: '9' });
    await pressButtons('Presets', 'Load 7% KCl');

    expect(screen.getByRole('alert')).toHaveTextContent(
      '“7% KCl” is damaged and was not loaded.',
    );
    expect(getField('Target')).toHaveDisplayValue('9');
  },
);

it('keeps the typed name when the write fails', async () => {
  const { repository } = await openBrine();
  jest
    .spyOn(repository, 'savePreset')
    .mockRejectedValue(new Error('database or disk is full'));
  await savePreset('Tank 4');

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getField('Preset name')).toHaveDisplayValue('Tank 4');
});
