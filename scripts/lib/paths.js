import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('../..', import.meta.url));

/** @param {...string} parts */
export const inRepo = (...parts) => join(root, ...parts);
