import { launchWithHistory, launchWithoutHistory } from '../launch.js';
import { choose, closeSheet, openTab, press, scrollToEnd, stubResponse } from '../steps.js';

const openMe = openTab('Me');
const openReminders = [openMe, press('reminders:title')];
const openPurchases = [openMe, press('purchases:title')];
const openDownloads = [openMe, press('playback:downloads.title')];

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
      end: [scrollToEnd],
      'new-sheet': [press('reminders:add')],
      'invalid-sheet': [press('common:save')],
      'class-sheet': [choose('reminders:type.live')],
    },
  },
  {
    name: 'purchases',
    open: [launchWithHistory, ...openPurchases],
    empty: [stubResponse('/me/purchases', { items: [] }), launchWithHistory, ...openPurchases],
    dataPath: /^\/me\/purchases/,
    hasOfflineState: true,
  },
  {
    name: 'downloads',
    open: [
      launchWithHistory,
      openTab('Courses'),
      press(/^(Calculus from|高等数学基础精讲)/),
      choose('courses:section.materials'),
      press('courses:material.save'),
      press('common:back'),
      ...openDownloads,
    ],
    empty: [launchWithHistory, ...openDownloads],
  },
];
