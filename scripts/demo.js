import { main, run } from './lib/commands.js';
import { setUp } from './lib/setUp.js';

await main(async () => {
  await setUp();
  await run(process.execPath, ['--import', 'tsx', 'scripts/demo/serve.ts'], { stdio: 'inherit' });
});
