import type { TestProject } from 'vitest/node';

import { findPostgres, startPostgres } from './postgres';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string | null;
  }
}

export default async function setup(project: TestProject) {
  const programs = findPostgres();
  if (!programs) {
    if (process.env.CI)
      throw new Error('CI must test on PostgreSQL, but initdb was not found.');
    console.warn(
      'PostgreSQL is not installed (no initdb), so the tests on it are skipped.',
    );
    project.provide('postgresUrl', null);
    return;
  }

  const postgres = await startPostgres(programs, [
    'fsync=off',
    'max_connections=300',
  ]);
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
