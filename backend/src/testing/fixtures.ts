import { fileURLToPath } from 'node:url';

import { BACKUP_VERSION } from '../backup/format';
import { MIGRATIONS } from '../db/migrate';

/** One folder for each pair of formats that has been released. None is ever changed or removed. */
export const FIXTURES = fileURLToPath(new URL('../backup/fixtures', import.meta.url));
export const PRESENT_FORMATS = `database-${MIGRATIONS.length}-backup-${BACKUP_VERSION}`;
