import { bankScreens } from './areas/bank.js';
import { consoleScreens } from './areas/console.js';
import { courseScreens } from './areas/courses.js';
import { examScreens } from './areas/exam.js';
import { homeworkScreens } from './areas/homework.js';
import { hostedScreens } from './areas/hosted.js';
import { meScreens } from './areas/me.js';
import { startScreens } from './areas/start.js';

/**
 * @typedef {(session: import('./visit.js').Session) => Promise<unknown>} Step
 *
 * @typedef {object} Screen
 * @property {string} name
 * @property {Step[]} open Leads from a blank page to the screen with content.
 * @property {Record<string, Step[]>} [views] Sheets and later states. Each continues from the last.
 * @property {Step[]} [empty] Leads from a blank page to the empty state.
 * @property {RegExp} [dataPath] Matches the API paths whose delay and failure give the loading and
 *   error states.
 * @property {boolean} [hasOfflineState]
 * @property {boolean} [isLandscape] Rotates the phone viewports.
 * @property {{width: number, height: number}} [viewport] Replaces the phone viewports.
 */

/** @type {Screen[]} Every screen and page, for `npm run screenshots` and the axe test. */
export const catalogue = [
  ...startScreens,
  ...bankScreens,
  ...examScreens,
  ...courseScreens,
  ...homeworkScreens,
  ...meScreens,
  ...consoleScreens,
  ...hostedScreens,
];
