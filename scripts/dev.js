import { main, runExpo, runTool } from './lib/commands.js';
import { setUp } from './lib/setUp.js';

await main(async () => {
  await setUp({ web: false });
  const env = { EXPO_PUBLIC_SERVER_URL: `http://localhost:${process.env.PORT || 3000}` };
  await Promise.race([
    runTool('tsx', ['watch', '--clear-screen=false', 'backend/src/cli.ts']),
    runExpo(['start', '--web', '--localhost', ...process.argv.slice(2)], { stdio: 'inherit', env }),
  ]);
  process.exit();
});
