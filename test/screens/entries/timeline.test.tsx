import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FlatList } from 'react-native';
import { TIMELINE_PAGE_SIZE } from '../../../src/services/entries/entryQueries';
import { addEntry } from '../../support/sampleRecords';
import { findButton, pressButton, renderTask, saveAndClose, typeText } from './entryFixture';

const STEP_COUNT = TIMELINE_PAGE_SIZE + 4;

function renderLongTimeline() {
  return renderTask((account, taskId) => Promise.all(range(STEP_COUNT).map(() => addEntry(account, taskId))));
}

function getListedStepNumbers() {
  return screen.UNSAFE_getByType(FlatList).props.data.map((entry) => entry.stepNumber);
}

async function addStep() {
  await pressButton('Add entry');
  await typeText('Note', 'Last bolt');
  await saveAndClose();
}

test('a long timeline loads its remaining steps at the end of the first page', async () => {
  await renderLongTimeline();
  fireEvent(await findButton(/^Step 1,/), 'endReached');
  await waitFor(() => expect(getListedStepNumbers()).toEqual(range(1, STEP_COUNT + 1)));
});

test('a long timeline lists its last 8 steps after a step is added', async () => {
  await renderLongTimeline();
  await addStep();
  await waitFor(() => expect(getListedStepNumbers()).toEqual(range(1, STEP_COUNT + 2).slice(-8)));
});

test('"All steps" brings the earlier steps back', async () => {
  await renderLongTimeline();
  await addStep();
  await pressButton('All steps');
  expect(await findButton(/^Step 1,/)).toBeOnTheScreen();
});
