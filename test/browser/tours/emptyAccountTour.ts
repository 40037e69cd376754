import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createHttpAuthApi } from '../../../src/services/api/httpAuthApi';
import {
  chooseFile,
  closeScreen,
  closeSheet,
  expectControl,
  expectHeading,
  expectSheet,
  expectText,
  fillField,
  getControl,
  goBack,
  openMenu,
  openSettings,
  pressControl,
} from './actions';
import { defineStop, type TourAction } from './tour';

const TASK_CSV = 'Title,Priority,Due date\nChange the belt,High,03/04/2027\nClean the filter,Soon,05/04/2027';

const openApp: TourAction = ({ device }) => device.page.goto('/');
const openUnknownLink: TourAction = ({ device }) => device.page.goto(`/#fixlog:entry/${randomUUID()}`);
const fillEmail: TourAction = (context) => fillField('auth.email', context.account.email)(context);
const fillPassword: TourAction = (context) => fillField('auth.password', context.account.password)(context);
const rejectUnlock: TourAction = ({ device }) => device.setSwitch('authentication', 'rejected');
const acceptUnlock: TourAction = ({ device }) => device.setSwitch('authentication', 'authenticated');
const denyCamera: TourAction = ({ device }) => device.denyCamera();

const enableLock: TourAction = async (context) => {
  const lockSwitch = getControl(context, 'lock.setting.label', 'switch');
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
};

const deleteAccount: TourAction = ({ site, account }) =>
  createHttpAuthApi(site.server.url).deleteAccount(account.accessToken);

const breakFileStore: TourAction = ({ device }) =>
  device.page.evaluate(() => {
    IDBDatabase.prototype.transaction = () => {
      throw new Error('The file store is unavailable');
    };
  });

