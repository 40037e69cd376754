import { createStore, get, set } from 'idb-keyval';
import { AUTH_TIMEOUT_MS } from '../../src/services/api/httpAuthApi';
import { browserServices } from '../browserServices';
import type { BackendState } from '../fakes/backendState';
import { createFakeBackend } from '../fakes/fakeBackend';
import { startBrowserApp } from '../shell/startBrowserApp';
import { BackendPanel } from './BackendPanel';
import { lastResetCode, selectedFault } from './sharedValues';

const STATE_KEY = 'state';
const stateStore = createStore('benchtag-fake-backend', 'backend');

async function startStandaloneApp(): Promise<void> {
  const { clock, random, files } = browserServices;
  const { auth, network, faults, createStorageApi } = createFakeBackend({
    clock,
    random,
    timeoutMs: AUTH_TIMEOUT_MS,
    sendResetCode: ({ code }) => lastResetCode.write(code),
    state: await get<BackendState>(STATE_KEY, stateStore),
    saveState: (state) => set(STATE_KEY, state, stateStore),
  });

  const applySelectedFault = () => faults.setFault(selectedFault.read());
  applySelectedFault();
  selectedFault.subscribe(applySelectedFault);

  startBrowserApp({ ...browserServices, auth, network, storage: createStorageApi(files) }, <BackendPanel />);
}

void startStandaloneApp();
