import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);
const DEBIAN_DIR = '/usr/lib/postgresql';

export function postgresBin(program: string) {
  const versions = existsSync(DEBIAN_DIR) ? readdirSync(DEBIAN_DIR).sort().reverse() : [];
  const folders = [process.env.POSTGRES_BIN, ...versions.map((version) => join(DEBIAN_DIR, version, 'bin'))];
  const folder = folders.find((each) => each && existsSync(join(each, 'initdb')));
  if (folder) return join(folder, program);
  throw new Error(
    'PostgreSQL 15 or later is needed. Run `sudo apt-get install postgresql`, ' +
      'or set POSTGRES_BIN to the folder that holds initdb.',
  );
}

export async function freePort() {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** PostgreSQL refuses to run as root. */
async function unprivileged() {
  if (process.getuid?.() !== 0) return undefined;
  const [uid, gid] = await Promise.all(['-u', '-g'].map((flag) => run('id', [flag, 'nobody'])));
  return { uid: Number(uid.stdout), gid: Number(gid.stdout) };
}

/** A cluster on loopback, in a throwaway folder or in `keptDir`. `settings` are extra `name=value` pairs. */
export async function startCluster(settings: string[] = [], keptDir?: string) {
  const pgCtl = postgresBin('pg_ctl');
  const dir = keptDir ?? (await mkdtemp(join(tmpdir(), 'hiring-postgres-')));
  await mkdir(dir, { recursive: true });
  const user = await unprivileged();
  if (user) await chown(dir, user.uid, user.gid);
  const port = await freePort();
  const options = [`port=${port}`, 'listen_addresses=127.0.0.1', 'unix_socket_directories=', ...settings];
  const control = (...args: string[]) =>
    run(pgCtl, ['-D', 'data', '-l', 'log', '-w', ...args], { cwd: dir, ...user });
  const start = () => control('start', '-o', options.map((option) => `-c ${option}`).join(' '));

  if (!existsSync(join(dir, 'data'))) {
    await control('init', '-o', '-U postgres -A trust -E UTF8 --no-locale --no-sync');
  }
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop: () => control('stop', '-m', 'fast'),
    /** Stops it as a power cut would. */
    crash: () => control('stop', '-m', 'immediate'),
    async remove() {
      await control('stop', '-m', 'immediate');
      await rm(dir, { recursive: true });
    },
  };
}
