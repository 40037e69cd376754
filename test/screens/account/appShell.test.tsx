import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import * as aboutSection from '../../../src/components/settings/AboutSection';
import { openScreen, renderApp, TEST_CREDENTIALS } from '../../support/renderApp';
import { addProject } from '../../support/sampleRecords';
import { addSecondDevice, expectText, fillField, pressButton } from './accountScreens';

async function renderWithRemoteProject() {
  const { backend } = await renderApp();
  await openScreen('Settings');
  await expectText('Up to date');
  await pressButton('Back');
  await act(async () => {
    const secondDevice = await addSecondDevice(backend);
    await addProject(secondDevice, { name: 'Lathe gearbox' });
    await secondDevice.syncRecords();
  });
}

test('returning to the foreground syncs', async () => {
  AppState.addEventListener.mockClear();
  await renderWithRemoteProject();
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await expectText('Lathe gearbox');
});

test('pulling the project list down syncs', async () => {
  await renderWithRemoteProject();
  await act(() => screen.UNSAFE_getAllByProps({ refreshing: false })[0].props.onRefresh());
  await expectText('Lathe gearbox');
});

test('a database that cannot be opened shows the cause and opens on retry', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  jest.spyOn(services.sqlite, 'openDatabase').mockRejectedValueOnce(new Error('database or disk is full'));
  await fillField('E-mail', TEST_CREDENTIALS.email);
  await fillField('Password', TEST_CREDENTIALS.password);
  await pressButton('Sign in');
  await expectText(/out of storage/);
  await pressButton('Try again');
  await expectText('No projects yet');
});

test('an erase that fails can be retried', async () => {
  const { services } = await renderApp();
  jest.spyOn(services.files, 'deleteDirectory').mockRejectedValueOnce(new Error('I/O error'));
  await openScreen('DeleteAccount');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await expectText('Some data is still on this device');
  await pressButton('Try again');
  await expectText('Your account and its data have been deleted.');
});

test('a screen that crashes is reported and leads back', async () => {
  const { services } = await renderApp();
  const error = new Error('Render failed');
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(aboutSection, 'AboutSection').mockImplementation(() => {
      throw error;
    }),
  ];
  await openScreen('Settings');
  await pressButton('Go back');
  spies.forEach((spy) => spy.mockRestore());
  await expectText('No projects yet');
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
