import { createTemporaryDatabase, dropDatabase, migrateDevDatabase } from '../../dev/databases';
import { createDevContext } from '../../dev/dev-context';
import { closeContext } from '../../src/context';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const context = createDevContext({ environment: { DATABASE_URL: templateUrl } });
  await migrateDevDatabase(context);
  await closeContext(context);

  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
