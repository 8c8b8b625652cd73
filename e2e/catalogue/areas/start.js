import { launchAs, launchWithHistory, launchWithoutHistory } from '../launch.js';
import {
  choose,
  closeSheet,
  openTab,
  press,
  scrollBy,
  scrollToEnd,
  stubResponse,
  waitForText,
} from '../steps.js';

/** In a browser, an unmounted stack navigator leaves the body at the height that it last measured. */
const resetBodyHeight = ({ page }) => page.addStyleTag({ content: 'html body { height: 100% }' });

export const startScreens = [
  {
    name: 'sign-in',
    open: [({ page }) => page.goto('/'), waitForText('signIn:tagline')],
  },
  {
    name: 'onboarding',
    open: [launchAs('newStudent')],
    dataPath: /^\/(subjects|me\/profile)$/,
    views: {
      invalid: [press('common:next')],
      'subject-sheet': [choose('profile:tiers.top'), press('profile:target.specialSubject')],
      papers: [choose(/408/), scrollToEnd],
      level: [press('common:next')],
      time: [press('common:next')],
    },
  },
  {
    name: 'home',
    open: [launchWithHistory],
    empty: [launchWithoutHistory],
    dataPath: /^\/(plans|courses|me\/sessions|homework|wrong-items)/,
    hasOfflineState: true,
    views: { end: [scrollToEnd] },
  },
  {
    name: 'plan',
    open: [launchWithHistory, press('home:fullPlan'), waitForText('plan:update.title')],
    hasOfflineState: true,
    views: {
      week: [scrollBy(500)],
      'timer-sheet': [press('plan:task.study_chapter')],
      'regenerate-dialog': [closeSheet, press('plan:regenerate.action')],
    },
  },
  {
    name: 'render-error',
    open: [
      stubResponse('/me/purchases', { items: [{}] }),
      launchWithHistory,
      openTab('Me'),
      press('purchases:title'),
      waitForText('common:renderError.title'),
      resetBodyHeight,
    ],
  },
];
