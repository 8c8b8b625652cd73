import { queryDatabase } from '../stack/database.mjs';
import { seedDemo } from './index.mjs';

const languages = ['en', 'zh'];
const inProgressComment = 'demo seed in progress';

/** Seeds a database that has no users. A table comment marks a seed that did not finish. */
export async function seedOnce(settings, language) {
  if (!languages.includes(language)) {
    throw new Error(`DEMO_LANGUAGE is "${language}": use ${languages.join(' or ')}.`);
  }
  const runQuery = (sql) => queryDatabase(settings.DATABASE_URL, sql);
  const [state] = await runQuery(
    `SELECT EXISTS (SELECT FROM users) AS has_users, obj_description('users'::regclass) AS comment`,
  );
  if (state.comment === inProgressComment) {
    throw new Error('Seeding was interrupted: drop the development database and run again.');
  }
  if (state.has_users) return;

  console.log('Seeding the demo content…');
  await runQuery(`COMMENT ON TABLE users IS '${inProgressComment}'`);
  await seedDemo(settings, language);
  await runQuery('COMMENT ON TABLE users IS NULL');
}
