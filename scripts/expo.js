// Runs Expo's command line in the app's folder, off the network.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const { status } = spawnSync(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), ...process.argv.slice(2)],
  {
    cwd: new URL('../mobile', import.meta.url),
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The server offers the web build under /app.
      ...(process.argv.includes('web') && { WEB_BASE_URL: '/app' }),
    },
  },
);
process.exitCode = status ?? 1;
