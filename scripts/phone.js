// The demo server and Expo's dev server together, both open to a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

const addresses = Object.values(networkInterfaces()).flat();
const host =
  process.env.HOST ?? addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!host) throw new Error('This computer is on no network. Join the phone’s Wi-Fi, or set HOST.');
const port = process.env.PORT ?? '8080';

const env = { ...process.env, DEMO_BUILD: '1', HOST: host, PORT: port, SERVER_URL: `http://${host}:${port}` };
const children = [
  spawn(process.execPath, ['server/dist/cli.js', 'demo'], { env, stdio: ['ignore', 'inherit', 'inherit'] }),
  spawn(process.execPath, ['scripts/expo.js', 'start', ...process.argv.slice(2)], { env, stdio: 'inherit' }),
];
const stopBoth = () => children.forEach((child) => child.kill());
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
process.on('SIGTERM', stopBoth);
