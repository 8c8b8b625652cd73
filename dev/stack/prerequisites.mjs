import which from 'which';
import { createDatabaseIfMissing } from './database.mjs';

/** Throws a one-line error that names the first missing prerequisite. Creates the database. */
export async function preparePrerequisites(databaseUrl) {
  if (!which.sync('go', { nothrow: true })) {
    throw new Error('Go is not on PATH: install Go 1.26 or newer.');
  }
  if (!which.sync('ffmpeg', { nothrow: true }) || !which.sync('ffprobe', { nothrow: true })) {
    throw new Error('ffmpeg is not on PATH: install ffmpeg 5.1 or newer, with ffprobe.');
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    const cause = error.message || error.code;
    throw new Error(`PostgreSQL is not usable (${cause}): start it or set DATABASE_URL.`);
  }
}
