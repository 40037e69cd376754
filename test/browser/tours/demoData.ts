import { loadDemoJobs } from '../../../dev/demo/loadDemoJobs';
import { editEntry, readRows } from '../../support/sampleRecords';
import { runOnOtherDevice } from '../support/otherDevice';
import { fillField, pressControl } from './actions';
import type { TourAction } from './tour';

export const seedDemoJobs: TourAction = (context) =>
  runOnOtherDevice(context, async (account) => {
    const setTime = (time: Date) => account.clock.advance(time.getTime() - account.clock.now());
    await loadDemoJobs({ account, setTime });
    setTime(new Date());
  });

export const openSignedIn: TourAction = ({ device, account }) => device.openSignedIn(account);

export const createTextConflict: TourAction = (context) =>
  runOnOtherDevice(context, async (firstDevice) => {
    const [{ id }] = await readRows(firstDevice, 'entries');
    await editEntry(firstDevice, id, { note: 'The shim goes under the left foot.' });
    await runOnOtherDevice(context, (secondDevice) =>
      editEntry(secondDevice, id, { note: 'Two shims, both 0.5 mm.' }),
    );
  });

/** Types the short code of the step whose note starts with `notePrefix` into the open scanner. */
export function submitStepCode(notePrefix: string, submitKey: string): TourAction {
  return async (context) => {
    const entries = await runOnOtherDevice(context, (device) => readRows(device, 'entries'));
    const { shortCode } = entries.find(({ note }) => note.startsWith(notePrefix))!;
    await pressControl('scanner.typeCode')(context);
    await fillField('scanner.shortCode.label', shortCode)(context);
    await pressControl(submitKey)(context);
  };
}
