import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../testing/renderApp';

test('an error while rendering shows a screen from which Try again recovers', async () => {
  const { services, restartApp } = await renderApp();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.keyValueStore, 'multiGet').mockRejectedValueOnce(new Error('Disk I/O error'));
  await restartApp();
  await screen.findByRole('heading', { name: 'Something went wrong' });
  consoleError.mockRestore();

  await press('Try again');

  expect(await screen.findByLabelText('Me')).toBeOnTheScreen();
});
