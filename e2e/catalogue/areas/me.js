import { randomUUID } from 'node:crypto';
import { launchWithHistory, launchWithoutHistory } from '../launch.js';
import {
  choose,
  closeSheet,
  fillField,
  goBack,
  openTab,
  press,
  scrollToEnd,
  waitForText,
} from '../steps.js';
import { openCalculus } from './courses.js';

const openMe = openTab('Me');
const openReminders = [openMe, press('reminders:title')];
const openPurchases = [openMe, press('purchases:title')];
const openDownloads = [openMe, press('playback:downloads.title')];

/** Each purchase uses a new account of the sandbox store, which all visits share. */
const buyCalculus = [
  ...openCalculus,
  press('courses:buy'),
  (session) => fillField(randomUUID())(session),
  press(/Confirm purchase|确认购买/),
  waitForText('purchases:granted'),
  waitForText('purchases:granted', 'hidden'),
];

export const meScreens = [
  {
    name: 'me',
    open: [launchWithHistory, openMe],
    empty: [launchWithoutHistory, openMe],
    dataPath: /^\/me\/progress/,
    hasOfflineState: true,
    views: {
      end: [scrollToEnd],
      'name-sheet': [press('me:name.title')],
      'language-sheet': [closeSheet, press('me:language')],
      'appearance-sheet': [closeSheet, press('me:appearance')],
      'sync-sheet': [closeSheet, press('me:sync.title')],
      'sign-out-dialog': [closeSheet, press('me:signOut.title')],
      'delete-dialog': [closeSheet, press('me:deleteAccount.title')],
      about: [closeSheet, press('me:about.title')],
    },
  },
  {
    name: 'edit-goal',
    open: [launchWithHistory, openMe, press('me:editGoal')],
  },
  {
    name: 'reminders',
    open: [launchWithHistory, ...openReminders],
    empty: [launchWithoutHistory, ...openReminders],
    dataPath: /^\/reminders/,
    hasOfflineState: true,
    views: {
      'new-sheet': [press('reminders:add')],
      'invalid-sheet': [press('common:save')],
      'class-sheet': [choose('reminders:type.live')],
    },
  },
  {
    name: 'purchases',
    open: [launchWithoutHistory, ...buyCalculus, goBack, ...openPurchases],
    empty: [launchWithoutHistory, ...openPurchases],
    dataPath: /^\/me\/purchases/,
    hasOfflineState: true,
    views: { 'restore-sheet': [press('purchases:restore.action')] },
  },
  {
    name: 'downloads',
    open: [
      launchWithHistory,
      ...openCalculus,
      choose('courses:section.materials'),
      press('courses:material.save'),
      goBack,
      ...openDownloads,
    ],
    empty: [launchWithHistory, ...openDownloads],
  },
];
