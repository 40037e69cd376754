import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { findStoredDraft } from '../../../src/services/entries/drafts';
import { openScreen } from '../../support/renderApp';
import { addEntry, readRows } from '../../support/sampleRecords';
import { findButton, pressButton, renderTask, saveAndClose, typeText } from './entryFixture';

async function renderEditor(existingTagNames: string[] = []) {
  const app = await renderTask(async (account, taskId) => {
    if (existingTagNames.length > 0) await addEntry(account, taskId, { tagNames: existingTagNames });
  });
  await pressButton('Add entry');
  return app;
}

describe('saving', () => {
  test('an empty step is refused until it has a tag', async () => {
    await renderEditor();
    await pressButton('Save');
    expect(await screen.findByText('Add a note, a photo or a tag')).toBeOnTheScreen();
    await typeText('Tags', 'seal');
    expect(screen.queryByText('Add a note, a photo or a tag')).not.toBeOnTheScreen();
  });

  test.each([
    ['Note', 10_001, 'Note can be at most 10,000 characters'],
    ['Tags', 31, 'A tag can be at most 30 characters'],
  ])('%s with %i characters is refused and kept', async (label, length, message) => {
    const { account } = await renderEditor();
    await typeText(label, 'x'.repeat(length));
    await pressButton('Save');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('x'.repeat(length));
    expect(await readRows(account, 'entries')).toEqual([]);
  });

  test.each(['Save', 'Save and next'])('a double tap on "%s" makes one step', async (name) => {
    const { account } = await renderEditor();
    await typeText('Note', 'Cover off');
    const button = await findButton(name);
    fireEvent.press(button);
    fireEvent.press(button);
    await (name === 'Save' ? findButton(/^Step 1,/) : screen.findByText('Step 1 saved'));
    expect(await readRows(account, 'entries')).toHaveLength(1);
  });

  test('a failed save is shown and can be repeated', async () => {
    const { account } = await renderEditor();
    const runSql = (statement: string) => account.database.write((tx) => tx.db.run(sql.raw(statement)));
    await runSql(
      "create trigger fail before insert on entries begin select raise(abort, 'disk is full'); end",
    );
    await typeText('Note', 'Cover off');
    await pressButton('Save');
    expect(await screen.findByRole('alert', { name: /storage|space/ })).toBeOnTheScreen();

    await runSql('drop trigger fail');
    await saveAndClose();
    expect(await readRows(account, 'entries')).toMatchObject([{ note: 'Cover off', stepNumber: 1 }]);
  });
});

describe('tags', () => {
  test('text left in the input is saved as a tag', async () => {
    await renderEditor();
    await typeText('Tags', ' impeller ');
    await saveAndClose();
    expect(await findButton(/^Step 1, impeller, /)).toBeOnTheScreen();
  });

  test('part of a name suggests the existing tag', async () => {
    await renderEditor(['screws', 'cable']);
    await typeText('Tags', 'REW');
    await findButton('Add tag screws');
    expect(screen.queryByRole('button', { name: 'Add tag cable' })).not.toBeOnTheScreen();
    await pressButton('Add tag screws');
    expect(await findButton('Remove tag screws')).toBeOnTheScreen();
  });

  test('a removed chip is not saved', async () => {
    const { account } = await renderEditor();
    await typeText('Note', 'Cover off');
    await typeText('Tags', 'seal');
    await pressButton('Create “seal”');
    await pressButton('Remove tag seal');
    await saveAndClose();
    expect(await readRows(account, 'tags')).toEqual([]);
  });
});

describe('drafts', () => {
  test('a kept draft is offered in the timeline', async () => {
    await renderEditor();
    await typeText('Note', 'Cover off');
    await pressButton('Close');
    await pressButton('Keep draft');
    await pressButton(/Continue your draft/);
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Cover off');
  });

  test('a discarded draft is removed', async () => {
    const { account, taskId } = await renderEditor();
    await typeText('Note', 'Cover off');
    await pressButton('Close');
    await pressButton('Discard');
    await screen.findByText('No steps yet');
    expect(await findStoredDraft(account, { taskId, entryId: null })).toBeNull();
  });

  test('a half-typed tag survives a restart', async () => {
    const { restartApp, taskId } = await renderEditor();
    await typeText('Tags', 'impel');
    await screen.findByText('Draft saved');
    await restartApp();
    await openScreen('EntryEditor', { taskId });
    expect(await screen.findByLabelText('Tags')).toHaveDisplayValue('impel');
  });
});

test('tags typed with commas between them are saved apart', async () => {
  const { account } = await renderEditor();
  await typeText('Tags', 'screws, cable, shim');
  await saveAndClose();
  expect((await readRows(account, 'tags')).map((tag) => tag.name).sort()).toEqual([
    'cable',
    'screws',
    'shim',
  ]);
});
