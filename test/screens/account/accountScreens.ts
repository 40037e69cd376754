import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { syncRecords } from '../../../src/sync/records/syncRecords';
import { TEST_CREDENTIALS } from '../../support/renderApp';
import { openTestAccount } from '../../support/testAccount';

const secondDevices = [];

afterEach(() => Promise.all(secondDevices.splice(0).map((device) => device.dispose())));

/** Does not await the handler, which may be waiting for a confirmation or a response. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function setFault(backend, fault) {
  await act(async () => backend.faults.setFault(fault));
}

/** Opens the rendered app's account on a second device, which has no screens. */
export async function addSecondDevice(backend) {
  const { user, accessToken } = await backend.auth.login(TEST_CREDENTIALS);
  const account = await openTestAccount(user);
  secondDevices.push(account);
  const syncContext = {
    account,
    storage: backend.createStorageApi(account.files),
    network: backend.network,
    authorize: (request) => request(accessToken),
  };
  return { ...account, accessToken, syncRecords: () => syncRecords(syncContext) };
}
