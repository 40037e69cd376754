import { act, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { App } from '../../App';
import { WELCOME_DISMISSAL } from '../../src/config/welcome';
import { openAccount } from '../../src/services/account';
import type { AccountContext } from '../../src/services/accountContext';
import { createSession } from '../../src/services/session/createSession';
import type { RootStackParamList } from '../../src/types/navigation';
import type { AppServices } from '../../src/types/services';
import { createScreenServices } from './screenServices';

export const TEST_CREDENTIALS = { email: 'technician@example.com', password: 'torque wrench 42' };

interface RenderAppOptions<SeedResult> {
  /** Runs before the app mounts. Its result is returned as `seeded`. */
  seed?: (account: AccountContext) => Promise<SeedResult>;
  services?: Partial<AppServices>;
  /** With `false`, the account of `TEST_CREDENTIALS` exists and the app opens on Sign-in. */
  isSignedIn?: boolean;
  /** With `true`, a signed-out app opens on the welcome page. */
  isFirstLaunch?: boolean;
}

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'benchtag-screens-'));
const openAccounts: AccountContext[] = [];

// SQLite and the sync engine update the app at times that no test controls, so React must not expect
// every update inside `act`. Testing Library still enables the flag around each render and event.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterAll(async () => {
  await Promise.all(openAccounts.map((account) => account.database.close()));
  rmSync(rootDirectory, { recursive: true, force: true });
});

/** Returns the `navigation` prop of the top screen, once one is mounted. */
function waitForNavigation() {
  return waitFor(() => {
    const topScreen = screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route).at(-1);
    if (!topScreen) throw new Error('No screen is mounted');
    return topScreen.props.navigation;
  });
}

async function mountApp(services: AppServices): Promise<void> {
  await renderAsync(<App services={services} />);
  await waitForNavigation();
}

export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  const navigation = await waitForNavigation();
  await act(async () => navigation.navigate(name, params));
}

/** Mounts the real app for a new account, and waits for its first screen. */
export async function renderApp<SeedResult>(options: RenderAppOptions<SeedResult> = {}) {
  const { seed, services: overrides, isSignedIn = true, isFirstLaunch = false } = options;
  const directory = mkdtempSync(path.join(rootDirectory, 'device-'));
  const { services: defaultServices, backend } = createScreenServices(directory, overrides?.clock);

  if (!isFirstLaunch)
    await defaultServices.preferences.setItem(WELCOME_DISMISSAL.name, WELCOME_DISMISSAL.value);
  const { user } = await backend.auth.register(TEST_CREDENTIALS);
  if (isSignedIn) await createSession(defaultServices).signIn(TEST_CREDENTIALS);
  const account = await openAccount(defaultServices, user);
  openAccounts.push(account);
  const seeded = (await seed?.(account)) as SeedResult;

  const services = { ...defaultServices, ...overrides };
  await mountApp(services);

  return {
    seeded,
    /** A second connection to the app's database, for assertions. The app is not notified of its writes. */
    account,
    services,
    backend,
    /** A temporary directory for the test's own files. */
    directory,
    async restartApp() {
      await screen.unmountAsync();
      await mountApp(services);
    },
  };
}
