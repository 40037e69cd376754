import { range } from 'es-toolkit';
import { deletePhotoFiles } from '../../src/services/photos/photoFiles';
import { importSamplePhoto, listPhotoFileNames } from '../support/sampleRecords';
import { openTestAccount, type TestAccount } from '../support/testAccount';

let account: TestAccount;

beforeEach(async () => {
  account = await openTestAccount();
});
afterEach(() => account.dispose());

test.each([1, 1000])(
  'deleting a photo among %i without a file removes only its files',
  async (absentCount) => {
    await importSamplePhoto(account);
    const expectedNames = await listPhotoFileNames(account);
    const { id } = await importSamplePhoto(account);

    await deletePhotoFiles(account, [...range(absentCount).map(String), id]);

    expect(await listPhotoFileNames(account)).toEqual(expectedNames);
  },
);
