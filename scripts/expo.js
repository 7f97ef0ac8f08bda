// Expo's command line, in the app's folder and off the network.
process.chdir(`${import.meta.dirname}/../mobile`);
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
// The server offers the web build under /app.
if (process.argv.includes('web')) process.env.WEB_BASE_URL = '/app';

await import('expo/bin/cli');
