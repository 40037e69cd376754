import fc from 'fast-check';
import { commitPendingDeletion, deleteRecords } from '../../../src/services/deletion/deleteRecords';
import { stopTimer } from '../../../src/services/time/timer';
import { backUpAccount, dumpAccount, restoreAccount } from '../../support/backups';
import { addEntry, addTask, readRows } from '../../support/sampleRecords';
import { openTestAccount } from '../../support/testAccount';
import { actionArbitrary, runAction } from '../randomActions/actions';

/** Calls `checkAccounts` with an account that has a random history, and an empty one. */
function assertForRandomAccounts(checkAccounts) {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 20, maxLength: 40 }),
    async (actions) => {
      const [source, target] = [await openTestAccount(), await openTestAccount()];
      try {
        await addEntry(source, await addTask(source), { photoCount: 1 });
        for (const action of actions) await runAction(source, action);
        await source.database.write(commitPendingDeletion);
        await stopTimer(source);
        await checkAccounts(source, target);
      } finally {
        await Promise.all([source.dispose(), target.dispose()]);
      }
    },
  );
  return fc.assert(property, { seed: 1, numRuns: 8 });
}

test('a backup restored into an empty account gives equal data', () =>
  assertForRandomAccounts(async (source, target) => {
    await restoreAccount(target, await backUpAccount(source));
    expect(await dumpAccount(target)).toEqual(await dumpAccount(source));
  }));

test('a backup restored after every project was deleted gives equal data', () =>
  assertForRandomAccounts(async (account) => {
    const expectedData = await dumpAccount(account);
    const file = await backUpAccount(account);
    const projectIds = (await readRows(account, 'projects')).map(({ id }) => id);
    await account.database.write((tx) => deleteRecords(tx, 'projects', projectIds));

    await restoreAccount(account, file);

    expect(await dumpAccount(account)).toEqual(expectedData);
  }));