/** From the first launch to the account's deletion, with the empty and error states on the way. */
export const EMPTY_ACCOUNT_TOUR = [
  defineStop('Welcome', 'first launch', openApp, expectControl('welcome.start')),
  defineStop('Privacy', 'signed out', pressControl('privacy.open'), expectHeading('privacy.title')),
  defineStop('SignIn', 'empty', goBack, pressControl('welcome.start'), expectControl('auth.signIn')),
  defineStop(
    'SignIn',
    'wrong password',
    fillEmail,
    fillField('auth.password', 'wrong password'),
    pressControl('auth.signIn'),
    expectText('errors.server.invalid_credentials'),
  ),
  defineStop(
    'ResetPassword',
    'request',
    pressControl('auth.forgotPassword'),
    expectControl('auth.reset.sendCode'),
  ),
  defineStop(
    'ResetPassword',
    'code',
    pressControl('auth.reset.sendCode'),
    expectHeading('auth.reset.confirmTitle'),
  ),
  defineStop(
    'Projects',
    'empty',
    goBack,
    goBack,
    fillPassword,
    pressControl('auth.signIn'),
    expectText('projects.empty.title'),
  ),
  defineStop('Due', 'empty', pressControl('due.open_zero'), expectText('due.empty.title')),
  defineStop(
    'TimeOverview',
    'empty',
    goBack,
    pressControl('timeOverview.title'),
    expectText('timeOverview.empty.title'),
  ),
  defineStop(
    'Scanner',
    'camera denied',
    goBack,
    denyCamera,
    pressControl('projects.scan'),
    expectText('scanner.camera.denied.title'),
  ),
  defineStop('LabelLink', 'unknown label', closeScreen, openUnknownLink, expectText('scanner.link.unknown')),
  defineStop(
    'ProjectForm',
    'invalid',
    closeScreen,
    pressControl('projects.add'),
    pressControl('common.save'),
    expectText('validation.required'),
  ),
  defineStop(
    'ProjectForm',
    'unsaved changes',
    fillField('projects.form.name', 'Compressor'),
    closeScreen,
    expectHeading('common.unsavedChanges.title'),
  ),
  defineStop(
    'ProjectDetail',
    'empty',
    closeSheet,
    pressControl('common.save'),
    expectText('tasks.empty.title'),
  ),
  defineStop(
    'LabelSelection',
    'empty',
    pressControl('labels.selection.title'),
    expectText('labels.selection.empty.title'),
  ),
  defineStop(
    'Reassembly',
    'empty',
    goBack,
    openMenu,
    pressControl('reassembly.action'),
    expectText('reassembly.empty.message'),
  ),
  defineStop(
    'ProjectParts',
    'empty',
    goBack,
    openMenu,
    pressControl('parts.list.title'),
    expectText('parts.list.emptyTitle'),
  ),
  defineStop(
    'BagCheck',
    'empty',
    goBack,
    openMenu,
    pressControl('bags.check.action'),
    expectText('bags.check.empty.title'),
  ),
  defineStop(
    'Meter',
    'first reading',
    goBack,
    openMenu,
    pressControl('meters.add'),
    expectText('meters.purpose'),
  ),
  defineStop(
    'ProjectDetail',
    'files menu',
    closeScreen,
    openMenu,
    pressControl('files.menu'),
    expectControl('csv.import'),
  ),
  defineStop('TaskImport', 'no file', pressControl('csv.import'), expectText('csv.intro.title')),
  defineStop(
    'TaskImport',
    'problems',
    chooseFile('files.choose', 'tasks.csv', TASK_CSV),
    expectText('csv.problems.unknownValue'),
  ),
  defineStop(
    'TaskForm',
    'new',
    openApp,
    pressControl(/^Compressor/),
    pressControl('tasks.add'),
    expectHeading('tasks.form.newTitle'),
  ),
  defineStop(
    'TaskDetail',
    'empty',
    fillField('tasks.fields.title', 'Change the belt'),
    pressControl('common.save'),
    expectText('entries.timeline.empty.title'),
  ),
  defineStop('EntryEditor', 'new', pressControl('tasks.addEntry'), expectHeading('entries.editor.newTitle')),
  defineStop(
    'EntryEditor',
    'camera denied',
    pressControl('photos.sources.camera'),
    expectText('photos.denied.camera'),
  ),
  defineStop(
    'EntryEditor',
    'leaving',
    fillField('entries.editor.note', 'Guard off'),
    closeScreen,
    expectHeading('entries.editor.leave.title'),
  ),
  defineStop(
    'TaskDetail',
    'draft',
    pressControl('entries.editor.leave.keep'),
    expectText('entries.timeline.continueDraft'),
  ),
  defineStop(
    'Settings',
    'language',
    goBack,
    goBack,
    openSettings,
    pressControl('settings.language.title'),
    expectSheet,
  ),
  defineStop(
    'TagManager',
    'empty',
    closeSheet,
    pressControl('settings.tags.action'),
    expectText('tags.empty.title'),
  ),
  defineStop(
    'Restore',
    'no file',
    goBack,
    pressControl('backup.restore.title'),
    expectText('backup.restore.introTitle'),
  ),
  defineStop(
    'Restore',
    'refused file',
    chooseFile('files.choose', 'tasks.zip', TASK_CSV),
    expectText('files.refused'),
  ),
  defineStop(
    'DeleteAccount',
    'unconfirmed',
    goBack,
    pressControl('settings.deleteAccount.title'),
    expectText('settings.deleteAccount.warning'),
  ),
  defineStop(
    'Locked',
    'after a restart',
    goBack,
    enableLock,
    rejectUnlock,
    openApp,
    expectHeading('lock.title'),
  ),
  defineStop(
    'AccountDeleted',
    'by another device',
    acceptUnlock,
    deleteAccount,
    openApp,
    expectHeading('auth.deleted.title'),
  ),
  defineStop('AccountDeleted', 'confirmation', pressControl('auth.erase.action'), expectSheet),
  defineStop(
    'Erasing',
    'failed',
    breakFileStore,
    pressControl('auth.erase.confirm'),
    expectHeading('auth.erase.failed.title'),
  ),
];
