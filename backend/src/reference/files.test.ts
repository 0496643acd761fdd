import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { referenceFiles } from './files';

test('the API reference is current (`npm run api-docs` writes it)', async () => {
  for (const { path, text } of await referenceFiles()) expect(await readFile(path, 'utf8')).toBe(text);
});
