import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { openScreen } from '../../support/renderApp';
import { addEntry, readRows } from '../../support/sampleRecords';
import { findButton, pressButton, renderTask, typeText } from './entryFixture';

async function renderTagManager(tagNames: string[]) {
  const app = await renderTask(async (account, taskId) => {
    for (const name of tagNames) await addEntry(account, taskId, { tagNames: [name] });
  });
  await openScreen('TagManager');
  return app;
}

test('shows the empty state without tags', async () => {
  await renderTagManager([]);
  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('saves a new name and colour', async () => {
  const { account } = await renderTagManager(['screws', 'screws']);
  await pressButton(/^screws/);
  await typeText('Name', 'bolts');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Blue' }));
  await pressButton('Save');
  expect(await findButton(/^bolts/)).toHaveTextContent(/2 steps/);
  expect(await readRows(account, 'tags')).toMatchObject([{ name: 'bolts', color: '#6fb7ff' }]);
});

test('refuses a blank name', async () => {
  await renderTagManager(['screws']);
  await pressButton(/^screws/);
  await typeText('Name', ' ');
  await pressButton('Save');
  expect(await screen.findByText('Name is required')).toBeOnTheScreen();
});

test('declining a merge keeps both tags and the typed name', async () => {
  const { account } = await renderTagManager(['screws', 'bolts']);
  await pressButton(/^bolts/);
  await typeText('Name', 'SCREWS');
  fireEvent.press(await findButton('Save'));
  await screen.findByText('Merge into “screws”?');
  await pressButton('Cancel');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('SCREWS');
  expect(await readRows(account, 'tags')).toHaveLength(2);
});

test('deleting a tag keeps its step', async () => {
  const { account } = await renderTagManager(['screws']);
  await pressButton(/^screws/);
  fireEvent.press(await findButton('Delete tag'));
  await pressButton('Delete');
  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
  expect(await readRows(account, 'entries')).toHaveLength(1);
});

describe('dismissing the sheet with an unsaved name', () => {
  async function renameAndDismiss() {
    await renderTagManager(['screws']);
    await pressButton(/^screws/);
    await typeText('Name', 'bolts');
    fireEvent.press(await findButton('Close'));
  }

  test('keeps the name on "Keep editing"', async () => {
    await renameAndDismiss();
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('bolts');
  });

  test('restores the stored name on "Discard"', async () => {
    await renameAndDismiss();
    await pressButton('Discard');
    await pressButton(/^screws/);
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('screws');
  });
});
