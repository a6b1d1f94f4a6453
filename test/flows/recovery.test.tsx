import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { launchApp, openScenario, openTab, pressControl, renderApp } from '../appDriver';
import { createFakePhone } from '../fakes/createFakePhone';

test('the error boundary offers a way back', async () => {
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();

  shouldThrow = false;
  await pressControl('Back to Live');
  expect(screen.getByText('Recovered')).toBeVisible();
});

test('a database that fails to open can be tried again', async () => {
  const phone = await createFakePhone({ installedCodes: ['fr'] });
  jest
    .spyOn(phone.services.database, 'executeQuery')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  renderApp(phone);
  await pressControl('Try again');
  expect(await screen.findByText('Pick where you are')).toBeVisible();
});

test('a failed read can be tried again', async () => {
  const { services } = await launchApp();
  await openScenario('Café');
  await screen.findByText('Un café, merci.');
  const { executeQuery } = services.database;
  services.database.executeQuery = () => Promise.reject(new Error('disk I/O error'));
  await pressControl('A coffee, thanks.');
  await screen.findByText('This couldn’t be loaded');
  services.database.executeQuery = executeQuery;
  await pressControl('Try again');
  expect(await screen.findByText('To have here?')).toBeVisible();
});

test('a failed settings save is shown', async () => {
  const { services } = await launchApp();
  services.storage.setItem = () => Promise.reject(new Error('disk is full'));
  await openTab('Settings');
  await pressControl(/^Favourites, /, 'radio');
  expect(await screen.findByText('Your settings couldn’t be saved')).toBeOnTheScreen();
});
