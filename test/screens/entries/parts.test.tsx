import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { openScreen } from '../../support/renderApp';
import { addMarkedEntry, createPart, readEntry } from '../../support/sampleParts';
import { addEntry, editEntry, readRows } from '../../support/sampleRecords';
import { findButton, pressButton, renderTask, saveAndClose, typeText } from './entryFixture';

describe('the parts section', () => {
  async function renderPartsSection() {
    const app = await renderTask(async (account, taskId) => {
      await editEntry(account, await addEntry(account, taskId), { storageLocation: 'Tray B' });
      return addMarkedEntry(account, taskId);
    });
    await openScreen('EntryEditor', { taskId: app.taskId, entryId: app.seeded.entryId });
    await pressButton(/^Parts and place/);
    return app;
  }

  test('opens again to show an ambiguous torque', async () => {
    await renderPartsSection();
    await typeText('Torque', '1,250');
    await pressButton(/^Parts and place/);
    await pressButton('Save');
    expect(await screen.findByText(/^Torque could mean thousands or decimals/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Torque')).toHaveDisplayValue('1,250');
  });

  test('saves a suggested place, and no part that was left blank', async () => {
    const { account, seeded } = await renderPartsSection();
    await pressButton('Tray B');
    await pressButton('Add part');
    await saveAndClose();
    expect(await readEntry(account, seeded.entryId)).toMatchObject({
      storageLocation: 'Tray B',
      parts: [{ name: 'M8 bolt' }],
    });
  });

  test('asks before removing a pinned part', async () => {
    await renderPartsSection();
    fireEvent.press(await findButton('Remove part 1'));
    expect(await screen.findByText('Its pins are removed from the photos too.')).toBeOnTheScreen();
  });
});

describe('the markup screen', () => {
  async function renderMarkup(seedEntry = addMarkedEntry) {
    const { account, seeded } = await renderTask(seedEntry);
    await openScreen('PhotoMarkup', { entryId: seeded.entryId, attachmentId: seeded.photo.id });
    const layout = { width: 400, height: 300 };
    fireEvent(await screen.findByLabelText(/^Photo\./), 'layout', { nativeEvent: { layout } });
    return account;
  }

  test('adds and moves a pin without a gesture', async () => {
    const account = await renderMarkup();
    await pressButton('All marks');
    await pressButton('Add a pin in the centre');
    await pressButton('Move right');
    const expected = expect.objectContaining({ position: { x: 0.52, y: 0.5 } });
    await waitFor(async () => expect(await readRows(account, 'pins')).toContainEqual(expected));
  });

  test('ties a pin to another part', async () => {
    const nut = createPart({ name: 'Nut' });
    const account = await renderMarkup(async (seededAccount, taskId) => {
      const entry = await addMarkedEntry(seededAccount, taskId);
      await editEntry(seededAccount, entry.entryId, { parts: [entry.part, nut] });
      return entry;
    });
    await pressButton('All marks');
    await pressButton(/M8 bolt/);
    await pressButton('Part for this pin: 1 · M8 bolt');
    fireEvent.press(await screen.findByRole('radio', { name: '2 · Nut' }));
    const expected = [{ partId: nut.id, position: { x: 0.25, y: 0.5 } }];
    await waitFor(async () => expect(await readRows(account, 'pins')).toMatchObject(expected));
  });

  test('a failed save can be repeated', async () => {
    const account = await renderMarkup();
    const runSql = (statement: string) => account.database.write((tx) => tx.db.run(sql.raw(statement)));
    await runSql(
      `CREATE TRIGGER failUpdate BEFORE UPDATE ON attachments BEGIN SELECT RAISE(FAIL, 'I/O error'); END`,
    );
    await pressButton('Rotate photo');
    await findButton('Try again');
    await runSql('DROP TRIGGER failUpdate');
    await pressButton('Try again');
    await waitFor(async () =>
      expect(await readRows(account, 'attachments')).toMatchObject([{ rotation: 90 }]),
    );
  });
});
