import {
  closeScreen,
  closeSheet,
  expectControl,
  expectHeading,
  expectNoSheet,
  expectSheet,
  expectText,
  fillField,
  getControl,
  goBack,
  openMenu,
  openSettings,
  pressControl,
} from './actions';
import { createTextConflict, openSignedIn, seedDemoJobs, submitStepCode } from './demoData';
import { defineStop, type TourAction } from './tour';

const goOffline: TourAction = ({ device }) => device.goOffline();

const restoreSharedBackup: TourAction = async (context) => {
  const backup = await context.device.receiveSharedFile(getControl(context, 'backup.share'));
  await closeSheet(context);
  await pressControl('backup.restore.title')(context);
  await context.device.pickFile(getControl(context, 'files.choose'), backup);
};

/** What spans the demo account's projects: search, due tasks, time, scanning, settings and sync. */
export const OVERVIEW_TOUR = [
  defineStop(
    'Projects',
    'sort',
    seedDemoJobs,
    openSignedIn,
    expectControl(/^Coolant pump/),
    pressControl('projects.sort.chips.updated'),
    expectSheet,
  ),
  defineStop(
    'Projects',
    'search',
    closeSheet,
    fillField('projects.search', 'seal'),
    expectControl(/Replace shaft seal/),
  ),
  defineStop(
    'Projects',
    'no results',
    fillField('projects.search', 'turbine'),
    expectText('search.noResults'),
  ),
  defineStop(
    'Due',
    'list',
    fillField('projects.search', ''),
    pressControl('due.open_zero'),
    expectControl(/^Fit new coupling/),
  ),
  defineStop(
    'Projects',
    'running timer',
    pressControl('time.startTimer'),
    goBack,
    expectControl('time.stopTimer'),
  ),
  defineStop(
    'TimeOverview',
    'week',
    pressControl('timeOverview.title'),
    pressControl('timeOverview.week.previous'),
    expectControl('timeOverview.timesheet.share'),
  ),
  defineStop(
    'ProjectDetail',
    'meter',
    goBack,
    pressControl(/^Lathe gearbox/),
    expectControl(/^Strip the gear train/),
  ),
  defineStop(
    'Meter',
    'readings',
    openMenu,
    pressControl('meters.add'),
    expectControl('meters.delete.action'),
  ),
  defineStop(
    'TaskDetail',
    'repeating',
    closeScreen,
    pressControl(/^Change the headstock oil/),
    expectControl('time.addManual'),
  ),
  defineStop('TaskForm', 'repeating', pressControl('common.edit'), expectHeading('tasks.form.editTitle')),
  defineStop(
    'Scanner',
    'ready',
    closeScreen,
    goBack,
    goBack,
    pressControl('projects.scan'),
    expectText('scanner.messages.ready'),
  ),
  defineStop(
    'Scanner',
    'invalid code',
    pressControl('scanner.typeCode'),
    fillField('scanner.shortCode.label', 'U'),
    pressControl('scanner.shortCode.submit'),
    expectText('scanner.shortCode.invalid'),
  ),
  defineStop(
    'Scanner',
    'batch',
    closeSheet,
    pressControl('scanner.tools.batch', 'switch'),
    submitStepCode('Cover off', 'bags.add'),
    expectNoSheet,
    expectText('bags.count_one'),
  ),
  defineStop(
    'Scanner',
    'batch review',
    pressControl('labels.selection.continue'),
    expectControl('bags.move.title'),
  ),
  defineStop('Scanner', 'moving bags', pressControl('bags.move.title'), expectText('bags.move.hint')),
  defineStop(
    'Settings',
    'conflict',
    createTextConflict,
    openSignedIn,
    openSettings,
    expectControl('sync.issues.title'),
  ),
  defineStop(
    'SyncIssues',
    'conflict',
    pressControl('sync.issues.title'),
    expectControl('sync.conflict.keepBoth'),
  ),
  defineStop(
    'SyncIssues',
    'empty',
    pressControl('sync.conflict.keepBoth'),
    expectText('sync.issues.emptyTitle'),
  ),
  defineStop('TagManager', 'list', goBack, pressControl('settings.tags.action'), expectControl(/^gears/)),
  defineStop('TagManager', 'editing', pressControl(/^gears/), expectSheet),
  defineStop(
    'Settings',
    'backup',
    closeSheet,
    goBack,
    pressControl('backup.account'),
    expectControl('backup.share'),
  ),
  defineStop('Restore', 'plan', restoreSharedBackup, expectText('backup.restore.createdAt')),
  defineStop(
    'Projects',
    'offline',
    goBack,
    goBack,
    goOffline,
    pressControl('time.stopTimer'),
    expectHeading('projects.title'),
  ),
  defineStop('Settings', 'offline', openSettings, expectText('sync.offlineHint')),
  defineStop(
    'Settings',
    'unsent work',
    pressControl('settings.signOut.action'),
    expectHeading('settings.signOut.unsentTitle'),
  ),
  defineStop(
    'Projects',
    'undo',
    closeSheet,
    goBack,
    pressControl('common.moreActionsFor'),
    pressControl('projects.delete.action'),
    expectHeading('projects.delete.title'),
    pressControl('common.delete'),
    expectText('deletion.deleted.projects'),
  ),
];
