// Expo's command line, in the app's folder and off the network.
process.chdir(`${import.meta.dirname}/../mobile`);
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
// The web build is the demo's, which offers it under /app.
if (process.argv.includes('web')) Object.assign(process.env, { DEMO_BUILD: '1', WEB_BASE_URL: '/app' });

await import('expo/bin/cli');
