import { adminScreens } from '../console/admin.js';
import { contentScreens } from '../console/content.js';
import { entryScreens } from '../console/entry.js';
import { paperScreens } from '../console/papers.js';
import { teachingScreens } from '../console/teaching.js';

export const consoleScreens = [
  ...entryScreens,
  ...contentScreens,
  ...paperScreens,
  ...teachingScreens,
  ...adminScreens,
];
