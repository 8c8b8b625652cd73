import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const maintenanceDatabaseName = 'postgres';

/** Returns the address of a database on the local PostgreSQL, for the current OS user. */
export function getLocalDatabaseUrl(databaseName) {
  return `postgres://${userInfo().username}@127.0.0.1:5432/${databaseName}?sslmode=disable`;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement on its own connection and returns the rows. */
export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function queryCluster(databaseUrl, sql, parameters) {
  return queryDatabase(replaceDatabaseName(databaseUrl, maintenanceDatabaseName), sql, parameters);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryCluster(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length > 0) return;
  await queryCluster(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Creates an empty database on the server that TEST_DATABASE_URL names and returns its address. */
export async function createTemporaryDatabase() {
  const clusterUrl = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl(maintenanceDatabaseName);
  const databaseUrl = replaceDatabaseName(clusterUrl, `ashore_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryCluster(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`);
}
