import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { syncRecords } from '../../../src/sync/records/syncRecords';
import { renderApp, TEST_CREDENTIALS } from '../../support/renderApp';
import { createManualClock, openTestAccount, type TestAccount } from '../../support/testAccount';

/** Renders the app at noon, local time, on 15 June 2026. */
export async function renderSeededApp<Seeded>(seed: (account: TestAccount) => Promise<Seeded>) {
  const clock = createManualClock('2026-06-15T12:00:00');
  const app = await renderApp({ services: { clock }, seed: (account) => seed(account as TestAccount) });

  /** Applies `edit` on a second device of the account, and syncs it to the rendered app. */
  async function editOnOtherDevice(edit: (account: TestAccount) => Promise<unknown>) {
    const { auth, network, createStorageApi } = app.backend;
    const { user, accessToken } = await auth.login(TEST_CREDENTIALS);
    const account = await openTestAccount(user, clock);
    const storage = createStorageApi(account.files);
    const syncOtherDevice = () =>
      syncRecords({ account, storage, network, authorize: (send) => send(accessToken) });

    await pullToRefresh();
    await syncOtherDevice();
    await edit(account);
    await syncOtherDevice();
    await pullToRefresh();
    await account.dispose();
  }

  return { ...app, account: app.account as TestAccount, clock, editOnOtherDevice };
}

export async function pullToRefresh() {
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited, since it may be waiting for a confirmation.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function findInput(label: string) {
  return screen.findByLabelText(label);
}

export async function enterText(label: string, text: string) {
  await fireEventAsync.changeText(await findInput(label), text);
}

/** `localDateTime` is an ISO timestamp without an offset. */
export async function pickValue(label: string, localDateTime: string) {
  const fieldName = new RegExp(`^${label}: `);
  await pressButton(fieldName);
  await fireEventAsync(screen.getByTestId('date-time-picker'), 'change', new Date(localDateTime));
  await pressButton(fieldName);
}

export function getTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}
