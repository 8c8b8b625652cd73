import which from 'which';
import { createDatabaseIfMissing } from './database.mjs';

/** Throws a one-line error that names the first missing prerequisite. Creates the database. */
export async function preparePrerequisites(databaseUrl) {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go is not on PATH: install Go 1.26 or newer.');
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const cause = error.message || error.code;
    throw new Error(`PostgreSQL is not usable (${cause}): start it or set DATABASE_URL.`);
  }
}
