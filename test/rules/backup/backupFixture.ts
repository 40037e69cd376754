import { addEntry, addProject, addTask } from '../../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../../support/testAccount';

/** Registers Jest hooks that give each test a `source` with one tagged step and photo, and an empty `target`. */
export function setUpBackupFixture() {
  const fixture = {} as Record<'source' | 'target', TestAccount> &
    Record<'projectId' | 'taskId' | 'entryId', string>;
  beforeEach(async () => {
    fixture.source = await openTestAccount();
    fixture.target = await openTestAccount();
    fixture.projectId = await addProject(fixture.source);
    fixture.taskId = await addTask(fixture.source, { projectId: fixture.projectId });
    fixture.entryId = await addEntry(fixture.source, fixture.taskId, { tagNames: ['Screws'], photoCount: 1 });
  });
  afterEach(() => Promise.all([fixture.source.dispose(), fixture.target.dispose()]));
  return fixture;
}
