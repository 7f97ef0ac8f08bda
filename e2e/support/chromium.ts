import { existsSync } from 'node:fs';
import path from 'node:path';

/** Launch options for the Chromium on PATH, or the one that CHROMIUM names. */
export function chromiumOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'));
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is missing. Run `apt-get install chromium`, or set CHROMIUM to its path.');
  // Links to WhatsApp and the like must lead nowhere.
  return {
    executablePath,
    args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
  };
}
