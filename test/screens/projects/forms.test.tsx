import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { openScreen } from '../../support/renderApp';
import { addProject, addTask, editTask, readRows } from '../../support/sampleRecords';
import { enterText, findInput, pressButton, pressControl, renderSeededApp } from './support';

describe('project form', () => {
  async function openNewProjectForm() {
    const app = await renderSeededApp(async () => {});
    await pressButton('Add project');
    return app;
  }

  test('a long name is kept and gets an error with the limit', async () => {
    await openNewProjectForm();

    await enterText('Name', 'x'.repeat(81));
    await pressButton('Save');

    expect(await screen.findByText('Name can be at most 80 characters')).toBeOnTheScreen();
    expect(await findInput('Name')).toHaveDisplayValue('x'.repeat(81));
  });

  test('a double press on Save creates one project', async () => {
    const { account } = await openNewProjectForm();
    await enterText('Name', 'Lathe');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('No tasks yet');
    expect(await readRows(account, 'projects')).toHaveLength(1);
  });

  test('asks before discarding typed text', async () => {
    await openNewProjectForm();
    await enterText('Name', 'Lathe');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('archives a project', async () => {
    const { seeded: projectId } = await renderSeededApp(addProject);
    await openScreen('ProjectForm', { projectId });

    await pressControl('switch', /^Archived/);
    await pressButton('Save');

    expect(await screen.findByText('No active projects')).toBeOnTheScreen();
  });
});

describe('task form', () => {
  async function openTaskForm() {
    const app = await renderSeededApp(addTask);
    await pressButton(/^Coolant pump/);
    await pressButton(/^Remove impeller/);
    await pressButton('Edit');
    await findInput('Title');
    return app;
  }

  test('saves the priority, due date and progress', async () => {
    const { account } = await openTaskForm();

    await pressControl('radio', 'Critical');
    await pressButton('Tomorrow');
    await fireEventAsync(await findInput('Progress'), 'valueChange', 35);
    await pressButton('Save');

    await screen.findByText('Due tomorrow');
    expect(await readRows(account, 'tasks')).toMatchObject([
      { priority: 'critical', dueDate: '2026-06-16', progress: 35 },
    ]);
  });

  test('keeps both typed text and an edit that syncs while it is open', async () => {
    const { account, clock, seeded: taskId, editOnOtherDevice } = await openTaskForm();
    await enterText('Title', 'Pull impeller');

    await editOnOtherDevice((other) => editTask(other, taskId, { title: 'Remote title', priority: 'high' }));
    // Of two concurrent edits of the title, the later one stands.
    clock.advance(1000);
    await pressButton('Save');

    await waitFor(async () =>
      expect(await readRows(account, 'tasks')).toMatchObject([{ title: 'Pull impeller', priority: 'high' }]),
    );
  });

  test('deleting an edited task returns to its project without a second question', async () => {
    await openTaskForm();
    await enterText('Title', 'Pull impeller');

    await pressButton('Delete task');
    await pressButton('Delete');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  });
});
