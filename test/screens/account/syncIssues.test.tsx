import { act, screen } from '@testing-library/react-native';
import { commitPendingDeletion } from '../../../src/services/deletion/deleteRecords';
import { deleteWithUndo } from '../../../src/services/deletion/undoableDeletion';
import { openScreen, renderApp } from '../../support/renderApp';
import { addEntry, addTask, editTask, readRow, readRows } from '../../support/sampleRecords';
import { addSecondDevice, expectText, pressButton } from './accountScreens';

/** Syncs one task to a second device, runs `editApart`, and syncs that device first and then the app. */
async function renderAfterEditsApart(editApart) {
  const app = await renderApp({ seed: addTask });
  await openScreen('Settings');
  await expectText('Up to date');
  await act(async () => {
    const secondDevice = await addSecondDevice(app.backend);
    await secondDevice.syncRecords();
    await editApart({ ...app, secondDevice, taskId: app.seeded });
    await secondDevice.syncRecords();
  });
  await pressButton('Sync now');
  await expectText('1 item to review');
  return { ...app, readNotes: async () => (await readRow(app.account, 'tasks', app.seeded)).notes };
}

function renderTextConflict(otherText = 'Left-hand thread') {
  return renderAfterEditsApart(async ({ account, secondDevice, taskId }) => {
    await editTask(secondDevice, taskId, { notes: otherText });
    // Makes this the earlier edit, so that it becomes the other version.
    secondDevice.clock.advance(60_000);
    await editTask(account, taskId, { notes: 'Use the puller' });
  });
}

function renderRefusedChange() {
  return renderAfterEditsApart(async ({ account, services: { storage }, taskId }) => {
    const { pushChanges } = storage;
    jest.spyOn(storage, 'pushChanges').mockImplementationOnce((accessToken, request) =>
      pushChanges(accessToken, {
        ...request,
        changes: request.changes.map((change) => ({ ...change, table: 'unknown' })),
      }),
    );
    await editTask(account, taskId, { notes: 'Use the puller' });
  });
}

test.each([
  [['Keep both'], 'Use the puller\n\nLeft-hand thread'],
  [['Use other version', 'Replace'], 'Left-hand thread'],
  [['Dismiss', 'Discard'], 'Use the puller'],
])('pressing %j on two versions of a note keeps %j', async (buttonNames, expectedNotes) => {
  const { readNotes } = await renderTextConflict();
  await pressButton(/Needs your attention/);
  for (const name of buttonNames) await pressButton(name);
  await expectText('Nothing to review');
  expect(await readNotes()).toBe(expectedNotes);
});

test("versions that exceed the field's limit together cannot be combined", async () => {
  const { seeded: taskId } = await renderTextConflict('x'.repeat(4000));
  await openScreen('TaskDetail', { taskId });
  await expectText(/too long to keep together/);
  expect(screen.queryByRole('button', { name: 'Keep both' })).toBeNull();
});

test('a refused change shows its reason and its text', async () => {
  await renderRefusedChange();
  await openScreen('SyncIssues');
  await expectText(/server is older than this app/);
  await expectText('Use the puller');
});

test('a refused change can be sent again', async () => {
  const { readNotes } = await renderRefusedChange();
  await openScreen('SyncIssues');
  await pressButton('Send again');
  await expectText('Nothing to review');
  await pressButton('Back');
  await expectText('Up to date');
  expect(await readNotes()).toBe('Use the puller');
});

test('work rescued from a deletion is announced on Projects and stays after the notice is dismissed', async () => {
  const { account } = await renderAfterEditsApart(async ({ account, secondDevice, taskId }) => {
    await deleteWithUndo(secondDevice, 'tasks', taskId);
    await secondDevice.database.write(commitPendingDeletion);
    await addEntry(account, taskId);
  });
  await pressButton('Back');
  await pressButton('Review');
  await pressButton('Got it');
  await expectText('Nothing to review');
  expect(await readRows(account, 'entries')).toHaveLength(1);
});

test('Projects shows the progress of a download that has further pages', async () => {
  const pullChanges = jest
    .fn()
    .mockResolvedValueOnce({ records: {}, tombstones: [], cursor: '25.100.token', hasMore: true })
    .mockReturnValue(new Promise(() => {}));
  await renderApp({ services: { storage: { pullChanges } } });
  await expectText('25%');
});
