import { screen, waitFor } from '@testing-library/react-native';
import { startTimer } from '../../../src/services/time/timer';
import { openScreen } from '../../support/renderApp';
import { addEntry, addProject, addTask } from '../../support/sampleRecords';
import { renderSeededApp } from './support';

const SECONDS_PATTERN = /^(\d+:\d\d)?:\d\d$/;
// Together they span more than a second, in which any other interval would fire too.
const TICK_COUNT = 6;

function renderRunningTimer() {
  return renderSeededApp(async (account) => {
    const projectId = await addProject(account);
    const taskId = await addTask(account, { projectId, dueDate: '2026-06-15' });
    await addEntry(account, taskId);
    await startTimer(account, taskId);
    return { projectId, taskId };
  });
}

function readSecondsTexts() {
  return screen
    .queryAllByText(SECONDS_PATTERN, { includeHiddenElements: true })
    .map((text) => text.props.children);
}

function listHosts() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** An element has a new props object exactly if its parent has rendered it again. */
async function listHostsRenderedBy(action: () => Promise<void>) {
  const previousProps = new Set(listHosts().map((host) => host.props));
  await action();
  return listHosts().filter((host) => !previousProps.has(host.props));
}

test.each(['Projects', 'Due', 'ProjectDetail', 'TaskDetail'] as const)(
  'a tick renders only the digits on %s',
  async (screenName) => {
    const { seeded, clock } = await renderRunningTimer();
    await openScreen(screenName, seeded);
    await screen.findAllByRole('button', { name: /^Stop timer/ });

    async function runTicks() {
      for (let index = 0; index < TICK_COUNT; index += 1) {
        const previousTexts = readSecondsTexts();
        clock.advance(1000);
        await waitFor(() => expect(readSecondsTexts()).not.toEqual(previousTexts));
      }
    }

    // Repeats if the launch's sync or a late query renders something meanwhile.
    await waitFor(async () => {
      const renderedHosts = await listHostsRenderedBy(runTicks);
      expect(renderedHosts.map(({ type }) => type)).toEqual(['Text']);
    });
  },
);
