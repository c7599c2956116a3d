import { embeddedTemplate } from '../../apps/server/src/db/__tests__/testDatabase';
import { buildServer, buildWebApp } from '../../scripts/lib/builds';

/** Makes what every worker needs, where it is stale. */
export default async function prepare(): Promise<void> {
  await Promise.all([buildServer(), buildWebApp(), embeddedTemplate()]);
}
