import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { SectionList } from 'react-native';
import { createTasks, DEFAULT_TASK_VALUES } from '../../../src/services/tasks/tasks';
import { openScreen } from '../../support/renderApp';
import { addProject } from '../../support/sampleRecords';
import { renderSeededApp } from './support';

const TASK_COUNT = 40;

beforeEach(async () => {
  await renderSeededApp(async (account) => {
    const values = { ...DEFAULT_TASK_VALUES, dueDate: '2026-06-01' };
    const tasks = range(TASK_COUNT).map((index) => ({ ...values, title: `Job ${index}` }));
    await createTasks(account, await addProject(account), tasks);
  });
  await openScreen('Due');
});

function getListedTasks() {
  // The Projects screen below has a list too.
  return screen.UNSAFE_getAllByType(SectionList).at(-1)?.props.sections[0].data;
}

test('a section header counts the tasks that are not loaded yet', async () => {
  expect(await screen.findByText('40 tasks')).toBeOnTheScreen();
});

test('scrolling to the end loads the remaining tasks', async () => {
  fireEvent(await screen.findByText('Job 0'), 'endReached');

  await waitFor(() => expect(getListedTasks()).toHaveLength(TASK_COUNT));
});
