import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setStepStatus } from '../../src/services/reassembly/progress';
import { openScreen } from '../support/renderApp';
import { addTeardown, attachBags, readOrder } from '../support/sampleReassembly';
import { addEntry, addProject, addTask, readRow } from '../support/sampleRecords';
import { enterText, pressButton, renderSeededApp } from './projects/support';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('../../src/hooks/scanner/useCameraAccess', () => ({ useCameraAccess: () => 'denied' }));

async function openReassembly(prepareJob = async (_account, _job): Promise<any> => null) {
  const { account, seeded } = await renderSeededApp(async (account) => {
    const job = await addTeardown(account);
    return { job, prepared: await prepareJob(account, job) };
  });
  await openScreen('Reassembly', seeded.job.project);
  await screen.findByTestId('next-step');
  return { account, ...seeded };
}

function expectNextNote(note: string) {
  return waitFor(() => expect(within(screen.getByTestId('next-step')).getByText(note)).toBeOnTheScreen());
}

async function submitCode(shortCode: string) {
  await enterText('Short code', shortCode);
  await pressButton('Tick this bag');
}

test('keeps the screen awake only while it is focused', async () => {
  await openReassembly();
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  await pressButton(/^Step 2 .*: Task B$/);

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('undoes a tick', async () => {
  await openReassembly();
  await pressButton('Refitted');
  await expectNextNote('A2');

  await pressButton('Undo');

  await expectNextNote('B2');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Refitted' })).toBeEnabled());
});

test('returns to the next step once the code of every bag is typed', async () => {
  const { prepared: bags } = await openReassembly((account, job) => attachBags(account, job.b2, 2));
  await pressButton('Scan bag');

  await submitCode(bags[0].shortCode);
  await screen.findByText('Step 2: 1 more bag to scan');
  await submitCode(bags[1].shortCode);

  await expectNextNote('A2');
});

test('names the project of a bag that does not belong', async () => {
  const { prepared: entry } = await openReassembly(async (account) => {
    const projectId = await addProject(account, { name: 'Lathe: no. 2' });
    return readRow(account, 'entries', await addEntry(account, await addTask(account, { projectId })));
  });
  await pressButton('Scan bag');

  await submitCode(entry.shortCode);

  expect(await screen.findByText('This bag belongs to the project “Lathe: no. 2”')).toBeOnTheScreen();
});

test('a screen reader can move a step', async () => {
  const { account, job } = await openReassembly();
  await pressButton('All steps');

  await fireEventAsync(await screen.findByLabelText('Reorder Step 2 · A2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(async () => expect(await readOrder(account, job.project)).toEqual(['A2', 'B2', 'B1', 'A1']));
});

test('starts over after a confirmation', async () => {
  await openReassembly((account, job) => setStepStatus(account, job.b2, 'refitted'));
  await pressButton('All steps');

  await pressButton('Start over');
  await screen.findByText('Start over?');
  await pressButton('Start over');

  expect(await screen.findByText('0 of 4')).toBeOnTheScreen();
});
