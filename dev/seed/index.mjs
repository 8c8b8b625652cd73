import { createAccount } from '../stack/accounts.mjs';
import { seedChat } from './chat.mjs';
import { seedCourses } from './courses.mjs';
import { seedFigures } from './figures.mjs';
import { seedHistory } from './history.mjs';
import { seedHomework } from './homework.mjs';
import { getLogin, logins } from './logins.mjs';
import { seedPapers } from './papers.mjs';
import { seedQuestions } from './questions.mjs';
import { seedReminders } from './reminders.mjs';
import { seedReplays } from './replays.mjs';
import { seedStudyTools } from './studyTools.mjs';

/** Each step receives `{settings, language, accounts}`, with one account per key of `logins`. */
const seedSteps = [
  seedFigures,
  seedQuestions,
  seedHistory,
  seedPapers,
  seedCourses,
  seedHomework,
  seedReplays,
  seedChat,
  seedReminders,
  seedStudyTools,
];

/** Fills a running server's empty database with the test logins and model-written demo content. */
export async function seedDemo(settings, language) {
  const accounts = {};
  for (const key of Object.keys(logins)) {
    accounts[key] = await createAccount(settings, getLogin(key, language));
  }
  for (const runStep of seedSteps) {
    await runStep({ settings, language, accounts });
  }
}
