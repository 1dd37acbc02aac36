import type { Database } from './database';
import { installDefinition } from './definitions/install';

/** Returns the install id, which the first call creates and stores. */
export async function loadInstallId(database: Database, createId: () => string): Promise<string> {
  const document = database.getDocument(installDefinition);
  const install = await document.load();
  if (install) return install.id;
  const id = createId();
  await document.save({ id });
  return id;
}
