import './nativeModules/mockNativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// The package has no Android module under Jest.
jest.mock('@react-native-community/datetimepicker', () => ({}));

it('starts through index.js and shows the calculators', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const [appName, getRoot] = registerComponent.mock.calls[0]!;
  const Root = getRoot();

  render(<Root />);

  expect(appName).toBe('FracTally');
  expect(
    await screen.findByRole(
      'heading',
      { name: 'Calculators' },
      { timeout: 60_000 },
    ),
  ).toBeOnTheScreen();
});
