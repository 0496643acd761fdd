import { main, run, runExpo, StepFailed } from './lib/commands.js';
import { SERVER_FILE } from './lib/serverBuild.js';
import { allowTypeScript, setUp } from './lib/setUp.js';

await main(async () => {
  await setUp({ web: false });
  await allowTypeScript();
  const { lanAddress } = await import('../backend/src/addresses');

  const { PUBLIC_URL, PORT, HOST } = process.env;
  const host = HOST && HOST !== '0.0.0.0' && HOST !== '::' ? HOST : lanAddress();
  if (!PUBLIC_URL && !host) throw new StepFailed("Join the phone's network, or set PUBLIC_URL.");
  const url = PUBLIC_URL || `http://${host}:${PORT || 3000}`;

  const isRunning = await fetch(`${url}/health`, { signal: AbortSignal.timeout(3000) }).then(
    Boolean,
    () => false,
  );
  console.log(`${isRunning ? 'Using' : 'Starting'} the server at ${url}. Open the code below in Expo Go.`);
  const env = { EXPO_PUBLIC_SERVER_URL: url };
  await Promise.race([
    runExpo(['start', '--go', ...process.argv.slice(2)], { stdio: 'inherit', env }),
    // Silent, so that the only code to scan is Expo's.
    ...(isRunning ? [] : [run(process.execPath, [SERVER_FILE], { stdio: ['ignore', 'ignore', 'inherit'] })]),
  ]);
  process.exit();
});
