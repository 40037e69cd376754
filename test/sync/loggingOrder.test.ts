import { findEntryDetail, listTimelineEntries } from '../../src/services/entries/entryQueries';
import { formatStepNumber } from '../../src/services/entries/stepNumbers';
import { findReassembly } from '../../src/services/reassembly/reassemblyQueries';
import { loadReportData } from '../../src/services/report/reportQueries';
import { addEntry, addProject, addTask } from '../support/sampleRecords';
import { MINUTE_MS } from '../support/testAccount';
import { setUpSyncFixture, syncDevices } from './syncFixture';

const fixture = setUpSyncFixture();

describe('when an offline tablet continues the task that a phone started', () => {
  const expectedOrder = ['1', '2', '1b', '2b', '3'];
  let phone, projectId, taskId, entryIds;

  beforeEach(async () => {
    phone = await fixture.addDevice();
    const tablet = await fixture.addDevice();
    projectId = await addProject(phone);
    taskId = await addTask(phone, { projectId });
    await syncDevices(phone, tablet);
    entryIds = [];
    for (const device of [phone, phone, tablet, tablet, tablet]) {
      fixture.clock.advance(MINUTE_MS);
      entryIds.push(await addEntry(device, taskId));
    }
    await syncDevices(phone, tablet, phone);
  });

  test('reassembly reverses the order of logging', async () => {
    const { steps } = await findReassembly(phone, { taskId });
    expect(steps.map(formatStepNumber).reverse()).toEqual(expectedOrder);
  });

  test('the timeline is in the order of logging', async () => {
    expect((await listTimelineEntries(phone, taskId)).map(formatStepNumber)).toEqual(expectedOrder);
  });

  test('the previous and next steps follow the timeline', async () => {
    const { previousEntry, nextEntry } = await findEntryDetail(phone, entryIds[2]);
    expect([previousEntry, nextEntry].map(formatStepNumber)).toEqual(['2', '2b']);
  });

  test('the report is in the order of logging', async () => {
    const { tasks } = await loadReportData(phone, { projectId });
    expect(tasks[0].steps.map(formatStepNumber)).toEqual(expectedOrder);
  });
});
