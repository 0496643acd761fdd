import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const PLATFORM = /\.(ios|android|web)(?=\.tsx?$)/;

// Metro tries every `.ts` before any `.tsx`, so it would bundle `a.ts` in place of `a.ios.tsx`. Jest would not.
it('gives each twin the extension of the file that it stands in for', () => {
  const files = readdirSync(join(__dirname, '..'), { recursive: true });
  const twins = files.filter((file) => PLATFORM.test(file));
  expect(twins).not.toEqual([]);
  expect(twins.filter((twin) => !files.includes(twin.replace(PLATFORM, '')))).toEqual([]);
});
