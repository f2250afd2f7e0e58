import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '@/app/App';
import { device } from '@/device';
import { openSession } from '@/stores/account/session';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/device', () => ({ device: { reportError: jest.fn() } }));
jest.mock('@/stores/account/session', () => ({ openSession: jest.fn(async () => ({})) }));
jest.mock('@/app/load-ahead', () => ({ loadFirstScreen: async () => undefined }));
jest.mock('@/app/RootNavigator', () => ({
  RootNavigator({ followsLink }) {
    if (followsLink) throw new Error('The linked screen broke.');
    const { Text } = jest.requireActual('react-native');
    return <Text>Log Stop</Text>;
  },
}));

test('a crashed screen is reported, and the way back leads to Log Stop in the same session', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<App />);
  await screen.findByText(/The linked screen broke/, {}, { timeout: 30_000 });
  expect(device.reportError.mock.calls[0][0].message).toBe('The linked screen broke.');
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Log Stop')).toBeOnTheScreen();
  expect(openSession).toHaveBeenCalledTimes(1);
});
